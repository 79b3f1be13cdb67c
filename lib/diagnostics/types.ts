export const DIAGNOSTICS_EVENT_NAMES = [
  'sessionEnded',
  'modelLoadFailed',
  'cameraFailed',
  'recordingFailed',
  'storageWriteFailed',
  'renderFailed',
] as const;

export type DiagnosticsEventName = (typeof DIAGNOSTICS_EVENT_NAMES)[number];

/** Holds no landmarks, video or text that the user typed. */
export type DiagnosticsEvent = {
  id: string;
  occurredAt: string;
  name: DiagnosticsEventName;
  metrics: Record<string, number>;
};

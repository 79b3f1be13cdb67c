export type DiagnosticsEventName =
  | 'sessionEnded'
  | 'modelLoadFailed'
  | 'cameraFailed'
  | 'recordingFailed'
  | 'storageWriteFailed'
  | 'renderFailed';

/** Holds no landmarks, video or text that the user typed. */
export type DiagnosticsEvent = {
  id: string;
  occurredAt: string;
  name: DiagnosticsEventName;
  metrics: Record<string, number>;
};

/** A calendar day in the user's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export type CameraFacing = 'front' | 'rear';

export type Session = {
  id: string;
  /** ISO 8601 instants. */
  startedAt: string;
  endedAt: string;
  source: 'camera' | 'watch';
  /** What the camera, or the standalone watch, counted. */
  count: number;
  /** What the watch added during tracking gaps. */
  bridgedCount: number;
  /** `count + bridgedCount` until an edit replaces it. Totals use this value. */
  correctedCount: number;
  edited: boolean;
  camera: CameraFacing | null;
  clipId: string | null;
  /** Fixed when the session starts and never recomputed. */
  localDate: LocalDate;
  /** Excludes pauses and rests. */
  activeDurationMs: number;
  /** Punches in each of at most 16 equal intervals of the active duration. */
  paceBucketCounts: number[];
};

export type Clip = {
  id: string;
  sessionId: string;
  /** Relative to the document directory, whose absolute path changes across iOS updates. */
  fileUri: string;
  durationMs: number;
  createdAt: string;
  /** The user's name for the clip; empty until it is renamed. */
  label: string;
  /** Null when the clip holds no punch. */
  firstPunchOffsetMs: number | null;
};

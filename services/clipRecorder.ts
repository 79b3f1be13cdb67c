export type ClipRecording = {
  /** When the first video frame was taken, on the timeline of `Clock.getMonotonicMs`. */
  startedAtMs: number;
  /** Requests the end of the recording. Safe to call at any time and more than once. */
  stop(): void;
  /** Resolves when the file is complete; rejects when the recording failed. */
  finished: Promise<{ durationMs: number }>;
};

export type ClipRecorder = {
  /** Records 720p video without audio from the running camera to the absolute `fileUri`. */
  startRecording(fileUri: string, maxDurationMs: number): Promise<ClipRecording>;
};

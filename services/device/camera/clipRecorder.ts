import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import type { ClipRecorder, ClipRecording } from '@/services/clipRecorder';
import type { Clock } from '@/services/system';

/** Android keeps a recording pending, without an error, for as long as the camera is off. */
const RECORDER_TIMEOUT_MS = 5000;

export type CameraClipRecorder = ClipRecorder & {
  /** Ends the recording in progress, if any, and waits for its outcome. Never rejects. */
  finishRecording(): Promise<void>;
};

function ignoreError(): void {}

/** VisionCamera takes a file system path and would treat a URI as a relative one. */
function getFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function applyTimeout(operation: Promise<void>, operationName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The recorder did not ${operationName} within ${RECORDER_TIMEOUT_MS} ms.`));
    }, RECORDER_TIMEOUT_MS);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function startRecorder(
  recorder: Recorder,
  maxDurationMs: number,
  clock: Clock,
): Promise<ClipRecording> {
  let resolveFile!: () => void;
  let rejectFile!: (error: Error) => void;
  const fileCompletion = new Promise<void>((resolve, reject) => {
    resolveFile = resolve;
    rejectFile = reject;
  });

  try {
    await applyTimeout(recorder.startRecording(resolveFile, rejectFile), 'start');
  } catch (error) {
    // A pending recording would otherwise begin when the camera next opens.
    recorder.cancelRecording().catch(ignoreError);
    throw error;
  }
  const startedAtMs = clock.getMonotonicMs();
  let endedAtMs: number | undefined;

  function stopRecording(): void {
    if (endedAtMs !== undefined) return;
    endedAtMs = clock.getMonotonicMs();
    // Android rejects when maxDuration has just ended the recording; the file is still reported.
    recorder.stopRecording().catch(ignoreError);
    applyTimeout(fileCompletion, 'finish').catch(rejectFile);
  }

  // `recorder.recordedDuration` is reset to 0 on stop, so the clock measures the duration.
  async function waitForFile(): Promise<{ durationMs: number }> {
    try {
      await fileCompletion;
    } finally {
      endedAtMs ??= clock.getMonotonicMs();
    }
    return { durationMs: Math.round(Math.min(endedAtMs - startedAtMs, maxDurationMs)) };
  }

  return { startedAtMs, stop: stopRecording, finished: waitForFile() };
}

export function createClipRecorder(
  videoOutput: CameraVideoOutput,
  clock: Clock,
): CameraClipRecorder {
  let latestRecording: Promise<ClipRecording> | undefined;

  return {
    startRecording(fileUri, maxDurationMs) {
      latestRecording = videoOutput
        .createRecorder({ filePath: getFilePath(fileUri), maxDuration: maxDurationMs / 1000 })
        .then((recorder) => startRecorder(recorder, maxDurationMs, clock));
      return latestRecording;
    },
    async finishRecording() {
      // The caller of startRecording receives the errors.
      const recording = await latestRecording?.catch(ignoreError);
      if (!recording) return;
      recording.stop();
      await recording.finished.catch(ignoreError);
    },
  };
}

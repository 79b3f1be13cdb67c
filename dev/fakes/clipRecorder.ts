import type { ClipRecorder } from '@/services/clipRecorder';
import type { Clock } from '@/services/system';

import type { FakeClipFile, FakeClipStorage } from './clipStorage';

type FakeClipRecorder = ClipRecorder & {
  /** The step that rejects. Either leaves a partial file, as a native recorder can. */
  fault: 'none' | 'start' | 'finish';
  startDelayMs: number;
  finishDelayMs: number;
  /** Ends the recording in progress with an error. */
  failRecording(): void;
};

type Options = { clock: Clock; clipStorage: FakeClipStorage; recordedFile?: FakeClipFile };

const PARTIAL_FILE: FakeClipFile = { byteCount: 0 };

function waitForDelay(delayMs: number): Promise<void> {
  return delayMs > 0 ? new Promise((resolve) => setTimeout(resolve, delayMs)) : Promise.resolve();
}

export function createFakeClipRecorder({
  clock,
  clipStorage,
  recordedFile = { byteCount: 2_500_000 },
}: Options): FakeClipRecorder {
  const recorder: FakeClipRecorder = {
    fault: 'none',
    startDelayMs: 0,
    finishDelayMs: 0,
    failRecording() {},

    async startRecording(fileUri, maxDurationMs) {
      await waitForDelay(recorder.startDelayMs);
      clipStorage.writeFile(fileUri, PARTIAL_FILE);
      if (recorder.fault === 'start') throw new Error('The fake recorder failed to start.');

      const startedAtMs = clock.getMonotonicMs();
      let stop!: () => void;
      const stopped = new Promise<number>((resolve, reject) => {
        stop = () => resolve(clock.getMonotonicMs());
        recorder.failRecording = () => reject(new Error('The fake recording was interrupted.'));
      });
      const limitTimer = setTimeout(stop, maxDurationMs);

      async function finishFile(): Promise<{ durationMs: number }> {
        const stoppedAtMs = await stopped.finally(() => clearTimeout(limitTimer));
        const elapsedMs = Math.round(stoppedAtMs - startedAtMs);
        await waitForDelay(recorder.finishDelayMs);
        if (recorder.fault === 'finish') throw new Error('The fake recorder failed to finish.');
        clipStorage.writeFile(fileUri, recordedFile);
        return { durationMs: Math.min(elapsedMs, maxDurationMs) };
      }
      return { startedAtMs, stop, finished: finishFile() };
    },
  };
  return recorder;
}

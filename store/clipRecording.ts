import { getClipFileUri } from '@/lib/clips/clipFiles';
import {
  MAX_CLIP_DURATION_MS,
  type RecordingAction,
  type RecordingEffect,
  type RecordingState,
  reduceRecording,
} from '@/lib/clips/recordingReducer';
import type { ClipRecording } from '@/services/clipRecorder';

import { attachClip } from './clips';
import type { AppThunk } from './createStore';
import { recordDiagnostic } from './diagnostics';

/** Every method is safe to call at any time and more than once. */
type RecordingController = {
  start(): void;
  countPunch(timeMs: number): void;
  interrupt(): void;
};

/**
 * Runs the effects of `reduceRecording` for one session. It outlives the session screen, so a file
 * that is completed after End is still attached or deleted.
 */
export function createRecordingController(
  sessionId: string,
  onLowStorage: () => void,
): AppThunk<RecordingController> {
  return (dispatch, _getState, { clipRecorder, clipStorage, clock, idGenerator }) => {
    let state: RecordingState = { status: 'idle' };
    let clipId = '';
    let createdAt = '';
    let recording: ClipRecording | undefined;
    let stopTimers: ReturnType<typeof setTimeout>[] = [];

    function sendAction(action: RecordingAction): void {
      const transition = reduceRecording(state, action);
      state = transition.state;
      transition.effects.forEach(runEffect);
    }

    async function recordFile(): Promise<number> {
      clipId = idGenerator.createUuid();
      createdAt = clock.getCurrentDate().toISOString();
      await clipStorage.prepareDirectory();
      const absoluteUri = clipStorage.getAbsoluteUri(getClipFileUri(clipId));
      recording = await clipRecorder.startRecording(absoluteUri, MAX_CLIP_DURATION_MS);
      sendAction({ type: 'recorderStarted', startedAtMs: recording.startedAtMs });
      try {
        return (await recording.finished).durationMs;
      } finally {
        stopTimers.forEach((timer) => clearTimeout(timer));
        stopTimers = [];
      }
    }

    function runEffect(effect: RecordingEffect): void {
      switch (effect.type) {
        case 'startRecorder':
          return void recordFile().then(
            (durationMs) => sendAction({ type: 'recorderFinished', durationMs }),
            () => sendAction({ type: 'recorderFailed' }),
          );
        case 'startStopTimer':
          stopTimers.push(
            setTimeout(() => sendAction({ type: 'stopTimerElapsed' }), effect.delayMs),
          );
          return;
        case 'stopRecorder':
          return recording?.stop();
        case 'saveClip': {
          const { durationMs, firstPunchOffsetMs } = effect;
          const file = { fileUri: getClipFileUri(clipId), durationMs, firstPunchOffsetMs };
          return void dispatch(
            attachClip({ id: clipId, sessionId, createdAt, label: '', ...file }),
          );
        }
        case 'deleteFile':
          // The next launch removes a file that cannot be deleted now.
          return void clipStorage.deleteFile(getClipFileUri(clipId)).catch(() => undefined);
        case 'reportFailure':
          return dispatch(recordDiagnostic('recordingFailed'));
        case 'reportLowStorage':
          return onLowStorage();
      }
    }

    return {
      start() {
        // Reading the free space is a native call, and this runs for every frame while armed.
        if (state.status !== 'idle') return;
        sendAction({ type: 'armed', freeBytes: clipStorage.getFreeBytes() });
      },
      countPunch: (timeMs) => sendAction({ type: 'punchCounted', timeMs }),
      interrupt: () => sendAction({ type: 'interrupted' }),
    };
  };
}

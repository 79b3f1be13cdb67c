export const MAX_CLIP_DURATION_MS = 8000;
const CLIP_PUNCH_COUNT = 4;
/** A punch is counted shortly before full extension, which the clip must still show. */
const TAIL_DURATION_MS = 300;
const MIN_FREE_BYTES = 200_000_000;

export type RecordingState =
  | { status: 'idle' }
  | { status: 'starting'; punchTimesMs: number[] }
  | { status: 'recording' | 'stopping'; punchTimesMs: number[]; startedAtMs: number }
  /** Interrupted before it held a punch. The file is deleted, and a new recording may follow. */
  | { status: 'cancelling' }
  /** Saved, skipped or failed. A session has at most one clip. */
  | { status: 'done' };

export type RecordingAction =
  | { type: 'armed'; freeBytes: number | null }
  | { type: 'punchCounted'; timeMs: number }
  /** The camera is about to turn off: Pause, End, the background, or leaving the screen. */
  | { type: 'interrupted' }
  | { type: 'stopTimerElapsed' }
  | { type: 'recorderStarted'; startedAtMs: number }
  | { type: 'recorderFinished'; durationMs: number }
  | { type: 'recorderFailed' };

export type RecordingEffect =
  | { type: 'startRecorder' | 'stopRecorder' | 'deleteFile' | 'reportFailure' | 'reportLowStorage' }
  | { type: 'startStopTimer'; delayMs: number }
  | { type: 'saveClip'; durationMs: number; firstPunchOffsetMs: number | null };

type Transition = { state: RecordingState; effects: RecordingEffect[] };

const STOP_AFTER_TAIL: RecordingEffect = { type: 'startStopTimer', delayMs: TAIL_DURATION_MS };

function createTransition(state: RecordingState, ...effects: RecordingEffect[]): Transition {
  return { state, effects };
}

function getFirstPunchOffsetMs(offsetsMs: number[], durationMs: number): number | null {
  const offsetMs = offsetsMs.find((offset) => offset >= 0 && offset <= durationMs);
  return offsetMs === undefined ? null : Math.round(offsetMs);
}

/** Returns null for an action that is stale in `state`. */
function getTransition(state: RecordingState, action: RecordingAction): Transition | null {
  switch (action.type) {
    case 'armed':
      if (state.status !== 'idle') return null;
      return action.freeBytes !== null && action.freeBytes < MIN_FREE_BYTES
        ? createTransition({ status: 'done' }, { type: 'reportLowStorage' })
        : createTransition({ status: 'starting', punchTimesMs: [] }, { type: 'startRecorder' });

    case 'recorderStarted': {
      if (state.status === 'cancelling') return createTransition(state, { type: 'stopRecorder' });
      if (state.status !== 'starting') return null;
      const { punchTimesMs } = state;
      return createTransition(
        { status: 'recording', punchTimesMs, startedAtMs: action.startedAtMs },
        { type: 'startStopTimer', delayMs: MAX_CLIP_DURATION_MS },
        ...(punchTimesMs.length === CLIP_PUNCH_COUNT ? [STOP_AFTER_TAIL] : []),
      );
    }

    case 'punchCounted': {
      if (!('punchTimesMs' in state) || state.punchTimesMs.length === CLIP_PUNCH_COUNT) return null;
      const nextState = { ...state, punchTimesMs: [...state.punchTimesMs, action.timeMs] };
      return state.status === 'recording' && nextState.punchTimesMs.length === CLIP_PUNCH_COUNT
        ? createTransition(nextState, STOP_AFTER_TAIL)
        : createTransition(nextState);
    }

    case 'stopTimerElapsed':
      if (state.status !== 'recording') return null;
      return createTransition({ ...state, status: 'stopping' }, { type: 'stopRecorder' });

    case 'interrupted':
      if (state.status === 'starting') return createTransition({ status: 'cancelling' });
      if (state.status !== 'recording') return null;
      return createTransition(
        state.punchTimesMs.length > 0 ? { ...state, status: 'stopping' } : { status: 'cancelling' },
        { type: 'stopRecorder' },
      );

    case 'recorderFinished': {
      if (state.status === 'cancelling') {
        return createTransition({ status: 'idle' }, { type: 'deleteFile' });
      }
      if (state.status !== 'recording' && state.status !== 'stopping') return null;
      const { durationMs } = action;
      const offsetsMs = state.punchTimesMs.map((timeMs) => timeMs - state.startedAtMs);
      const firstPunchOffsetMs = getFirstPunchOffsetMs(offsetsMs, durationMs);
      return createTransition(
        { status: 'done' },
        { type: 'saveClip', durationMs, firstPunchOffsetMs },
      );
    }

    case 'recorderFailed':
      if (state.status === 'idle' || state.status === 'done') return null;
      // A recorder that loses its camera while it starts is expected to fail.
      return state.status === 'cancelling'
        ? createTransition({ status: 'idle' }, { type: 'deleteFile' })
        : createTransition({ status: 'done' }, { type: 'deleteFile' }, { type: 'reportFailure' });
  }
}

export function reduceRecording(state: RecordingState, action: RecordingAction): Transition {
  return getTransition(state, action) ?? createTransition(state);
}

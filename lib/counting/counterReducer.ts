import type { PoseFrame } from '@/lib/pose/types';

import {
  EMPTY_CALIBRATION,
  getUserProfile,
  updateCalibration,
  type Calibration,
} from './calibration';
import { applyFrame, detectStoppedFrames } from './cameraCounting';
import { IDLE_TIMEOUT_MS, TRACKING_TIMEOUT_MS } from './constants';
import {
  advanceClock,
  createSessionState,
  resumeSession,
  type SessionState,
  type SessionTransition,
} from './sessionState';
import type { CounterAction, CounterEvent } from './types';
import { countBridgedPunches, queueWatchPunch } from './watchBridging';

type CalibratingState = {
  phase: 'calibrating';
  calibration: Calibration;
  lastFrameMs: number;
  /** The latest time that any action carried, now and when the last frame arrived. */
  clockMs: number;
  lastArrivalMs: number;
};
type RunningState = { phase: 'running'; session: SessionState; lastFrameMs: number };
type PausedState = { phase: 'paused'; session: SessionState };

/** `getCounterView` splits the `running` phase into armed, counting and trackingLost. */
export type CounterState =
  | { phase: 'idle' }
  | CalibratingState
  | RunningState
  | PausedState
  | { phase: 'ended'; session: SessionState | null };

type CounterTransition = { state: CounterState; events: CounterEvent[] };

const CALIBRATION_START: CalibratingState = {
  phase: 'calibrating',
  calibration: EMPTY_CALIBRATION,
  lastFrameMs: -Infinity,
  clockMs: -Infinity,
  lastArrivalMs: -Infinity,
};

export function createCounterState(): CounterState {
  return { phase: 'idle' };
}

function createTransition(state: CounterState, events: CounterEvent[] = []): CounterTransition {
  return { state, events };
}

function calibrateWithFrame(state: CalibratingState, frame: PoseFrame): CounterTransition {
  const { timeMs } = frame;
  const clockMs = Math.max(state.clockMs, timeMs);
  const calibration = updateCalibration(state.calibration, frame);
  const profile = getUserProfile(calibration);
  if (!profile) {
    return createTransition({
      ...state,
      calibration,
      lastFrameMs: timeMs,
      clockMs,
      lastArrivalMs: clockMs,
    });
  }
  const session = createSessionState(profile, clockMs);
  return createTransition({ phase: 'running', session, lastFrameMs: timeMs }, [
    { type: 'armed', timeMs },
  ]);
}

function reduceCalibrating(state: CalibratingState, action: CounterAction): CounterTransition {
  switch (action.type) {
    case 'start':
    case 'pause':
      return createTransition(CALIBRATION_START);
    case 'frame':
      return calibrateWithFrame(state, action.frame);
    case 'timer': {
      const hasStopped = action.timeMs - state.lastArrivalMs > TRACKING_TIMEOUT_MS;
      const calibration = hasStopped ? EMPTY_CALIBRATION : state.calibration;
      return createTransition({
        ...state,
        calibration,
        clockMs: Math.max(state.clockMs, action.timeMs),
      });
    }
    case 'end':
      return createTransition({ phase: 'ended', session: null });
    default:
      return createTransition(state);
  }
}

/** The checks that follow every action of a running session. */
function continueRunning(transition: SessionTransition, lastFrameMs: number): CounterTransition {
  const { session, events: bridgedEvents } = countBridgedPunches(transition.session);
  const events = [...transition.events, ...bridgedEvents];
  if (session.clockMs - session.lastActivityMs < IDLE_TIMEOUT_MS) {
    return createTransition({ phase: 'running', session, lastFrameMs }, events);
  }
  return createTransition({ phase: 'paused', session }, [
    { type: 'idleTimeout', timeMs: session.clockMs },
  ]);
}

function reduceRunning(state: RunningState, action: CounterAction): CounterTransition {
  switch (action.type) {
    case 'frame': {
      const { frame } = action;
      const session = advanceClock(state.session, frame.timeMs);
      return continueRunning(applyFrame(session, frame), frame.timeMs);
    }
    case 'timer': {
      const session = detectStoppedFrames(advanceClock(state.session, action.timeMs));
      return continueRunning({ session, events: [] }, state.lastFrameMs);
    }
    case 'watchPunch': {
      const { timeMs, side } = action;
      const session = queueWatchPunch(state.session, { timeMs, side, source: 'watch' });
      return continueRunning({ session, events: [] }, state.lastFrameMs);
    }
    case 'pause':
      return createTransition({
        phase: 'paused',
        session: advanceClock(state.session, action.timeMs),
      });
    case 'end':
      return createTransition({
        phase: 'ended',
        session: advanceClock(state.session, action.timeMs),
      });
    default:
      return createTransition(state);
  }
}

function reducePaused(state: PausedState, action: CounterAction): CounterTransition {
  switch (action.type) {
    case 'resume': {
      const session = resumeSession(state.session, action.timeMs);
      return createTransition({ phase: 'running', session, lastFrameMs: session.clockMs });
    }
    case 'end':
      return createTransition({ phase: 'ended', session: state.session });
    default:
      return createTransition(state);
  }
}

/** True for a time that is not finite, and for a duplicate or out-of-order frame. */
function hasInvalidTime(state: CounterState, action: CounterAction): boolean {
  if (action.type === 'start') return false;
  if (action.type !== 'frame') return !Number.isFinite(action.timeMs);
  const { timeMs } = action.frame;
  return !Number.isFinite(timeMs) || ('lastFrameMs' in state && timeMs <= state.lastFrameMs);
}

/** The counting state machine. It is pure, and ignores actions that do not apply to `state`. */
export function reduceCounter(state: CounterState, action: CounterAction): CounterTransition {
  if (hasInvalidTime(state, action)) return createTransition(state);
  switch (state.phase) {
    case 'idle':
    case 'ended':
      return createTransition(action.type === 'start' ? CALIBRATION_START : state);
    case 'calibrating':
      return reduceCalibrating(state, action);
    case 'running':
      return reduceRunning(state, action);
    case 'paused':
      return reducePaused(state, action);
  }
}

import { EMPTY_CALIBRATION } from './calibration';
import { MAX_BRIDGED_GAP_MS } from './constants';
import type { CounterState } from './counterReducer';
import { isTrackingLost, type SessionState } from './sessionState';
import type { CounterStatus, CounterView, SetupChecklist, TrackingQuality } from './types';

const COMPLETED_CHECKLIST: SetupChecklist = {
  areShouldersVisible: true,
  areWristsVisible: true,
  distance: 'ok',
  holdProgress: 1,
};

const VIEW_BEFORE_ARMING: Omit<CounterView, 'status'> = {
  checklist: EMPTY_CALIBRATION.checklist,
  trackingQuality: 'good',
  isResting: false,
  extendedSide: null,
  cameraCount: 0,
  bridgedCount: 0,
  activeDurationMs: 0,
};

function getRunningStatus(session: SessionState): CounterStatus {
  if (isTrackingLost(session)) return 'trackingLost';
  return session.cameraCount + session.bridgedCount === 0 ? 'armed' : 'counting';
}

function getTrackingQuality(session: SessionState): TrackingQuality {
  if (!isTrackingLost(session)) return 'good';
  return session.clockMs - session.lastValidFrameMs > MAX_BRIDGED_GAP_MS ? 'lost' : 'interrupted';
}

export function getCounterView(state: CounterState): CounterView {
  if (state.phase === 'calibrating') {
    return { ...VIEW_BEFORE_ARMING, status: 'calibrating', checklist: state.calibration.checklist };
  }
  if (state.phase === 'idle' || !state.session) {
    return { ...VIEW_BEFORE_ARMING, status: state.phase === 'idle' ? 'idle' : 'ended' };
  }

  const { session } = state;
  const isSideKnown =
    state.phase === 'running' && session.isSynchronized && !isTrackingLost(session);
  return {
    status: state.phase === 'running' ? getRunningStatus(session) : state.phase,
    checklist: COMPLETED_CHECKLIST,
    trackingQuality: getTrackingQuality(session),
    isResting: session.isResting,
    extendedSide: isSideKnown ? session.lastSide : null,
    cameraCount: session.cameraCount,
    bridgedCount: session.bridgedCount,
    activeDurationMs: session.activeDurationMs,
  };
}

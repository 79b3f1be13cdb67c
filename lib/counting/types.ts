import type { PoseFrame, Side } from '@/lib/pose/types';

export type CounterStatus =
  'idle' | 'calibrating' | 'armed' | 'counting' | 'trackingLost' | 'paused' | 'ended';

/** Every `timeMs` is on the same monotonic clock as `PoseFrame.timeMs`. */
export type CounterAction =
  /** Begins calibration, or restarts it after a change of camera. */
  | { type: 'start' }
  | { type: 'frame'; frame: PoseFrame }
  /** Sent about ten times a second, so that the counter notices when frames stop. */
  | { type: 'timer'; timeMs: number }
  /** A punch that the watch sensed. `timeMs` is when it was thrown, not when it arrived. */
  | { type: 'watchPunch'; timeMs: number; side: Side }
  | { type: 'pause'; timeMs: number }
  | { type: 'resume'; timeMs: number }
  | { type: 'end'; timeMs: number };

export type PunchEvent = {
  type: 'punch';
  timeMs: number;
  side: Side;
  source: 'camera' | 'watch';
  /** The session's count from both sources, including this punch. */
  total: number;
  /** Active time since arming, without pauses and rests. */
  activeTimeMs: number;
};

export type CounterEvent =
  | { type: 'armed'; timeMs: number }
  | PunchEvent
  /** The counter paused itself after five minutes without a count. */
  | { type: 'idleTimeout'; timeMs: number };

export type SetupChecklist = {
  areShouldersVisible: boolean;
  areWristsVisible: boolean;
  distance: 'unknown' | 'tooFar' | 'ok' | 'tooClose';
  /** How much of the zero pose hold has elapsed, 0 to 1. */
  holdProgress: number;
};

/** `interrupted` is the first 3 s of a tracking gap, which the watch may bridge; `lost` follows. */
export type TrackingQuality = 'good' | 'interrupted' | 'lost';

/** What the screens show of the counter's state. */
export type CounterView = {
  status: CounterStatus;
  checklist: SetupChecklist;
  trackingQuality: TrackingQuality;
  /** True from lowered arms until a fist is out again, and while the fists do not alternate. */
  isResting: boolean;
  /** The fist that is out; null before arming and while it is unknown. */
  extendedSide: Side | null;
  cameraCount: number;
  bridgedCount: number;
  activeDurationMs: number;
};

import type { Side } from '@/lib/pose/types';

import type { UserProfile } from './calibration';
import { MAX_BRIDGED_GAP_MS, MAX_WATCH_DELAY_MS, SAME_PUNCH_WINDOW_MS } from './constants';
import { createPunchDetector, type PunchDetector } from './punchDetector';
import type { CounterEvent, PunchEvent } from './types';

export type Punch = Pick<PunchEvent, 'timeMs' | 'side' | 'source'>;

/** The time between two valid frames that are further apart than the tracking timeout. */
export type TrackingGap = {
  startMs: number;
  /** Infinite while the gap lasts. */
  endMs: number;
  /** The fist that was out when the gap began. Null during a rest, which the watch cannot bridge. */
  lastSide: Side | null;
};

/** The counter's state from arming on. */
export type SessionState = {
  detector: PunchDetector;
  /** The latest time that any action carried. */
  clockMs: number;
  /** Capture time of the last valid frame, and `clockMs` when it arrived. */
  lastValidFrameMs: number;
  lastValidArrivalMs: number;
  isResting: boolean;
  /** The fist that was last known to be out. */
  lastSide: Side;
  /** False after a rest, gap or pause, until a fist that is out sets `lastSide` again. */
  isSynchronized: boolean;
  /** Capture time of the arming, or of the last frame whose fist was not a repeat of `lastSide`. */
  lastAlternationMs: number;
  /** A punch that the camera saw within the minimum interval, with the time at which it counts. */
  deferredPunch: Punch | null;
  cameraCount: number;
  bridgedCount: number;
  activeDurationMs: number;
  /** The last count, or else the arming or the resumption. */
  lastActivityMs: number;
  /** The history that a delayed watch punch is checked against. */
  recentPunches: Punch[];
  recentGaps: TrackingGap[];
  /** Watch punches that have not qualified yet, oldest first. */
  pendingWatchPunches: Punch[];
};

export type SessionTransition = { session: SessionState; events: CounterEvent[] };

export function createSessionState(profile: UserProfile, clockMs: number): SessionState {
  return {
    detector: createPunchDetector(profile),
    clockMs,
    lastValidFrameMs: profile.lastSample.timeMs,
    lastValidArrivalMs: clockMs,
    isResting: false,
    lastSide: 'L',
    isSynchronized: true,
    lastAlternationMs: profile.lastSample.timeMs,
    deferredPunch: null,
    cameraCount: 0,
    bridgedCount: 0,
    activeDurationMs: 0,
    lastActivityMs: clockMs,
    recentPunches: [],
    recentGaps: [],
    pendingWatchPunches: [],
  };
}

export function isTrackingLost({ recentGaps }: SessionState): boolean {
  return recentGaps.at(-1)?.endMs === Infinity;
}

/** A session resumes as a rest, which leaves the user time to walk back from the phone. */
export function resumeSession(session: SessionState, timeMs: number): SessionState {
  const clockMs = Math.max(session.clockMs, timeMs);
  return {
    ...session,
    clockMs,
    lastValidFrameMs: clockMs,
    lastValidArrivalMs: clockMs,
    lastActivityMs: clockMs,
    isResting: true,
    isSynchronized: false,
    deferredPunch: null,
    recentGaps: [],
    pendingWatchPunches: [],
  };
}

/** The active clock runs outside rests, and through the part of a gap that the watch may bridge. */
export function advanceClock(session: SessionState, timeMs: number): SessionState {
  if (timeMs <= session.clockMs) return session;
  const activeEndMs = Math.min(timeMs, session.lastValidFrameMs + MAX_BRIDGED_GAP_MS);
  const elapsedActiveMs = session.isResting ? 0 : Math.max(0, activeEndMs - session.clockMs);
  const oldestMs = timeMs - MAX_WATCH_DELAY_MS;
  return {
    ...session,
    clockMs: timeMs,
    activeDurationMs: session.activeDurationMs + elapsedActiveMs,
    recentPunches: session.recentPunches.filter(
      (punch) => punch.timeMs >= oldestMs - SAME_PUNCH_WINDOW_MS,
    ),
    recentGaps: session.recentGaps.filter((gap) => gap.endMs >= oldestMs),
    pendingWatchPunches: session.pendingWatchPunches.filter((punch) => punch.timeMs >= oldestMs),
  };
}

export function isCountedByOtherSource(session: SessionState, punch: Punch): boolean {
  return session.recentPunches.some(
    (counted) =>
      counted.source !== punch.source &&
      counted.side === punch.side &&
      Math.abs(counted.timeMs - punch.timeMs) <= SAME_PUNCH_WINDOW_MS,
  );
}

export function countPunch(session: SessionState, punch: Punch): SessionTransition {
  const cameraCount = session.cameraCount + (punch.source === 'camera' ? 1 : 0);
  const bridgedCount = session.bridgedCount + (punch.source === 'watch' ? 1 : 0);
  const total = cameraCount + bridgedCount;
  return {
    session: {
      ...session,
      cameraCount,
      bridgedCount,
      lastActivityMs: session.clockMs,
      recentPunches: [...session.recentPunches, punch].sort((a, b) => a.timeMs - b.timeMs),
    },
    events: [{ type: 'punch', ...punch, total, activeTimeMs: session.activeDurationMs }],
  };
}

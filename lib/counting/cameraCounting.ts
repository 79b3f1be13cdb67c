import type { PoseFrame, Side } from '@/lib/pose/types';

import { TRACKING_TIMEOUT_MS } from './constants';
import { observeFrame } from './punchDetector';
import {
  countPunch,
  isCountedByOtherSource,
  isTooCloseToCount,
  isTrackingLost,
  type Punch,
  type SessionState,
  type SessionTransition,
} from './sessionState';

function openGap(session: SessionState): SessionState {
  if (isTrackingLost(session)) return session;
  const lastSide = session.isResting ? null : session.lastSide;
  const gap = { startMs: session.lastValidFrameMs, endMs: Infinity, lastSide };
  return { ...session, recentGaps: [...session.recentGaps, gap] };
}

/** Frames that arrive late are not missing, so the timer measures from the last arrival. */
export function detectStoppedFrames(session: SessionState): SessionState {
  const hasStopped = session.clockMs - session.lastValidArrivalMs > TRACKING_TIMEOUT_MS;
  return hasStopped ? openGap(session) : session;
}

function closeGap(session: SessionState, timeMs: number): SessionState {
  const gap = session.recentGaps.at(-1);
  if (!gap || !isTrackingLost(session)) return session;
  // The timer opens a gap for frames that are delayed, and their capture times then disprove it.
  const earlierGaps = session.recentGaps.slice(0, -1);
  if (timeMs - gap.startMs <= TRACKING_TIMEOUT_MS) return { ...session, recentGaps: earlierGaps };
  return {
    ...session,
    isSynchronized: false,
    recentGaps: [...earlierGaps, { ...gap, endMs: timeMs }],
  };
}

function applyExtension(session: SessionState, side: Side, timeMs: number): SessionTransition {
  const punch: Punch = { timeMs, side, source: 'camera' };
  const synchronized = { ...session, lastSide: side, isSynchronized: true, isResting: false };
  if (
    !session.isSynchronized ||
    side === session.lastSide ||
    isCountedByOtherSource(session, punch)
  ) {
    return { session: synchronized, events: [] };
  }
  // A fist that is still out when the interval has passed counts then.
  if (isTooCloseToCount(session, punch)) return { session, events: [] };
  return countPunch(synchronized, punch);
}

export function applyFrame(previous: SessionState, frame: PoseFrame): SessionTransition {
  const { timeMs } = frame;
  const isAfterGap = timeMs - previous.lastValidFrameMs > TRACKING_TIMEOUT_MS;
  const beforeFrame = isAfterGap ? openGap(previous) : previous;
  const observation = observeFrame(previous.detector, frame);
  if (!observation) return { session: beforeFrame, events: [] };

  const session = {
    ...closeGap(beforeFrame, timeMs),
    detector: observation.detector,
    lastValidFrameMs: timeMs,
    lastValidArrivalMs: previous.clockMs,
  };
  if (observation.extendedSide) return applyExtension(session, observation.extendedSide, timeMs);
  if (!observation.isResting) return { session, events: [] };
  return { session: { ...session, isResting: true, isSynchronized: false }, events: [] };
}

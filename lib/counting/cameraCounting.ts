import type { PoseFrame, Side } from '@/lib/pose/types';

import { MIN_PUNCH_INTERVAL_MS, NO_ALTERNATION_TIMEOUT_MS, TRACKING_TIMEOUT_MS } from './constants';
import { observeFrame, type Observation } from './punchDetector';
import {
  countPunch,
  isCountedByOtherSource,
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
  const isDisproved = timeMs - gap.startMs <= TRACKING_TIMEOUT_MS;
  const isBridged = session.recentPunches.some((punch) => punch.timeMs > gap.startMs);
  if (isDisproved && !isBridged) return { ...session, recentGaps: earlierGaps };
  return {
    ...session,
    isSynchronized: false,
    deferredPunch: null,
    recentGaps: [...earlierGaps, { ...gap, endMs: timeMs }],
  };
}

/**
 * At a low frame rate, two fast punches can be seen less than the minimum interval apart. The second
 * is deferred until the interval has passed, and dropped if the first fist is out again by then.
 */
function countDeferredPunch(session: SessionState, timeMs: number): SessionTransition {
  const punch = session.deferredPunch;
  if (!punch || punch.timeMs > timeMs) return { session, events: [] };
  return countPunch({ ...session, lastSide: punch.side, deferredPunch: null }, punch);
}

function applyExtension(session: SessionState, side: Side, timeMs: number): SessionTransition {
  if (session.isSynchronized && side === session.lastSide) {
    // This rest keeps the synchronisation, so the other fist still counts.
    const isResting = timeMs - session.lastAlternationMs >= NO_ALTERNATION_TIMEOUT_MS;
    return { session: { ...session, isResting, deferredPunch: null }, events: [] };
  }

  const punch: Punch = { timeMs, side, source: 'camera' };
  const synchronized = {
    ...session,
    lastSide: side,
    isSynchronized: true,
    lastAlternationMs: timeMs,
    isResting: false,
    deferredPunch: null,
  };
  const isNewPunch = session.isSynchronized && !isCountedByOtherSource(session, punch);
  if (!isNewPunch) return { session: synchronized, events: [] };

  const earliestMs = (session.recentPunches.at(-1)?.timeMs ?? -Infinity) + MIN_PUNCH_INTERVAL_MS;
  if (timeMs >= earliestMs) return countPunch(synchronized, punch);
  return { session: { ...session, deferredPunch: { ...punch, timeMs: earliestMs } }, events: [] };
}

function applyObservation(
  session: SessionState,
  { extendedSide, isResting }: Observation,
  timeMs: number,
): SessionTransition {
  if (extendedSide) return applyExtension(session, extendedSide, timeMs);
  if (!isResting) return { session, events: [] };
  return { session: { ...session, isResting, isSynchronized: false }, events: [] };
}

export function applyFrame(previous: SessionState, frame: PoseFrame): SessionTransition {
  const { timeMs } = frame;
  const isAfterGap = timeMs - previous.lastValidFrameMs > TRACKING_TIMEOUT_MS;
  const beforeFrame = isAfterGap ? openGap(previous) : previous;
  const observation = observeFrame(previous.detector, frame);
  if (!observation) return { session: beforeFrame, events: [] };

  const tracked = {
    ...closeGap(beforeFrame, timeMs),
    detector: observation.detector,
    lastValidFrameMs: timeMs,
    lastValidArrivalMs: previous.clockMs,
  };
  const deferred = countDeferredPunch(tracked, timeMs);
  const { session, events } = applyObservation(deferred.session, observation, timeMs);
  return { session, events: [...deferred.events, ...events] };
}

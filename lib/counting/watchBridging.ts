import { MAX_BRIDGED_GAP_MS, MAX_WATCH_DELAY_MS, MIN_PUNCH_INTERVAL_MS } from './constants';
import {
  countPunch,
  isCountedByOtherSource,
  type Punch,
  type SessionState,
  type SessionTransition,
} from './sessionState';
import type { CounterEvent } from './types';

/**
 * A watch punch can arrive before its gap is declared, after the gap has closed, or out of order.
 * It therefore waits in a queue, which `countBridgedPunches` checks after every action.
 */
export function queueWatchPunch(session: SessionState, punch: Punch): SessionState {
  const isTimely = Math.abs(session.clockMs - punch.timeMs) <= MAX_WATCH_DELAY_MS;
  if (!isTimely) return session;
  const pendingWatchPunches = [...session.pendingWatchPunches, punch];
  pendingWatchPunches.sort((first, second) => first.timeMs - second.timeMs);
  return { ...session, pendingWatchPunches };
}

function isTooCloseToCount(session: SessionState, { timeMs }: Punch): boolean {
  return session.recentPunches.some(
    (counted) => Math.abs(counted.timeMs - timeMs) < MIN_PUNCH_INTERVAL_MS,
  );
}

function canBridge(session: SessionState, punch: Punch): boolean {
  const gap = session.recentGaps.find(
    ({ startMs, endMs }) =>
      punch.timeMs > startMs && punch.timeMs <= Math.min(endMs, startMs + MAX_BRIDGED_GAP_MS),
  );
  if (!gap?.lastSide) return false;
  const previousPunch = session.recentPunches
    .filter(({ timeMs }) => timeMs > gap.startMs && timeMs < punch.timeMs)
    .at(-1);
  return (
    punch.side !== (previousPunch?.side ?? gap.lastSide) &&
    !isTooCloseToCount(session, punch) &&
    !isCountedByOtherSource(session, punch)
  );
}

export function countBridgedPunches(previous: SessionState): SessionTransition {
  let session = previous;
  const events: CounterEvent[] = [];
  for (const punch of previous.pendingWatchPunches) {
    if (!canBridge(session, punch)) continue;
    const transition = countPunch(session, punch);
    events.push(...transition.events);
    const isLatest = !session.isSynchronized || punch.timeMs > session.lastValidFrameMs;
    session = {
      ...transition.session,
      lastSide: isLatest ? punch.side : session.lastSide,
      pendingWatchPunches: session.pendingWatchPunches.filter((pending) => pending !== punch),
    };
  }
  return { session, events };
}

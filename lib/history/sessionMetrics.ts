import type { Session } from './types';

const MS_PER_MINUTE = 60_000;
/** Below these limits, extrapolating to a minute gives an arbitrary number. */
const MIN_PUNCH_COUNT = 2;
const MIN_DURATION_MS = 1_000;

/** Returns null for a session that is too short to have a rate. */
export function getPunchesPerMinute({
  correctedCount,
  activeDurationMs,
}: Pick<Session, 'correctedCount' | 'activeDurationMs'>): number | null {
  if (correctedCount < MIN_PUNCH_COUNT || activeDurationMs < MIN_DURATION_MS) return null;
  return Math.round((correctedCount * MS_PER_MINUTE) / activeDurationMs);
}

/** The session's count before any edit. */
export function getOriginalCount({ count, bridgedCount }: Session): number {
  return count + bridgedCount;
}

import { clampValue } from '@/lib/clampValue';

import type { Span, Timeline } from './timeline';

/**
 * A player that is ahead slows down or waits for the other. Seeking would stall its decoder and
 * cause new drift. Few steps keep rate changes rare.
 */
const CORRECTION_STEPS = [
  { maxLeadMs: 15, rateFactor: 1 },
  { maxLeadMs: 30, rateFactor: 0.8 },
  { maxLeadMs: 150, rateFactor: 0.5 },
];

/** Just after a seek, a player can still report its previous time, which must not move the position. */
const MAX_CATCH_UP_FACTOR = 2;

/** Where the player of `track` is on the timeline, or null while it holds its first or last frame. */
function getPlayerPositionMs(track: Span, videoTimeMs: number, positionMs: number): number | null {
  const playerPositionMs = track.startMs + videoTimeMs;
  const isHeld =
    positionMs < track.startMs || Math.max(positionMs, playerPositionMs) >= track.endMs;
  return isHeld ? null : playerPositionMs;
}

function getPlayerPositionsMs(
  { tracks }: Timeline,
  videoTimesMs: number[],
  positionMs: number,
): (number | null)[] {
  return tracks.map((track, index) => getPlayerPositionMs(track, videoTimesMs[index]!, positionMs));
}

function getSlowestPositionMs(playerPositionsMs: (number | null)[]): number | null {
  const positionsMs = playerPositionsMs.filter((positionMs) => positionMs !== null);
  return positionsMs.length > 0 ? Math.min(...positionsMs) : null;
}

/** The position follows the slowest running player, or moves by `advanceMs` when none runs. */
export function advancePosition(
  timeline: Timeline,
  videoTimesMs: number[],
  positionMs: number,
  advanceMs: number,
): number {
  const slowestMs = getSlowestPositionMs(getPlayerPositionsMs(timeline, videoTimesMs, positionMs));
  const limitMs = Math.min(positionMs + MAX_CATCH_UP_FACTOR * advanceMs, timeline.endMs);
  return clampValue(slowestMs ?? positionMs + advanceMs, positionMs, limitMs);
}

/** Each player's speed relative to the chosen one; 0 pauses it. */
export function getRateFactors(
  timeline: Timeline,
  videoTimesMs: number[],
  positionMs: number,
): number[] {
  const playerPositionsMs = getPlayerPositionsMs(timeline, videoTimesMs, positionMs);
  const slowestMs = getSlowestPositionMs(playerPositionsMs);
  return playerPositionsMs.map((playerPositionMs) => {
    if (playerPositionMs === null || slowestMs === null) return 0;
    const leadMs = playerPositionMs - slowestMs;
    return CORRECTION_STEPS.find(({ maxLeadMs }) => leadMs <= maxLeadMs)?.rateFactor ?? 0;
  });
}

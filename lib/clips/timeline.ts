import { clampValue } from '@/lib/clampValue';

export const MAX_OFFSET_MS = 1000;
export const OFFSET_STEP_MS = 100;
/** The least that is shown before a first punch, when the clip has that much. */
const MIN_LEAD_IN_MS = 300;
/** A player that is sought to its very end may show nothing, so it stops within the last frame. */
const END_MARGIN_MS = 30;

type TrackTiming = {
  durationMs: number;
  firstPunchOffsetMs: number | null;
  /** The user's adjustment; a positive value delays the clip. */
  offsetMs: number;
};

/** Times on an axis that all clips share. Zero is the first punch, so times can be negative. */
export type Span = { startMs: number; endMs: number };
export type Timeline = Span & { tracks: Span[] };

/** When false, the clips are aligned on their first frames. */
export function canAlignOnPunch(clips: Pick<TrackTiming, 'firstPunchOffsetMs'>[]): boolean {
  return clips.every(({ firstPunchOffsetMs }) => firstPunchOffsetMs !== null);
}

/** The timeline skips the part of a longer wait before the first punch that only one clip has. */
export function createTimeline(timings: TrackTiming[]): Timeline {
  const isAlignedOnPunch = canAlignOnPunch(timings);
  const tracks = timings.map(({ durationMs, firstPunchOffsetMs, offsetMs }) => {
    const startMs = offsetMs - (isAlignedOnPunch ? (firstPunchOffsetMs ?? 0) : 0);
    return { startMs, endMs: startMs + Math.max(0, durationMs - END_MARGIN_MS) };
  });
  const startsMs = tracks.map(({ startMs }) => startMs);
  const leadInStartMs = Math.min(...timings.map(({ offsetMs }) => offsetMs)) - MIN_LEAD_IN_MS;
  return {
    tracks,
    startMs: clampValue(leadInStartMs, Math.min(...startsMs), Math.max(...startsMs)),
    endMs: Math.max(...tracks.map(({ endMs }) => endMs)),
  };
}

/** Outside its span, a clip holds its first or last frame. */
export function getVideoTimeMs({ startMs, endMs }: Span, positionMs: number): number {
  return clampValue(positionMs, startMs, endMs) - startMs;
}

/** Imitates a slower phone by removing frames before inference. */
export type FrameSampling = {
  /** Null keeps the frame rate of the video. */
  maxFramesPerSecond: number | null;
  /** Probability that a frame is dropped, 0 to 1. */
  dropRate: number;
  seed: number;
};

export const EVERY_FRAME: FrameSampling = { maxFramesPerSecond: null, dropRate: 0, seed: 1 };

/** Timestamps are rounded to milliseconds, so a frame can precede its interval by this much. */
const TIMESTAMP_TOLERANCE_MS = 1;

/** Mulberry32: uniform values in 0..1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns a predicate to call with the timestamp of every frame, in order. */
export function createFrameFilter(sampling: FrameSampling): (timeMs: number) => boolean {
  const getRandom = createRandom(sampling.seed);
  let lastIntervalIndex: number | null = null;
  return (timeMs) => {
    if (sampling.maxFramesPerSecond !== null) {
      const seconds = (timeMs + TIMESTAMP_TOLERANCE_MS) / 1000;
      const intervalIndex = Math.floor(seconds * sampling.maxFramesPerSecond);
      if (intervalIndex === lastIntervalIndex) return false;
      lastIntervalIndex = intervalIndex;
    }
    return getRandom() >= sampling.dropRate;
  };
}

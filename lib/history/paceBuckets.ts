import { clampValue } from '@/lib/clampValue';

export const MAX_PACE_BUCKET_COUNT = 16;
/** Shorter buckets hold too few punches to show a pace. */
const MIN_BUCKET_DURATION_MS = 2_000;

/**
 * Counts the punches in equal intervals of `activeDurationMs`. The counts always sum to the number
 * of punches: a time outside the duration goes to the nearest bucket.
 */
export function getPaceBucketCounts(
  punchActiveTimesMs: readonly number[],
  activeDurationMs: number,
): number[] {
  if (punchActiveTimesMs.length === 0) return [];
  const bucketCount = Math.min(
    MAX_PACE_BUCKET_COUNT,
    Math.floor(activeDurationMs / MIN_BUCKET_DURATION_MS),
  );
  if (bucketCount <= 1) return [punchActiveTimesMs.length];

  const bucketCounts = new Array<number>(bucketCount).fill(0);
  for (const timeMs of punchActiveTimesMs) {
    const unclampedIndex = Math.floor((timeMs * bucketCount) / activeDurationMs);
    const bucketIndex = clampValue(unclampedIndex, 0, bucketCount - 1);
    bucketCounts[bucketIndex] = (bucketCounts[bucketIndex] ?? 0) + 1;
  }
  return bucketCounts;
}

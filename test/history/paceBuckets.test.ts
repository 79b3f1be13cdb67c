import * as fc from 'fast-check';

import { getPaceBucketCounts } from '@/lib/history/paceBuckets';

test('getPaceBucketCounts counts punches in equal intervals, with the final instant in the last', () => {
  expect(getPaceBucketCounts([0, 1_999, 4_000, 6_000], 6_000)).toEqual([2, 0, 2]);
});

test('getPaceBucketCounts gives no buckets without punches', () => {
  expect(getPaceBucketCounts([], 60_000)).toEqual([]);
});

test('getPaceBucketCounts counts every punch once in at most 16 buckets', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -100, max: 100_000 })),
      fc.nat(100_000),
      (punchTimesMs, durationMs) => {
        const bucketCounts = getPaceBucketCounts(punchTimesMs, durationMs);
        expect(bucketCounts.length).toBeLessThanOrEqual(16);
        expect(bucketCounts.reduce((sum, count) => sum + count, 0)).toBe(punchTimesMs.length);
      },
    ),
    { seed: 1 },
  );
});

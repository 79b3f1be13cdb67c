import { getPunchesPerMinute } from '@/lib/history/sessionMetrics';

test('the rate is rounded to whole punches per minute', () => {
  expect(getPunchesPerMinute({ correctedCount: 237, activeDurationMs: 134_000 })).toBe(106);
});

test('a single punch has no rate', () => {
  expect(getPunchesPerMinute({ correctedCount: 1, activeDurationMs: 5_000 })).toBeNull();
});

test('a session shorter than a second has no rate', () => {
  expect(getPunchesPerMinute({ correctedCount: 2, activeDurationMs: 0 })).toBeNull();
});

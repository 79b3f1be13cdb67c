import type { CountedPunch } from '@/scripts/countPunches';
import type { ClipLabels } from '@/scripts/evaluation/readCorpus';
import { scoreClip } from '@/scripts/evaluation/scoreClip';
import { findViolations, summarizeScores } from '@/scripts/evaluation/summarizeScores';

const LABEL: CountedPunch = { timeMs: 1000, side: 'R' };
const LABELS: ClipLabels = {
  id: 'clip',
  group: 'drill',
  expectsArming: true,
  toleranceMs: 250,
  punches: [LABEL],
  ignoredIntervals: [],
};

function scorePunches(punches: CountedPunch[], labels: Partial<ClipLabels> = {}) {
  return scoreClip({ ...LABELS, ...labels }, { armedAtMs: 0, punches });
}

describe('scoreClip', () => {
  test('matches a count of the same side within the tolerance', () => {
    expect(scorePunches([{ timeMs: 750, side: 'R' }])).toMatchObject({
      latenciesMs: [-250],
      missed: [],
      extra: [],
    });
  });

  test.each<[string, CountedPunch]>([
    ['the other side', { timeMs: 1000, side: 'L' }],
    ['a time beyond the tolerance', { timeMs: 1251, side: 'R' }],
  ])('scores a count with %s as one missed and one extra', (_, count) => {
    expect(scorePunches([count])).toMatchObject({ missed: [LABEL], extra: [count] });
  });

  test('uses each count for one label only', () => {
    const secondLabel: CountedPunch = { timeMs: 1200, side: 'R' };
    const { missed } = scorePunches([{ timeMs: 1100, side: 'R' }], {
      punches: [LABEL, secondLabel],
    });
    expect(missed).toEqual([secondLabel]);
  });

  test('scores nothing inside an ignored interval', () => {
    const ignoredIntervals = [{ startMs: 900, endMs: 1100 }];
    const score = scorePunches([{ timeMs: 1000, side: 'L' }], { ignoredIntervals });
    expect(score).toMatchObject({ missed: [], extra: [] });
  });

  test.each([
    [true, null, true],
    [false, 0, true],
    [true, 0, false],
    [null, 0, false],
    [null, null, false],
  ])(
    'with expectsArming %p and armedAtMs %p, the arming error is %p',
    (expectsArming, armedAtMs, expected) => {
      const score = scoreClip({ ...LABELS, expectsArming }, { armedAtMs, punches: [] });
      expect(score.hasArmingError).toBe(expected);
    },
  );
});

describe('a summary', () => {
  const latenciesMs = Array.from({ length: 99 }, (_, index) => 99 - index);
  const summary = summarizeScores([
    { latenciesMs, missed: [LABEL], extra: [LABEL], hasArmingError: true },
  ]);
  const EXACT_THRESHOLDS = {
    minMatchedPercent: 99,
    maxMissed: 1,
    maxExtra: 1,
    maxArmingErrors: 1,
    maxMedianLatencyMs: 50,
    maxP95LatencyMs: 95,
  };

  test('meets thresholds that equal its figures', () => {
    expect(findViolations(summary, EXACT_THRESHOLDS)).toEqual([]);
  });

  test.each([
    { minMatchedPercent: 99.5 },
    { maxMissed: 0 },
    { maxExtra: 0 },
    { maxArmingErrors: 0 },
    { maxMedianLatencyMs: 49 },
    { maxP95LatencyMs: 94 },
  ])('violates %j', (thresholds) => {
    expect(findViolations(summary, thresholds)).toHaveLength(1);
  });
});

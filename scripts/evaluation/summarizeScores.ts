import type { ClipScore } from './scoreClip';

type ScoreSummary = {
  labelCount: number;
  matchedCount: number;
  extraCount: number;
  armingErrorCount: number;
  /** Null without a matched label. */
  medianLatencyMs: number | null;
  p95LatencyMs: number | null;
};

/** An undefined threshold is not checked. */
export type Thresholds = {
  minMatchedPercent?: number;
  maxMissed?: number;
  maxExtra?: number;
  maxArmingErrors?: number;
  maxMedianLatencyMs?: number;
  maxP95LatencyMs?: number;
};

/** The nearest-rank percentile. */
function getPercentile(sortedValues: number[], percent: number): number | null {
  return sortedValues[Math.ceil((sortedValues.length * percent) / 100) - 1] ?? null;
}

export function summarizeScores(scores: ClipScore[]): ScoreSummary {
  const latenciesMs = scores.flatMap((score) => score.latenciesMs).sort((a, b) => a - b);
  return {
    labelCount: latenciesMs.length + scores.flatMap((score) => score.missed).length,
    matchedCount: latenciesMs.length,
    extraCount: scores.flatMap((score) => score.extra).length,
    armingErrorCount: scores.filter((score) => score.hasArmingError).length,
    medianLatencyMs: getPercentile(latenciesMs, 50),
    p95LatencyMs: getPercentile(latenciesMs, 95),
  };
}

/** Returns one message for each threshold that `summary` does not meet. */
export function findViolations(summary: ScoreSummary, thresholds: Thresholds): string[] {
  const { labelCount, matchedCount } = summary;
  const maxima: [name: string, value: number | null, limit: number | undefined][] = [
    ['Missed punches', labelCount - matchedCount, thresholds.maxMissed],
    ['Extra counts', summary.extraCount, thresholds.maxExtra],
    ['Arming errors', summary.armingErrorCount, thresholds.maxArmingErrors],
    ['Median latency in ms', summary.medianLatencyMs, thresholds.maxMedianLatencyMs],
    ['95th percentile latency in ms', summary.p95LatencyMs, thresholds.maxP95LatencyMs],
  ];
  const violations = maxima
    .filter(([, value, limit]) => value !== null && limit !== undefined && value > limit)
    .map(([name, value, limit]) => `${name}: ${value}, above the maximum of ${limit}.`);

  const { minMatchedPercent = 0 } = thresholds;
  if (matchedCount * 100 < minMatchedPercent * labelCount) {
    violations.push(
      `Matched punches: ${matchedCount} of ${labelCount}, below ${minMatchedPercent}%.`,
    );
  }
  return violations;
}

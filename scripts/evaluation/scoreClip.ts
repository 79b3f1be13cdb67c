import type { CountedPunch, CountResult } from '../countPunches';
import type { ClipLabels } from './readCorpus';

export type ClipScore = {
  /** Count time minus label time, for each matched label. */
  latenciesMs: number[];
  missed: CountedPunch[];
  extra: CountedPunch[];
  hasArmingError: boolean;
};

/** Each label takes the nearest unused count of its side within the clip's tolerance. */
export function scoreClip(labels: ClipLabels, result: CountResult): ClipScore {
  const isScored = ({ timeMs }: CountedPunch): boolean =>
    !labels.ignoredIntervals.some(({ startMs, endMs }) => timeMs >= startMs && timeMs <= endMs);
  const unusedCounts = new Set(result.punches);
  const latenciesMs: number[] = [];
  const missed: CountedPunch[] = [];

  for (const label of labels.punches.filter(isScored)) {
    const getOffsetMs = (count: CountedPunch): number => Math.abs(count.timeMs - label.timeMs);
    const [match] = [...unusedCounts]
      .filter((count) => count.side === label.side && getOffsetMs(count) <= labels.toleranceMs)
      .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
    if (match) {
      unusedCounts.delete(match);
      latenciesMs.push(match.timeMs - label.timeMs);
    } else {
      missed.push(label);
    }
  }

  const isArmed = result.armedAtMs !== null;
  return {
    latenciesMs,
    missed,
    extra: [...unusedCounts].filter(isScored),
    hasArmingError: labels.expectsArming !== null && labels.expectsArming !== isArmed,
  };
}

import { TITLES, type TitleDefinition } from '@/constants/titles';

import type { Statistics } from './statistics';
import type { EarnedTitle } from './types';

export type TitleProgress = {
  title: TitleDefinition;
  /** Null while the title is locked. */
  earnedAt: string | null;
  /** Lifetime punches or days of the current streak; `title.threshold` once earned. */
  value: number;
  /** `value / title.threshold`, from 0 to 1. */
  fraction: number;
};

/** The titles that `statistics` reaches and `earnedTitles` lacks. */
export function getNewTitles(
  statistics: Statistics,
  earnedTitles: readonly EarnedTitle[],
): TitleDefinition[] {
  return TITLES.filter(({ id, kind, threshold }) => {
    const value = kind === 'total' ? statistics.lifetimeTotal : statistics.bestStreak;
    return value >= threshold && !earnedTitles.some(({ titleId }) => titleId === id);
  });
}

/** Streak progress uses the current streak, because a broken streak cannot be extended. */
export function getTitleProgress(
  statistics: Statistics,
  earnedTitles: readonly EarnedTitle[],
): TitleProgress[] {
  return TITLES.map((title) => {
    const earnedAt = earnedTitles.find(({ titleId }) => titleId === title.id)?.earnedAt ?? null;
    const currentValue =
      title.kind === 'total' ? statistics.lifetimeTotal : statistics.currentStreak;
    const value = earnedAt === null ? Math.min(currentValue, title.threshold) : title.threshold;
    return { title, earnedAt, value, fraction: value / title.threshold };
  });
}

/** The locked title with the highest `fraction`, or null when all are earned. */
export function getNextTitle(titleProgress: readonly TitleProgress[]): TitleProgress | null {
  let nextTitle: TitleProgress | null = null;
  for (const progress of titleProgress) {
    if (progress.earnedAt !== null) continue;
    if (!nextTitle || progress.fraction > nextTitle.fraction) nextTitle = progress;
  }
  return nextTitle;
}

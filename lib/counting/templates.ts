import type { Side } from '@/lib/pose/types';

import { interpolateArms, subtractArm, type Arms } from './armFeatures';
import { ADAPTATION_RATE, FULL_EXTENSION, MIN_TEMPLATE_SEPARATION } from './constants';

/** How this user's arms look with each fist out. */
export type Templates = Record<Side, Arms>;

export function createTemplates(zeroPose: Arms): Templates {
  return { L: zeroPose, R: { L: zeroPose.R, R: zeroPose.L } };
}

/** How each arm looks while the other fist is out. */
export function getChambers(templates: Templates): Arms {
  return { L: templates.R.L, R: templates.L.R };
}

/** The difference between the arms cancels what they share, such as sway and camera tilt. */
function subtractDifferences(first: Arms, second: Arms): number[] {
  const secondDifference = subtractArm(second.R, second.L);
  return subtractArm(first.R, first.L).map((value, index) => value - secondDifference[index]!);
}

/** The length of `vector` along `axis`, as a multiple of the length of `axis`. */
function projectOnAxis(vector: number[], axis: number[]): number {
  const dotProduct = vector.reduce((sum, value, index) => sum + value * axis[index]!, 0);
  return dotProduct / Math.hypot(...axis) ** 2;
}

/**
 * Estimates each wrist's forward extension in shoulder widths, from where `arms` projects on the
 * line between the two templates.
 */
export function estimateExtensions(templates: Templates, arms: Arms): Record<Side, number> {
  const axis = subtractDifferences(templates.R, templates.L);
  const progress = projectOnAxis(subtractDifferences(arms, templates.L), axis);
  return { L: FULL_EXTENSION * (1 - progress), R: FULL_EXTENSION * progress };
}

/** Moves one template towards the peak of a punch, which follows fatigue and drift. */
export function adaptTemplate(templates: Templates, side: Side, peak: Arms): Templates {
  const adapted = { ...templates, [side]: interpolateArms(templates[side], peak, ADAPTATION_RATE) };
  const separation = Math.hypot(...subtractDifferences(adapted.R, adapted.L));
  return separation >= MIN_TEMPLATE_SEPARATION ? adapted : templates;
}

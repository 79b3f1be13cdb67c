import { MIN_TOUCH_SIZE, SCREEN_GUTTER } from '@/constants/theme';
import { DAYS_PER_WEEK } from '@/lib/history/localDate';

const MAX_GRID_PADDING = 10;

/** The screen gutter and the grid's padding, both narrowed until seven touch targets fit. */
export function getGridInsets(screenWidth: number): { gutter: number; gridPadding: number } {
  const sideSpace = Math.max(0, (screenWidth - DAYS_PER_WEEK * MIN_TOUCH_SIZE) / 2);
  const gutter = Math.min(SCREEN_GUTTER, Math.floor((sideSpace * 2) / 3));
  return { gutter, gridPadding: Math.min(MAX_GRID_PADDING, sideSpace - gutter) };
}

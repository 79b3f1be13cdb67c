import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';

type ScreenPadding = {
  top: number;
  bottom: number;
  /** Keeps content above the floating tab bar. */
  bottomWithTabBar: number;
};

/** Distances from the screen's edges that keep content clear of the system bars. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, SPACING.md);
  return {
    top: insets.top + SPACING.md,
    bottom,
    bottomWithTabBar: bottom + TAB_BAR_HEIGHT + SPACING.md,
  };
}

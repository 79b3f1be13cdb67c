import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import { ScreenBackground } from './ScreenBackground';
import { TabHeader } from './TabHeader';

type Props = ComponentProps<typeof TabHeader> & { children: ReactNode };

/** A tab's heading and cards, scrolling between the status bar and the floating tab bar. */
export function TabScreen({ children, ...headerProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  return (
    <ScreenBackground>
      <ScrollView
        style={{ marginTop: insets.top }}
        showsVerticalScrollIndicator={false}
        // A Dialog among the children would otherwise lose its first tap to dismissing the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: padding.bottomWithTabBar }]}
      >
        <TabHeader {...headerProps} />
        {children}
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
});

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import { NavigationHeader } from './NavigationHeader';
import { ScreenBackground } from './ScreenBackground';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  dismissal?: 'back' | 'close';
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A secondary screen: a sheet with a header and scrolling content. */
export function SheetScreen({ title, dismissal, footer, children }: Props): ReactElement {
  const padding = useScreenPadding();
  return (
    <ScreenBackground>
      <Sheet style={{ marginTop: padding.top, paddingBottom: footer ? padding.bottom : 0 }}>
        <NavigationHeader title={title} dismissal={dismissal} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.sm : padding.bottom + SPACING.sm },
          ]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Sheet>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});

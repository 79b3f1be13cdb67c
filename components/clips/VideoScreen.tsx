import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useScreenPadding } from '@/hooks/useScreenPadding';

type Props = Omit<ComponentProps<typeof NavigationHeader>, 'isOnBackground'> & {
  children: ReactNode;
};

/** A black screen whose content fills the height, and scrolls only when large text overflows it. */
export function VideoScreen({ children, ...headerProps }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  return (
    <View style={[styles.screen, { backgroundColor: colors.black, paddingTop: insets.top }]}>
      <NavigationHeader {...headerProps} isOnBackground />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: padding.bottom }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The card-coloured surface with round top corners that fills the rest of a screen. */
export function Sheet({ children, style }: Props): ReactElement {
  const colors = useColors();
  return <View style={[styles.sheet, { backgroundColor: colors.card }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});

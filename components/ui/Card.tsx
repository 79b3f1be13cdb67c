import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function Card({
  fill = 'card',
  style,
  ...viewProps
}: ViewProps & { fill?: ColorName }): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors[fill] }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg },
});

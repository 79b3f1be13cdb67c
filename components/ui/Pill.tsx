import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

type Props = {
  label: string;
  icon?: ReactNode;
  fill?: ColorName;
  color?: ColorName;
  /** Replaces `label` for screen readers when the icon carries part of the meaning. */
  accessibilityLabel?: string;
};

/** A status badge; not a control. */
export function Pill({
  label,
  icon,
  fill = 'onBackgroundFill',
  color = 'white',
  accessibilityLabel = label,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      {icon}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});

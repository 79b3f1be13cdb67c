import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The gold-tinted card behind an earned title. */
export function RewardCard({ children, style }: Props): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.rewardStart, colors.rewardEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg },
});

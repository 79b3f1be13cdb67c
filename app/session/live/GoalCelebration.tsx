import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import Animated, { FadeIn, useReducedMotion, ZoomIn } from 'react-native-reanimated';

import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { DURATION_MS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';

import type { CounterRunner } from '../counterRunner';
import { CELEBRATION_DURATION_MS, useIsCelebrating } from './useIsCelebrating';
import { useSessionDay } from './useSessionDay';

/** Each piece is a view that mounts on the thread that also counts. */
const CONFETTI_COUNT = 50;

/** Covers the camera and leaves the count and the controls, which are drawn after it, in view. */
export function GoalCelebration({ counter }: { counter: CounterRunner }): ReactElement | null {
  const colors = useColors();
  const { t } = useLocalization();
  const { goal } = useSessionDay();
  const [size, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const isCelebrating = useIsCelebrating(counter);
  if (!isCelebrating) return null;

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.fast)}
      onLayout={handleLayout}
      style={[styles.overlay, { backgroundColor: colors.indigoDark }]}
    >
      {!isMotionReduced && (
        <View style={StyleSheet.absoluteFill}>
          <ConfettiCannon
            count={CONFETTI_COUNT}
            origin={{ x: size.width / 2, y: size.height / 3 }}
            colors={[colors.gold, colors.cream, colors.white]}
            fallSpeed={CELEBRATION_DURATION_MS}
            fadeOut
          />
        </View>
      )}
      <Animated.View entering={ZoomIn.springify()} role="alert" style={styles.message}>
        <IconBadge icon="check" size={size.height / 7} fill="gold" color="indigoDark" />
        <Text variant="instruction" color="gold" align="center">
          {t('session.celebration.title')}
        </Text>
        <Text variant="heading" weight="600" color="cream" align="center">
          {t('session.celebration.detail', { goal })}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  message: { gap: SPACING.sm, paddingTop: 80, paddingHorizontal: SCREEN_GUTTER },
});

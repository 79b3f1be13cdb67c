import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { ToastContext } from '@/hooks/useToast';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** A toast appears at the top, where it covers neither Start nor a session's hint and controls. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An object, so that the same message shown twice restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(DURATION_MS.normal)}
          style={[
            styles.toast,
            {
              top: insets.top + SPACING.xs,
              backgroundColor: colors.cream,
              boxShadow: `0 6px 20px -6px ${colors.scrim}`,
            },
          ]}
        >
          <Icon name="info" color="indigoDark" />
          <Text
            variant="label"
            color="indigoDark"
            maxFontSizeMultiplier={1.4}
            style={styles.message}
          >
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

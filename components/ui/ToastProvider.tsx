import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { ToastContext } from '@/hooks/useToast';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const padding = useScreenPadding();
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
          entering={FadeInDown.duration(DURATION_MS.normal)}
          style={[
            styles.toast,
            {
              bottom: padding.bottomWithTabBar,
              backgroundColor: colors.ink,
              borderColor: colors.onBackgroundDivider,
            },
          ]}
        >
          <Text variant="label" color="white" align="center">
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
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});

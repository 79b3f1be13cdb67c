import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { flushWrites, selectHasWriteFailure } from '@/store/writing';

/** The banner takes its height from the screen above it, so its text grows less. */
const MAX_TEXT_SCALE = 1.4;

function Banner(): ReactElement {
  const { appLifecycle } = useServices();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const padding = useScreenPadding();
  const { t } = useLocalization();
  const [isRetrying, setIsRetrying] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const title = t(`storage.writeFailure.${hasRetryFailed ? 'repeatedTitle' : 'title'}`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  // The system may terminate the app in the background, and the user may return with space freed.
  useEffect(
    () => appLifecycle.subscribe(() => void dispatch(flushWrites())),
    [appLifecycle, dispatch],
  );

  async function retryWrites(): Promise<void> {
    setIsRetrying(true);
    const isWritten = await dispatch(flushWrites());
    setHasRetryFailed(!isWritten);
    setIsRetrying(false);
  }

  return (
    <View
      role="alert"
      style={[
        styles.banner,
        {
          // Screens leave the bottom inset empty, and the banner now provides that inset.
          marginTop: SPACING.md - padding.bottom,
          paddingBottom: padding.bottom,
          backgroundColor: colors.signalAmber,
        },
      ]}
    >
      <Icon name="alert-triangle" color="ink" />
      <View style={styles.text}>
        <Text variant="label" color="ink" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="ink" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('storage.writeFailure.message')}
        </Text>
      </View>
      <Touchable
        label={t('storage.writeFailure.retry')}
        disabled={isRetrying}
        onPress={() => void retryWrites()}
        style={[styles.retryButton, { backgroundColor: colors.ink }]}
      >
        <Text variant="label" color="white" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('storage.writeFailure.retry')}
        </Text>
      </Touchable>
    </View>
  );
}

/**
 * Shown until storage holds every change. It is laid out below the navigator, which shrinks to make
 * room, so it covers no control and does not move the live counter.
 */
export function WriteFailureBanner(): ReactElement | null {
  return useAppSelector(selectHasWriteFailure) ? <Banner /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
  },
  text: { flex: 1 },
  retryButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
});

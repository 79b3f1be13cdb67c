import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedNumber } from '@/components/ui/FittedNumber';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import type { DayTotal } from '@/lib/history/types';

type Props = { punchCount: number; day: DayTotal; width: number; isCompact: boolean };

export function SummaryHeader({ punchCount, day, width, isCompact }: Props): ReactElement {
  const { t } = useLocalization();
  const padding = useScreenPadding();
  const progressText = t('summary.goalProgress', { total: day.total, goal: day.goal });

  return (
    <View style={[styles.header, { paddingTop: padding.top }]}>
      <Text variant="overline" role="heading" color="onBackgroundMuted" align="center">
        {t('summary.title')}
      </Text>
      <FittedNumber
        value={punchCount}
        maxWidth={width - 2 * SPACING.xxxl}
        maxFontSize={isCompact ? 64 : 96}
        color="white"
        accessibilityLabel={t('common.punches', { count: punchCount })}
      />
      {day.goalMet ? (
        <Pill
          label={t('summary.goalMet')}
          icon={<Icon name="check" color="ink" size={16} />}
          fill="gold"
          color="ink"
        />
      ) : (
        <View style={styles.progress}>
          <ProgressBar
            progress={day.total / day.goal}
            label={progressText}
            trackColor="onBackgroundFill"
          />
          <Text
            variant="label"
            color="white"
            align="center"
            maxFontSizeMultiplier={1.4}
            aria-hidden
          >
            {progressText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.lg,
  },
  progress: { minWidth: 200, maxWidth: '100%', gap: SPACING.sm, paddingTop: SPACING.xs },
});

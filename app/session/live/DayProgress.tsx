import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { formatDuration } from '@/lib/localization/formatDuration';

import type { CounterRunner } from '../counterRunner';
import { selectTotalCount } from '../counterSelectors';
import { useCounterValue } from '../useCounter';
import { useSessionDay } from './useSessionDay';

/** Separate, so that the passing of a second renders nothing else. */
function ActiveDuration({ counter }: { counter: CounterRunner }): ReactElement {
  const { t } = useLocalization();
  const duration = useCounterValue(counter, (view) => formatDuration(view.activeDurationMs));
  return (
    <Text
      variant="headline"
      color="white"
      isNumeric
      maxFontSizeMultiplier={1.3}
      aria-label={t('session.live.duration', { duration })}
    >
      {duration}
    </Text>
  );
}

export function DayProgress({ counter }: { counter: CounterRunner }): ReactElement {
  const { t } = useLocalization();
  const { total: filedTotal, goal } = useSessionDay();
  const total = filedTotal + useCounterValue(counter, selectTotalCount);
  const label = t('session.live.dayProgress', { total, goal });

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text
          variant="headline"
          color="white"
          isNumeric
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
        <ActiveDuration counter={counter} />
      </View>
      <ProgressBar progress={total / goal} label={label} trackColor="videoTrack" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  label: { flexShrink: 1 },
});

import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import { selectLastSevenDayTotals } from '@/store/statistics';

import { ProgressRing } from './ProgressRing';

const MARK_SIZE = 30;

export function LastSevenDays(): ReactElement {
  const colors = useColors();
  const { t, formatDate } = useLocalization();
  const days = useAppSelector(selectLastSevenDayTotals);

  return (
    <View style={styles.row}>
      {days.map(({ localDate, total, goal, goalMet }, index) => {
        const date = parseISO(localDate);
        const isToday = index === days.length - 1;
        const label = t(goalMet ? 'practice.dayGoalMetLabel' : 'practice.dayLabel', {
          date: formatDate(date, 'weekdayDayMonth'),
          total,
          goal,
        });
        return (
          <View key={localDate} accessible role="img" aria-label={label} style={styles.day}>
            {goalMet ? (
              <View style={[styles.goalMetMark, { backgroundColor: colors.accentFill }]}>
                <Icon name="check" color="onAccentFill" size={16} />
              </View>
            ) : (
              <ProgressRing progress={total / goal} size={MARK_SIZE} thickness={4} />
            )}
            <Text
              variant="caption"
              color={isToday ? 'text' : 'textMuted'}
              weight={isToday ? '800' : '500'}
              maxFontSizeMultiplier={1.5}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  goalMetMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

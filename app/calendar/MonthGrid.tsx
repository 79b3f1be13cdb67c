import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { getYearMonth } from '@/lib/history/localDate';
import { getMonthWeeks } from '@/lib/history/monthGrid';
import type { LocalDate } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectMonthDayTotals } from '@/store/statistics';
import { selectToday } from '@/store/today';

import { DayCell } from './DayCell';

type Props = { selectedDate: LocalDate; onSelectDate: (localDate: LocalDate) => void };

/** The month of `selectedDate`. */
export function MonthGrid({ selectedDate, onSelectDate }: Props): ReactElement {
  const { firstWeekday, formatDate } = useLocalization();
  const yearMonth = getYearMonth(selectedDate);
  const today = useAppSelector(selectToday);
  const days = useAppSelector((state) => selectMonthDayTotals(state, yearMonth));
  const daysByDate = new Map(days.map((day) => [day.localDate, day]));
  const weeks = getMonthWeeks(yearMonth, firstWeekday);

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((localDate, columnIndex) => (
          <Text
            key={columnIndex}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.column}
          >
            {formatDate(parseISO(localDate), 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {/* Keyed by position, so that a change of month reuses the native views. */}
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((localDate, columnIndex) => {
            const day = daysByDate.get(localDate);
            if (!day) return <View key={columnIndex} style={styles.column} />;
            return (
              <DayCell
                key={columnIndex}
                day={day}
                today={today}
                isSelected={localDate === selectedDate}
                onSelect={onSelectDate}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: SPACING.xs },
  column: { flex: 1 },
});

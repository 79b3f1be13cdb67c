import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { getYearMonth } from '@/lib/history/localDate';
import { shiftMonth } from '@/lib/history/monthGrid';
import type { LocalDate, YearMonth } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/today';

import { selectMonthRange } from './calendarSelectors';
import { MonthGrid } from './MonthGrid';
import { MonthPickerDialog } from './MonthPickerDialog';
import { PeriodStepper } from './PeriodStepper';
import { ShadeLegend } from './ShadeLegend';

type Props = {
  selectedDate: LocalDate;
  onSelectDate: (localDate: LocalDate) => void;
  gridPadding: number;
};

/** Shows the month of `selectedDate`; going to another month selects a day in it. */
export function MonthCard({ selectedDate, onSelectDate, gridPadding }: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const today = useAppSelector(selectToday);
  const range = useAppSelector(selectMonthRange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedMonth = getYearMonth(selectedDate);
  const monthName = formatDate(parseISO(selectedMonth), 'monthYear');

  function showMonth(yearMonth: YearMonth): void {
    setIsPickerOpen(false);
    onSelectDate(yearMonth === getYearMonth(today) ? today : `${yearMonth}-01`);
  }

  return (
    <Card style={styles.card}>
      <PeriodStepper
        unit="month"
        hasPrevious={selectedMonth > range.first}
        hasNext={selectedMonth < range.last}
        onStep={(offset) => showMonth(shiftMonth(selectedMonth, offset))}
        style={styles.stepper}
      >
        <Touchable
          label={`${monthName}, ${t('calendar.chooseMonth')}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <Text
            variant="headline"
            align="center"
            maxFontSizeMultiplier={1.5}
            style={styles.monthName}
          >
            {monthName}
          </Text>
          <Icon name="chevron-down" color="textMuted" size={16} />
        </Touchable>
      </PeriodStepper>
      <View style={{ paddingHorizontal: gridPadding }}>
        <MonthGrid selectedDate={selectedDate} onSelectDate={onSelectDate} />
      </View>
      <ShadeLegend />
      {isPickerOpen && (
        <MonthPickerDialog
          selectedMonth={selectedMonth}
          range={range}
          onSelect={showMonth}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: 0 },
  stepper: { paddingHorizontal: SPACING.md },
  monthButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  monthName: { flexShrink: 1 },
});

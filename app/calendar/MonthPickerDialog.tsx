import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { type MonthRange, MONTHS_PER_YEAR, shiftMonth } from '@/lib/history/monthGrid';
import type { YearMonth } from '@/lib/history/types';

import { MonthOption } from './MonthOption';
import { PeriodStepper } from './PeriodStepper';

type Props = {
  selectedMonth: YearMonth;
  range: MonthRange;
  onSelect: (yearMonth: YearMonth) => void;
  onCancel: () => void;
};

/** Shows one year at a time, with each month's total. */
export function MonthPickerDialog({
  selectedMonth,
  range,
  onSelect,
  onCancel,
}: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const [year, setYear] = useState(() => parseISO(selectedMonth).getFullYear());
  const january = `${year}-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(january, index));

  return (
    <Dialog title={t('calendar.chooseMonth')} onDismiss={onCancel}>
      <PeriodStepper
        unit="year"
        hasPrevious={range.first < january}
        hasNext={range.last > `${year}-12`}
        onStep={(offset) => setYear(year + offset)}
      >
        <Text variant="headline" aria-live="polite" isNumeric>
          {formatDate(parseISO(january), 'year')}
        </Text>
      </PeriodStepper>
      <View style={styles.months}>
        {months.map((yearMonth) => (
          <MonthOption
            key={yearMonth}
            yearMonth={yearMonth}
            isSelected={yearMonth === selectedMonth}
            isDisabled={yearMonth < range.first || yearMonth > range.last}
            onPress={() => onSelect(yearMonth)}
          />
        ))}
      </View>
      <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

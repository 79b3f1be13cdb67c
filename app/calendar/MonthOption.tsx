import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import type { YearMonth } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';

import { selectMonthTotal } from './calendarSelectors';

type Props = {
  yearMonth: YearMonth;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function MonthOption({ yearMonth, isSelected, isDisabled, onPress }: Props): ReactElement {
  const colors = useColors();
  const { t, formatDate, formatNumber } = useLocalization();
  const total = useAppSelector((state) => selectMonthTotal(state, yearMonth));
  const date = parseISO(yearMonth);

  return (
    <Touchable
      label={`${formatDate(date, 'monthYear')}, ${t('common.punches', { count: total })}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: isSelected ? colors.accentFill : colors.subtleFill },
      ]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onAccentFill' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {formatDate(date, 'month')}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? 'onAccentFill' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
        isNumeric
      >
        {total > 0 ? formatNumber(total) : '–'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

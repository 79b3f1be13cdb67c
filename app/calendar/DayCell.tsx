import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { getShadeLevel } from '@/lib/history/monthGrid';
import type { DayTotal, LocalDate } from '@/lib/history/types';

import { GoalMark } from './GoalMark';

const TILE_INSET = 3;

type Props = {
  day: DayTotal;
  today: LocalDate;
  isSelected: boolean;
  onSelect: (localDate: LocalDate) => void;
};

export const DayCell = memo(function DayCell({
  day,
  today,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const colors = useColors();
  const { t, formatDate } = useLocalization();
  const date = parseISO(day.localDate);
  const isToday = day.localDate === today;
  const isUpcoming = day.localDate > today && day.total === 0;

  const labelParts = [
    isToday && t('calendar.today'),
    formatDate(date, 'full'),
    t('common.punches', { count: day.total }),
    day.goalMet && t('calendar.goalMet'),
  ];

  function getTextColor(): ColorName {
    // A day that met its goal has a dark tile in both themes.
    if (day.goalMet) return 'white';
    return isUpcoming ? 'textMuted' : 'text';
  }

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(day.localDate)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          !isUpcoming && { backgroundColor: colors[`shade${getShadeLevel(day)}`] },
        ]}
      >
        <Text
          variant="bodyStrong"
          color={getTextColor()}
          weight={isUpcoming ? '500' : '700'}
          maxFontSizeMultiplier={1.2}
          style={styles.dayNumber}
        >
          {date.getDate()}
        </Text>
        {day.goalMet && <GoalMark style={styles.goalMark} />}
      </View>
      {(isSelected || isToday) && (
        <View
          style={[styles.ring, !isSelected && styles.todayRing, { borderColor: colors.accentFill }]}
        />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE + 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: TILE_INSET,
    borderRadius: RADIUS.control,
  },
  dayNumber: { lineHeight: 18 },
  goalMark: { position: 'absolute', bottom: 3 },
  ring: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: RADIUS.control + TILE_INSET + 1,
  },
  todayRing: { borderWidth: 1.5, borderStyle: 'dashed' },
});

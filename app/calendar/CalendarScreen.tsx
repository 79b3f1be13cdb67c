import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabParamList } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import { selectStatistics } from '@/store/statistics';
import { selectToday } from '@/store/today';

import { selectHasSessions } from './calendarSelectors';
import { DayCard } from './DayCard';
import { EmptyLogCard } from './EmptyLogCard';
import { getGridInsets } from './gridInsets';
import { MonthCard } from './MonthCard';
import { useSelectedDate } from './useSelectedDate';
import { WeeklyTotalsCard } from './WeeklyTotalsCard';

export function CalendarScreen({
  route,
}: BottomTabScreenProps<TabParamList, 'Calendar'>): ReactElement {
  const { t, formatNumber } = useLocalization();
  const today = useAppSelector(selectToday);
  const { lifetimeTotal, currentStreak, bestStreak } = useAppSelector(selectStatistics);
  const hasSessions = useAppSelector(selectHasSessions);
  const [selectedDate, selectDate] = useSelectedDate(route.params, today);
  const [{ width }, handleLayout] = useLayoutSize();
  const { gutter, gridPadding } = getGridInsets(width);

  return (
    <TabScreen
      overline={t('calendar.overline')}
      title={t('common.tabs.Calendar')}
      accessory={
        selectedDate !== today && (
          <Button
            variant="translucent"
            label={t('calendar.today')}
            onPress={() => selectDate(today)}
            style={styles.todayButton}
          />
        )
      }
    >
      <StatisticsRow
        isOnBackground
        statistics={[
          { label: t('calendar.lifetime'), value: formatNumber(lifetimeTotal) },
          { label: t('calendar.currentStreak'), value: formatNumber(currentStreak) },
          { label: t('calendar.bestStreak'), value: formatNumber(bestStreak) },
        ]}
      />
      <View onLayout={handleLayout} style={[styles.cards, { paddingHorizontal: gutter }]}>
        <MonthCard
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          gridPadding={gridPadding}
        />
        {hasSessions ? (
          <>
            <DayCard localDate={selectedDate} />
            <WeeklyTotalsCard />
          </>
        ) : (
          <EmptyLogCard />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  todayButton: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0, borderRadius: RADIUS.pill },
  // Spans the screen, because the cards set their own gutter.
  cards: { gap: SPACING.md, marginHorizontal: -SCREEN_GUTTER },
});

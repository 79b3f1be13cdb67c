import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FlameIcon } from '@/components/ui/FlameIcon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';
import { clampValue } from '@/lib/clampValue';
import { useAppSelector } from '@/store/hooks';
import { selectDayTotal, selectStatistics } from '@/store/statistics';
import { selectToday } from '@/store/today';

import { LastSevenDays } from './LastSevenDays';
import { NextTitleCard } from './NextTitleCard';
import { TodayRing } from './TodayRing';

const MIN_RING_SIZE = 176;
const MAX_RING_SIZE = 224;
/** What must fit with the ring: the header, the rest of its card, Start and the next card's edge. */
const RESERVED_HEIGHT = 262;
/** On a narrower screen the streak shows without its unit, to stay beside the heading. */
const MIN_WIDTH_FOR_STREAK_UNIT = 360;

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const { t, formatDate, formatNumber } = useLocalization();
  const padding = useScreenPadding();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const today = useAppSelector((state) => selectDayTotal(state, selectToday(state)));
  const { currentStreak, bestStreak, lifetimeTotal, bestDay } = useAppSelector(selectStatistics);

  const availableHeight = height - padding.top - padding.bottomWithTabBar - RESERVED_HEIGHT;
  const ringSize = clampValue(availableHeight, MIN_RING_SIZE, MAX_RING_SIZE);
  const streakText =
    width < MIN_WIDTH_FOR_STREAK_UNIT
      ? formatNumber(currentStreak)
      : t('common.days', { count: currentStreak });

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <TabScreen
        overline={formatDate(parseISO(today.localDate), 'weekdayDayMonth')}
        title={t('common.tabs.Practice')}
        accessory={
          <View style={styles.accessory}>
            <Pill
              icon={<FlameIcon />}
              label={streakText}
              accessibilityLabel={t('practice.streakLabel', { count: currentStreak })}
            />
            <IconButton
              icon="share"
              variant="translucent"
              label={t('practice.shareCard')}
              onPress={() => navigation.navigate('ShareCard')}
            />
          </View>
        }
      >
        <Card style={styles.progressCard}>
          <TodayRing day={today} size={ringSize} />
          <LastSevenDays />
        </Card>
        <Button
          variant="cream"
          icon="play"
          label={t('practice.start')}
          onPress={() => navigation.navigate('Session')}
        />
        <NextTitleCard />
        <Card style={styles.recordsCard}>
          <StatisticsRow
            statistics={[
              { label: t('practice.records.lifetime'), value: formatNumber(lifetimeTotal) },
              { label: t('practice.records.bestStreak'), value: formatNumber(bestStreak) },
              { label: t('practice.records.bestDay'), value: formatNumber(bestDay?.total ?? 0) },
            ]}
          />
        </Card>
      </TabScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progressCard: { gap: SPACING.lg },
  recordsCard: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
});

import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import { selectWeeklyTotals } from '@/store/statistics';

import { CardHeading } from './CardHeading';

const WEEK_COUNT = 12;
const CURRENT_WEEK_INDEX = WEEK_COUNT - 1;
const CHART_HEIGHT = 112;

export function WeeklyTotalsCard(): ReactElement {
  const { t, firstWeekday, formatDate } = useLocalization();
  const weeks = useAppSelector((state) => selectWeeklyTotals(state, firstWeekday, WEEK_COUNT)).map(
    ({ startDate, total }) => ({ date: formatDate(parseISO(startDate), 'dayMonth'), total }),
  );
  const totals = weeks.map(({ total }) => total);

  return (
    <Card style={styles.card}>
      <CardHeading
        title={t('calendar.weeks.title')}
        detail={t('calendar.weeks.period', { weekCount: WEEK_COUNT })}
      />
      <BarChart
        values={totals}
        label={weeks.map((week) => t('calendar.weeks.description', week)).join('; ')}
        maximumLabel={t('calendar.weeks.maximum', { total: Math.max(...totals) })}
        startLabel={weeks[0]?.date ?? ''}
        endLabel={t('calendar.weeks.current', { total: totals[CURRENT_WEEK_INDEX] ?? 0 })}
        highlightedIndex={CURRENT_WEEK_INDEX}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});

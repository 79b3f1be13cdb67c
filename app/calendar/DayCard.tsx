import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StartSessionButton } from '@/components/StartSessionButton';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import type { LocalDate } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectSessionsOnDate } from '@/store/sessions';
import { selectDayTotal } from '@/store/statistics';
import { selectToday } from '@/store/today';

import { CardHeading } from './CardHeading';
import { SessionRow } from './SessionRow';

export function DayCard({ localDate }: { localDate: LocalDate }): ReactElement {
  const { t, formatDate } = useLocalization();
  const isToday = useAppSelector(selectToday) === localDate;
  const { total, goal, goalMet } = useAppSelector((state) => selectDayTotal(state, localDate));
  const sessions = useAppSelector((state) => selectSessionsOnDate(state, localDate));

  return (
    <Card style={styles.card}>
      <CardHeading
        title={formatDate(parseISO(localDate), 'weekdayDayMonth')}
        detail={t('calendar.dayTotal', { total, goal })}
      />
      <ProgressBar
        progress={total / goal}
        label={t('summary.goalProgress', { total, goal })}
        color={goalMet ? 'gold' : 'chartBar'}
        height={4}
      />
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <Text color="textMuted" align="center" style={styles.emptyText}>
          {t(isToday ? 'calendar.noSessionsToday' : 'calendar.noSessions')}
        </Text>
      )}
      {sessions.length === 0 && isToday && <StartSessionButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  emptyText: { paddingVertical: SPACING.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import type { Session } from '@/lib/history/types';
import { formatDuration } from '@/lib/localization/formatDuration';

const CHART_HEIGHT = 92;
const TALL_CHART_HEIGHT = 156;
/** The card's padding, heading and axis, which it also keeps when it has no chart. */
const RESERVED_HEIGHT = 70;

type Props = { session: Session; isTall: boolean };

export function PaceCard({ session, isTall }: Props): ReactElement {
  const { t } = useLocalization();
  const bucketCounts = session.paceBucketCounts;
  const chartHeight = isTall ? TALL_CHART_HEIGHT : CHART_HEIGHT;

  return (
    <Card fill="subtleFill" style={[styles.card, { minHeight: chartHeight + RESERVED_HEIGHT }]}>
      <Text variant="overline" color="textMuted">
        {t('summary.pace.title')}
      </Text>
      {bucketCounts.length > 1 ? (
        <BarChart
          values={bucketCounts}
          label={t('summary.pace.description', { counts: bucketCounts.join(', ') })}
          startLabel={formatDuration(0)}
          endLabel={formatDuration(session.activeDurationMs)}
          height={chartHeight}
        />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="bar-chart-2" color="textMuted" size={24} />
          <Text variant="caption" color="textMuted" align="center">
            {t(bucketCounts.length === 0 ? 'summary.pace.notRecorded' : 'summary.pace.tooShort')}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});

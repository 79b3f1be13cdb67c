import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOURCE_ICONS } from '@/components/session/sourceIcons';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';
import type { Session } from '@/lib/history/types';

/** When the session took place and what counted it. */
export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { t, formatDate } = useLocalization();
  const timeRange = t('calendar.detail.timeRange', {
    start: formatDate(new Date(session.startedAt), 'time'),
    end: formatDate(new Date(session.endedAt), 'time'),
  });
  const source = session.camera
    ? t(`calendar.detail.cameras.${session.camera}`)
    : t(`calendar.sources.${session.source}`);

  return (
    <Card fill="subtleFill" style={styles.card}>
      <FactRow icon="clock" label={t('calendar.detail.time')} value={timeRange} />
      <FactRow
        icon={SOURCE_ICONS[session.source]}
        label={t('calendar.detail.source')}
        value={source}
      />
    </Card>
  );
}

type FactRowProps = { icon: IconName; label: string; value: string };

function FactRow({ icon, label, value }: FactRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Icon name={icon} color="textMuted" size={18} />
      <View style={styles.texts}>
        <Text color="textMuted">{label}</Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

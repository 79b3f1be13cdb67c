import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFileExport } from '@/hooks/useFileExport';
import { useLocalization } from '@/hooks/useLocalization';
import { listSessions } from '@/lib/history/records';
import { exportBackup } from '@/store/backup';
import { useAppSelector } from '@/store/hooks';
import { selectLifetimeTotal } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';

import { BackupCard } from './BackupCard';

export function ExportCard(): ReactElement {
  const { t, formatNumber } = useLocalization();
  const sessionCount = useAppSelector((state) => listSessions(state.history).length);
  const lifetimeTotal = useAppSelector(selectLifetimeTotal);
  const titleCount = useAppSelector(selectEarnedTitles).length;
  const { status, exportFile } = useFileExport(exportBackup);

  return (
    <BackupCard
      icon="upload"
      tint="success"
      title={t('storage.backup.exportTitle')}
      description={t('storage.backup.exportDescription')}
    >
      <StatisticsRow
        statistics={[
          { label: t('storage.backup.sessions'), value: formatNumber(sessionCount) },
          { label: t('storage.backup.punches'), value: formatNumber(lifetimeTotal) },
          { label: t('storage.backup.titles'), value: formatNumber(titleCount) },
        ]}
      />
      <Button
        label={t('storage.backup.export')}
        isBusy={status === 'exporting'}
        onPress={exportFile}
      />
      {status === 'exported' && <Callout tone="success" message={t('storage.backup.exported')} />}
      {status === 'failed' && <Callout tone="error" message={t('storage.exportFailed')} />}
      <View style={styles.note}>
        <Icon name="video-off" color="textMuted" size={14} />
        <Text variant="caption" color="textMuted" style={styles.noteText}>
          {t('storage.backup.clipsExcluded')}
        </Text>
      </View>
    </BackupCard>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  noteText: { flexShrink: 1 },
});

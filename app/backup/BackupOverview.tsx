import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocalization } from '@/hooks/useLocalization';

import { BackupCard } from './BackupCard';
import { ExportCard } from './ExportCard';
import { SetAsideRecordsCard } from './SetAsideRecordsCard';

type Props = { isPicking: boolean; onPickFile: () => void };

export function BackupOverview({ isPicking, onPickFile }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <SheetScreen title={t('storage.backup.title')}>
      <Text color="textMuted" style={styles.introduction}>
        {t('storage.backup.introduction')}
      </Text>
      <ExportCard />
      <BackupCard
        icon="download"
        tint="blue"
        title={t('storage.backup.importTitle')}
        description={t('storage.backup.importDescription')}
      >
        <Button
          variant="secondary"
          label={t('storage.backup.import')}
          isBusy={isPicking}
          onPress={onPickFile}
        />
      </BackupCard>
      <SetAsideRecordsCard />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: SPACING.xs },
});

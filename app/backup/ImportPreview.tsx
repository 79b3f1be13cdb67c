import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';

import { BackupCard } from './BackupCard';
import type { PickedBackup } from './useBackupImport';

function PreviewFigure({ label, value }: { label: string; value: number }): ReactElement {
  const colors = useColors();
  const formattedValue = useLocalization().formatNumber(value);
  return (
    <View
      accessible
      aria-label={`${label}: ${formattedValue}`}
      style={[styles.figure, { borderColor: colors.divider }]}
    >
      <Text color="textMuted" style={styles.figureLabel}>
        {label}
      </Text>
      <Text variant="headline" isNumeric>
        {formattedValue}
      </Text>
    </View>
  );
}

type Props = {
  pickedBackup: PickedBackup;
  isMerging: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ImportPreview({
  pickedBackup: { fileName, preview },
  isMerging,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t, formatDate } = useLocalization();
  const { dateRange, newSessionCount, updatedSessionCount } = preview;
  const dateRangeText = dateRange
    ? t('storage.preview.dateRange', {
        firstDate: formatDate(parseISO(dateRange.firstDate), 'medium'),
        lastDate: formatDate(parseISO(dateRange.lastDate), 'medium'),
      })
    : t('storage.preview.noSessions');

  return (
    <SheetScreen
      title={t('storage.backup.title')}
      footer={
        <>
          <Button label={t('storage.preview.confirm')} isBusy={isMerging} onPress={onConfirm} />
          <Button
            variant="link"
            label={t('common.cancel')}
            isDisabled={isMerging}
            onPress={onCancel}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          {t(newSessionCount > 0 ? 'storage.preview.title' : 'storage.preview.nothingNewTitle')}
        </Text>
        <Text color="textMuted">{t('storage.preview.message')}</Text>
      </View>
      <BackupCard icon="file-text" tint="blue" title={fileName} description={dateRangeText}>
        <PreviewFigure label={t('storage.preview.newSessions')} value={newSessionCount} />
        <PreviewFigure label={t('storage.preview.newPunches')} value={preview.newPunchCount} />
        <PreviewFigure
          label={t('storage.preview.presentSessions')}
          value={preview.presentSessionCount}
        />
        {updatedSessionCount > 0 && (
          <PreviewFigure label={t('storage.preview.updatedSessions')} value={updatedSessionCount} />
        )}
      </BackupCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('storage.backup.clipsExcluded')}
      </Text>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, padding: SPACING.xs },
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  figureLabel: { flex: 1 },
});

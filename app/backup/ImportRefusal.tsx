import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/hooks/useLocalization';
import { type BackupRefusal, MAX_BACKUP_SIZE_BYTES } from '@/lib/backup/format';

import { ImportMessage } from './ImportMessage';

const BYTES_PER_MEGABYTE = 1_000_000;

type Props = { refusal: BackupRefusal; onPickFile: () => void; onCancel: () => void };

export function ImportRefusal({
  refusal: { cause, fieldPath },
  onPickFile,
  onCancel,
}: Props): ReactElement {
  const { t } = useLocalization();
  const paragraphs = [
    t(`storage.refusal.${cause}`, { megabytes: MAX_BACKUP_SIZE_BYTES / BYTES_PER_MEGABYTE }),
    fieldPath && t('storage.refusal.field', { fieldPath }),
    t('storage.refusal.unchanged'),
  ];
  return (
    <ImportMessage
      icon="alert-circle"
      title={t('storage.refusal.title')}
      message={paragraphs.filter(Boolean).join('\n\n')}
    >
      <Button label={t('storage.refusal.chooseAnother')} onPress={onPickFile} />
      <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
    </ImportMessage>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/store/hooks';
import { selectHasWriteFailure } from '@/store/writing';

import { ImportMessage } from './ImportMessage';

type Props = { newSessionCount: number; onDone: () => void };

export function ImportResult({ newSessionCount, onDone }: Props): ReactElement {
  const { t } = useLocalization();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);

  if (hasWriteFailure) {
    return (
      <ImportMessage
        icon="alert-triangle"
        title={t('storage.imported.unsavedTitle')}
        message={t('storage.imported.unsavedMessage')}
      >
        <Button variant="secondary" label={t('common.close')} onPress={onDone} />
      </ImportMessage>
    );
  }
  return (
    <ImportMessage
      icon="check"
      title={t('storage.imported.title')}
      message={
        newSessionCount > 0
          ? t('storage.imported.added', { count: newSessionCount })
          : t('storage.imported.noneAdded')
      }
    >
      <Button label={t('common.done')} onPress={onDone} />
    </ImportMessage>
  );
}

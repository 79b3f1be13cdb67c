import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalization } from '@/hooks/useLocalization';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { resetAllData } from '@/store/reset';

import { ActionRow } from './ActionRow';

export function ResetRow(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { t } = useLocalization();
  const [isConfirming, setIsConfirming] = useState(false);

  async function resetData(): Promise<void> {
    setIsConfirming(false);
    const isComplete = await dispatch(resetAllData());
    // Onboarding has replaced this screen by now; a toast outlives it.
    if (!isComplete) showToast(t('settings.reset.failed'));
  }

  return (
    <>
      <ActionRow
        icon="trash-2"
        tint="error"
        title={t('settings.reset.title')}
        titleColor="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.reset.question')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          onConfirm={() => void resetData()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

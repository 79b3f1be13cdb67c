import { type ReactElement, useState } from 'react';

import { RawDataExportButton } from '@/components/RawDataExportButton';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MessageScreen } from '@/components/ui/MessageScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadStoredData, selectLoadFailureCause, setAsideRejectedRows } from '@/store/loading';

const CAUSE_ICONS = {
  unreadable: 'hard-drive',
  corrupt: 'alert-triangle',
  newerVersion: 'arrow-up-circle',
} as const;

/** Replaces the whole app after a failed load. It is rendered outside navigation. */
export function StorageRecoveryScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const cause = useAppSelector(selectLoadFailureCause);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!cause) return null;

  return (
    <MessageScreen
      icon={CAUSE_ICONS[cause]}
      title={t(`storage.recovery.${cause}.title`)}
      message={t(`storage.recovery.${cause}.message`)}
    >
      <Button
        variant="cream"
        label={t('common.retry')}
        onPress={() => void dispatch(loadStoredData())}
      />
      <RawDataExportButton variant="translucent" />
      {cause !== 'unreadable' && (
        <Button
          variant="translucent"
          label={t('storage.recovery.continue')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="archive"
          title={t('storage.recovery.continueQuestion')}
          message={t('storage.recovery.continueMessage')}
          confirmLabel={t('storage.recovery.continueConfirm')}
          onConfirm={() => {
            setIsConfirming(false);
            void dispatch(setAsideRejectedRows());
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </MessageScreen>
  );
}

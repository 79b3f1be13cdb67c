import { type ReactElement, useEffect, useState } from 'react';

import { RawDataExportButton } from '@/components/RawDataExportButton';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/store/hooks';
import { listSetAsideKeys } from '@/store/setAsideRows';

import { BackupCard } from './BackupCard';

/** Shown only when rows were set aside, since a backup holds everything else. */
export function SetAsideRecordsCard(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const [hasSetAsideRows, setHasSetAsideRows] = useState(false);

  useEffect(() => {
    dispatch(listSetAsideKeys()).then(
      (keys) => setHasSetAsideRows(keys.length > 0),
      () => undefined,
    );
  }, [dispatch]);

  if (!hasSetAsideRows) return null;
  return (
    <BackupCard
      icon="alert-triangle"
      tint="warning"
      title={t('storage.backup.setAsideTitle')}
      description={t('storage.backup.setAsideDescription')}
    >
      <RawDataExportButton variant="secondary" />
    </BackupCard>
  );
}

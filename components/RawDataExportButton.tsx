import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useFileExport } from '@/hooks/useFileExport';
import { useLocalization } from '@/hooks/useLocalization';
import { exportRawData } from '@/store/rawData';

export function RawDataExportButton({
  variant,
}: {
  variant: 'secondary' | 'translucent';
}): ReactElement {
  const { t } = useLocalization();
  const { status, exportFile } = useFileExport(exportRawData);
  return (
    <>
      <Button
        variant={variant}
        label={t('storage.exportRawData')}
        isBusy={status === 'exporting'}
        onPress={exportFile}
      />
      {status === 'failed' && <Callout tone="error" message={t('storage.rawDataExportFailed')} />}
    </>
  );
}

import { useState } from 'react';

import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';

type ExportStatus = 'idle' | 'exporting' | 'exported' | 'failed';

/** Runs a thunk that opens the share sheet. `exported` includes a sheet that the user dismissed. */
export function useFileExport(createExportThunk: () => AppThunk<Promise<void>>): {
  status: ExportStatus;
  exportFile: () => void;
} {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<ExportStatus>('idle');

  function exportFile(): void {
    setStatus('exporting');
    dispatch(createExportThunk()).then(
      () => setStatus('exported'),
      () => setStatus('failed'),
    );
  }

  return { status, exportFile };
}

import type { ReactElement } from 'react';

import { BackupOverview } from './BackupOverview';
import { ImportPreview } from './ImportPreview';
import { ImportRefusal } from './ImportRefusal';
import { ImportResult } from './ImportResult';
import { useBackupImport } from './useBackupImport';

/** No import step is a dialog: iOS cannot present one while the document picker is closing. */
export function BackupScreen(): ReactElement {
  const { state, pickFile, mergeBackup, closeImport } = useBackupImport();

  switch (state.status) {
    case 'idle':
    case 'picking':
      return <BackupOverview isPicking={state.status === 'picking'} onPickFile={pickFile} />;
    case 'refused':
      return <ImportRefusal refusal={state} onPickFile={pickFile} onCancel={closeImport} />;
    case 'previewing':
    case 'merging':
      return (
        <ImportPreview
          pickedBackup={state.pickedBackup}
          isMerging={state.status === 'merging'}
          onConfirm={() => void mergeBackup(state.pickedBackup)}
          onCancel={closeImport}
        />
      );
    case 'imported':
      return <ImportResult newSessionCount={state.newSessionCount} onDone={closeImport} />;
  }
}

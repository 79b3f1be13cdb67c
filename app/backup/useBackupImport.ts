import { useState } from 'react';

import type { BackupRefusal } from '@/lib/backup/format';
import { applyBackup, type BackupPickResult, pickBackup } from '@/store/backup';
import { useAppDispatch } from '@/store/hooks';

export type PickedBackup = Extract<BackupPickResult, { status: 'ready' }>;

type ImportState =
  | { status: 'idle' }
  | { status: 'picking' }
  | BackupRefusal
  | { status: 'previewing' | 'merging'; pickedBackup: PickedBackup }
  | { status: 'imported'; newSessionCount: number };

type BackupImport = {
  state: ImportState;
  pickFile: () => Promise<void>;
  mergeBackup: (pickedBackup: PickedBackup) => Promise<void>;
  closeImport: () => void;
};

export function useBackupImport(): BackupImport {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const closeImport = (): void => setState({ status: 'idle' });

  async function pickFile(): Promise<void> {
    setState({ status: 'picking' });
    const result = await dispatch(pickBackup());
    if (result.status === 'cancelled') closeImport();
    else if (result.status === 'refused') setState(result);
    else setState({ status: 'previewing', pickedBackup: result });
  }

  async function mergeBackup(pickedBackup: PickedBackup): Promise<void> {
    setState({ status: 'merging', pickedBackup });
    // A failed write is store state, which ImportResult reads.
    await dispatch(applyBackup(pickedBackup.backup));
    setState({ status: 'imported', newSessionCount: pickedBackup.preview.newSessionCount });
  }

  return { state, pickFile, mergeBackup, closeImport };
}

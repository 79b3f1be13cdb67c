import {
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupRefusal,
} from '@/lib/backup/format';
import {
  mergeEarnedTitles,
  mergeGoalLogs,
  mergeSessions,
  type BackupPreview,
} from '@/lib/backup/merge';
import { listSessions } from '@/lib/history/records';

import type { AppThunk } from './createStore';
import { backupMerged } from './slices/actions';
import { awardTitles } from './titles';
import { refreshToday } from './today';

/** Keeps a month's row under 1 MB. Android cannot read a row above about 2 MB. */
const MAX_MONTH_SESSION_COUNT = 1_500;

export type BackupPickResult =
  | { status: 'cancelled' }
  | BackupRefusal
  | { status: 'ready'; fileName: string; preview: BackupPreview; backup: Backup };

/** Rejects when the file cannot be shared. */
export function exportBackup(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, fileExchange }) => {
    const { history, profile } = getState();
    const backup = {
      shareTitleId: profile.settings.shareTitleId,
      earnedTitles: profile.earnedTitles,
      goalLog: profile.goalLog,
      sessions: listSessions(history),
    };
    await fileExchange.shareJsonFile(
      `senbon-backup-${dispatch(refreshToday())}.json`,
      serializeBackup(backup, clock.getCurrentDate()),
    );
  };
}

/** Opens the document picker and validates the file. Changes nothing and never rejects. */
export function pickBackup(): AppThunk<Promise<BackupPickResult>> {
  return async (_dispatch, getState, { fileExchange }) => {
    let fileName: string;
    let text: string;
    try {
      const file = await fileExchange.pickFile();
      if (!file) return { status: 'cancelled' };
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { status: 'refused', cause: 'tooLarge' };
      fileName = file.name;
      text = await file.readText();
    } catch {
      return { status: 'refused', cause: 'unreadable' };
    }

    const result = parseBackup(text);
    if (result.status === 'refused') return result;
    const { changedMonths, preview } = mergeSessions(getState().history, result.backup.sessions);
    const months = Object.values(changedMonths);
    if (months.some(({ sessions }) => sessions.length > MAX_MONTH_SESSION_COUNT)) {
      return { status: 'refused', cause: 'invalid', fieldPath: 'sessions' };
    }
    return { status: 'ready', fileName, preview, backup: result.backup };
  };
}

/** Merges the `backup` from `pickBackup`. Resolves to false when the result is not yet in storage. */
export function applyBackup(backup: Backup): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { persistence }) => {
    const { history, profile } = getState();
    const earnedTitles = mergeEarnedTitles(profile.earnedTitles, backup.earnedTitles);
    const backupShareTitle = earnedTitles.find(({ titleId }) => titleId === backup.shareTitleId);
    dispatch(
      backupMerged({
        changedMonths: mergeSessions(history, backup.sessions).changedMonths,
        goalLog: mergeGoalLogs(profile.goalLog, backup.goalLog),
        earnedTitles,
        shareTitleId: profile.settings.shareTitleId ?? backupShareTitle?.titleId ?? null,
      }),
    );
    dispatch(awardTitles());
    return persistence.flush();
  };
}

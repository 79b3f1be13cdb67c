import { groupSessionsByMonth, listSessions, sumCorrectedCounts } from '@/lib/history/records';
import type { EarnedTitle, GoalLogEntry, History, LocalDate, Session } from '@/lib/history/types';

import type { Backup } from './format';

export type BackupPreview = {
  /** Sessions that the import adds, including ones that were deleted on this phone. */
  newSessionCount: number;
  presentSessionCount: number;
  /** Present sessions that take an edited count from the backup. */
  updatedSessionCount: number;
  /** Punches in the new sessions. */
  newPunchCount: number;
  /** Of all sessions in the backup; null when it has none. */
  dateRange: { firstDate: LocalDate; lastDate: LocalDate } | null;
};

type SessionMerge = { changedMonths: History; preview: BackupPreview };

function getDateRange(sessions: readonly Session[]): BackupPreview['dateRange'] {
  if (sessions.length === 0) return null;
  const dates = sessions.map(({ localDate }) => localDate);
  return {
    firstDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    lastDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

function indexSessions(sessions: readonly Session[]): Map<string, Session> {
  const sessionsById = new Map<string, Session>();
  for (const session of sessions) sessionsById.set(session.id, session);
  return sessionsById;
}

/**
 * Merges by id. The local session wins, unless only the backup's copy is edited: an edit is always
 * more recent than the original count.
 */
export function mergeSessions(history: History, backupSessions: Backup['sessions']): SessionMerge {
  const localSessionsById = indexSessions(listSessions(history));
  const importedSessions = Array.from(
    indexSessions(backupSessions.map((session) => ({ ...session, clipId: null }))).values(),
  );

  const newSessions: Session[] = [];
  const updatedSessions: Session[] = [];
  for (const imported of importedSessions) {
    const local = localSessionsById.get(imported.id);
    if (!local) {
      newSessions.push(imported);
    } else if (imported.edited && !local.edited) {
      updatedSessions.push({ ...local, correctedCount: imported.correctedCount, edited: true });
    }
  }

  const changedMonths = groupSessionsByMonth([...newSessions, ...updatedSessions]);
  for (const [yearMonth, month] of Object.entries(changedMonths)) {
    const localMonth = history[yearMonth];
    if (!localMonth) continue;
    month.sessions = Array.from(
      indexSessions([...localMonth.sessions, ...month.sessions]).values(),
    );
    month.clips = localMonth.clips;
  }

  return {
    changedMonths,
    preview: {
      newSessionCount: newSessions.length,
      presentSessionCount: importedSessions.length - newSessions.length,
      updatedSessionCount: updatedSessions.length,
      newPunchCount: sumCorrectedCounts(newSessions),
      dateRange: getDateRange(importedSessions),
    },
  };
}

/**
 * The local entry wins on a date that both logs have. Backup entries after the last local one are
 * dropped, because they would replace the current goal.
 */
export function mergeGoalLogs(
  localLog: readonly GoalLogEntry[],
  backupLog: readonly GoalLogEntry[],
): GoalLogEntry[] {
  const lastLocalDate = localLog[localLog.length - 1]?.localDate;
  const earlierEntries = backupLog.filter(
    ({ localDate }) => lastLocalDate === undefined || localDate < lastLocalDate,
  );
  const entriesByDate = new Map(
    [...earlierEntries, ...localLog].map((entry) => [entry.localDate, entry]),
  );
  return Array.from(entriesByDate.values()).sort(
    (first, second) => Date.parse(first.localDate) - Date.parse(second.localDate),
  );
}

/** Keeps every title of both lists, with its earliest date. */
export function mergeEarnedTitles(
  localTitles: readonly EarnedTitle[],
  backupTitles: readonly EarnedTitle[],
): EarnedTitle[] {
  return [...localTitles, ...backupTitles]
    .sort((first, second) => Date.parse(first.earnedAt) - Date.parse(second.earnedAt))
    .filter(
      (title, index, titles) =>
        titles.findIndex(({ titleId }) => titleId === title.titleId) === index,
    );
}

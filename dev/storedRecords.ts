import { getYearMonth } from '@/lib/history/localDate';
import { groupSessionsByMonth } from '@/lib/history/records';
import { DEFAULT_SETTINGS } from '@/lib/history/settings';
import type {
  Clip,
  EarnedTitle,
  GoalLogEntry,
  LocalDate,
  Session,
  Settings,
} from '@/lib/history/types';
import { getRows, serializeRow } from '@/store/persistence/rows';

export type StoredRecords = {
  /** Overrides the defaults; `onboarded` is true unless given. */
  settings?: Partial<Settings>;
  sessions?: Session[];
  /** Each clip's `sessionId` must be in `sessions`; that session's `clipId` is set to match. */
  clips?: Clip[];
  /** By default, `settings.dailyGoal` has always been the goal. */
  goalLog?: GoalLogEntry[];
  /** Titles that `sessions` reach but that are absent here are awarded at load. */
  earnedTitles?: EarnedTitle[];
  lastCelebrationDate?: LocalDate;
  pendingSession?: Session;
};

/** The storage rows of `records`, for `createFakeStorage` or for `setItem`. */
export function createStorageRows(records: StoredRecords = {}): Record<string, string> {
  const settings = { ...DEFAULT_SETTINGS, onboarded: true, ...records.settings };
  const clipsBySessionId = new Map(records.clips?.map((clip) => [clip.sessionId, clip]));
  const sessions = (records.sessions ?? []).map((session) => ({
    ...session,
    clipId: clipsBySessionId.get(session.id)?.id ?? session.clipId,
  }));
  const history = groupSessionsByMonth(sessions);
  for (const session of sessions) {
    const clip = clipsBySessionId.get(session.id);
    if (clip) history[getYearMonth(session.localDate)]?.clips.push(clip);
    clipsBySessionId.delete(session.id);
  }
  if (clipsBySessionId.size > 0) {
    throw new Error(`clips refer to absent sessions: ${Array.from(clipsBySessionId.keys())}`);
  }

  const rows = getRows({
    profile: {
      settings,
      goalLog: records.goalLog ?? [{ localDate: '1970-01-01', goal: settings.dailyGoal }],
      earnedTitles: records.earnedTitles ?? [],
      lastCelebrationDate: records.lastCelebrationDate ?? null,
      deletedSessionIds: [],
    },
    history,
    pending: { session: records.pendingSession ?? null, clip: null },
    diagnostics: [],
  });
  return Object.fromEntries(Array.from(rows, ([key, data]) => [key, serializeRow(data)]));
}

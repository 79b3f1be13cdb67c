import { getYearMonth } from './localDate';
import type { Clip, History, MonthRecords, Session } from './types';

/** Oldest month first. */
export function listMonths(history: History): MonthRecords[] {
  return Object.keys(history)
    .sort()
    .map((yearMonth) => history[yearMonth] as MonthRecords);
}

export function listSessions(history: History): Session[] {
  return listMonths(history).flatMap((month) => month.sessions);
}

export function findSession(history: History, sessionId: string): Session | undefined {
  // Most lookups are for recent sessions.
  for (const month of listMonths(history).reverse()) {
    const session = month.sessions.find(({ id }) => id === sessionId);
    if (session) return session;
  }
  return undefined;
}

/** Returns a history in which `session` and `clip` are appended to the session's month. */
export function appendSession(history: History, session: Session, clip: Clip | null): History {
  const yearMonth = getYearMonth(session.localDate);
  const { sessions, clips } = history[yearMonth] ?? { sessions: [], clips: [] };
  return {
    ...history,
    [yearMonth]: { sessions: [...sessions, session], clips: clip ? [...clips, clip] : clips },
  };
}

export function groupSessionsByMonth(sessions: readonly Session[]): History {
  const history: History = {};
  for (const session of sessions) {
    const yearMonth = getYearMonth(session.localDate);
    history[yearMonth] ??= { sessions: [], clips: [] };
    history[yearMonth].sessions.push(session);
  }
  return history;
}

export function sumCorrectedCounts(sessions: readonly Session[]): number {
  return sessions.reduce((total, session) => total + session.correctedCount, 0);
}

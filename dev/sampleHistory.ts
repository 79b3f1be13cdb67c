import { parseISO } from 'date-fns/parseISO';

import { getDateOfDayIndex, getDayIndex } from '@/lib/history/localDate';
import { getPracticeDays, getStatistics } from '@/lib/history/statistics';
import { getNewTitles } from '@/lib/history/titles';
import type { EarnedTitle, GoalLogEntry, LocalDate, Session } from '@/lib/history/types';

import { createClip, createSession } from './recordFactories';
import { type StoredRecords } from './storedRecords';

type SampleHistoryOptions = {
  today: LocalDate;
  /** Length of the history in days, including today. */
  dayCount: number;
  seed?: number;
  /** Sessions on every practice day; by default one or two. */
  sessionsPerDay?: number;
  /** The most recent camera sessions get a clip each. The caller supplies the files. */
  clipCount?: number;
};

type SampleHistory = Required<
  Pick<StoredRecords, 'settings' | 'sessions' | 'clips' | 'goalLog' | 'earnedTitles'>
>;

/** Returns a number in [0, 1). */
type Random = () => number;

const CURRENT_STREAK_DAY_COUNT = 12;
const INITIAL_GOAL = 100;
const RAISED_GOAL = 200;
const START_TIMES = ['06:40', '18:30', '12:15', '20:45'];

/** The Park–Miller generator. */
function createRandom(seed: number): Random {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function createUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

function createRandomSession(
  random: Random,
  localDate: LocalDate,
  sessionIndex: number,
  count: number,
): Session {
  const baseTime = parseISO(`${localDate}T${START_TIMES[sessionIndex % START_TIMES.length]}`);
  const fields = {
    id: createUuid(random),
    localDate,
    count,
    startedAt: new Date(baseTime.getTime() + Math.floor(random() * 2_400_000)).toISOString(),
    activeDurationMs: Math.round(count * (550 + random() * 350)),
  };
  const variant = random();
  if (variant < 0.12) return createSession({ ...fields, source: 'watch', paceBucketCounts: [] });
  if (variant < 0.18) return createSession({ ...fields, correctedCount: count + 4, edited: true });
  if (variant < 0.28) return createSession({ ...fields, bridgedCount: 3 });
  return createSession(fields);
}

/** Dates each title at the end of the last session of the day that reached it. */
function getEarnedTitles(sessions: readonly Session[], today: LocalDate): EarnedTitle[] {
  const practiceDays = getPracticeDays(sessions);
  const endTimesByDate = new Map(sessions.map(({ localDate, endedAt }) => [localDate, endedAt]));
  const reachedTitleCount = getNewTitles(getStatistics(practiceDays, today), []).length;
  const earnedTitles: EarnedTitle[] = [];
  for (const [index, { dayIndex }] of practiceDays.entries()) {
    if (earnedTitles.length === reachedTitleCount) break;
    const earnedAt = endTimesByDate.get(getDateOfDayIndex(dayIndex)) as string;
    const statistics = getStatistics(practiceDays.slice(0, index + 1), today);
    for (const { id } of getNewTitles(statistics, earnedTitles)) {
      earnedTitles.push({ titleId: id, earnedAt });
    }
  }
  return earnedTitles;
}

/**
 * A reproducible history with missed days, edited and watch sessions, a goal that was raised half
 * way, and a 12-day streak that ends today below the goal. `createStorageRows` turns it into rows.
 */
export function createSampleHistory(options: SampleHistoryOptions): SampleHistory {
  const { today, dayCount, seed = 20_240_607, sessionsPerDay, clipCount = 0 } = options;
  const random = createRandom(seed);
  const sessions: Session[] = [];
  const goalLog: GoalLogEntry[] = [];

  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const localDate = getDateOfDayIndex(getDayIndex(today) - daysAgo);
    const goal = daysAgo < dayCount / 2 ? RAISED_GOAL : INITIAL_GOAL;
    if (goalLog[goalLog.length - 1]?.goal !== goal) goalLog.push({ localDate, goal });

    const isMissed =
      daysAgo === CURRENT_STREAK_DAY_COUNT ||
      (daysAgo > CURRENT_STREAK_DAY_COUNT && random() < 0.14);
    if (isMissed) continue;

    const sessionCount = sessionsPerDay ?? (daysAgo > 0 && random() < 0.3 ? 2 : 1);
    const dayTotal = goal * (daysAgo === 0 ? 0.62 : 0.45 + random() * 1.5);
    for (let sessionIndex = 0; sessionIndex < sessionCount; sessionIndex += 1) {
      const count = Math.ceil((dayTotal / sessionCount) * (0.85 + random() * 0.3));
      sessions.push(createRandomSession(random, localDate, sessionIndex, count));
    }
  }

  const cameraSessions = sessions.filter(({ source }) => source === 'camera');
  const clips = cameraSessions
    .slice(Math.max(0, cameraSessions.length - clipCount))
    .map((session) => createClip(session, { id: createUuid(random) }));
  const earnedTitles = getEarnedTitles(sessions, today);
  const shareTitleId = earnedTitles[earnedTitles.length - 1]?.titleId ?? null;
  return {
    settings: { dailyGoal: RAISED_GOAL, shareTitleId },
    sessions,
    clips,
    goalLog,
    earnedTitles,
  };
}

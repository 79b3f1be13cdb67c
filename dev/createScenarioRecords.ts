import { getDateOfDayIndex, getDayIndex } from '@/lib/history/localDate';
import type { LocalDate } from '@/lib/history/types';

import { createSession } from './recordFactories';
import { createSampleHistory } from './sampleHistory';
import type { Scenario } from './scenario';
import { type StoredRecords } from './storedRecords';

/** Null when the scenario starts without records. */
export function createScenarioRecords(
  { history }: Scenario,
  today: LocalDate,
): StoredRecords | null {
  switch (history) {
    case 'stored':
    case 'firstLaunch':
      return null;
    case 'empty':
      return {};
    case 'months':
      return createSampleHistory({ today, dayCount: 70, clipCount: 8 });
    case 'tenYears':
      return createSampleHistory({ today, dayCount: 3650, sessionsPerDay: 3, clipCount: 3000 });
    case 'allTitles': {
      const sessions = Array.from({ length: 365 }, (_, daysAgo) => {
        const localDate = getDateOfDayIndex(getDayIndex(today) - daysAgo);
        return createSession({ id: localDate, localDate, count: 300 });
      });
      return { sessions: sessions.reverse() };
    }
    case 'fiveDigits': {
      const sample = createSampleHistory({ today, dayCount: 400, clipCount: 3 });
      return {
        ...sample,
        settings: { ...sample.settings, dailyGoal: 5000, soundOn: false, voiceOn: false },
        goalLog: [...sample.goalLog, { localDate: today, goal: 5000 }],
        sessions: [
          ...sample.sessions,
          createSession({ id: 'five-digits', localDate: today, count: 18_888 }),
        ],
      };
    }
  }
}

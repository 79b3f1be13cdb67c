import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDateOfDayIndex, getDayIndex } from '@/lib/history/localDate';
import type { LocalDate } from '@/lib/history/types';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createFakeStorage, type FakeStorage } from './fakes/storage';
import { createSampleHistory } from './sampleHistory';
import type { Scenario } from './scenario';
import { createSession, createStorageRows, type StoredRecords } from './storedRecords';

const SLOW_READ_MS = 6000;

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

function injectFault(storage: FakeStorage, fault: Scenario['storage']): void {
  if (fault === 'unreadable') storage.faults.read = 'rejected';
  if (fault === 'corrupt') storage.faults.read = 'corrupt';
  if (fault === 'unwritable') storage.faults.write = 'rejected';
  if (fault === 'slow') {
    storage.faults.read = 'stalled';
    setTimeout(storage.releaseReads, SLOW_READ_MS);
  }
}

/** Only the `stored` history without a fault persists; the others never touch what it holds. */
export function createScenarioStorage(
  scenario: Scenario,
  records: StoredRecords | null,
): { storage: KeyValueStorage; clearFaults: () => void } {
  if (scenario.history === 'stored' && scenario.storage === 'working') {
    return { storage: AsyncStorage, clearFaults: () => {} };
  }
  const hasRows = records !== null || scenario.storage !== 'working';
  const storage = createFakeStorage(hasRows ? createStorageRows(records ?? {}) : {});
  injectFault(storage, scenario.storage);
  return {
    storage,
    clearFaults() {
      storage.faults.write = 'none';
      storage.releaseReads();
    },
  };
}

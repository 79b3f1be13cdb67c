import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createFakeStorage, type FakeStorage } from './fakes/storage';
import { isPersistentScenario, type Scenario } from './scenario';
import { createStorageRows, type StoredRecords } from './storedRecords';

const SLOW_READ_MS = 6000;

function injectFault(storage: FakeStorage, fault: Scenario['storage']): void {
  if (fault === 'unreadable') storage.faults.read = 'rejected';
  if (fault === 'corrupt') storage.faults.read = 'corrupt';
  if (fault === 'unwritable') storage.faults.write = 'rejected';
  if (fault === 'slow') {
    storage.faults.read = 'stalled';
    setTimeout(storage.releaseReads, SLOW_READ_MS);
  }
}

export function createScenarioStorage(
  scenario: Scenario,
  records: StoredRecords | null,
): { storage: KeyValueStorage; clearFaults: () => void } {
  if (isPersistentScenario(scenario)) {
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

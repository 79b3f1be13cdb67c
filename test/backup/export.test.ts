import { createSampleHistory } from '@/dev/sampleHistory';
import { resetAllData } from '@/store/reset';
import { completeOnboarding } from '@/store/settings';
import { selectMonthDayTotals, selectStatistics } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';

import { exportText, importText } from './backupText';
import { loadRecords, relaunchStore, TODAY, type TestStore } from '../support/testStore';

test('totals and titles are the same after export, reset and importing twice', async () => {
  const store = await loadRecords(createSampleHistory({ today: TODAY, dayCount: 200 }));
  const getResults = ({ select }: TestStore) => [
    select(selectStatistics),
    select(selectEarnedTitles),
    select(selectMonthDayTotals, '2025-12'),
  ];
  const expectedResults = getResults(store);
  const text = await exportText(store);

  await store.dispatch(resetAllData());
  store.dispatch(completeOnboarding(100));
  await importText(store, text);
  await importText(store, text);

  expect(getResults(await relaunchStore(store))).toEqual(expectedResults);
});

test('a backup holds nothing about clips', async () => {
  const store = await loadRecords(createSampleHistory({ today: TODAY, dayCount: 5, clipCount: 3 }));
  expect(await exportText(store)).not.toMatch(/clip/i);
});

import { createStorageRows } from '@/dev/storedRecords';
import { resetAllData } from '@/store/reset';
import { deleteSession, receiveWatchSession, selectSessionsOnDate } from '@/store/sessions';
import { selectLifetimeTotal, selectStatistics } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';

import {
  createSessionOn,
  createTestStore,
  loadRecords,
  relaunchStore,
  TODAY,
} from '../support/testStore';

const watchSession = createSessionOn(TODAY, 100, { source: 'watch' });

describe('a watch session', () => {
  test('is in storage, with its streak and title, when it may be acknowledged', async () => {
    const store = await loadRecords();
    expect(await store.dispatch(receiveWatchSession(watchSession))).toBe(true);
    expect(store.storage.getRows()['senbon:month:2026-03']).toContain(watchSession.id);
    expect(store.select(selectStatistics).currentStreak).toBe(1);
    expect(store.select(selectEarnedTitles)).toHaveLength(1);
  });

  test('counts once when it is delivered twice', async () => {
    const store = await loadRecords();
    await store.dispatch(receiveWatchSession(watchSession));
    await store.dispatch(receiveWatchSession(watchSession));
    expect(store.select(selectLifetimeTotal)).toBe(100);
  });

  test('is not acknowledged, even as a duplicate, until its write succeeds', async () => {
    const store = await loadRecords();
    store.storage.faults.write = 'rejected';
    await store.dispatch(receiveWatchSession(watchSession));
    expect(await store.dispatch(receiveWatchSession(watchSession))).toBe(false);
  });

  test('is not acknowledged before the load', async () => {
    const store = createTestStore(createStorageRows());
    expect(await store.dispatch(receiveWatchSession(watchSession))).toBe(false);
  });

  test('is not saved with a count of 0', async () => {
    const store = await loadRecords();
    await store.dispatch(receiveWatchSession(createSessionOn(TODAY, 0, { source: 'watch' })));
    expect(store.select(selectSessionsOnDate, TODAY)).toEqual([]);
  });

  test.each([
    ['its deletion', deleteSession(watchSession.id)],
    ['a reset', resetAllData()],
  ])('does not return when it is delivered again after %s', async (_description, removal) => {
    const store = await loadRecords({ sessions: [watchSession] });
    await store.dispatch(removal);
    const nextStore = await relaunchStore(store);
    expect(await nextStore.dispatch(receiveWatchSession(watchSession))).toBe(true);
    expect(nextStore.select(selectLifetimeTotal)).toBe(0);
  });
});

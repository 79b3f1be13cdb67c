import { createClip } from '@/dev/recordFactories';
import { selectClips } from '@/store/clips';
import {
  deleteSession,
  editSessionCount,
  selectSessionById,
  selectSessionsOnDate,
} from '@/store/sessions';
import { selectLifetimeTotal, selectStatistics } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';

import { createSessionOn, loadRecords, relaunchStore } from '../support/testStore';

const firstSession = createSessionOn('2026-02-28', 10);
const secondSession = createSessionOn('2026-03-01', 20);
const thirdSession = createSessionOn('2026-03-02', 30);
const sessions = [firstSession, secondSession, thirdSession];
const secondClip = createClip(secondSession);

describe('editing a count', () => {
  test('changes the totals, marks the session and keeps the original count', async () => {
    const store = await loadRecords({ sessions });
    store.dispatch(editSessionCount(secondSession.id, 25));
    const nextStore = await relaunchStore(store);
    expect(nextStore.select(selectLifetimeTotal)).toBe(65);
    expect(nextStore.select(selectSessionById, secondSession.id)).toMatchObject({
      count: 20,
      edited: true,
    });
  });

  test('keeps a session edited to 0 but removes its day from the streak', async () => {
    const store = await loadRecords({ sessions });
    store.dispatch(editSessionCount(secondSession.id, 0));
    expect(store.select(selectSessionsOnDate, '2026-03-01')).toHaveLength(1);
    expect(store.select(selectStatistics).bestStreak).toBe(1);
  });

  test('does not mark a session whose count is unchanged', async () => {
    const store = await loadRecords({ sessions });
    store.dispatch(editSessionCount(secondSession.id, 20));
    expect(store.select(selectSessionById, secondSession.id)?.edited).toBe(false);
  });

  test.each([-1, 1.5, 20_001, NaN])('rejects the count %d', async (count) => {
    const store = await loadRecords({ sessions });
    expect(() => store.dispatch(editSessionCount(secondSession.id, count))).toThrow(RangeError);
  });
});

describe('deleting a session', () => {
  test('lowers the best streak and keeps the titles', async () => {
    const store = await loadRecords({ sessions });
    await store.dispatch(deleteSession(secondSession.id));
    const nextStore = await relaunchStore(store);
    expect(nextStore.select(selectStatistics).bestStreak).toBe(1);
    expect(nextStore.select(selectEarnedTitles)).toMatchObject([{ titleId: 'crescent' }]);
  });

  test('deletes its clip record and file', async () => {
    const store = await loadRecords({ sessions, clips: [secondClip] });
    await store.dispatch(deleteSession(secondSession.id));
    expect(store.select(selectClips)).toEqual([]);
    expect(store.getClipFileUris()).toEqual([]);
  });
});

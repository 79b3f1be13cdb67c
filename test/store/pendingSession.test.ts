import { createClip } from '@/dev/recordFactories';
import { attachClip, selectClips, selectPendingClip } from '@/store/clips';
import {
  checkpointSession,
  discardPendingSession,
  filePendingSession,
  selectPendingSession,
} from '@/store/pendingSession';
import { selectSessionById, selectSessionsOnDate } from '@/store/sessions';
import {
  selectCurrentStreakWithPending,
  selectDayTotal,
  selectLifetimeTotal,
  selectStatistics,
  selectTotalWithPending,
} from '@/store/statistics';
import { selectEarnedTitles, selectProvisionalTitles } from '@/store/titles';

import {
  createSessionOn,
  loadRecords,
  relaunchStore,
  saveSession,
  TODAY,
} from '../support/testStore';

async function startSessionWithClip(count: number) {
  const store = await loadRecords();
  const session = createSessionOn(TODAY, count);
  const clip = createClip(session);
  store.addClipFile(clip.fileUri);
  store.dispatch(checkpointSession(session));
  return { store, session, clip };
}

describe('filing', () => {
  test('saves the session once when it is requested twice', async () => {
    const { store } = await startSessionWithClip(12);
    await Promise.all([store.dispatch(filePendingSession()), store.dispatch(filePendingSession())]);
    expect(store.select(selectSessionsOnDate, TODAY)).toHaveLength(1);
    expect(store.select(selectPendingSession)).toBeNull();
  });

  test('saves neither a session with a count of 0 nor its clip', async () => {
    const { store, clip } = await startSessionWithClip(0);
    await store.dispatch(attachClip(clip));
    await store.dispatch(filePendingSession());
    expect(store.select(selectSessionsOnDate, TODAY)).toEqual([]);
    expect(store.getClipFileUris()).toEqual([]);
  });

  test('files the pending session when another one starts', async () => {
    const { store } = await startSessionWithClip(12);
    store.dispatch(checkpointSession(createSessionOn(TODAY, 0)));
    expect(store.select(selectLifetimeTotal)).toBe(12);
  });

  test('ignores a late checkpoint of a filed session', async () => {
    const { store, session } = await startSessionWithClip(12);
    await store.dispatch(filePendingSession());
    store.dispatch(checkpointSession(session));
    expect(store.select(selectTotalWithPending)).toBe(12);
  });
});

describe('discarding', () => {
  test('drops the session and its clip for good', async () => {
    const { store, clip } = await startSessionWithClip(12);
    await store.dispatch(attachClip(clip));
    await store.dispatch(discardPendingSession());
    expect(store.getClipFileUris()).toEqual([]);
    expect((await relaunchStore(store)).select(selectLifetimeTotal)).toBe(0);
  });

  test('ignores a late checkpoint of the discarded session', async () => {
    const { store, session } = await startSessionWithClip(12);
    await store.dispatch(discardPendingSession());
    store.dispatch(checkpointSession(session));
    expect(store.select(selectPendingSession)).toBeNull();
  });
});

describe('attaching a clip', () => {
  test('keeps the clip through later checkpoints', async () => {
    const { store, session, clip } = await startSessionWithClip(4);
    await store.dispatch(attachClip(clip));
    store.dispatch(checkpointSession({ ...session, count: 10, correctedCount: 10 }));
    expect(store.select(selectPendingClip)).toEqual(clip);
    expect(store.select(selectPendingSession)?.clipId).toBe(clip.id);
  });

  test('links a clip that finishes after its session was filed', async () => {
    const { store, session, clip } = await startSessionWithClip(2);
    await store.dispatch(filePendingSession());
    await store.dispatch(attachClip(clip));
    expect(store.select(selectClips)).toEqual([clip]);
    expect(store.select(selectSessionById, session.id)?.clipId).toBe(clip.id);
  });

  test('deletes a clip that finishes after its session was discarded', async () => {
    const { store, clip } = await startSessionWithClip(2);
    await store.dispatch(discardPendingSession());
    await store.dispatch(attachClip(clip));
    expect(store.getClipFileUris()).toEqual([]);
  });
});

describe('provisional results', () => {
  async function checkpointThirdDay() {
    const store = await loadRecords({
      sessions: [createSessionOn('2026-03-16', 10), createSessionOn('2026-03-17', 10)],
    });
    store.dispatch(checkpointSession(createSessionOn(TODAY, 80)));
    return store;
  }

  test('counts the pending session only in the selectors that ask for it', async () => {
    const store = await checkpointThirdDay();
    expect(store.select(selectDayTotal, TODAY).total).toBe(0);
    expect(store.select(selectTotalWithPending)).toBe(80);
    expect(store.select(selectStatistics).currentStreak).toBe(2);
    expect(store.select(selectCurrentStreakWithPending)).toBe(3);
  });

  test('lists the titles that filing would earn, without awarding them', async () => {
    const store = await checkpointThirdDay();
    expect(store.select(selectProvisionalTitles)).toMatchObject([
      { id: 'dewdrop' },
      { id: 'crescent' },
    ]);
    expect(store.select(selectEarnedTitles)).toEqual([]);
  });

  test('does not list a title that is already earned', async () => {
    const store = await loadRecords();
    await saveSession(store, createSessionOn(TODAY, 100));
    store.dispatch(checkpointSession(createSessionOn(TODAY, 100)));
    expect(store.select(selectProvisionalTitles)).toEqual([]);
  });
});

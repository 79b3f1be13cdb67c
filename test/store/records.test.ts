import { createClip } from '@/dev/recordFactories';
import { createStorageRows } from '@/dev/storedRecords';
import { DEFAULT_SETTINGS } from '@/lib/history/settings';
import { deleteClip, renameClip, selectClipById, selectClips } from '@/store/clips';
import { resetAllData } from '@/store/reset';
import {
  deleteSession,
  editSessionCount,
  receiveWatchSession,
  selectSessionById,
  selectSessionsOnDate,
} from '@/store/sessions';
import { selectSettings } from '@/store/settings';
import { selectLifetimeTotal, selectStatistics } from '@/store/statistics';
import { selectEarnedTitles, selectNextTitle, selectTitleProgress } from '@/store/titles';

import {
  createSessionOn,
  createTestStore,
  loadRecords,
  relaunch,
  saveSession,
  TODAY,
} from './createTestStore';

const firstSession = createSessionOn('2026-02-28', 10);
const secondSession = createSessionOn('2026-03-01', 20);
const thirdSession = createSessionOn('2026-03-02', 30);
const sessions = [firstSession, secondSession, thirdSession];
const clips = sessions.map((session) => createClip(session));
const secondClip = clips[1]!;
const watchSession = createSessionOn(TODAY, 100, { source: 'watch' });

describe('editing a count', () => {
  it('changes the totals, marks the session and keeps the original count', async () => {
    const store = await loadRecords({ sessions });
    store.dispatch(editSessionCount(secondSession.id, 25));
    const nextStore = await relaunch(store);
    expect(nextStore.select(selectLifetimeTotal)).toBe(65);
    expect(nextStore.select(selectSessionById, secondSession.id)).toMatchObject({
      count: 20,
      edited: true,
    });
  });

  it('keeps a session edited to 0 but removes its day from the streak', async () => {
    const store = await loadRecords({ sessions });
    store.dispatch(editSessionCount(secondSession.id, 0));
    expect(store.select(selectSessionsOnDate, '2026-03-01')).toHaveLength(1);
    expect(store.select(selectStatistics).bestStreak).toBe(1);
  });

  it('does not mark a session whose count is unchanged', async () => {
    const store = await loadRecords({ sessions });
    store.dispatch(editSessionCount(secondSession.id, 20));
    expect(store.select(selectSessionById, secondSession.id)?.edited).toBe(false);
  });

  it.each([-1, 1.5, 20_001, NaN])('rejects the count %d', async (count) => {
    const store = await loadRecords({ sessions });
    expect(() => store.dispatch(editSessionCount(secondSession.id, count))).toThrow(RangeError);
  });
});

describe('deleting a session', () => {
  it('lowers the best streak and keeps the titles', async () => {
    const store = await loadRecords({ sessions });
    await store.dispatch(deleteSession(secondSession.id));
    const nextStore = await relaunch(store);
    expect(nextStore.select(selectStatistics).bestStreak).toBe(1);
    expect(nextStore.select(selectEarnedTitles)).toMatchObject([{ titleId: 'crescent' }]);
  });

  it('deletes its clip record and file', async () => {
    const store = await loadRecords({ sessions, clips: [secondClip] });
    await store.dispatch(deleteSession(secondSession.id));
    expect(store.select(selectClips)).toEqual([]);
    expect(store.clipFiles.size).toBe(0);
  });
});

describe('titles', () => {
  it('dates a title at the save that earned it', async () => {
    const store = await loadRecords();
    await saveSession(store, createSessionOn(TODAY, 100));
    expect(store.select(selectEarnedTitles)).toEqual([
      { titleId: 'dewdrop', earnedAt: store.clock.date.toISOString() },
    ]);
  });

  it('awards a title that an edit reaches', async () => {
    const store = await loadRecords({ sessions: [firstSession] });
    store.dispatch(editSessionCount(firstSession.id, 100));
    expect(store.select(selectEarnedTitles)).toMatchObject([{ titleId: 'dewdrop' }]);
  });

  it('measures streak progress by the current streak', async () => {
    const store = await loadRecords({ sessions: [...sessions, createSessionOn(TODAY, 1)] });
    const progress = store.select(selectTitleProgress).find(({ title }) => title.id === 'halfMoon');
    expect(progress).toMatchObject({ earnedAt: null, value: 1 });
  });

  it('proposes the locked title that is nearest to completion', async () => {
    const store = await loadRecords({ sessions: [createSessionOn(TODAY, 200)] });
    expect(store.select(selectNextTitle)).toMatchObject({ title: { id: 'crescent' }, value: 1 });
  });
});

describe('a watch session', () => {
  it('is in storage, with its streak and title, when it may be acknowledged', async () => {
    const store = await loadRecords();
    expect(await store.dispatch(receiveWatchSession(watchSession))).toBe(true);
    expect(store.storage.getRows()['senbon:month:2026-03']).toContain(watchSession.id);
    expect(store.select(selectStatistics).currentStreak).toBe(1);
    expect(store.select(selectEarnedTitles)).toHaveLength(1);
  });

  it('counts once when it is delivered twice', async () => {
    const store = await loadRecords();
    await store.dispatch(receiveWatchSession(watchSession));
    await store.dispatch(receiveWatchSession(watchSession));
    expect(store.select(selectLifetimeTotal)).toBe(100);
  });

  it('is not acknowledged, even as a duplicate, until its write succeeds', async () => {
    const store = await loadRecords();
    store.storage.faults.write = 'rejected';
    await store.dispatch(receiveWatchSession(watchSession));
    expect(await store.dispatch(receiveWatchSession(watchSession))).toBe(false);
  });

  it('is not acknowledged before the load', async () => {
    const store = createTestStore(createStorageRows());
    expect(await store.dispatch(receiveWatchSession(watchSession))).toBe(false);
  });

  it('is not saved with a count of 0', async () => {
    const store = await loadRecords();
    await store.dispatch(receiveWatchSession(createSessionOn(TODAY, 0, { source: 'watch' })));
    expect(store.select(selectSessionsOnDate, TODAY)).toEqual([]);
  });

  it.each([
    ['its deletion', deleteSession(watchSession.id)],
    ['a reset', resetAllData()],
  ])('does not return when it is delivered again after %s', async (_description, removal) => {
    const store = await loadRecords({ sessions: [watchSession] });
    await store.dispatch(removal);
    const nextStore = await relaunch(store);
    expect(await nextStore.dispatch(receiveWatchSession(watchSession))).toBe(true);
    expect(nextStore.select(selectLifetimeTotal)).toBe(0);
  });
});

describe('clips', () => {
  it('are listed newest first across months', async () => {
    const store = await loadRecords({ sessions, clips });
    expect(store.select(selectClips)).toEqual([...clips].reverse());
  });

  it('store a label as text and keep their file', async () => {
    const store = await loadRecords({ sessions, clips });
    store.dispatch(renameClip(secondClip.id, ' ../"朝" 🥋 '));
    expect((await relaunch(store)).select(selectClipById, secondClip.id)).toEqual({
      ...secondClip,
      label: '../"朝" 🥋',
    });
  });

  it('leave their session without a clip when deleted', async () => {
    const store = await loadRecords({ sessions, clips: [secondClip] });
    await store.dispatch(deleteClip(secondClip.id));
    expect(store.select(selectSessionById, secondSession.id)?.clipId).toBeNull();
    expect(store.clipFiles.size).toBe(0);
  });
});

describe('a reset', () => {
  it('removes every record and returns to onboarding', async () => {
    const store = await loadRecords({ sessions, clips, settings: { soundOn: false } });
    expect(await store.dispatch(resetAllData())).toBe(true);
    expect(JSON.stringify(store.storage.getRows())).not.toMatch(/2026|crescent/);
    expect((await relaunch(store)).select(selectSettings)).toEqual(DEFAULT_SETTINGS);
  });

  it('removes clip files and temporary files', async () => {
    const store = await loadRecords({ sessions, clips });
    await store.dispatch(resetAllData());
    expect(store.clipFiles.size).toBe(0);
    expect(store.fileExchange.deleteTemporaryFiles).toHaveBeenCalled();
  });

  it('reports a file that could not be deleted', async () => {
    const store = await loadRecords({ sessions, clips });
    store.clipStorage.deleteFile.mockRejectedValueOnce(new Error('deleteFile failed'));
    expect(await store.dispatch(resetAllData())).toBe(false);
  });
});

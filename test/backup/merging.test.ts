import { createClip } from '@/dev/recordFactories';
import { selectClips } from '@/store/clips';
import { deleteSession, editSessionCount, selectSessionById } from '@/store/sessions';
import { completeOnboarding, selectSettings } from '@/store/settings';
import { selectDayTotal, selectLifetimeTotal } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';

import { exportText, fixtureText, importText, replaceFields } from './backupText';
import fixture from '../fixtures/backupVersion1.json';
import { createSessionOn, loadRecords, loadRows, relaunchStore, TODAY } from '../support/testStore';

describe('merging', () => {
  const session = createSessionOn('2026-02-10', 40);
  const clip = createClip(session);

  test('brings back a deleted session, without its clip', async () => {
    const store = await loadRecords({ sessions: [session], clips: [clip] });
    const text = await exportText(store);
    await store.dispatch(deleteSession(session.id));
    await importText(store, text);
    expect((await relaunchStore(store)).select(selectSessionById, session.id)).toEqual(session);
  });

  test('keeps the other sessions and clips of a month', async () => {
    const store = await loadRecords({ sessions: [session], clips: [clip] });
    await importText(store, fixtureText);
    expect(store.select(selectLifetimeTotal)).toBe(40 + 165);
    expect(store.select(selectClips)).toEqual([clip]);
  });

  test('keeps an edit made on this phone', async () => {
    const store = await loadRecords({ sessions: [session] });
    store.dispatch(editSessionCount(session.id, 41));
    const text = await exportText(store);
    store.dispatch(editSessionCount(session.id, 42));
    await importText(store, text);
    expect(store.select(selectLifetimeTotal)).toBe(42);
  });

  test('takes an edit that only the backup has, and keeps the clip', async () => {
    const otherStore = await loadRecords({ sessions: [session] });
    otherStore.dispatch(editSessionCount(session.id, 41));
    const store = await loadRecords({ sessions: [session], clips: [clip] });
    await importText(store, await exportText(otherStore));
    expect(store.select(selectLifetimeTotal)).toBe(41);
    expect(store.select(selectSessionById, session.id)?.clipId).toBe(clip.id);
  });

  test('counts a session that the file repeats once', async () => {
    const store = await loadRecords();
    await importText(
      store,
      replaceFields({ sessions: [...fixture.sessions, ...fixture.sessions] }),
    );
    expect(store.select(selectLifetimeTotal)).toBe(165);
  });

  test('keeps the earlier date of a title that both sides have', async () => {
    const store = await loadRecords({ sessions: [createSessionOn(TODAY, 100)] });
    await importText(store, fixtureText);
    expect(store.select(selectEarnedTitles)).toEqual(fixture.earnedTitles);
  });

  test('awards a title that only the merged history reaches', async () => {
    const store = await loadRecords({ sessions: [createSessionOn('2026-02-02', 1)] });
    await importText(store, fixtureText);
    expect(store.select(selectEarnedTitles)).toMatchObject([{}, { titleId: 'crescent' }]);
  });

  test("restores past goals and keeps this phone's current goal", async () => {
    const store = await loadRows({});
    store.dispatch(completeOnboarding(50));
    await importText(store, fixtureText);
    expect(store.select(selectDayTotal, '2026-01-31').goal).toBe(150);
    expect(store.select(selectDayTotal, TODAY).goal).toBe(50);
  });

  test('takes the later goals of a newer backup after an older one was imported', async () => {
    const olderLog = [{ localDate: '2026-01-01', goal: 150 }];
    const newerLog = [...olderLog, { localDate: '2026-02-01', goal: 500 }];
    const store = await loadRows({});
    store.dispatch(completeOnboarding(50));

    await importText(store, replaceFields({ goalLog: olderLog }));
    await importText(store, replaceFields({ goalLog: newerLog }));

    expect(store.select(selectDayTotal, '2026-02-15').goal).toBe(500);
  });

  test("keeps this phone's current goal when the backup has a later one", async () => {
    const store = await loadRecords({ goalLog: [{ localDate: '2026-01-01', goal: 100 }] });
    await importText(store, replaceFields({ goalLog: [{ localDate: '2026-02-01', goal: 500 }] }));
    expect(store.select(selectDayTotal, TODAY).goal).toBe(100);
  });

  test("takes the backup's share title when this phone has none", async () => {
    const store = await loadRecords();
    await importText(store, fixtureText);
    expect(store.select(selectSettings).shareTitleId).toBe('dewdrop');
  });

  test('reports an import that could not be written', async () => {
    const store = await loadRecords();
    store.storage.faults.write = 'rejected';
    expect(await importText(store, fixtureText)).toBe(false);
  });
});

import * as fc from 'fast-check';

import { createClip } from '@/dev/recordFactories';
import { createSampleHistory } from '@/dev/sampleHistory';
import { listSessions } from '@/lib/history/records';
import { attachClip, selectClips } from '@/store/clips';
import { selectLoadStatus } from '@/store/loading';
import { checkpointSession, filePendingSession } from '@/store/pendingSession';
import { resetAllData } from '@/store/reset';
import { receiveWatchSession } from '@/store/sessions';
import { selectSettings } from '@/store/settings';
import { selectLifetimeTotal } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';
import { flushWrites, selectHasWriteFailure } from '@/store/writing';

import {
  createSessionOn,
  loadRecords,
  relaunchStore,
  saveSession,
  TODAY,
  waitForIdle,
} from '../support/testStore';

describe('what is written', () => {
  const sampleHistory = createSampleHistory({ today: TODAY, dayCount: 120 });

  test('writes one row of under 2 KB for a checkpoint', async () => {
    const store = await loadRecords(sampleHistory);
    const session = createSessionOn(TODAY, 20_000);
    store.dispatch(checkpointSession(session));
    await store.dispatch(attachClip(createClip(session)));
    await waitForIdle();
    expect(store.storage.writes.map(({ key }) => key)).toEqual(['senbon:pending']);
    expect(store.storage.writes[0]!.value!.length).toBeLessThan(2_000);
  });

  test("writes only the session's month and the pending row for a save", async () => {
    const store = await loadRecords(sampleHistory);
    await saveSession(store, createSessionOn(TODAY, 1));
    expect(store.storage.writes.map(({ key }) => key)).toEqual([
      'senbon:month:2026-03',
      'senbon:pending',
    ]);
  });

  test('writes a checkpoint while timers are stopped, as in the background', async () => {
    const store = await loadRecords();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    store.dispatch(checkpointSession(createSessionOn(TODAY, 30)));
    await waitForIdle();
    jest.useRealTimers();
    expect(store.storage.getRows()['senbon:pending']).toContain('"count":30');
  });
});

describe('a failed write', () => {
  async function failToSave() {
    const store = await loadRecords();
    store.storage.faults.write = 'rejected';
    await saveSession(store, createSessionOn(TODAY, 60));
    return store;
  }

  test('is reported and keeps the session in memory', async () => {
    const store = await failToSave();
    expect(store.select(selectHasWriteFailure)).toBe(true);
    expect(store.select(selectLifetimeTotal)).toBe(60);
  });

  test('is saved by Retry', async () => {
    const store = await failToSave();
    store.storage.faults.write = 'none';
    expect(await store.dispatch(flushWrites())).toBe(true);
    expect(store.select(selectHasWriteFailure)).toBe(false);
    expect((await relaunchStore(store)).select(selectLifetimeTotal)).toBe(60);
  });

  test('stays reported when Retry fails too', async () => {
    const store = await failToSave();
    expect(await store.dispatch(flushWrites())).toBe(false);
    expect(store.select(selectHasWriteFailure)).toBe(true);
  });

  test('is saved by the next change', async () => {
    const store = await failToSave();
    store.storage.faults.write = 'none';
    await saveSession(store, createSessionOn('2026-02-01', 5));
    expect((await relaunchStore(store)).select(selectLifetimeTotal)).toBe(65);
  });

  test('keeps the checkpoint when only the month cannot be written', async () => {
    const store = await loadRecords();
    store.dispatch(checkpointSession(createSessionOn(TODAY, 60)));
    await store.dispatch(flushWrites());
    jest.spyOn(store.storage, 'setItem').mockRejectedValueOnce(new Error('setItem failed'));
    await store.dispatch(filePendingSession());
    expect((await relaunchStore(store)).select(selectLifetimeTotal)).toBe(60);
  });
});

describe('termination of the app', () => {
  test('files at least 430 of 437 punches at the next launch, once', async () => {
    const store = await loadRecords();
    for (let count = 10; count <= 437; count += 10) {
      store.dispatch(checkpointSession(createSessionOn(TODAY, count, { id: 'live' })));
      await waitForIdle();
    }
    const secondLaunch = await relaunchStore(store);
    const thirdLaunch = await relaunchStore(secondLaunch);
    expect(secondLaunch.select(selectLifetimeTotal)).toBe(430);
    expect(listSessions(thirdLaunch.getState().history)).toMatchObject([{ correctedCount: 430 }]);
  });

  test('leaves the previous history readable when a write is interrupted', async () => {
    const store = await loadRecords({ sessions: [createSessionOn('2026-03-01', 40)] });
    store.storage.faults.remainingWriteCount = 0;
    void store.dispatch(receiveWatchSession(createSessionOn(TODAY, 7, { source: 'watch' })));
    const nextStore = await relaunchStore(store);
    expect(nextStore.select(selectLoadStatus)).toBe('ready');
    expect(nextStore.select(selectLifetimeTotal)).toBe(40);
  });

  test.each([0, 1, 2, 3])(
    'keeps the session, its clip and its title after %i writes of a save',
    async (writeCount) => {
      const store = await loadRecords();
      const session = createSessionOn(TODAY, 150);
      const clip = createClip(session);
      store.addClipFile(clip.fileUri);
      store.dispatch(checkpointSession(session));
      await store.dispatch(attachClip(clip));
      await store.dispatch(flushWrites());

      store.storage.faults.remainingWriteCount = writeCount;
      await store.dispatch(filePendingSession());
      const nextStore = await relaunchStore(store);

      expect(nextStore.select(selectLifetimeTotal)).toBe(150);
      expect(nextStore.select(selectClips)).toEqual([clip]);
      expect(nextStore.getClipFileUris()).toEqual([clip.fileUri]);
      expect(nextStore.select(selectEarnedTitles)).toMatchObject([{ titleId: 'dewdrop' }]);
    },
  );

  test.each([0, 1, 2, 3])(
    'never shows onboarding over old records after %i writes of a reset',
    async (writeCount) => {
      const sessions = [createSessionOn('2026-02-01', 5), createSessionOn(TODAY, 5)];
      const store = await loadRecords({ sessions });
      store.storage.faults.remainingWriteCount = writeCount;
      void store.dispatch(resetAllData());
      const nextStore = await relaunchStore(store);
      const hasRecords = nextStore.select(selectLifetimeTotal) > 0;
      expect(hasRecords && !nextStore.select(selectSettings).onboarded).toBe(false);
    },
  );

  test('keeps every confirmed session exactly once, wherever the writes stop', async () => {
    const step = fc.record({
      localDate: fc.constantFrom('2026-01-31', '2026-02-01', TODAY),
      route: fc.constantFrom('checkpoint', 'save', 'watch'),
      isWriteRejected: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 8 }), fc.nat(12), async (steps, writeCount) => {
        const store = await loadRecords();
        store.storage.faults.remainingWriteCount = writeCount;
        const confirmedIds: string[] = [];
        for (const { localDate, route, isWriteRejected } of steps) {
          store.storage.faults.write = isWriteRejected ? 'rejected' : 'none';
          const session = createSessionOn(localDate, 60);
          if (route === 'watch') void store.dispatch(receiveWatchSession(session));
          else store.dispatch(checkpointSession(session));
          void store.dispatch(flushWrites()).then((isWritten) => {
            if (isWritten) confirmedIds.push(session.id);
          });
          await waitForIdle();
          if (route === 'save') void store.dispatch(filePendingSession());
        }
        const filedIds = listSessions((await relaunchStore(store)).getState().history).map(
          ({ id }) => id,
        );
        expect(filedIds).toEqual(expect.arrayContaining(confirmedIds));
        expect(new Set(filedIds).size).toBe(filedIds.length);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

import { randomUUID } from 'node:crypto';

import { createFakeWatchBridge } from '@/dev/fakes/watchBridge';
import { systemClock } from '@/services/device/clock';
import { loadStoredData } from '@/store/loading';
import { deleteSession, editSessionCount, selectSessionById } from '@/store/sessions';
import { selectLifetimeTotal, selectStatistics } from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';
import { createStoreWatchLink } from '@/store/watchSync';

import {
  createTestStore,
  loadRecords,
  relaunchStore,
  TODAY,
  waitForIdle,
} from '../support/testStore';

const clock = { ...systemClock, getMonotonicMs: () => 0 };

function createRun(count, localDate = TODAY) {
  return {
    sessionId: randomUUID(),
    count,
    startedAt: `${localDate}T09:00:00.000Z`,
    endedAt: `${localDate}T09:02:00.000Z`,
    localDate,
    activeDurationMs: 110_000,
  };
}

function createSessionText(run, overrides = {}) {
  return JSON.stringify({ version: 1, type: 'sessionDone', ...run, ...overrides });
}

function startLink(store, watch) {
  return createStoreWatchLink(store, { watchBridge: watch, clock }).start();
}

async function connectWatch({ isLinked = true } = {}) {
  const store = await loadRecords();
  const watch = createFakeWatchBridge({ clock, isLinked });
  const stopLink = startLink(store, watch);
  return { store, watch, stopLink };
}

async function finishRun(watch, run) {
  watch.finishSession(run);
  await waitForIdle();
}

async function resendOutbox(watch) {
  watch.resendOutbox();
  await waitForIdle();
}

test('a standalone run is stored as a watch session and acknowledged', async () => {
  const { store, watch } = await connectWatch();
  const { sessionId, ...fields } = createRun(40);

  await finishRun(watch, { sessionId, ...fields });

  expect((await relaunchStore(store)).select(selectSessionById, sessionId)).toMatchObject({
    ...fields,
    source: 'watch',
    correctedCount: 40,
  });
  expect(watch.getOutboxIds()).toEqual([]);
});

test('a run that arrives twice at once is stored once', async () => {
  const { store, watch } = await connectWatch();

  watch.finishSession(createRun(40));
  await resendOutbox(watch);

  expect(store.select(selectLifetimeTotal)).toBe(40);
});

test('a lost acknowledgement is repeated without a second copy', async () => {
  const { store, watch } = await connectWatch();
  watch.dropNextMessage('sessionAck');
  await finishRun(watch, createRun(40));
  expect(watch.getOutboxIds()).toHaveLength(1);

  await resendOutbox(watch);

  expect(watch.getOutboxIds()).toEqual([]);
  expect(store.select(selectLifetimeTotal)).toBe(40);
});

test.each([0, 1, 2])(
  'a phone killed after %i storage writes has the run once after its next launch',
  async (writeCount) => {
    const { store, watch, stopLink } = await connectWatch();
    store.storage.faults.remainingWriteCount = writeCount;
    await finishRun(watch, createRun(100));
    stopLink();

    const nextStore = await relaunchStore(store);
    startLink(nextStore, watch);

    expect((await relaunchStore(nextStore)).select(selectLifetimeTotal)).toBe(100);
    expect(watch.getOutboxIds()).toEqual([]);
  },
);

test('a run is not acknowledged while writes fail', async () => {
  const { store, watch } = await connectWatch();
  store.storage.faults.write = 'rejected';

  await finishRun(watch, createRun(40));
  await resendOutbox(watch);

  expect(watch.getOutboxIds()).toHaveLength(1);
});

test('a resent run retries the write that failed', async () => {
  const { store, watch } = await connectWatch();
  store.storage.faults.write = 'rejected';
  await finishRun(watch, createRun(40));
  store.storage.faults.write = 'none';

  await resendOutbox(watch);

  expect((await relaunchStore(store)).select(selectLifetimeTotal)).toBe(40);
});

test('a run that was sent before the records loaded arrives when the link starts', async () => {
  const store = createTestStore();
  const watch = createFakeWatchBridge({ clock, isLinked: true });
  await finishRun(watch, createRun(40));

  await store.dispatch(loadStoredData());
  startLink(store, watch);
  await waitForIdle();

  expect(store.select(selectLifetimeTotal)).toBe(40);
});

test('a run that is redelivered after its deletion is acknowledged and stays deleted', async () => {
  const { store, watch } = await connectWatch();
  const run = createRun(40);
  await finishRun(watch, run);
  await store.dispatch(deleteSession(run.sessionId));

  await finishRun(watch, run);

  expect(store.select(selectLifetimeTotal)).toBe(0);
  expect(watch.getOutboxIds()).toEqual([]);
});

test('a run that is redelivered after an edit keeps the edited count', async () => {
  const { store, watch } = await connectWatch();
  const run = createRun(40);
  await finishRun(watch, run);
  store.dispatch(editSessionCount(run.sessionId, 35));

  await finishRun(watch, run);

  expect(store.select(selectLifetimeTotal)).toBe(35);
});

test('three offline runs feed totals, streak and titles, in any order', async () => {
  const { store, watch } = await connectWatch({ isLinked: false });
  for (const localDate of [TODAY, '2026-03-16', '2026-03-17']) {
    await finishRun(watch, createRun(40, localDate));
  }

  watch.setLinked(true);
  await waitForIdle();

  expect(store.select(selectLifetimeTotal)).toBe(120);
  expect(store.select(selectStatistics).currentStreak).toBe(3);
  const titleIds = store.select(selectEarnedTitles).map(({ titleId }) => titleId);
  expect(titleIds.sort()).toEqual(['crescent', 'dewdrop']);
});

test('a run with count 0 is acknowledged and not stored', async () => {
  const { store, watch } = await connectWatch();
  const run = createRun(0);

  await finishRun(watch, run);

  expect(store.select(selectSessionById, run.sessionId)).toBeFalsy();
  expect(watch.getOutboxIds()).toEqual([]);
});

test.each([
  ['empty text', ''],
  ['truncated JSON', createSessionText(createRun(40)).slice(0, -10)],
  ['JSON that is not an object', 'null'],
  ['an unknown version', createSessionText(createRun(40), { version: 2 })],
  ['an unknown type', createSessionText(createRun(40), { type: 'sessionStarted' })],
  ['a negative count', createSessionText(createRun(-1))],
  ['a fractional count', createSessionText(createRun(1.5))],
  ['a date that does not exist', createSessionText(createRun(40), { localDate: '2026-02-30' })],
  ['a missing id', createSessionText(createRun(40), { sessionId: undefined })],
])('a message with %s is neither stored nor acknowledged', async (_description, text) => {
  const { store, watch } = await connectWatch();

  watch.emitMessage(text);
  await waitForIdle();

  expect(store.select(selectLifetimeTotal)).toBe(0);
  expect(watch.receivedMessages.map(({ type }) => type)).not.toContain('sessionAck');
});

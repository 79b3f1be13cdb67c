import * as fc from 'fast-check';

import { createFakeClipRecorder } from '@/dev/fakes/clipRecorder';
import { createFakeClipStorage } from '@/dev/fakes/clipStorage';
import { createFakeStorage } from '@/dev/fakes/storage';
import { createSession } from '@/dev/recordFactories';
import { createStorageRows } from '@/dev/storedRecords';
import { systemClock } from '@/services/device/clock';
import { createRecordingController } from '@/store/clipRecording';
import { selectClips, selectPendingClip } from '@/store/clips';
import { createAppStore } from '@/store/createStore';
import { loadStoredData } from '@/store/loading';
import {
  checkpointSession,
  discardPendingSession,
  filePendingSession,
} from '@/store/pendingSession';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** A checkpointed session whose recording has not started. */
async function createRecordingSession() {
  const clock = systemClock;
  const clipStorage = createFakeClipStorage();
  const clipRecorder = createFakeClipRecorder({ clock, clipStorage });
  let idCount = 0;
  const { dispatch, getState } = createAppStore({
    clock,
    clipStorage,
    clipRecorder,
    storage: createFakeStorage(createStorageRows({ settings: { diagnosticsOptIn: true } })),
    idGenerator: { createUuid: () => `id-${++idCount}` },
  });
  await dispatch(loadStoredData());

  let count = 0;
  const writeCheckpoint = () =>
    dispatch(checkpointSession(createSession({ id: 'session', localDate: '2027-01-11', count })));
  writeCheckpoint();
  const onLowStorage = jest.fn();
  const controller = dispatch(createRecordingController('session', onLowStorage));

  return {
    ...controller,
    clipStorage,
    clipRecorder,
    dispatch,
    onLowStorage,
    async throwPunches(punchCount, intervalMs = 500) {
      for (let index = 0; index < punchCount; index++) {
        await advanceTime(intervalMs);
        count++;
        writeCheckpoint();
        controller.countPunch(clock.getMonotonicMs());
      }
    },
    getClips: () => [...selectClips(getState()), selectPendingClip(getState())].filter(Boolean),
    getFileUris: () => [...clipStorage.files.keys()],
    getDiagnosticNames: () => getState().diagnostics.map(({ name }) => name),
  };
}

let session;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00') });
  session = await createRecordingSession();
});

afterEach(() => jest.useRealTimers());

test('the clip ends 300 ms after the fourth count', async () => {
  session.start();
  await session.throwPunches(6);
  expect(session.getClips()).toMatchObject([{ durationMs: 2300 }]);
});

test('the first punch is timed from the first video frame, not from arming', async () => {
  session.clipRecorder.startDelayMs = 200;
  session.start();
  await session.throwPunches(6);
  expect(session.getClips()).toMatchObject([{ firstPunchOffsetMs: 300 }]);
});

test('a fourth count just before 8 s does not extend the clip', async () => {
  session.start();
  await session.throwPunches(4, 1990);
  await advanceTime(1000);
  expect(session.getClips()).toMatchObject([{ durationMs: 8000 }]);
});

test('a recorder that starts after the fourth count stops by itself', async () => {
  session.clipRecorder.startDelayMs = 1000;
  session.start();
  await session.throwPunches(4, 200);
  await advanceTime(1000);
  expect(session.getClips()).toMatchObject([{ durationMs: 300, firstPunchOffsetMs: null }]);
});

test.each([
  [199_999_999, 0],
  [200_000_000, 1],
  [null, 1],
])('with %p bytes free, %i clips are recorded', async (freeBytes, expectedCount) => {
  session.clipStorage.freeBytes = freeBytes;
  session.start();
  await session.throwPunches(6);
  expect(session.getClips()).toHaveLength(expectedCount);
});

test('low storage is reported once', () => {
  session.clipStorage.freeBytes = 0;
  session.start();
  session.start();
  expect(session.onLowStorage).toHaveBeenCalledTimes(1);
});

test.each(['start', 'finish'])('a failure to %s queues one diagnostic', async (fault) => {
  session.clipRecorder.fault = fault;
  session.start();
  await session.throwPunches(6);
  expect(session.getDiagnosticNames()).toEqual(['recordingFailed']);
});

test('nothing is recorded into a directory that cannot be excluded from backup', async () => {
  session.clipStorage.prepareDirectory = () =>
    Promise.reject(new Error('setResourceValues failed'));
  session.start();
  await session.throwPunches(6);
  expect(session.getFileUris()).toEqual([]);
});

test('a file that is completed after Save is attached to the filed session', async () => {
  session.clipRecorder.finishDelayMs = 2000;
  session.start();
  await session.throwPunches(2);
  session.interrupt();
  await session.dispatch(filePendingSession());
  await advanceTime(2000);
  expect(session.getClips()).toMatchObject([{ sessionId: 'session', durationMs: 1000 }]);
});

describe('for any order of events and any recorder timing', () => {
  const eventArbitrary = fc.tuple(
    fc.constantFrom(
      'start',
      'start',
      'punch',
      'punch',
      'punch',
      'interrupt',
      'fail',
      'save',
      'discard',
    ),
    fc.constantFrom(0, 0, 100, 700, 8000),
  );
  const runArbitrary = fc.record({
    events: fc.array(eventArbitrary, { maxLength: 12, size: 'max' }),
    recorder: fc.record({
      fault: fc.constantFrom('none', 'none', 'none', 'start', 'finish'),
      startDelayMs: fc.constantFrom(0, 150, 3000),
      finishDelayMs: fc.constantFrom(0, 150, 3000),
    }),
  });

  async function runEvents({ events, recorder }) {
    const run = await createRecordingSession();
    Object.assign(run.clipRecorder, recorder);
    const handlers = {
      start: run.start,
      punch: () => run.throwPunches(1, 0),
      interrupt: run.interrupt,
      fail: () => run.clipRecorder.failRecording(),
      save: () => void run.dispatch(filePendingSession()),
      discard: () => void run.dispatch(discardPendingSession()),
    };
    run.start();
    for (const [name, delayMs] of events) {
      await handlers[name]();
      if (delayMs > 0) await advanceTime(delayMs);
    }
    run.interrupt();
    await jest.runAllTimersAsync();
    return run;
  }

  test('the files are exactly those that a clip refers to', () =>
    fc.assert(
      fc.asyncProperty(runArbitrary, async (input) => {
        const run = await runEvents(input);
        expect(run.getFileUris()).toEqual(run.getClips().map(({ fileUri }) => fileUri));
      }),
      { seed: 5, numRuns: 200 },
    ));

  test('the first punch lies within a clip of at most 8 s', () =>
    fc.assert(
      fc.asyncProperty(runArbitrary, async (input) => {
        for (const { durationMs, firstPunchOffsetMs } of (await runEvents(input)).getClips()) {
          expect(firstPunchOffsetMs ?? 0).toBeGreaterThanOrEqual(0);
          expect(firstPunchOffsetMs ?? 0).toBeLessThanOrEqual(durationMs);
          expect(durationMs).toBeLessThanOrEqual(8000);
        }
      }),
      { seed: 6, numRuns: 50 },
    ));
});

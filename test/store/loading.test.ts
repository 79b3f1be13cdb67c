import { createClip } from '@/dev/recordFactories';
import { createStorageRows } from '@/dev/storedRecords';
import { selectClips, selectPendingClip } from '@/store/clips';
import {
  loadStoredData,
  selectLoadFailureCause,
  selectLoadStatus,
  setAsideRejectedRows,
} from '@/store/loading';
import { exportRawData } from '@/store/rawData';
import { resetAllData } from '@/store/reset';
import { selectSettings, updateSettings } from '@/store/settings';
import { selectLifetimeTotal } from '@/store/statistics';
import { flushWrites } from '@/store/writing';

import versionOneRows from '../fixtures/storageVersion1.json';
import {
  createSessionOn,
  createTestStore,
  loadRows,
  relaunchStore,
  saveSession,
  TODAY,
  waitForIdle,
} from '../support/testStore';

const FEBRUARY_KEY = 'senbon:month:2026-02';
const februarySession = createSessionOn('2026-02-10', 40);
const clip = createClip(februarySession);
const rows = createStorageRows({
  sessions: [februarySession, createSessionOn('2026-03-01', 25)],
  clips: [clip],
});
const truncatedText = rows[FEBRUARY_KEY]!.slice(0, 80);
const corruptRows = { ...rows, [FEBRUARY_KEY]: truncatedText };

afterEach(() => jest.useRealTimers());

describe('a successful load', () => {
  test('starts a fresh install with default settings and writes nothing', async () => {
    const store = await loadRows({});
    expect(store.select(selectLoadStatus)).toBe('ready');
    expect(store.select(selectSettings)).toMatchObject({ dailyGoal: 100, onboarded: false });
    expect(store.storage.writes).toEqual([]);
  });

  test('reads the rows of schema version 1', async () => {
    const store = await loadRows(versionOneRows);
    expect(store.select(selectSettings)).toMatchObject({ dailyGoal: 150, language: 'ja' });
    expect(store.select(selectLifetimeTotal)).toBe(120 + 45 + 30);
    expect(store.select(selectClips)).toMatchObject([{ label: '朝の稽古' }]);
    expect(store.select(selectPendingClip)).toBeNull();
  });

  test('reads storage once when it is requested twice', async () => {
    const store = createTestStore(rows);
    const multiGet = jest.spyOn(store.storage, 'multiGet');
    await Promise.all([store.dispatch(loadStoredData()), store.dispatch(loadStoredData())]);
    await store.dispatch(loadStoredData());
    expect(multiGet).toHaveBeenCalledTimes(1);
  });

  test('removes only unreferenced clip files', async () => {
    const store = await loadRows(rows, [clip.fileUri, 'clips/unreferenced.mp4']);
    expect(store.getClipFileUris()).toEqual([clip.fileUri]);
  });

  test('is ready although the clip files cannot be listed', async () => {
    const store = createTestStore(rows);
    jest.spyOn(store.clipStorage, 'listFiles').mockRejectedValue(new Error('listFiles failed'));
    await store.dispatch(loadStoredData());
    expect(store.select(selectLoadStatus)).toBe('ready');
  });
});

describe('a failed load', () => {
  test.each([
    ['rejected', 'unreadable'],
    ['corrupt', 'corrupt'],
  ] as const)('leaves the stored bytes unchanged after a %s read', async (fault, expectedCause) => {
    const store = createTestStore(rows);
    store.storage.faults.read = fault;
    await store.dispatch(loadStoredData());
    store.dispatch(updateSettings({ soundOn: false }));

    expect(await store.dispatch(flushWrites())).toBe(false);
    expect(store.select(selectLoadFailureCause)).toBe(expectedCause);
    expect(store.storage.getRows()).toEqual(rows);
  });

  test('leaves the stored bytes unchanged during and after a slow read', async () => {
    jest.useFakeTimers();
    const store = createTestStore(rows);
    store.storage.faults.read = 'stalled';
    const load = store.dispatch(loadStoredData());
    await jest.advanceTimersByTimeAsync(600_000);
    expect(store.select(selectLoadStatus)).toBe('loading');

    store.storage.releaseReads();
    await load;
    await jest.advanceTimersByTimeAsync(1_000);
    expect(store.select(selectLifetimeTotal)).toBe(65);
    expect(store.storage.getRows()).toEqual(rows);
  });

  test.each([
    ['an empty row', '', 'corrupt'],
    ['a row of the wrong shape', '{"version":1,"data":{"sessions":[{}],"clips":[]}}', 'corrupt'],
    ['a damaged date', rows[FEBRUARY_KEY]!.replace(/("localDate":"\d+)-/, '$1#'), 'corrupt'],
    ['a row from a newer version', '{"version":2,"data":[]}', 'newerVersion'],
  ])('reports the cause for %s', async (_description, text, expectedCause) => {
    const store = await loadRows({ ...rows, [FEBRUARY_KEY]: text });
    expect(store.select(selectLoadStatus)).toBe('failed');
    expect(store.select(selectLoadFailureCause)).toBe(expectedCause);
    expect(store.storage.writes).toEqual([]);
  });

  test('does not treat a listed row without a value as absent', async () => {
    const store = createTestStore(rows);
    jest.spyOn(store.storage, 'multiGet').mockResolvedValue([[FEBRUARY_KEY, null]]);
    await store.dispatch(loadStoredData());
    expect(store.select(selectLoadFailureCause)).toBe('unreadable');
  });

  test('deletes no clip file', async () => {
    const store = await loadRows(corruptRows, [clip.fileUri]);
    expect(store.getClipFileUris()).toEqual([clip.fileUri]);
  });

  test('succeeds on retry once storage is readable', async () => {
    const store = createTestStore(rows);
    store.storage.faults.read = 'rejected';
    await store.dispatch(loadStoredData());
    store.storage.faults.read = 'none';
    await store.dispatch(loadStoredData());
    expect(store.select(selectLoadFailureCause)).toBeNull();
    expect(store.select(selectLifetimeTotal)).toBe(65);
  });

  test('exports every row as it is stored', async () => {
    const store = await loadRows(corruptRows);
    await store.dispatch(exportRawData());
    expect(JSON.parse(store.getSharedText()).rows).toEqual(corruptRows);
  });
});

describe('setting rejected rows aside', () => {
  async function loadAndSetAside() {
    const store = await loadRows(corruptRows, [clip.fileUri]);
    await store.dispatch(setAsideRejectedRows());
    return store;
  }

  test('opens the readable months', async () => {
    const store = await loadAndSetAside();
    expect(store.select(selectLoadStatus)).toBe('ready');
    expect(store.select(selectLifetimeTotal)).toBe(25);
  });

  test('keeps the rejected text when its month is written again', async () => {
    const store = await loadAndSetAside();
    await saveSession(store, createSessionOn('2026-02-11', 5));
    const nextStore = await relaunchStore(store);
    await saveSession(nextStore, createSessionOn(TODAY, 5));
    expect(Object.values(nextStore.storage.getRows())).toContain(truncatedText);
  });

  test('keeps the clip files that the rejected row may refer to', async () => {
    const store = await relaunchStore(await loadAndSetAside());
    expect(store.getClipFileUris()).toEqual([clip.fileUri]);
  });

  test('keeps the original when the copy cannot be written', async () => {
    const store = await loadRows(corruptRows);
    store.storage.faults.write = 'rejected';
    await store.dispatch(setAsideRejectedRows());
    expect(store.select(selectLoadStatus)).toBe('failed');
    expect(store.storage.getRows()).toEqual(corruptRows);
  });

  test('keeps intact rows when only the reads are corrupt', async () => {
    const store = createTestStore(rows);
    store.storage.faults.read = 'corrupt';
    await store.dispatch(loadStoredData());
    await store.dispatch(setAsideRejectedRows());
    expect(store.storage.getRows()).toEqual(rows);
  });

  test('lets a reset remove the rejected text', async () => {
    const store = await loadAndSetAside();
    await store.dispatch(resetAllData());
    await waitForIdle();
    expect(Object.values(store.storage.getRows())).not.toContain(truncatedText);
  });
});

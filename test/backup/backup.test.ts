import { createClip } from '@/dev/recordFactories';
import { createSampleHistory } from '@/dev/sampleHistory';
import type { BackupRefusal } from '@/lib/backup/format';
import { en } from '@/locales/en';
import { applyBackup, exportBackup, pickBackup } from '@/store/backup';
import { selectClips } from '@/store/clips';
import { resetAllData } from '@/store/reset';
import { deleteSession, editSessionCount, selectSessionById } from '@/store/sessions';
import { completeOnboarding, selectSettings } from '@/store/settings';
import {
  selectDayTotal,
  selectLifetimeTotal,
  selectMonthDayTotals,
  selectStatistics,
} from '@/store/statistics';
import { selectEarnedTitles } from '@/store/titles';

import fixture from '../fixtures/backupVersion1.json';
import {
  createSessionOn,
  loadRecords,
  loadRows,
  relaunch,
  TODAY,
  type TestStore,
} from '../store/createTestStore';

const fixtureText = JSON.stringify(fixture);
const replaceFields = (fields: object) => JSON.stringify({ ...fixture, ...fields });
const replaceSessionFields = (fields: object) =>
  replaceFields({ sessions: [fixture.sessions[0], { ...fixture.sessions[1], ...fields }] });

function pickText(store: TestStore, text: string) {
  const file = { name: 'backup.json', sizeBytes: text.length, readText: async () => text };
  store.fileExchange.pickFile.mockResolvedValueOnce(file);
  return store.dispatch(pickBackup());
}

async function importText(store: TestStore, text: string) {
  const result = await pickText(store, text);
  if (result.status !== 'ready') throw new Error(`pickBackup gave ${JSON.stringify(result)}`);
  return store.dispatch(applyBackup(result.backup));
}

async function exportText(store: TestStore) {
  await store.dispatch(exportBackup());
  return store.getSharedText();
}

it('gives the same totals and titles after export, reset and importing twice', async () => {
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

  expect(getResults(await relaunch(store))).toEqual(expectedResults);
});

it('exports nothing about clips', async () => {
  const store = await loadRecords(createSampleHistory({ today: TODAY, dayCount: 5, clipCount: 3 }));
  expect(await exportText(store)).not.toMatch(/clip/i);
});

describe('picking a file', () => {
  it('reports a cancelled picker', async () => {
    const store = await loadRecords();
    expect(await store.dispatch(pickBackup())).toEqual({ status: 'cancelled' });
  });

  it('previews new and present sessions without changing anything', async () => {
    const presentSession = createSessionOn('2026-02-01', 50, { id: fixture.sessions[1]!.id });
    const store = await loadRecords({ sessions: [presentSession] });
    expect(await pickText(store, fixtureText)).toMatchObject({
      preview: {
        newSessionCount: 1,
        presentSessionCount: 1,
        updatedSessionCount: 1,
        newPunchCount: 120,
        dateRange: { firstDate: '2026-01-31', lastDate: '2026-02-01' },
      },
    });
    expect(store.select(selectLifetimeTotal)).toBe(50);
  });

  it.each([
    ['a byte order mark', `\ufeff${fixtureText}`],
    ['indentation and CRLF', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(fixture).reverse()))],
  ])('reads a file saved with %s like the original', async (_description, text) => {
    const store = await loadRecords();
    const expectedResult = await pickText(store, fixtureText);
    expect(await pickText(store, text)).toEqual({ ...expectedResult, status: 'ready' });
  });

  it.each([
    ['a cut-off file', fixtureText.slice(0, -40), 'truncated'],
    ['an empty file', '', 'truncated'],
    ['a text file', 'date,count\n2026-01-31,120', 'foreign'],
    ["another app's JSON", '{"version":1,"sessions":[]}', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['a newer version', replaceFields({ version: 2, sessions: {} }), 'newerVersion'],
    ['a negative count', replaceSessionFields({ correctedCount: -1 }), 'invalid'],
    ['missing pace buckets', replaceSessionFields({ paceBucketCounts: undefined }), 'invalid'],
    ['null pace buckets', replaceSessionFields({ paceBucketCounts: null }), 'invalid'],
    ['30 February', replaceSessionFields({ localDate: '2026-02-30' }), 'invalid'],
    ['an ambiguous date', replaceSessionFields({ localDate: '01/02/2026' }), 'invalid'],
  ])('refuses %s with its cause and changes nothing', async (_description, text, expectedCause) => {
    const store = await loadRecords();
    expect(await pickText(store, text)).toMatchObject({ status: 'refused', cause: expectedCause });
    expect(store.storage.writes).toEqual([]);
  });

  it.each([
    ['with a byte order mark', `\ufeff${fixtureText}`],
    ['without a byte order mark', fixtureText],
  ])('asks for UTF-8 when a file is UTF-16 %s', async (_description, text) => {
    const decodedText = Buffer.from(text, 'utf16le').toString('utf8');
    const { cause } = (await pickText(await loadRecords(), decodedText)) as BackupRefusal;
    expect(en.storage.refusal[cause]).toContain('UTF-8');
  });

  it('names the first invalid field', async () => {
    const result = await pickText(await loadRecords(), replaceSessionFields({ count: '50' }));
    expect(result).toMatchObject({ fieldPath: 'sessions.1.count' });
  });

  it('refuses a month that would be too large to load', async () => {
    const sessions = Array.from({ length: 1_501 }, (_, index) => ({
      ...fixture.sessions[0],
      id: `session-${index}`,
    }));
    const result = await pickText(await loadRecords(), replaceFields({ sessions }));
    expect(result).toMatchObject({ status: 'refused', cause: 'invalid' });
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const store = await loadRecords();
    const readText = jest.fn();
    store.fileExchange.pickFile.mockResolvedValue({ name: 'a', sizeBytes: 50_000_001, readText });
    expect(await store.dispatch(pickBackup())).toEqual({ status: 'refused', cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file that cannot be read', async () => {
    const store = await loadRecords();
    const readText = () => Promise.reject(new Error('readText failed'));
    store.fileExchange.pickFile.mockResolvedValue({ name: 'a', sizeBytes: 10, readText });
    expect(await store.dispatch(pickBackup())).toEqual({ status: 'refused', cause: 'unreadable' });
  });
});

describe('merging', () => {
  const session = createSessionOn('2026-02-10', 40);
  const clip = createClip(session);

  it('brings back a deleted session, without its clip', async () => {
    const store = await loadRecords({ sessions: [session], clips: [clip] });
    const text = await exportText(store);
    await store.dispatch(deleteSession(session.id));
    await importText(store, text);
    expect((await relaunch(store)).select(selectSessionById, session.id)).toEqual(session);
  });

  it('keeps the other sessions and clips of a month', async () => {
    const store = await loadRecords({ sessions: [session], clips: [clip] });
    await importText(store, fixtureText);
    expect(store.select(selectLifetimeTotal)).toBe(40 + 165);
    expect(store.select(selectClips)).toEqual([clip]);
  });

  it('keeps an edit made on this phone', async () => {
    const store = await loadRecords({ sessions: [session] });
    store.dispatch(editSessionCount(session.id, 41));
    const text = await exportText(store);
    store.dispatch(editSessionCount(session.id, 42));
    await importText(store, text);
    expect(store.select(selectLifetimeTotal)).toBe(42);
  });

  it('takes an edit that only the backup has, and keeps the clip', async () => {
    const otherStore = await loadRecords({ sessions: [session] });
    otherStore.dispatch(editSessionCount(session.id, 41));
    const store = await loadRecords({ sessions: [session], clips: [clip] });
    await importText(store, await exportText(otherStore));
    expect(store.select(selectLifetimeTotal)).toBe(41);
    expect(store.select(selectSessionById, session.id)?.clipId).toBe(clip.id);
  });

  it('counts a session that the file repeats once', async () => {
    const store = await loadRecords();
    await importText(
      store,
      replaceFields({ sessions: [...fixture.sessions, ...fixture.sessions] }),
    );
    expect(store.select(selectLifetimeTotal)).toBe(165);
  });

  it('keeps the earlier date of a title that both sides have', async () => {
    const store = await loadRecords({ sessions: [createSessionOn(TODAY, 100)] });
    await importText(store, fixtureText);
    expect(store.select(selectEarnedTitles)).toEqual(fixture.earnedTitles);
  });

  it('awards a title that only the merged history reaches', async () => {
    const store = await loadRecords({ sessions: [createSessionOn('2026-02-02', 1)] });
    await importText(store, fixtureText);
    expect(store.select(selectEarnedTitles)).toMatchObject([{}, { titleId: 'crescent' }]);
  });

  it("restores past goals and keeps this phone's current goal", async () => {
    const store = await loadRows({});
    store.dispatch(completeOnboarding(50));
    await importText(store, fixtureText);
    expect(store.select(selectDayTotal, '2026-01-31').goal).toBe(150);
    expect(store.select(selectDayTotal, TODAY).goal).toBe(50);
  });

  it('takes the later goals of a newer backup after an older one was imported', async () => {
    const olderLog = [{ localDate: '2026-01-01', goal: 150 }];
    const newerLog = [...olderLog, { localDate: '2026-02-01', goal: 500 }];
    const store = await loadRows({});
    store.dispatch(completeOnboarding(50));

    await importText(store, replaceFields({ goalLog: olderLog }));
    await importText(store, replaceFields({ goalLog: newerLog }));

    expect(store.select(selectDayTotal, '2026-02-15').goal).toBe(500);
  });

  it("keeps this phone's current goal when the backup has a later one", async () => {
    const store = await loadRecords({ goalLog: [{ localDate: '2026-01-01', goal: 100 }] });
    await importText(store, replaceFields({ goalLog: [{ localDate: '2026-02-01', goal: 500 }] }));
    expect(store.select(selectDayTotal, TODAY).goal).toBe(100);
  });

  it("takes the backup's share title when this phone has none", async () => {
    const store = await loadRecords();
    await importText(store, fixtureText);
    expect(store.select(selectSettings).shareTitleId).toBe('dewdrop');
  });

  it('reports an import that could not be written', async () => {
    const store = await loadRecords();
    store.storage.faults.write = 'rejected';
    expect(await importText(store, fixtureText)).toBe(false);
  });
});

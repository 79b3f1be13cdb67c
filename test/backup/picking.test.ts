import type { BackupRefusal } from '@/lib/backup/format';
import { en } from '@/locales/en';
import { pickBackup } from '@/store/backup';
import { selectLifetimeTotal } from '@/store/statistics';

import { fixtureText, pickText, replaceFields } from './backupText';
import fixture from '../fixtures/backupVersion1.json';
import { createSessionOn, loadRecords } from '../support/testStore';

const replaceSessionFields = (fields: object) =>
  replaceFields({ sessions: [fixture.sessions[0], { ...fixture.sessions[1], ...fields }] });

describe('picking a file', () => {
  test('reports a cancelled picker', async () => {
    const store = await loadRecords();
    expect(await store.dispatch(pickBackup())).toEqual({ status: 'cancelled' });
  });

  test('previews new and present sessions without changing anything', async () => {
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

  test.each([
    ['a byte order mark', `\ufeff${fixtureText}`],
    ['indentation and CRLF', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(fixture).reverse()))],
  ])('reads a file saved with %s like the original', async (_description, text) => {
    const store = await loadRecords();
    const expectedResult = await pickText(store, fixtureText);
    expect(await pickText(store, text)).toEqual({ ...expectedResult, status: 'ready' });
  });

  test.each([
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

  test.each([
    ['with a byte order mark', `\ufeff${fixtureText}`],
    ['without a byte order mark', fixtureText],
  ])('asks for UTF-8 when a file is UTF-16 %s', async (_description, text) => {
    const decodedText = Buffer.from(text, 'utf16le').toString('utf8');
    const { cause } = (await pickText(await loadRecords(), decodedText)) as BackupRefusal;
    expect(en.storage.refusal[cause]).toContain('UTF-8');
  });

  test('names the first invalid field', async () => {
    const result = await pickText(await loadRecords(), replaceSessionFields({ count: '50' }));
    expect(result).toMatchObject({ fieldPath: 'sessions.1.count' });
  });

  test('refuses a month that would be too large to load', async () => {
    const sessions = Array.from({ length: 1_501 }, (_, index) => ({
      ...fixture.sessions[0],
      id: `session-${index}`,
    }));
    const result = await pickText(await loadRecords(), replaceFields({ sessions }));
    expect(result).toMatchObject({ status: 'refused', cause: 'invalid' });
  });

  test('refuses a file over 50 MB without reading it', async () => {
    const store = await loadRecords();
    const readText = jest.fn();
    store.fileExchange.pickFile.mockResolvedValue({ name: 'a', sizeBytes: 50_000_001, readText });
    expect(await store.dispatch(pickBackup())).toEqual({ status: 'refused', cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('refuses a file that cannot be read', async () => {
    const store = await loadRecords();
    const readText = () => Promise.reject(new Error('readText failed'));
    store.fileExchange.pickFile.mockResolvedValue({ name: 'a', sizeBytes: 10, readText });
    expect(await store.dispatch(pickBackup())).toEqual({ status: 'refused', cause: 'unreadable' });
  });
});

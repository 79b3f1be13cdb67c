import { act, fireEvent, screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/theme';
import { createSession } from '@/dev/recordFactories';
import { createStorageRows } from '@/dev/storedRecords';
import { MAX_BACKUP_SIZE_BYTES } from '@/lib/backup/format';
import { en } from '@/locales/en';
import { parseRows } from '@/store/persistence/rows';
import backupFixture from '@/test/fixtures/backupVersion1.json';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  TODAY,
} from '@/test/support/renderApp';

const RECORDS = {
  sessions: [
    createSession({ id: 'december', localDate: '2026-12-30', count: 40 }),
    createSession({ id: 'january', localDate: '2027-01-05', count: 25 }),
  ],
};
const DECEMBER_KEY = 'senbon:month:2026-12';
const BACKUP_TEXT = JSON.stringify(backupFixture);

async function openSettings(options?) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

async function openBackup() {
  await openTab('Settings');
  await pressButton('Backup');
}

async function resetData() {
  await pressButton('Reset all data');
  await pressButton('Delete everything');
}

async function importFile({ fileExchange }, text, fields = {}) {
  const file = { name: 'backup.json', sizeBytes: text.length, readText: async () => text };
  fileExchange.pickFile.mockResolvedValueOnce({ ...file, ...fields });
  await pressButton('Import backup');
}

const getStoredState = ({ storage }) => parseRows(new Map(Object.entries(storage.getRows()))).state;
const getStoredSettings = (services) => getStoredState(services).profile.settings;
const getSharedText = ({ fileExchange }) => fileExchange.shareJsonFile.mock.lastCall[1];

afterEach(() => jest.restoreAllMocks());

describe('settings', () => {
  test('each switch and choice stores its own setting', async () => {
    const services = await openSettings();

    await pressControl('switch', 'Sounds');
    await pressControl('switch', 'Watch assistance');
    await pressControl('radio', 'Rear');

    expect(screen.getByRole('switch', { name: 'Sounds' })).not.toBeChecked();
    expect(getStoredSettings(services)).toMatchObject({
      soundOn: false,
      voiceOn: true,
      watchAssist: false,
      defaultCamera: 'rear',
    });
  });

  test('a typed daily goal applies from today', async () => {
    const services = await openSettings();

    await pressButton('Daily goal');
    fireEvent.changeText(screen.getByDisplayValue('100'), '1,200');
    await pressButton('Save');

    expect(screen.getByText('1,200 punches')).toBeOnTheScreen();
    expect(getStoredState(services).profile.goalLog.at(-1)).toEqual({
      localDate: TODAY,
      goal: 1200,
    });
  });

  test('the connection row follows the watch link', async () => {
    const { watchBridge } = await openSettings();
    expect(screen.getByText('Not linked')).toBeOnTheScreen();

    act(() => watchBridge.setLinked(true));

    expect(screen.getByText('Linked')).toBeOnTheScreen();
  });

  test('choosing Japanese translates the app', async () => {
    await openSettings();

    await pressControl('radio', '日本語');

    expect(screen.getByRole('tab', { name: 'カレンダー' })).toBeOnTheScreen();
  });

  test('choosing Dark applies the dark colours', async () => {
    await openSettings();
    expect(screen.getByText('Sounds')).toHaveStyle({ color: THEME_COLORS.light.text });

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Sounds')).toHaveStyle({ color: THEME_COLORS.dark.text });
  });

  test('a failure is logged only after the diagnostics opt-in', async () => {
    const services = await openSettings();
    async function failOneWrite() {
      services.storage.faults.write = 'rejected';
      await pressControl('switch', 'Voice');
      services.storage.faults.write = 'none';
      await pressButton('Retry');
    }

    await failOneWrite();
    await pressControl('switch', 'Diagnostics');
    expect(screen.getByText('No events logged yet')).toBeOnTheScreen();

    await failOneWrite();
    expect(screen.getByText('1 event')).toBeOnTheScreen();
  });

  test('reset removes the records and returns to onboarding', async () => {
    const services = await openSettings({ records: RECORDS });

    await resetData();

    expect(screen.getByText(en.onboarding.placement.title)).toBeOnTheScreen();
    expect(getStoredState(services).history).toEqual({});
  });

  test('a reset that leaves a file behind says so', async () => {
    const { fileExchange } = await openSettings();
    fileExchange.deleteTemporaryFiles.mockRejectedValueOnce(new Error('Injected failure'));

    await resetData();

    expect(screen.getByText(en.settings.reset.failed)).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('an exported backup restores the sessions on another phone', async () => {
    const oldPhone = await renderApp({ records: RECORDS });
    await openBackup();
    await pressButton('Export backup');
    screen.unmount();

    const newPhone = await renderApp();
    await openBackup();
    await importFile(newPhone, getSharedText(oldPhone));
    expect(screen.getByLabelText('New sessions: 2')).toBeOnTheScreen();
    expect(getStoredState(newPhone).history).toEqual({});
    await pressButton('Add to my records');

    expect(screen.getByText('2 sessions were added to your calendar.')).toBeOnTheScreen();
    expect(getStoredState(newPhone).history).toEqual(getStoredState(oldPhone).history);
  });

  test('a failed export is shown', async () => {
    const { fileExchange } = await renderApp();
    fileExchange.shareJsonFile.mockRejectedValueOnce(new Error('Injected failure'));
    await openBackup();

    await pressButton('Export backup');

    expect(screen.getByText(en.storage.exportFailed)).toBeOnTheScreen();
  });

  test('each refused file names its cause', async () => {
    const refusals = [
      { expected: /larger than 50 MB/, fields: { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 } },
      { expected: /could not be opened/, fields: { readText: () => Promise.reject(new Error()) } },
      { expected: /cut off or damaged/, text: BACKUP_TEXT.slice(0, 100) },
      { expected: /not a Senbon backup/, text: '{"name": "shopping list"}' },
      { expected: /newer version/, text: JSON.stringify({ ...backupFixture, version: 99 }) },
      { expected: /found: goalLog/, text: JSON.stringify({ ...backupFixture, goalLog: 7 }) },
    ];
    const services = await renderApp();
    await openBackup();

    for (const { expected, text = BACKUP_TEXT, fields } of refusals) {
      await importFile(services, text, fields);
      expect(screen.getByText(expected)).toBeOnTheScreen();
      await pressButton('Cancel');
    }
  });
});

describe('storage failures', () => {
  test('a failed write shows the banner until Retry saves the change', async () => {
    const services = await openSettings();
    services.storage.faults.write = 'rejected';

    await pressControl('switch', 'Voice');
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
    await pressButton('Retry');
    expect(screen.getByText('Still not saved')).toBeOnTheScreen();

    services.storage.faults.write = 'none';
    await pressButton('Retry');
    expect(screen.queryByText(/not saved/)).toBeNull();
    expect(getStoredSettings(services).voiceOn).toBe(false);
  });

  test('a failed write is retried when the app goes to the background', async () => {
    const services = await openSettings();
    services.storage.faults.write = 'rejected';
    await pressControl('switch', 'Voice');

    services.storage.faults.write = 'none';
    act(() => services.appLifecycle.setForeground(false));
    await advanceTime();

    expect(getStoredSettings(services).voiceOn).toBe(false);
  });

  test('a failed read shows the retry screen, and Try again opens the records', async () => {
    const { storage } = await renderApp({
      records: RECORDS,
      configureServices: ({ storage }) => (storage.faults.read = 'rejected'),
    });
    expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();

    storage.faults.read = 'none';
    await pressButton('Try again');

    expect(screen.getByLabelText('Lifetime: 65')).toBeOnTheScreen();
  });

  test('continuing past a damaged month opens the other months', async () => {
    await renderApp({ storageRows: { ...createStorageRows(RECORDS), [DECEMBER_KEY]: '{"vers' } });

    await pressButton('Continue with the rest');
    await pressButton('Set aside and continue');

    expect(screen.getByLabelText('Lifetime: 25')).toBeOnTheScreen();
  });

  test('Backup offers a recovery file once a month has been set aside', async () => {
    await renderApp({ storageRows: { ...createStorageRows(RECORDS), [DECEMBER_KEY]: '{"vers' } });
    await pressButton('Continue with the rest');
    await pressButton('Set aside and continue');

    await openBackup();

    expect(screen.getByRole('button', { name: 'Save a recovery file' })).toBeOnTheScreen();
  });

  test('records of a newer version can be exported as raw data', async () => {
    const storageRows = { [DECEMBER_KEY]: '{"version":99,"data":{}}' };
    const services = await renderApp({ storageRows });
    expect(screen.getByText('Your records need a newer Senbon')).toBeOnTheScreen();

    await pressButton('Save a recovery file');

    expect(JSON.parse(getSharedText(services)).rows).toEqual(storageRows);
  });
});

describe('app shell', () => {
  test('a crash shows the error screen, and Try again opens the records', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({
      records: RECORDS,
      configureServices: ({ appLifecycle }) =>
        jest.spyOn(appLifecycle, 'subscribe').mockImplementationOnce(() => {
          throw new Error('Injected failure');
        }),
    });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByLabelText('Lifetime: 65')).toBeOnTheScreen();
  });

  test('the date changes at midnight', async () => {
    await renderApp({ now: `${TODAY}T23:59:59` });
    expect(screen.getByText(/11 January/)).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText(/12 January/)).toBeOnTheScreen();
  });

  test('the date changes on return to the foreground', async () => {
    const { appLifecycle } = await renderApp();

    act(() => appLifecycle.setForeground(false));
    jest.setSystemTime(new Date('2027-01-14T08:00'));
    act(() => appLifecycle.setForeground(true));

    expect(screen.getByText(/14 January/)).toBeOnTheScreen();
  });
});

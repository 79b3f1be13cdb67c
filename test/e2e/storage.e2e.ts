import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createStorageRows } from '@/dev/storedRecords';

import { test } from './support/test';

async function openBackupScreen(app, scenario) {
  await app.open(scenario);
  await app.openTab('Settings');
  await app.pressButton(app.t('storage.backup.title'));
}

async function downloadFile({ app, page }, buttonLabel) {
  const pendingDownload = page.waitForEvent('download');
  await app.pressButton(buttonLabel);
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/json',
    buffer: await readFile(await download.path()),
  };
}

async function chooseFile({ app, page }, buttonLabel, file) {
  const pendingChooser = page.waitForEvent('filechooser');
  await app.pressButton(buttonLabel);
  await (await pendingChooser).setFiles(file);
}

test('a backup moves the records to another phone', async ({ app, page }) => {
  const { t } = app;
  await openBackupScreen(app, { history: 'fiveDigits' });
  await app.capture('backup');
  const backupFile = await downloadFile({ app, page }, t('storage.backup.export'));
  await app.capture('backup-exported');

  await openBackupScreen(app, { history: 'empty', storage: 'unwritable' });
  await chooseFile({ app, page }, t('storage.backup.import'), {
    ...backupFile,
    buffer: backupFile.buffer.subarray(0, 500),
  });
  await app.expectText(t('storage.refusal.title'));
  await app.capture('backup-refused');

  await chooseFile({ app, page }, t('storage.refusal.chooseAnother'), backupFile);
  await app.expectText(t('storage.preview.title'));
  await app.capture('backup-preview');

  await app.pressButton(t('storage.preview.confirm'));
  await app.expectText(t('storage.imported.unsavedTitle'));
  await app.capture('backup-unsaved');

  await app.runAction('Repair storage');
  await app.pressButton(t('storage.writeFailure.retry'));
  await app.expectText(t('storage.imported.title'));
  await app.capture('backup-imported');
});

test('the banner of a failed write leaves the tabs usable', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'months', storage: 'unwritable' });
  await app.openTab('Settings');
  await page.getByRole('switch', { name: t('settings.voice.title') }).click();
  await app.expectText(t('storage.writeFailure.title'));

  await app.openTab('Practice');
  await app.pressButton(t('storage.writeFailure.retry'));
  await app.expectText(t('storage.writeFailure.repeatedTitle'));
  await app.capture('write-failure');
});

test('the banner of a failed write leaves a live session usable', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'empty', storage: 'unwritable' });
  await app.pressButton(t('practice.start'));
  await app.expectText(t('storage.writeFailure.title'));
  // A session with no count has no Discard button.
  await expect(page.getByLabel(t('session.live.count', { count: '' }))).toHaveText(/^[1-9]/);
  await app.capture('write-failure-live');

  await app.pressButton(t('session.live.end'));
  await expect(page.getByRole('button', { name: t('summary.discard.action') })).toBeVisible();
  await app.capture('write-failure-summary');
});

test('unreadable storage opens once it responds', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'months', storage: 'unreadable' });
  await app.pressButton(t('storage.exportRawData'));
  await app.expectText(t('storage.rawDataExportFailed'));
  await app.capture('recovery-unreadable');

  await app.runAction('Repair storage');
  await app.pressButton(t('common.retry'));
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('damaged records can be exported as raw data', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'months', storage: 'corrupt' });
  const rawFile = await downloadFile({ app, page }, t('storage.exportRawData'));
  expect(rawFile.name).toMatch(/^senbon-raw-data-/);
  await app.capture('recovery-corrupt');

  await app.pressButton(t('storage.recovery.continue'));
  await app.capture('recovery-continue');
});

test('Backup offers a recovery file for records that were set aside', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'stored' });
  const storageRows = { ...createStorageRows(), 'senbon:month:2026-12': '{"vers' };
  await page.evaluate((rows) => Object.assign(localStorage, rows), storageRows);
  await page.reload();

  await app.pressButton(t('storage.recovery.continue'));
  await app.pressButton(t('storage.recovery.continueConfirm'));
  await app.openTab('Settings');
  await app.pressButton(t('storage.backup.title'));
  await page.getByText(t('storage.exportRawData')).scrollIntoViewIfNeeded();
  await app.capture('backup-set-aside');
});

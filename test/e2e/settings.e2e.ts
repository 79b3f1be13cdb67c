import { expect } from '@playwright/test';

import { test } from './support/test';

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('a user reads and changes the settings', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'months' });
  await app.openTab('Settings');
  await app.capture('settings');

  await app.pressButton(t('settings.goal.title'));
  await app.capture('settings-goal');
  await page.getByRole('textbox').fill('5000');
  await app.pressButton(t('common.save'));
  await app.expectText(t('common.punches', { count: 5000 }));

  await scrollToText(page, t('settings.groups.watch'));
  await app.capture('settings-middle');

  await app.pressButton(t('settings.reset.title'));
  await app.capture('settings-reset');
  await app.pressButton(t('common.cancel'));
  await scrollToText(page, t('settings.groups.about'));
  const resetRow = await page
    .getByRole('button', { name: t('settings.reset.title') })
    .boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(resetRow.y + resetRow.height).toBeLessThan(tabBar.y);
  await app.capture('settings-end');
});

test('a user reads the privacy statement and a licence', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'empty' });
  await app.openTab('Settings');

  await app.pressButton(t('settings.privacy.title'));
  await app.capture('privacy');
  await scrollToText(page, t('settings.privacy.limitsHeading'));
  await app.capture('privacy-end');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('settings.notices.title'));
  await app.capture('notices');
  await app.pressButton('BlazePose model, Apache-2.0');
  await app.expectText('Copyright Google LLC');
  await app.capture('notices-license');
});

test('a user exports the diagnostics log', async ({ app, page }) => {
  const { t } = app;
  // The failed write of the opt-in itself is the logged event.
  await app.open({ history: 'empty', storage: 'unwritable' });
  await app.openTab('Settings');
  await page.getByRole('switch', { name: t('settings.diagnostics.title') }).click();
  await app.expectText(t('storage.writeFailure.title'));
  await app.runAction('Repair storage');
  await app.pressButton(t('storage.writeFailure.retry'));

  const download = page.waitForEvent('download');
  await app.pressButton(t('settings.diagnostics.export'));
  expect((await download).suggestedFilename()).toMatch(/^senbon-diagnostics-/);
  await scrollToText(page, t('settings.groups.data'));
  await app.capture('settings-diagnostics');
});

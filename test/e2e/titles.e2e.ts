import { expect } from '@playwright/test';

import { test } from './support/test';

test('both collections, and the dialogs of an earned and a locked title', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'months' });
  await app.openTab('Titles');
  await app.capture('titles-totals');

  await app.pressButton(new RegExp(`^${t('titles.names.rapids')}`));
  await app.capture('titles-earned-dialog');
  await app.pressButton(t('titles.setShareTitle'));

  await page.getByRole('radio', { name: t('titles.collections.streak') }).click();
  await app.capture('titles-streaks');

  await app.pressButton(new RegExp(`^${t('titles.names.hundredDayBloom')}`));
  await app.capture('titles-locked-dialog');
  await app.pressButton(t('common.close'));
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Titles before the first session', async ({ app }) => {
  await app.open({ history: 'empty' });
  await app.openTab('Titles');
  await app.expectText(app.t('titles.earnedCount', { earnedCount: 0, titleCount: 12 }));
  await app.capture('titles-empty');
});

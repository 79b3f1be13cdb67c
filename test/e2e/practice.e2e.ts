import { expect } from '@playwright/test';

import { emulatePhone } from './support/captureScreen';
import { test } from './support/test';

test('the app shows its mark while the records load', async ({ app, page }) => {
  // The paused clock keeps the slow read pending.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
  await app.open({ history: 'empty', storage: 'slow' });
  await expect(page.getByLabel(app.t('common.loading'))).toBeVisible();
  await app.capture('app-loading', { isClockPaused: true });
});

test('Practice before the first session', async ({ app }) => {
  await app.open({ history: 'empty' });
  await app.expectText(app.t('practice.start'));
  await app.capture('practice-empty');
});

test('Practice part of the way to the goal', async ({ app }) => {
  await app.open({ history: 'months' });
  await app.expectText(app.t('practice.today'));
  await app.capture('practice');
});

test('Practice with five digits, over the goal', async ({ app }) => {
  await app.open({ history: 'fiveDigits' });
  await app.expectText(app.t('practice.goalMet'));
  await app.capture('practice-five-digits');
});

test('Practice with every title earned', async ({ app }) => {
  await app.open({ history: 'allTitles' });
  await app.expectText(app.t('practice.allTitlesEarned'));
  await app.capture('practice-all-titles');
});

test('Start is above the tab bar on the smallest phone', async ({ app, page }) => {
  await emulatePhone(page, await page.context().newCDPSession(page), 'small');
  await app.open({ history: 'fiveDigits' });

  const start = await page.getByRole('button', { name: app.t('practice.start') }).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  expect(start.y + start.height).toBeLessThanOrEqual(tabBar.y);
});

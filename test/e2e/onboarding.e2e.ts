import { expect } from '@playwright/test';

import { emulatePhone } from './support/captureScreen';
import { test } from './support/test';
import { waitForPanel } from './support/waitForPanel';

test('a new user passes through onboarding to Practice', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'firstLaunch', camera: 'undetermined' });

  for (const topic of ['placement', 'zeroPose', 'privacy'] as const) {
    await waitForPanel({ app, page }, topic);
    await app.capture(`onboarding-${topic}`);
    await app.pressButton(t('onboarding.next'));
  }

  await waitForPanel({ app, page }, 'goal');
  await app.capture('onboarding-goal');
  const goalField = page.getByRole('textbox', { name: t('onboarding.goalPicker.label') });
  await goalField.fill('99999');
  await app.capture('onboarding-goal-error');
  await goalField.fill('1,000');
  await app.pressButton(t('onboarding.next'));

  await waitForPanel({ app, page }, 'camera');
  await app.capture('onboarding-camera');
  await app.pressButton(t('onboarding.camera.continue'));

  await expect(page.getByLabel(t('practice.todayLabel', { total: 0, goal: 1000 }))).toBeVisible();
});

test('a panel stays in view when the width changes', async ({ app, page }) => {
  await app.open({ history: 'firstLaunch' });
  await app.pressButton(app.t('onboarding.next'));
  await waitForPanel({ app, page }, 'zeroPose');

  await emulatePhone(page, await page.context().newCDPSession(page), 'small');

  await waitForPanel({ app, page }, 'zeroPose');
});

test('the placement guide opens from Settings and closes with Done', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'empty' });
  await app.openTab('Settings');
  await app.pressButton(t('settings.placementGuide'));
  await app.capture('placement-guide');

  await app.pressButton(t('onboarding.next'));
  await waitForPanel({ app, page }, 'zeroPose');
  await app.capture('placement-guide-zero-pose');
  await app.pressButton(t('common.done'));

  await expect(page.getByText(t('onboarding.zeroPose.title'))).toBeHidden();
});

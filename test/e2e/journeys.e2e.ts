import { expect } from '@playwright/test';

import { test } from './support/test';
import { waitForPanel } from './support/waitForPanel';

/** The `steady` recording, which the dev entry replays by default. */
const RECORDED_PUNCH_COUNT = 20;

async function countRecordedPunches(app, page) {
  const { t } = app;
  await app.pressButton(t('practice.start'));
  await expect(
    page.getByLabel(t('session.live.count', { count: RECORDED_PUNCH_COUNT })),
  ).toBeVisible();
  await app.expectText(t('session.live.tracking.resting'));
  await app.pressButton(t('session.live.end'));
}

async function readLifetimeTotal(app, page) {
  const statistic = page.getByLabel(`${app.t('calendar.lifetime')}: `).last();
  return Number((await statistic.getAttribute('aria-label')).replace(/\D/g, ''));
}

test("a new user's first day", async ({ app, page }) => {
  const { t } = app;
  await app.open({ camera: 'undetermined' });

  await test.step('onboarding sets a goal', async () => {
    for (const topic of ['placement', 'zeroPose', 'privacy', 'goal'] as const) {
      await waitForPanel({ app, page }, topic);
      if (topic === 'goal') await page.getByRole('textbox').fill(String(RECORDED_PUNCH_COUNT));
      await app.pressButton(t('onboarding.next'));
    }
    await app.pressButton(t('onboarding.camera.continue'));
  });

  await test.step('a session is counted and saved', async () => {
    await countRecordedPunches(app, page);
    await app.pressButton(t('common.save'));
    await expect.poll(() => readLifetimeTotal(app, page)).toBe(RECORDED_PUNCH_COUNT);
  });

  await test.step('the record and its clip are there after a restart', async () => {
    await page.reload();
    const progress = { total: RECORDED_PUNCH_COUNT, goal: RECORDED_PUNCH_COUNT };
    await expect(page.getByLabel(t('practice.todayGoalMetLabel', progress))).toBeVisible();
    await app.openTab('Clips');
    await app.expectText(t('clips.count', { count: 1 }));
  });
});

test('a day after ten years of practice', async ({ app, page }) => {
  const { t } = app;
  await app.open({ history: 'tenYears', watch: 'linked' });
  await app.openTab('Calendar');
  const initialTotal = await readLifetimeTotal(app, page);

  await test.step('a session is counted, shared and saved', async () => {
    await app.openTab('Practice');
    await countRecordedPunches(app, page);
    await app.pressButton(t('summary.shareCard'));
    const download = page.waitForEvent('download');
    await app.pressButton(t('share.action'));
    expect((await download).suggestedFilename()).toMatch(/\.png$/);
    await app.pressButton(t('common.close'));
    await app.pressButton(t('common.save'));
    await expect.poll(() => readLifetimeTotal(app, page)).toBe(initialTotal + RECORDED_PUNCH_COUNT);
  });

  await test.step('a run on the watch adds to the total', async () => {
    await app.runAction('Watch: finish a run');
    await expect
      .poll(() => readLifetimeTotal(app, page))
      .toBe(initialTotal + RECORDED_PUNCH_COUNT + 120);
  });

  await test.step('the new clip is compared with an earlier one', async () => {
    await app.openTab('Clips');
    await app.expectText(t('clips.count', { count: 3001 }));
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(1).click();
    await app.pressButton(t('clips.compare.title'));
    await expect(page.locator('video')).toHaveCount(2);
  });
});

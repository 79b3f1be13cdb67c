import { expect } from '@playwright/test';

import { test } from './support/test';

// Late in a month, so that the grid is nearly full.
test.beforeEach(({ page }) => page.clock.setFixedTime('2027-01-27T20:00'));

const getButtonWith = (page, text) => page.getByRole('button', { name: text }).last();

test('calendar of a new user', async ({ app }) => {
  await app.open({ history: 'empty' });
  await app.openTab('Calendar');
  await app.expectText(app.t('calendar.empty.title'));
  await app.capture('calendar-empty');
});

test('calendar, session detail, edit and delete', async ({ app, page }) => {
  await app.open({ history: 'months' });
  await app.openTab('Calendar');
  await app.capture('calendar');

  await getButtonWith(page, /(19 January|1月19日)/).click();
  await app.capture('calendar-other-day');
  await app.pressButton(app.t('calendar.today'));

  await getButtonWith(page, app.t('calendar.sources.camera')).click();
  await app.capture('session-detail');

  await app.pressButton(app.t('calendar.edit.action'));
  const field = page.getByRole('textbox', { name: app.t('calendar.edit.field') });
  await field.fill('20001');
  await field.press('Enter');
  await app.expectText(app.t('calendar.edit.errors.outOfRange', { min: 0, max: 20_000 }));
  await app.capture('session-edit-error');

  await field.fill('20,000');
  await app.pressButton(app.t('common.save'));
  await expect(page.getByLabel(app.t('common.punches', { count: 20_000 })).last()).toBeVisible();
  await app.capture('session-detail-edited');

  await app.pressButton(app.t('calendar.delete.action'));
  await app.capture('session-delete');

  await app.pressButton(app.t('common.delete'));
  await app.expectText(app.t('calendar.noSessionsToday'));
  await page.getByText(app.t('calendar.weeks.title')).evaluate((title) => title.scrollIntoView());
  const chart = await page.getByRole('img').filter({ visible: true }).last().boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(chart.y + chart.height).toBeLessThan(tabBar.y);
  await app.capture('calendar-end');
});

test('calendar of ten years', async ({ app, page }) => {
  await app.open({ history: 'tenYears' });
  await app.openTab('Calendar');
  await getButtonWith(page, app.t('calendar.chooseMonth')).click();
  for (let step = 0; step < 10; step += 1) await app.pressButton(app.t('calendar.previous.year'));
  await app.capture('calendar-month-picker');

  // July 2017 spans six weeks whether they start on Sunday or on Monday.
  await page.getByRole('button', { name: /^(July 2017|2017年7月),/ }).click();
  await app.capture('calendar-past-month');

  await app.pressButton(app.t('calendar.next.month'));
  await app.pressButton(app.t('calendar.today'));
  await expect(getButtonWith(page, app.t('calendar.chooseMonth'))).toContainText('2027');
});

test('five digits and a watch session', async ({ app, page }) => {
  await app.open({ history: 'fiveDigits', watch: 'linked' });
  await app.openTab('Calendar');
  await app.runAction('Watch: finish a run');
  const watchRow = getButtonWith(page, app.t('calendar.sources.watch'));
  await expect(watchRow).toBeVisible();
  await app.capture('calendar-five-digits');

  await watchRow.click();
  await app.capture('session-detail-watch');
});

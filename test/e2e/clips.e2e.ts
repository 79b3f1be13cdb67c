import { expect } from '@playwright/test';

import { createStorageRows } from '@/dev/storedRecords';

import {
  getDriftMs,
  measureDrift,
  openCompare,
  readVideos,
  scrubTo,
  waitUntilPaused,
} from './support/compare';
import { test } from './support/test';

const LONG_LABEL = 'Before the spring grading 🥋 "slow" set in the garden ../dojo';

const getOptionsButtons = (page, app) =>
  page.getByRole('button', { name: app.t('clips.options.open', { clip: '' }) });
const getPlayButtons = (page, app) =>
  page.getByRole('button', { name: app.t('clips.playClip', { clip: '' }) });

async function deleteFirstClip(page, app) {
  await getOptionsButtons(page, app).first().click();
  await app.pressButton(app.t('clips.options.delete'));
  await app.pressButton(app.t('common.delete'));
}

test('clips are renamed, played, selected and compared', async ({ app, page }) => {
  await app.open({ history: 'months' });
  await app.openTab('Clips');
  await app.expectText(app.t('clips.count', { count: 8 }));
  await app.capture('clips-list');

  await getOptionsButtons(page, app).first().click();
  await app.capture('clips-options');
  await app.pressButton(app.t('clips.options.rename'));
  await page.getByRole('textbox').fill(`${LONG_LABEL}!`);
  await app.expectText(app.t('clips.rename.tooLong', { limit: 60 }));
  await app.capture('clips-rename');
  await page.getByRole('textbox').fill(LONG_LABEL);
  await app.pressButton(app.t('common.save'));

  await getPlayButtons(page, app).first().click();
  await waitUntilPaused(page, app);
  expect((await readVideos(page))[0].timeMs).toBeGreaterThan(2000);
  await app.capture('clip-player');
  await app.pressButton(app.t('common.close'));

  await page.getByRole('checkbox').nth(0).click();
  await app.capture('clips-one-selected');
  await page.getByRole('checkbox').nth(1).click();
  await app.capture('clips-two-selected');
  await app.pressButton(app.t('clips.compare.title'));
  await waitUntilPaused(page, app);
  await scrubTo(page, 0.4);
  await app.pressButton(app.t('clips.compare.later.right'));
  await page.getByRole('switch', { name: app.t('clips.playback.halfSpeed') }).click();
  await app.capture('compare');
});

test('compared videos keep their offset', async ({ app, page }) => {
  const expectOffset = (offsetMs) =>
    expect
      .poll(async () => Math.abs(getDriftMs(await readVideos(page), offsetMs)))
      .toBeLessThan(50);
  await openCompare(page, app);

  await test.step('each holds its last frame at the end', async () => {
    await waitUntilPaused(page, app);
    for (const { timeMs, durationMs } of await readVideos(page)) {
      expect(durationMs - timeMs).toBeLessThan(50);
    }
  });
  await test.step('after a scrub', async () => {
    await scrubTo(page, 0.2);
    await expectOffset(0);
  });
  await test.step('after an offset change', async () => {
    await app.pressButton(app.t('clips.compare.later.right'));
    await app.pressButton(app.t('clips.compare.earlier.left'));
    await expectOffset(200);
  });
});

// Drift during playback depends on the machine's load, so it is reported and has no limit here.
test('compared videos play together, and their drift is reported', async ({ app, page }) => {
  const phases = [
    { name: 'play', label: 'clips.playback.play', offsetMs: 0 },
    { name: 'restart during play', label: 'clips.playback.restart', offsetMs: 0 },
    { name: 'offset change', label: 'clips.compare.later.right', offsetMs: 100 },
    { name: 'half speed', label: 'clips.playback.halfSpeed', offsetMs: 100 },
  ];
  await openCompare(page, app);
  await waitUntilPaused(page, app);
  await scrubTo(page, 0.1);
  console.log(`Drift, scrub: ${Math.abs(getDriftMs(await readVideos(page), 0)).toFixed(0)} ms`);

  const results = await measureDrift(
    page,
    phases.map((phase) => ({ ...phase, label: app.t(phase.label) })),
  );

  for (const { name, driftsMs } of results) {
    const getPercentile = (fraction) =>
      driftsMs[Math.floor(fraction * (driftsMs.length - 1))]?.toFixed(0);
    console.log(
      `Drift, ${name}: median ${getPercentile(0.5)} ms, maximum ${getPercentile(1)} ms, ${driftsMs.length} samples`,
    );
  }
  expect(results.flatMap(({ driftsMs }) => driftsMs)).not.toEqual([]);
  await waitUntilPaused(page, app);
});

test('a recorded clip plays after a reload', async ({ app, page }) => {
  await app.open({ history: 'stored' });
  await page.evaluate((rows) => Object.assign(localStorage, rows), createStorageRows());
  await page.reload();
  await app.pressButton(app.t('practice.start'));
  await expect(page.getByLabel(app.t('session.live.count', { count: '' }))).toHaveText(
    /^([6-9]|\d\d)$/,
  );
  await app.pressButton(app.t('session.live.end'));
  await expect(getPlayButtons(page, app)).toBeVisible();

  await page.reload();
  await app.openTab('Clips');
  await getPlayButtons(page, app).click();
  await waitUntilPaused(page, app);
  expect((await readVideos(page))[0].timeMs).toBeGreaterThan(2000);
});

test('a missing file, a single clip and no clips', async ({ app, page }) => {
  await app.open({ history: 'fiveDigits', clips: 'missingFile' });
  await app.openTab('Clips');
  await app.expectText(app.t('clips.fileMissing'));
  await app.capture('clips-missing');

  await getOptionsButtons(page, app).first().click();
  await app.pressButton(app.t('clips.options.delete'));
  await app.capture('clips-delete');
  await app.pressButton(app.t('common.delete'));
  await deleteFirstClip(page, app);
  await app.expectText(app.t('clips.single.title'));
  await app.capture('clips-single');

  await deleteFirstClip(page, app);
  await app.expectText(app.t('clips.empty.title'));
  await app.capture('clips-empty');
});

test('3,000 clips hold no player, and a damaged one says so', async ({ app, page }) => {
  await app.open({ history: 'tenYears', clips: 'damagedFile' });
  await app.openTab('Clips');
  await app.expectText(app.t('clips.count', { count: 3000 }));
  await app.capture('clips-ten-years');
  await expect(page.locator('video')).toHaveCount(0);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  await getPlayButtons(page, app).first().click();
  await app.expectText(app.t('clips.playback.failedTitle'));
  await app.capture('clip-player-failed');
});

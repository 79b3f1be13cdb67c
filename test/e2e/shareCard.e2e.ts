import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { test } from './support/test';

/** Offsets of the big-endian dimensions in a PNG file's IHDR chunk. */
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

async function openShareCard(app, history) {
  await app.open({ history });
  await app.pressButton(app.t('practice.shareCard'));
}

/** Shares the card, keeps the image among the test's output, and returns its size in pixels. */
async function shareImage(app, page) {
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton(app.t('share.action'));
  const imagePath = test.info().outputPath('card.png');
  await (await downloadEvent).saveAs(imagePath);
  const png = await readFile(imagePath);
  return [png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)];
}

test('share card of a new user, and a failed capture', async ({ app, page }) => {
  await openShareCard(app, 'empty');
  await app.capture('share-card-empty');

  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error('The test disabled image encoding.');
    };
  });
  await app.pressButton(app.t('share.action'));
  await app.expectText(app.t('share.failed'));
  await app.capture('share-card-failed');
});

test('share card with a title is a 1080×1920 image', async ({ app, page }) => {
  await openShareCard(app, 'months');
  await page.getByRole('radio', { name: app.t('titles.names.rapids') }).click();
  await app.capture('share-card');

  expect(await shareImage(app, page)).toEqual([1080, 1920]);
});

test.describe('at a fractional pixel ratio', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('share card without a title is a 1080×1920 image', async ({ app, page }) => {
    await openShareCard(app, 'months');
    await page.getByRole('radio', { name: app.t('share.noTitle') }).click();

    expect(await shareImage(app, page)).toEqual([1080, 1920]);
  });
});

test('share card with five digits', async ({ app, page }) => {
  await openShareCard(app, 'fiveDigits');
  await app.capture('share-card-five-digits');

  await page.getByRole('radio', { name: app.t('share.noTitle') }).click();
  await app.capture('share-card-no-title');
});

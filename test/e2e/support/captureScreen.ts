import type { CDPSession, Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@/scripts/commandLine';

import { setTextScale } from './textScale';

const CAPTURE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/e2e/captures');
/** Long enough for a layout pass and the animations that run in JavaScript. */
const SETTLE_MS = 450;

const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export async function emulatePhone(page: Page, devtools: CDPSession, phone: keyof typeof PHONES) {
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONES[phone].insets });
  await page.setViewportSize(PHONES[phone].viewport);
}

/** Saves the screen on both phones in both themes, and on the large phone with 200% text. */
export async function captureScreen(
  page: Page,
  devtools: CDPSession,
  name: string,
  isClockPaused: boolean,
) {
  async function saveCapture(variant) {
    // react-native-web reports a layout from a timer.
    if (isClockPaused) await page.clock.runFor(20);
    await page.screenshot({
      path: path.join(CAPTURE_DIRECTORY, `${name}.${variant}.png`),
      animations: 'disabled',
    });
  }

  for (const phone of ['small', 'large'] as const) {
    await emulatePhone(page, devtools, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(colorScheme === 'dark' ? SETTLE_MS : 100);
      await saveCapture(`${phone}-${colorScheme}`);
    }
  }
  await setTextScale(page, 2);
  await page.waitForTimeout(100);
  await saveCapture('large-text200');
  await setTextScale(page, 1);
}

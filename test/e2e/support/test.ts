import { test as base, expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { createLocalization } from '@/lib/localization/createLocalization';
import { resolveLocale } from '@/lib/localization/resolveLocale';

import { auditControls } from './auditControls';
import { captureScreen, emulatePhone } from './captureScreen';

const isRemote = (url: URL) => url.protocol !== 'blob:' && url.hostname !== 'localhost';

/** Returns the list that collects console errors and requests that leave localhost. */
async function collectProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
  });
  await page.route(isRemote, (route) => {
    problems.push(`Request outside localhost: ${route.request().url()}`);
    return route.abort();
  });
  // No socket is connected, which also keeps Metro from reloading the page.
  await page.routeWebSocket(/.*/, (socket) => {
    if (isRemote(new URL(socket.url()))) problems.push(`Socket outside localhost: ${socket.url()}`);
  });
  return problems;
}

async function createAppDriver(page, locale) {
  const { t, language } = createLocalization(
    resolveLocale('system', { languageTags: [locale], firstWeekday: null, uses24HourClock: null }),
  );
  const devtools = await page.context().newCDPSession(page);
  await emulatePhone(page, devtools, 'large');

  return {
    t,
    /** `scenario` holds values of `SCENARIO_OPTIONS` in dev/scenario.ts. */
    open: (scenario) => page.goto(`/?${new URLSearchParams({ picker: 'hidden', ...scenario })}`),
    pressButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    openTab: (name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click(),
    expectText: (text) =>
      expect(page.getByText(text, { exact: true }).filter({ visible: true }).last()).toBeVisible(),
    /** Runs one of the scenario picker's events. */
    runAction: (label) => page.evaluate((label) => globalThis.devActions[label](), label),
    async capture(name, { isClockPaused = false } = {}) {
      await captureScreen(page, devtools, `${name}.${language}`, isClockPaused);
      expect.soft(await auditControls(page, MIN_TOUCH_SIZE)).toEqual([]);
    },
  };
}

export const test = base.extend<{ app: Awaited<ReturnType<typeof createAppDriver>> }>({
  app: async ({ page, locale }, provideFixture) => {
    const problems = await collectProblems(page);
    await provideFixture(await createAppDriver(page, locale));
    expect(problems).toEqual([]);
  },
});

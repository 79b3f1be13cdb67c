import { expect } from '@playwright/test';

/** Waits until the pager has stopped on the onboarding panel of `topic`, which centres its title. */
export async function waitForPanel({ app, page }, topic) {
  const heading = page.getByRole('heading', { name: app.t(`onboarding.${topic}.title`) });
  await expect
    .poll(async () => {
      const { x, width } = await heading.boundingBox();
      return x + width / 2;
    })
    .toBeCloseTo(page.viewportSize().width / 2, 0);
}

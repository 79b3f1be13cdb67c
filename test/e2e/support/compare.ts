import { expect, type Page } from '@playwright/test';

/** The first punches of the two newest sample clips, in dev/clips/sampleClips.ts. */
const FIRST_PUNCH_MS = { left: 1750, right: 1425 };

export async function openCompare(page: Page, app) {
  await app.open({ history: 'months' });
  await app.openTab('Clips');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await app.pressButton(app.t('clips.compare.title'));
}

export function readVideos(page: Page) {
  return page.locator('video').evaluateAll((videos: HTMLVideoElement[]) =>
    videos.map((video) => ({
      timeMs: video.currentTime * 1000,
      durationMs: video.duration * 1000,
    })),
  );
}

/** How far the left video is ahead of where it should be, with the right one delayed by `offsetMs`. */
export function getDriftMs([left, right], offsetMs: number) {
  return left.timeMs - FIRST_PUNCH_MS.left - (right.timeMs - FIRST_PUNCH_MS.right + offsetMs);
}

export function waitUntilPaused(page: Page, app) {
  const name = app.t('clips.playback.play');
  return expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}

export async function scrubTo(page: Page, fraction: number) {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

const PHASE_DURATION_MS = 1200;

/**
 * For each phase, clicks the control with its `label` and samples both videos every 10 ms.
 * Returns the absolute drifts in ascending order, for the samples in which neither has ended.
 */
export async function measureDrift(page: Page, phases) {
  const samplesByPhase = await page.evaluate(
    async ({ labels, durationMs }) => {
      const videos = [...document.querySelectorAll('video')];
      const results = [];
      for (const label of labels) {
        document.querySelector<HTMLElement>(`[aria-label="${label}"]`)!.click();
        const samples = [];
        const endMs = performance.now() + durationMs;
        while (performance.now() < endMs) {
          await new Promise((resolve) => setTimeout(resolve, 10));
          if (videos.some((video) => video.duration - video.currentTime < 0.05)) continue;
          samples.push(videos.map((video) => ({ timeMs: video.currentTime * 1000 })));
        }
        results.push(samples);
      }
      return results;
    },
    { labels: phases.map(({ label }) => label), durationMs: PHASE_DURATION_MS },
  );
  return phases.map(({ name, offsetMs }, index) => ({
    name,
    driftsMs: samplesByPhase[index]
      .map((videos) => Math.abs(getDriftMs(videos, offsetMs)))
      .sort((first, second) => first - second),
  }));
}

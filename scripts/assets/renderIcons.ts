/** Renders the icons and the splash image from assets/images/mark.svg. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY, runCommand } from '../commandLine';
import { findChromium } from '../findChromium';

const IMAGE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/images');
const IMAGE_SIZE_PX = 1024;
const INDIGO_GRADIENT = 'linear-gradient(#3E4260, #24273F)';

type IconSpecification = {
  fileName: string;
  /** Diameter of the mark as a fraction of the image width. */
  markScale: number;
  /** CSS background. Without one, the image has an alpha channel, which the App Store refuses. */
  background?: string;
  /** CSS filter for the mark. */
  filter?: string;
};

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', markScale: 0.8, background: INDIGO_GRADIENT },
  { fileName: 'watch-icon.png', markScale: 0.86, background: INDIGO_GRADIENT },
  // A launcher shows the central 72 dp of the 108 dp layer, and any mask keeps the central 66 dp.
  { fileName: 'adaptive-icon-foreground.png', markScale: 0.55 },
  { fileName: 'adaptive-icon-monochrome.png', markScale: 0.55, filter: 'brightness(0) invert(1)' },
  { fileName: 'splash.png', markScale: 1 },
];

function createIconHtml(markSvg: string, icon: IconSpecification): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { background: ${icon.background ?? 'none'}; }
      svg { width: ${icon.markScale * 100}vw; display: block; filter: ${icon.filter ?? 'none'}; }
    </style>
    ${markSvg}`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const icon of ICONS) {
      await page.setContent(createIconHtml(markSvg, icon));
      await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, icon.fileName),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

runCommand(renderIcons);

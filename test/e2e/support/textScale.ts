import type { Page } from '@playwright/test';

/**
 * Applies the phone's text size setting, which react-native-web does not implement: each text
 * grows by `scale`, up to its own `maxFontSizeMultiplier`. A scale of 1 restores the page.
 */
export function setTextScale(page: Page, scale: number) {
  return page.evaluate((scale) => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) return;

    const rules = [...document.querySelectorAll('[dir="auto"], span, input')].map(
      (element: HTMLElement, index) => {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        let fiber = element[fiberKey];
        // The Text component is a few levels above its DOM node.
        for (let depth = 0; depth < 4 && !fiber?.memoizedProps?.maxFontSizeMultiplier; depth++) {
          fiber = fiber?.return;
        }
        const factor = Math.min(scale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: ${parseFloat(fontSize) * factor}px !important;
          line-height: ${parseFloat(lineHeight) * factor}px !important;
        }`;
      },
    );
    const style = document.createElement('style');
    style.id = 'text-scale';
    style.textContent = rules.join('\n');
    document.head.append(style);
  }, scale);
}

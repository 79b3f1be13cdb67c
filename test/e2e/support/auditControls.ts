import type { Page } from '@playwright/test';

/** Describes each displayed control that has no label or is smaller than `minSize` points. */
export function auditControls(page: Page, minSize: number) {
  return page.evaluate((minSize) => {
    const controls = document.querySelectorAll<HTMLElement>(
      'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
    );
    return [...controls]
      .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
      .flatMap((control) => {
        const label = control.getAttribute('aria-label');
        const { offsetWidth: width, offsetHeight: height } = control;
        if (!label) return [`Control without a label: ${control.outerHTML.slice(0, 200)}`];
        if (Math.min(width, height) < minSize) return [`"${label}" measures ${width}×${height}`];
        return [];
      });
  }, minSize);
}

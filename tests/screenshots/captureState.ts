import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = '.local/screenshots';
const ANIMATION_WAIT_MS = 500;

/** The last entry is the default viewport, so a test continues at that size. */
const VIEWPORT_BY_NAME = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** Saves the page's current state as `<name>-<viewport>-<colour scheme>.png` in every variant. */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const [viewportName, viewport] of Object.entries(VIEWPORT_BY_NAME)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
      );
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${viewportName}-${colorScheme}.png`,
      });
    }
  }
}

import type { Locator, Page } from '@playwright/test';

import { type DeviceName, emulateDevice } from '@/tests/e2e/support/devices';

const OUTPUT_DIRECTORY = '.local/screenshots';
const ANIMATION_WAIT_MS = 500;

const DEFAULT_DEVICE_NAME = 'phone';
/** The default device is first, so that it shows a toast before that expires. */
const DEVICE_NAMES: DeviceName[] = [DEFAULT_DEVICE_NAME, 'small', 'tablet'];

async function switchDevice(page: Page, deviceName: DeviceName): Promise<void> {
  await emulateDevice(page, deviceName);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}

async function switchColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    // Media query listeners run at the start of the next frame, and React renders after it.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
  });
}

/**
 * Saves the page's current state as `<name>-<device>-<colour scheme>.png` in every variant, each
 * scrolled to `scrollTarget` if there is one.
 */
export async function captureState(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  for (const deviceName of DEVICE_NAMES) {
    await switchDevice(page, deviceName);
    await scrollTarget?.evaluate((element) => element.scrollIntoView());
    for (const colorScheme of ['dark', 'light'] as const) {
      await switchColorScheme(page, colorScheme);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${deviceName}-${colorScheme}.png`,
      });
    }
  }
  await switchDevice(page, DEFAULT_DEVICE_NAME);
}

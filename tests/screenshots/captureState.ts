import type { Page } from '@playwright/test';

import { type DeviceName, emulateDevice } from '@/tests/e2e/support/devices';

const OUTPUT_DIRECTORY = '.local/screenshots';
const ANIMATION_WAIT_MS = 500;

/** The last entry is the default device, so a test continues at that size. */
const DEVICE_NAMES: DeviceName[] = ['small', 'tablet', 'phone'];

/** Saves the page's current state as `<name>-<device>-<colour scheme>.png` in every variant. */
export async function captureState(page: Page, name: string): Promise<void> {
  for (const deviceName of DEVICE_NAMES) {
    await emulateDevice(page, deviceName);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
      );
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${deviceName}-${colorScheme}.png`,
      });
    }
  }
}

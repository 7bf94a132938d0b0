import type { Page } from '@playwright/test';
import { memoize } from 'es-toolkit';

const DEVICE_BY_NAME = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
};

export type DeviceName = keyof typeof DEVICE_BY_NAME;

const getEmulationSession = memoize((page: Page) => page.context().newCDPSession(page));

/** Gives `page` the viewport and safe areas of the device called `name`. */
export async function emulateDevice(page: Page, name: DeviceName): Promise<void> {
  const { viewport, insets } = DEVICE_BY_NAME[name];
  // In a browser, the safe area library measures the viewport only when the insets change.
  await page.setViewportSize(viewport);
  await (await getEmulationSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

import { test as baseTest, expect, type Page } from '@playwright/test';

import { emulateDevice } from './devices';

interface Fixtures {
  /** Opens a page in a new browser context, which has its own storage and connection. */
  openSecondDevice: () => Promise<Page>;
}

/** Pages have a phone's safe areas, and an uncaught exception in any of them fails the test. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    await emulateDevice(page, 'phone');
    await provide(page);
    expect(await page.pageErrors()).toEqual([]);
  },
  openSecondDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      await emulateDevice(page, 'phone');
      return page;
    });
    const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors.flat()).toEqual([]);
  },
});

export { expect };

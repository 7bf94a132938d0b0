import { test as baseTest, expect, type Page } from '@playwright/test';

interface Fixtures {
  /** Opens a page in a new browser context, which has its own storage and connection. */
  openSecondDevice: () => Promise<Page>;
}

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Pages have a phone's safe areas, and an uncaught exception in any of them fails the test. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    await emulateSafeArea(page);
    await provide(page);
    expect(await page.pageErrors()).toEqual([]);
  },
  openSecondDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      await emulateSafeArea(page);
      return page;
    });
    const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors.flat()).toEqual([]);
  },
});

export { expect };

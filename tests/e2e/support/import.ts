import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** Opens the source choice from the Plan. */
export async function openImport(page: Page): Promise<void> {
  await getButton(page, 'Guests').tap();
  await getButton(page, 'Import guests').tap();
}

/** Taps the File tile and answers the file dialog with `content`. */
export async function chooseCsvFile(page: Page, content: string | Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^File/).tap(),
  ]);
  await fileChooser.setFiles({
    name: 'guest-list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

import type { Page } from '@playwright/test';

import { CONTACTS_ACCESS_KEY } from '@/dev/fakes/phoneContacts';
import type { ContactsAccess } from '@/services/interfaces/phoneContacts';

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

export async function setContactsAccess(page: Page, access: ContactsAccess): Promise<void> {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    CONTACTS_ACCESS_KEY,
    access,
  ] as const);
}

import { readFile } from 'node:fs/promises';

import type { Download, Locator, Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { collapseWhitespace } from '@/lib/text/formatText';

/** Prints `html` with Chromium, the engine of Android's WebView, in a new tab beside `page`. */
export async function printPdf(page: Page, html: string): Promise<Uint8Array> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return new Uint8Array(pdf);
}

/** Returns the text of each page of `pdf`, with whitespace collapsed. */
export async function readPageTexts(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(pdf.slice());
  return text.map(collapseWhitespace);
}

/** Taps `button` and returns the file that the browser preview offers in place of a share sheet. */
export async function tapForDownload(button: Locator): Promise<Download> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return download;
}

/** Taps `button`, prints the shared document and returns the text of each page. */
export async function tapForPdf(button: Locator): Promise<string[]> {
  const download = await tapForDownload(button);
  return readPageTexts(
    await printPdf(button.page(), await readFile(await download.path(), 'utf8')),
  );
}

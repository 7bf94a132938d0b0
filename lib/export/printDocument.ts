import { type Html, html } from '@/lib/html';
import type { PageSetup, PaperSize } from '@/types/export';

/** Lengths in `body` are in rem, and one rem prints as `POINTS_PER_REM` points on every engine. */
export interface PrintDocument {
  title: string;
  page: PageSetup;
  body: Html;
}

/** iOS prints with WebKit, and Android with Blink. */
type PrintEngine = 'webkit' | 'blink';

export const POINTS_PER_REM = 10;

const PAGE_MARGIN = 36;

const DIMENSIONS_BY_PAPER_SIZE: Record<PaperSize, [short: number, long: number]> = {
  a4: [595, 842],
  letter: [612, 792],
};

/** The regions whose `paperSize` is US-Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** WebKit's `PrintContext::minimumShrinkFactor` is 1.25, so its absolute units print 7% large. */
const PIXELS_PER_POINT: Record<PrintEngine, number> = { webkit: 1.25, blink: 96 / 72 };

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

export function getPageSetup(paperSize: PaperSize, isLandscape = false): PageSetup {
  const [short, long] = DIMENSIONS_BY_PAPER_SIZE[paperSize];
  const [width, height] = isLandscape ? [long, short] : [short, long];
  return { width, height, margin: PAGE_MARGIN };
}

/** Returns the HTML file for `engine`. WebKit takes the page setup from print options instead. */
export function serializeDocument(
  { title, page, body }: PrintDocument,
  engine: PrintEngine,
): string {
  const pageRule = `@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }`;
  return html`<!doctype html>
    <html lang="en" style="font-size: ${POINTS_PER_REM * PIXELS_PER_POINT[engine]}px">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${engine === 'blink' && pageRule}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

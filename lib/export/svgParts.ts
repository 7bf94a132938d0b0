import { sumBy } from 'es-toolkit';

import { type CaptionText, fitCaption } from '@/lib/geometry/caption';
import type { Box, Outline, Point } from '@/lib/geometry/primitives';
import { formatViewBox, roundCoordinate } from '@/lib/geometry/svgPaths';
import { type Html, html, type HtmlValue } from '@/lib/html';

import { POINTS_PER_REM } from './printDocument';
import { wrapText } from './wrapText';

export interface TextLine<Text = string | Html> {
  text: Text;
  fontSize: number;
  className?: string;
}

/** As a multiple of the font size. */
export const SVG_LINE_HEIGHT = 1.2;

/** The distance from a line's top to its baseline, as a multiple of the font size. */
const BASELINE_OFFSET = 0.95;

/** Small enough for the longest label to fit the smallest outline without truncation. */
const MIN_CAPTION_SIZE = 2;

/** Draws the area `bounds` at `scale` points per unit. */
export function renderSvg(bounds: Box, scale: number, content: HtmlValue): Html {
  const width = roundCoordinate((bounds.width * scale) / POINTS_PER_REM);
  const height = roundCoordinate((bounds.height * scale) / POINTS_PER_REM);
  const style = `width: ${width}rem; height: ${height}rem`;
  return html`<svg viewBox="${formatViewBox(bounds)}" style="${style}">${content}</svg>`;
}

export function getTextHeight(lines: readonly TextLine[]): number {
  return sumBy(lines, (line) => line.fontSize * SVG_LINE_HEIGHT);
}

/** Stacks `lines`, centred vertically on `anchor`. */
export function renderTextLines(lines: readonly TextLine[], anchor: Point): Html[] {
  const x = roundCoordinate(anchor.x);
  let top = anchor.y - getTextHeight(lines) / 2;
  return lines.map(({ text, fontSize, className }) => {
    const y = roundCoordinate(top + fontSize * BASELINE_OFFSET);
    const size = roundCoordinate(fontSize);
    top += fontSize * SVG_LINE_HEIGHT;
    return html`<text x="${x}" y="${y}" font-size="${size}" class="${className}">${text}</text>`;
  });
}

/** Draws `text` upright inside `outline`, as large as fits up to `maxTitleSize`. */
export function renderCaption(
  outline: Outline,
  center: Point,
  text: CaptionText,
  maxTitleSize: number,
): Html[] {
  const fontSizes = {
    maxTitleSize,
    minTitleSize: MIN_CAPTION_SIZE,
    maxSubtitleSize: maxTitleSize / 2,
  };
  const { width, titleSize, subtitleSize, isInline } = fitCaption(outline, text, fontSizes);
  const title = { fontSize: titleSize, className: 'bold' };
  if (isInline) {
    const subtitle = html`<tspan font-size="${subtitleSize}" class="secondary"
      >${text.subtitle}</tspan
    >`;
    return renderTextLines([{ ...title, text: html`${text.title} ${subtitle}` }], center);
  }
  const lines = wrapText(text.title, width / titleSize).map((line) => ({ ...title, text: line }));
  if (text.subtitle)
    lines.push({ text: text.subtitle, fontSize: subtitleSize, className: 'secondary' });
  return renderTextLines(lines, center);
}

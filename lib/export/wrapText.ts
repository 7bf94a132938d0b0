import { estimateTextWidth } from '@/lib/geometry/textWidth';

/** Text that does not fit is reduced by this factor until it does. */
export const FONT_SIZE_STEP_FACTOR = 0.92;

/** A word with the spaces or hyphens after it. */
const WORDS = /[^ -]+[ -]*|[ -]+/g;

/** A base character with its combining marks, emoji modifiers and joined emoji. */
const CHARACTERS = /.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

/**
 * Breaks `text` into lines of at most `maxWidth` em, by estimated widths. A word is broken only
 * when it is wider than `maxWordWidth` em.
 */
export function wrapText(text: string, maxWidth: number, maxWordWidth = maxWidth): string[] {
  if (estimateTextWidth(text, 1) <= maxWidth) return text === '' ? [] : [text];

  const segments = (text.match(WORDS) ?? []).flatMap((word) =>
    estimateTextWidth(word.trimEnd(), 1) > maxWordWidth ? (word.match(CHARACTERS) ?? []) : word,
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + estimateTextWidth(segment.trimEnd(), 1) > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += estimateTextWidth(segment, 1);
  }
  return [...lines, line].map((item) => item.trim()).filter((item) => item !== '');
}

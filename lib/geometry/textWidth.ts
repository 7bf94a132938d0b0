import { memoize } from 'es-toolkit';

/** Approximate advance widths in em of a sans-serif font. The first matching pattern applies. */
const WIDTH_BY_PATTERN: readonly (readonly [RegExp, number])[] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ ijlI.,:;!'’|]/, 0.29],
  [/[frt/()-]/, 0.41],
  [/[mwMW@%…жмшщюЖМШЩЮ]/, 0.94],
  [/[\p{Lu}&]/u, 0.72],
  [/\d/, 0.64],
  [/[\u0020-\u08ff\u1e00-\u1fff]/, 0.6],
  [/[\u0900-\u1dff]/, 0.78],
  [/[\u2e80-\ud7af\uf900-\uffef]/, 1],
];
const EMOJI_WIDTH = 1.3;

const getCharacterWidth = memoize(
  (character: string): number =>
    WIDTH_BY_PATTERN.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH,
);

/** Estimates the width of `text` on one line, for layouts that cannot measure rendered text. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

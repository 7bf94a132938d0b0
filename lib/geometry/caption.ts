import { type Outline, rotatePoint } from './primitives';
import { estimateTextWidth } from './textWidth';

export interface CaptionText {
  title: string;
  /** Follows `title` in a smaller font, such as "6/8". Empty for a title alone. */
  subtitle: string;
}

export interface CaptionFontSizes {
  maxTitleSize: number;
  minTitleSize: number;
  maxSubtitleSize: number;
}

/** An upright block of text centred in an outline. */
export interface CaptionLayout {
  width: number;
  height: number;
  titleSize: number;
  subtitleSize: number;
  titleLineCount: number;
  /** Whether the title exceeds `titleLineCount` lines at the minimum font size. */
  isTruncated: boolean;
  /** Whether the subtitle is beside the title instead of below it. */
  isInline: boolean;
}

/** As a multiple of the font size. */
export const CAPTION_LINE_HEIGHT = 1.2;

const MAX_TITLE_LINE_COUNT = 3;
const MAX_SUBTITLE_RATIO = 0.9;
const MIN_INLINE_ASPECT_RATIO = 1.9;
/** The rest of the width is padding, which also absorbs errors in the estimated text width. */
const TITLE_WIDTH_FRACTION = 0.9;

/** Returns the width of the widest upright, centred box of `boxHeight` that fits in `outline`. */
function getInscribedWidth(outline: Outline, boxHeight: number): number {
  const { width, height } = outline;
  const axis = rotatePoint({ x: 1, y: 0 }, outline.rotation);
  const cosine = Math.abs(axis.x);
  const sine = Math.abs(axis.y);
  if (!outline.isEllipse) {
    const lengthLimit = (width - boxHeight * sine) / (cosine + Number.EPSILON);
    const depthLimit = (height - boxHeight * cosine) / (sine + Number.EPSILON);
    return Math.max(0, Math.min(lengthLimit, depthLimit));
  }
  // Solves the ellipse's equation at the box's outermost corner, which is quadratic in its width.
  const quadratic = (cosine / width) ** 2 + (sine / height) ** 2;
  const halfLinear = boxHeight * cosine * sine * Math.abs(width ** -2 - height ** -2);
  const constant = boxHeight ** 2 * ((sine / width) ** 2 + (cosine / height) ** 2) - 1;
  if (constant >= 0) return 0;
  return (Math.sqrt(halfLinear ** 2 - quadratic * constant) - halfLinear) / quadratic;
}

/** Returns Infinity when one word of `text` is wider than `maxWidth`. */
function countWrappedLines(text: string, fontSize: number, maxWidth: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (wordWidth > maxWidth) return Infinity;
    if (lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineWidth += estimateTextWidth(`${word} `, fontSize);
  }
  return lineCount;
}

function doesTextFit({ title, subtitle }: CaptionText, layout: CaptionLayout): boolean {
  const subtitleWidth = estimateTextWidth(subtitle, layout.subtitleSize);
  const titleWidth = layout.isInline
    ? layout.width - subtitleWidth - layout.titleSize
    : layout.width;
  return (
    subtitleWidth <= layout.width &&
    countWrappedLines(title, layout.titleSize, titleWidth * TITLE_WIDTH_FRACTION) <=
      layout.titleLineCount
  );
}

/** Returns the layout with the largest font that fits `text` in `outline`, or one that truncates. */
export function fitCaption(
  outline: Outline,
  text: CaptionText,
  { maxTitleSize, minTitleSize, maxSubtitleSize }: CaptionFontSizes,
): CaptionLayout {
  function buildLayout(titleSize: number, titleLineCount: number, isInline = false): CaptionLayout {
    const subtitleSize = Math.min(maxSubtitleSize, titleSize * MAX_SUBTITLE_RATIO);
    const subtitleHeight = isInline || text.subtitle === '' ? 0 : subtitleSize;
    const glyphHeight = titleSize * titleLineCount + subtitleHeight;
    const height = glyphHeight * CAPTION_LINE_HEIGHT;
    // The leading above the first line and below the last one is empty, so it may cross the edge.
    const width = getInscribedWidth(outline, height - (CAPTION_LINE_HEIGHT - 1) * titleSize);
    return { width, height, titleSize, subtitleSize, titleLineCount, isInline, isTruncated: false };
  }

  const allowsInline = outline.width / outline.height >= MIN_INLINE_ASPECT_RATIO;
  for (let titleSize = maxTitleSize; titleSize >= minTitleSize; titleSize -= 1) {
    const inlineLayout = buildLayout(titleSize, 1, true);
    if (allowsInline && doesTextFit(text, inlineLayout)) return inlineLayout;
    for (let lineCount = 1; lineCount <= MAX_TITLE_LINE_COUNT; lineCount += 1) {
      const layout = buildLayout(titleSize, lineCount);
      if (doesTextFit(text, layout)) return layout;
    }
  }
  return { ...buildLayout(minTitleSize, 1), isTruncated: true };
}

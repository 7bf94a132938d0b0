import { fitCaption } from './caption';

const FONT_SIZES = { maxTitleSize: 30, minTitleSize: 18, maxSubtitleSize: 24 };
const CIRCLE = { width: 104, height: 104, isEllipse: true, rotation: 0 };
const RECTANGLE = { width: 432, height: 76, isEllipse: false, rotation: 0 };
const HEAD_TABLE = { title: 'Head table', subtitle: '8/8' };

it('stacks a short title above its subtitle at the maximum size', () => {
  expect(fitCaption(CIRCLE, { title: '12', subtitle: '6/8' }, FONT_SIZES)).toMatchObject({
    titleSize: 30,
    subtitleSize: 24,
    isInline: false,
  });
});

it('uses one line in a wide outline', () => {
  expect(fitCaption(RECTANGLE, HEAD_TABLE, FONT_SIZES).isInline).toBe(true);
});

it('wraps the title within the depth of a vertical outline', () => {
  expect(fitCaption({ ...RECTANGLE, rotation: 90 }, HEAD_TABLE, FONT_SIZES)).toMatchObject({
    width: expect.closeTo(76),
    titleLineCount: 2,
    isInline: false,
  });
});

it('reduces the font size for a long word', () => {
  const { titleSize } = fitCaption(CIRCLE, { title: 'Cousins', subtitle: '6/8' }, FONT_SIZES);

  expect(titleSize).toBeGreaterThan(FONT_SIZES.minTitleSize);
  expect(titleSize).toBeLessThan(FONT_SIZES.maxTitleSize);
});

it('stays at minTitleSize for a title that cannot fit', () => {
  const { titleSize } = fitCaption(CIRCLE, { title: 'W'.repeat(30), subtitle: '6/8' }, FONT_SIZES);

  expect(titleSize).toBe(FONT_SIZES.minTitleSize);
});

it.each([
  ['Cousins', false],
  ['W'.repeat(30), true],
])('reports for title %s that isTruncated is %s', (title, expected) => {
  expect(fitCaption(CIRCLE, { title, subtitle: '6/8' }, FONT_SIZES).isTruncated).toBe(expected);
});

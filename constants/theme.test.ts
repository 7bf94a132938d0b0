import { DARK_THEME, LIGHT_THEME, type Tone } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['primary', 'success', 'warning', 'error', 'info'];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, { colors, gradient }) => {
  const backgrounds = [
    colors.surface,
    colors.canvas,
    colors.tableFill,
    ...gradient,
    ...TONES.map((tone) => colors[`${tone}Container`]),
  ];

  it.each(['text', 'textSecondary', ...TONES] as const)(
    'meets WCAG AA for %s on every background',
    (name) => {
      const ratios = backgrounds.map((background) => getContrastRatio(colors[name], background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(TONES)('meets WCAG AA for onPrimary on %s', (tone) => {
    expect(getContrastRatio(colors.onPrimary, colors[tone])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

const lightColors = {
  primary: '#6347c9',
  onPrimary: '#ffffff',
  primaryContainer: '#eeeaff',
  text: '#17132a',
  textSecondary: '#5b5670',
  surface: '#ffffff',
  divider: '#e6e3f2',
  outline: '#857fa0',
  canvas: '#f7f6fd',
  gridDot: '#d9d4ec',
  tableFill: '#ffffff',
  tableStroke: '#cdc7e4',
  success: '#1c7039',
  successContainer: '#e1f2e7',
  warning: '#a84600',
  warningContainer: '#fff0de',
  error: '#c62828',
  errorContainer: '#fdecec',
  info: '#145da8',
  infoContainer: '#e3effc',
  scrim: '#17132a80',
};

export type ThemeColors = typeof lightColors;

const darkColors: ThemeColors = {
  primary: '#b18aff',
  onPrimary: '#1b0033',
  primaryContainer: '#32275a',
  text: '#f8f6ff',
  textSecondary: '#b5aecb',
  surface: '#221b36',
  divider: '#352c50',
  outline: '#8f86b0',
  canvas: '#151022',
  gridDot: '#2e2647',
  tableFill: '#272040',
  tableStroke: '#51467a',
  success: '#6fd394',
  successContainer: '#17382a',
  warning: '#ffb454',
  warningContainer: '#3a2814',
  error: '#ff8a80',
  errorContainer: '#432028',
  info: '#8cc2ff',
  infoContainer: '#1b2f4f',
  scrim: '#000000a6',
};

/** A colour that has a matching `${tone}Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'info';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Screen background colours at `GRADIENT_LOCATIONS`, top to bottom. */
  gradient: readonly [string, string, string];
  /** The `boxShadow` of controls that float above content. */
  floatingShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: lightColors,
  gradient: ['#ffffff', '#f0f0ff', '#e9e6ff'],
  floatingShadow: '0 6px 20px #2d1d6e24',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: darkColors,
  gradient: ['#0b0b0f', '#1b0033', '#3e1d73'],
  floatingShadow: '0 6px 20px #00000066',
};

export const GRADIENT_LOCATIONS = [0, 0.7, 1] as const;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const RADIUS = { input: 12, card: 16, eventCard: 20, sheet: 24, pill: 999 } as const;

export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_TARGET = 44;
export const DAY_OF_TOUCH_TARGET = 56;

/** The colours offered for tags, with their accessible names. */
export const TAG_COLORS = [
  { name: 'Green', value: '#2a9d5c' },
  { name: 'Red', value: '#e5484d' },
  { name: 'Orange', value: '#dd8500' },
  { name: 'Teal', value: '#12a094' },
  { name: 'Blue', value: '#1e8fd6' },
  { name: 'Pink', value: '#d6409f' },
  { name: 'Violet', value: '#8e6ae8' },
  { name: 'Brown', value: '#a2704b' },
  { name: 'Olive', value: '#86941a' },
  { name: 'Grey', value: '#7c8194' },
] as const;

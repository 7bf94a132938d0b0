/** Colours of the logo and the countdown card, which are the same in both colour schemes. */
export const BRAND_COLORS = {
  background: '#6347c9',
  foreground: '#ffffff',
  accent: '#ffc46b',
  badge: '#1b003340',
  track: '#ffffff3d',
} as const;

export const BRAND_GRADIENT = ['#6e56cf', '#3e1d73'] as const;
export const BRAND_SHADOW = '0 10px 24px #3e1d7340';

/** The button colours that Google's sign-in branding guidelines require. */
export const GOOGLE_BUTTON_COLORS = {
  light: { background: '#ffffff', border: '#747775', text: '#1f1f1f' },
  dark: { background: '#131314', border: '#8e918f', text: '#e3e3e3' },
} as const;

export const GOOGLE_LOGO_COLORS = {
  red: '#ea4335',
  blue: '#4285f4',
  yellow: '#fbbc05',
  green: '#34a853',
} as const;

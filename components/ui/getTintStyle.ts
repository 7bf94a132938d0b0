import type { ViewStyle } from 'react-native';

import type { ThemeColors, Tone } from '@/constants/theme';

/** Returns the background of `tone`, with a border that separates it from the screen's gradient. */
export function getTintStyle(colors: ThemeColors, tone: Tone): ViewStyle {
  return {
    backgroundColor: colors[`${tone}Container`],
    borderWidth: 1,
    borderColor: `${colors[tone]}33`,
  };
}

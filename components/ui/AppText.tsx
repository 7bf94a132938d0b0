import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: keyof typeof styles;
  color?: keyof ThemeColors;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILY;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        baseStyles.text,
        styles[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: FONT_FAMILY[weight] },
        style,
      ]}
    />
  );
}

// The app's layout is left-to-right, also for text that starts with a right-to-left name.
const baseStyles = StyleSheet.create({
  text: { textAlign: 'left', writingDirection: 'ltr' },
});

const styles = StyleSheet.create({
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  screenTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 23 },
  bodyLarge: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
});

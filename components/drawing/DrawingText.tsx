import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_FAMILY } from '@/constants/theme';
import { CAPTION_LINE_HEIGHT } from '@/lib/geometry/caption';

export interface DrawingTextProps extends TextProps {
  fontSize: number;
  weight: keyof typeof FONT_FAMILY;
  color: string;
  /** Other text is unclipped, because a clip on every table slows painting during a pinch. */
  canTruncate?: boolean;
}

/** Text inside a drawing. It follows the plan's zoom instead of the system font scale. */
export function DrawingText({
  fontSize,
  weight,
  color,
  canTruncate = false,
  style,
  ...textProps
}: DrawingTextProps): ReactElement {
  const lineHeight = fontSize * CAPTION_LINE_HEIGHT;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[
        styles.text,
        !canTruncate && styles.unclipped,
        { fontFamily: FONT_FAMILY[weight], fontSize, lineHeight, color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false, userSelect: 'none' },
  unclipped: { overflow: 'visible' },
});

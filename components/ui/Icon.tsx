import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type FeatherName = keyof typeof Feather.glyphMap;

/** A Feather glyph or, where Feather has none, a MaterialCommunityIcons outline. */
export type IconName = FeatherName | keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  style?: StyleProp<TextStyle>;
}

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

function isFeatherName(name: IconName): name is FeatherName {
  return name in Feather.glyphMap;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyphProps = { size, color: colors[color], style, 'aria-hidden': true };
  return isFeatherName(name) ? (
    <Feather name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
}

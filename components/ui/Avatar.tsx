import type { ReactElement } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { FONT_FAMILY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface AvatarProps {
  initials: string;
  size?: number;
}

export function Avatar({ initials, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initials}
      size={size}
      color={colors.primary}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontFamily: FONT_FAMILY.bold, fontSize: size * 0.36 }}
      style={{ backgroundColor: colors.primaryContainer }}
    />
  );
}

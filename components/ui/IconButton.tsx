import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: keyof ThemeColors;
  /** Width and height of the touch target. */
  size?: number;
  isFloating?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = MIN_TOUCH_TARGET,
  isFloating = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        isFloating && {
          backgroundColor: colors.surface,
          borderWidth: 1,
          borderColor: colors.divider,
          boxShadow: floatingShadow,
        },
        style,
      ]}
    >
      <Icon name={icon} size={isFloating ? 20 : 22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

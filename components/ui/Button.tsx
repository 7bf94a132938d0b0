import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { DAY_OF_TOUCH_TARGET, MIN_TOUCH_TARGET, RADIUS, type ThemeColors } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'text' | 'destructive';

interface VariantColors {
  foreground: keyof ThemeColors;
  background?: keyof ThemeColors;
  border?: keyof ThemeColors;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, VariantColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'tableStroke' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onPrimary', background: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = COLORS_BY_VARIANT[variant];
  const blockSecondTap = useDoubleTapGuard();

  function handlePress(): void {
    blockSecondTap();
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : handlePress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size={18} color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={size === 'small' ? 17 : 20} color={foreground} />
      )}
      <AppText
        variant={size === 'small' ? 'body' : 'bodyLarge'}
        weight={size === 'small' ? 'semibold' : 'bold'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 14 },
  regular: { minHeight: 52, paddingHorizontal: 20 },
  large: { minHeight: DAY_OF_TOUCH_TARGET + 4, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});

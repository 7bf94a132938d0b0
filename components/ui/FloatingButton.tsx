import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';

/** A labelled pill that floats above content. The 'text' variant has a surface background. */
export function FloatingButton({ style, ...buttonProps }: ButtonProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  return (
    <Button
      {...buttonProps}
      style={[
        styles.pill,
        { boxShadow: floatingShadow },
        buttonProps.variant === 'text' && { backgroundColor: colors.surface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-end', borderRadius: RADIUS.pill },
});

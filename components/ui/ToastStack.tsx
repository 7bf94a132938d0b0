import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { ToastPosition } from '@/hooks/useToastPosition';

interface ToastStackProps {
  position: ToastPosition;
  children: ReactNode;
}

/** Positions toasts clear of the safe areas and the keyboard. */
export function ToastStack({ position, children }: ToastStackProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const offset =
    position === 'top'
      ? { top: insets.top + 4 }
      : { bottom: keyboardHeight + Math.max(position, insets.bottom + GUTTER) };
  return <View style={[styles.stack, offset]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
});

import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** 'fade' suits full-width rows, where scaling would expose the edges. */
  feedback?: 'scale' | 'fade';
}

/** The base of every control: a button role, press feedback and the disabled appearance. */
export function Touchable({
  style,
  feedback = 'scale',
  ...pressableProps
}: TouchableProps): ReactElement {
  const shouldScale = !useReducedMotion() && feedback === 'scale';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && (shouldScale ? styles.scaled : styles.faded),
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.9, transform: [{ scale: 0.96 }] },
  faded: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

import { type ReactElement, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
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

/**
 * The base of every control: a button role, press feedback and the disabled appearance. It ignores
 * a press until the previous one has rendered, because a busy JavaScript thread receives both
 * presses of a double tap in one batch.
 */
export function Touchable({
  style,
  feedback = 'scale',
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const shouldScale = !useReducedMotion() && feedback === 'scale';
  const [pressCount, setPressCount] = useState(0);
  const handledPressCountRef = useRef(0);

  function handlePress(event: GestureResponderEvent): void {
    if (handledPressCountRef.current > pressCount) return;
    handledPressCountRef.current += 1;
    setPressCount(handledPressCountRef.current);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={onPress && handlePress}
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

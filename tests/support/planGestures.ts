import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { findNonWorkletCalls } from './worklets';

/** Performs a screen-reader action on the table, seat, floor object or drawer row called `name`. */
export function performAccessibilityAction(name: string | RegExp, actionName = 'activate'): void {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Applies `findNonWorkletCalls` to the callbacks of the last rendered gesture. */
export function findNonWorkletGestureCalls(): string[] {
  const { handlers } = screen.UNSAFE_getAllByType(GestureDetector).at(-1)!.props.gesture;
  return Object.entries(handlers).flatMap(([name, callback]) =>
    typeof callback === 'function' ? findNonWorkletCalls(callback, name) : [],
  );
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { findNonWorkletCalls } from './worklets';

/** Activates the table or floor object on the Plan whose accessible name matches `name`. */
export function activatePlanItem(name: string | RegExp): void {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

/** Presses the topmost control with each label in turn, and waits for its asynchronous handler. */
export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    const control = screen.getAllByLabelText(label).at(-1)!;
    await act(async () => {
      fireEvent.press(control);
    });
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Applies `findNonWorkletCalls` to the callbacks of the last rendered gesture. */
export function findNonWorkletGestureCalls(): string[] {
  const { handlers } = screen.UNSAFE_getAllByType(GestureDetector).at(-1)!.props.gesture;
  return Object.entries(handlers).flatMap(([name, callback]) =>
    typeof callback === 'function' ? findNonWorkletCalls(callback, name) : [],
  );
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <DoubleTapGuard>
      <Button label="Save" onPress={jest.fn()} />
    </DoubleTapGuard>,
  );
  const button = screen.getByRole('button');
  fireEvent(screen.root, 'touchStart', {
    nativeEvent: { changedTouches: [{ pageX: 195, pageY: 790 }] },
  });
  fireEvent.press(button);
});

afterEach(() => jest.useRealTimers());

it('covers the position of a touch that pressed a Button', () => {
  const blocker = screen.UNSAFE_getByType(GestureDetector).props.children;

  expect(blocker.props.style).toContainEqual({ left: 195, top: 790 });
});

it('uncovers the position after the double-tap timeout', () => {
  act(() => jest.advanceTimersByTime(300));

  expect(screen.UNSAFE_queryByType(GestureDetector)).toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button called `name` twice, with no render in between. */
export async function doublePressButton(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

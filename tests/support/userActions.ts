import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with `role` and `name`, and flushes the promises that it starts. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  if (!input) throw new Error(`No TextInput has the label ${label}`);
  await act(async () => fireEvent.changeText(input, text));
}

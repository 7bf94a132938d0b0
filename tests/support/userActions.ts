import { act, fireEvent, screen } from '@testing-library/react-native';

type Control = ReturnType<typeof screen.getByRole>;

/** Presses `controls` with no render in between, and flushes the promises that they start. */
async function firePresses(...controls: Control[]): Promise<void> {
  await act(async () => {
    for (const control of controls) fireEvent.press(control);
  });
}

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await firePresses(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses the button called `name` twice in one batch of events. */
export async function doublePressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await firePresses(button, button);
}

/** Presses the topmost control with each label in turn, whatever its role. */
export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await firePresses((await screen.findAllByLabelText(label)).at(-1)!);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  if (!input) throw new Error(`No TextInput has the label ${label}`);
  await act(async () => fireEvent.changeText(input, text));
}

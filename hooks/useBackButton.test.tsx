import { screen } from '@testing-library/react-native';

import { TEST_EVENT_ID } from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import { mockBackButton } from '@/tests/support/mockBackButton';
import { renderApp } from '@/tests/support/renderApp';
import { enterText, pressButton, pressControl } from '@/tests/support/userActions';

let pressBackButton: () => Promise<void>;

beforeEach(() => {
  pressBackButton = mockBackButton();
});

async function selectGuest(): Promise<void> {
  await renderApp({ route: 'EventGuests', seatingPlan: GUEST_LIST_PLAN });
  await pressButton('Select');
  await pressControl('checkbox', 'Ann Lind');
}

it('ends a selection instead of leaving the guest list', async () => {
  await selectGuest();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Add guest' })).toBeOnTheScreen();
});

it('closes a sheet before the selection below it', async () => {
  await selectGuest();
  await pressButton('RSVP');

  await pressBackButton();

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('returns to the previous import step', async () => {
  await renderApp({ route: 'Import', params: { eventId: TEST_EVENT_ID, source: 'paste' } });
  await enterText('Guest list', 'Ann Lind');
  await pressButton('Continue');

  await pressBackButton();

  expect(screen.getByLabelText('Guest list')).toHaveDisplayValue('Ann Lind');
});

it('asks before closing a sheet with unsaved input', async () => {
  await renderApp({ route: 'Settings' });
  await pressButton('Edit your name');
  await enterText('Your name', 'Maya Weber');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before leaving a screen with unsaved input', async () => {
  await renderApp({ route: 'GuestEdit' });
  await enterText('First name', 'June');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEvent, buildGuest, buildSeatingPlan, TEST_USER_ID } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

async function editName(displayName: string) {
  await pressButton('Edit your name');
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  await pressButton('Save');
}

it('counts only owned events towards the free usage', async () => {
  await renderApp({
    route: 'Settings',
    profile: { plan: 'free' },
    seatingPlan: buildSeatingPlan({ guests: [buildGuest(), buildGuest()] }),
    otherEvents: [
      buildEvent({ id: 'shared', ownerId: 'other-user', memberIds: ['other-user', TEST_USER_ID] }),
    ],
  });

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
});

it('offers a Pro account no upgrade', async () => {
  await renderApp({ route: 'Settings' });

  expect(screen.getByText('Sitwell Pro')).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

it('reports when there is nothing to restore', async () => {
  await renderApp({ route: 'Settings', profile: { plan: 'free' } });

  await pressButton('Restore purchase');

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

it('saves an edited name', async () => {
  const { database } = await renderApp({ route: 'Settings' });

  await editName('Maya Weber');

  expect(database.getServerState().profile?.displayName).toBe('Maya Weber');
});

it('opens the help on gestures', async () => {
  await renderApp({ route: 'Settings' });

  await pressButton(/^Help/);

  expect(screen.getByText('Drag a guest onto a seat')).toBeOnTheScreen();
});

it('signs out at once when everything is saved', async () => {
  await renderApp({ route: 'Settings' });

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('deletes exported and imported files on sign-out', async () => {
  const { services } = await renderApp({ route: 'Settings' });

  await pressButton('Sign out');

  await waitFor(() => expect(services.documents.deleteCachedFiles).toHaveBeenCalled());
});

it('warns before signing out with unsent changes', async () => {
  const { services, setIsOnline } = await renderApp({ route: 'Settings' });
  setIsOnline(false);
  await editName('Maya Weber');

  await pressButton('Sign out');

  expect(screen.getByText('Sign out and lose 1 change?')).toBeOnTheScreen();
  expect(services.auth.signOut).not.toHaveBeenCalled();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { submitChange } from '@/store/thunks/planEdits';
import { buildUserProfile, TEST_EVENT_ID } from '@/tests/support/builders';
import { buildAddGuestsChange } from '@/tests/support/changes';
import { renderApp, type RenderedApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

async function addGuests({ store }: RenderedApp, guestCount = 1): Promise<void> {
  await act(async () => {
    store.dispatch(submitChange(TEST_EVENT_ID, buildAddGuestsChange(guestCount)));
  });
}

async function openSheetWithRefusedGuest(): Promise<RenderedApp> {
  const app = await renderApp({ route: 'Events', profile: { plan: 'free' } });
  app.database.sendChange.mockResolvedValueOnce({ status: 'refused', reason: 'guestLimit' });
  await addGuests(app);
  await pressButton(/1 change couldn’t be saved/);
  return app;
}

describe('SyncBanner', () => {
  it('counts a change that takes several commits once while offline', async () => {
    const app = await renderApp({ route: 'Events' });
    app.setIsOnline(false);

    await addGuests(app, 400);

    expect(screen.getByText('You’re offline. 1 change will sync later.')).toBeOnTheScreen();
  });

  it('reports an unreachable server while the device is connected', async () => {
    const app = await renderApp({ route: 'Events' });
    app.database.sendChange.mockRejectedValue(new Error('unavailable'));

    await addGuests(app);

    expect(screen.getByText('Can’t reach Sitwell. 1 change will sync later.')).toBeOnTheScreen();
  });

  it('reports a failed storage write', async () => {
    const app = await renderApp({ route: 'Events' });
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await addGuests(app);

    expect(await screen.findByText(/Can’t save on this phone/)).toBeOnTheScreen();
  });
});

describe('FailedChangesSheet', () => {
  it('lists a refused change with its reason', async () => {
    await openSheetWithRefusedGuest();

    expect(await screen.findByText('Add 1 guest')).toBeOnTheScreen();
    expect(screen.getByText('Upgrade for more guests')).toBeOnTheScreen();
  });

  it('saves a refused change on retry after an upgrade', async () => {
    const { database } = await openSheetWithRefusedGuest();
    act(() => database.updateServerState({ profile: buildUserProfile({ plan: 'pro' }) }));

    await pressButton('Try again');

    await waitFor(() => {
      const serverPlan = database.getServerState().planByEventId[TEST_EVENT_ID];
      expect(Object.keys(serverPlan?.guests ?? {})).toHaveLength(1);
    });
  });

  it('removes a refused change once its discard is confirmed', async () => {
    const { store } = await openSheetWithRefusedGuest();

    await pressButton('Discard Add 1 guest');
    await pressButton('Discard');

    await waitFor(() => expect(store.getState().pendingChanges).toEqual([]));
  });
});

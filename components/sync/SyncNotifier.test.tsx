import { act, screen } from '@testing-library/react-native';

import { applyChange } from '@/lib/changes/applyChange';
import { assignSeat } from '@/lib/seating/seatMoves';
import { eventLeaveStarted } from '@/store/slices/session';
import { submitChange } from '@/store/thunks/planEdits';
import { TEST_EVENT_ID } from '@/tests/support/builders';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import { renderApp } from '@/tests/support/renderApp';

describe('SyncNotifier', () => {
  it('names the guest whose seat was taken', async () => {
    const { database, store } = await renderApp({ seatingPlan: SMALL_PLAN });
    const serverPlan = applyChange(SMALL_PLAN, assignSeat(SMALL_PLAN, 'di', FREE_SEAT));

    await act(async () => {
      store.dispatch(submitChange(TEST_EVENT_ID, assignSeat(SMALL_PLAN, 'cy', FREE_SEAT)));
      database.updateServerState({ planByEventId: { [TEST_EVENT_ID]: serverPlan } });
    });

    expect(await screen.findByText(/^Seat taken.*Cy Lind was unseated/)).toBeOnTheScreen();
  });

  it('closes a removed event’s screen', async () => {
    const { database } = await renderApp({ route: 'Tags', seatingPlan: SMALL_PLAN });
    expect(screen.getByText('Vegan')).toBeOnTheScreen();

    await act(async () => database.updateServerState({ eventsById: {} }));

    expect(screen.queryByLabelText('Back', { includeHiddenElements: true })).toBeNull();
  });

  it('explains that an event was removed', async () => {
    const { database } = await renderApp();

    await act(async () => database.updateServerState({ eventsById: {} }));

    expect(await screen.findByText('Spring Dinner is no longer available')).toBeOnTheScreen();
  });

  it('has no notice for an event that the user leaves', async () => {
    const { database, store } = await renderApp();

    act(() => {
      store.dispatch(eventLeaveStarted(TEST_EVENT_ID));
      database.updateServerState({ eventsById: {} });
    });

    expect(store.getState().notices).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { range } from 'es-toolkit';

import { FREE_GUEST_LIMIT } from '@/constants/limits';
import { formatCalendarDay } from '@/lib/events/eventDates';
import {
  buildEvent,
  buildGuest,
  buildSeatingPlan,
  buildTable,
  TEST_USER_ID,
  VIEWER_EVENT,
} from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { doublePressButton, pressButton, pressControl } from '@/tests/support/userActions';

const table = buildTable();
const seatingPlan = buildSeatingPlan({
  tables: [table],
  guests: [buildGuest({ tableId: table.id, seatIndex: 0 }), buildGuest()],
});

async function chooseOption(option: string) {
  await pressButton('Options for Spring Dinner');
  await pressButton(option);
}

describe('the list', () => {
  it('shows the empty state without events', async () => {
    await renderApp({ event: null });

    expect(screen.getByText('Create your first event')).toBeOnTheScreen();
  });

  it('counts down to the next event', async () => {
    await renderApp({ event: { date: formatCalendarDay(addDays(new Date(), 23)) } });

    expect(screen.getByText('In 23 days')).toBeOnTheScreen();
  });

  it('labels a card with its seated count and the user’s role', async () => {
    await renderApp({ seatingPlan, event: VIEWER_EVENT });

    expect(screen.getByLabelText('Open Spring Dinner, 1 of 2 seated, viewer')).toBeOnTheScreen();
  });

  it('lists past events under their own heading', async () => {
    await renderApp({
      otherEvents: [buildEvent({ id: 'past', name: 'Gala', date: '2020-03-01' })],
    });

    expect(screen.getByText('Past events')).toBeOnTheScreen();
    expect(screen.queryByText('Other events')).toBeNull();
  });

  it('opens the guest list from the only event’s shortcut', async () => {
    await renderApp({ seatingPlan });

    await pressButton(/^Guest list/);

    expect(screen.getAllByText('Ann Lind')).toHaveLength(2);
  });

  it('offers Pro instead of a second free event', async () => {
    await renderApp({ profile: { plan: 'free' } });

    await pressButton('New event');

    expect(screen.getByText('Upgrade for more events')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  it('offers a viewer no edit action', async () => {
    await renderApp({ event: VIEWER_EVENT });

    await pressButton('Options for Spring Dinner');

    expect(screen.getByText('Export')).toBeOnTheScreen();
    expect(screen.queryByText(/Edit event|Duplicate|Delete event/)).toBeNull();
  });

  it('says how many members a deletion affects', async () => {
    await renderApp({ event: { memberIds: [TEST_USER_ID, 'second-user', 'third-user'] } });

    await chooseOption('Delete event');

    expect(screen.getByText(/for you and 2 other people/)).toBeOnTheScreen();
  });
});

describe('duplicating', () => {
  it('copies the layout without guests by default', async () => {
    const { database } = await renderApp({ seatingPlan });
    await chooseOption('Duplicate');

    await pressButton('Duplicate');

    const [, copy] = Object.values(database.getServerState().planByEventId);
    expect(Object.keys(copy!.tables)).toHaveLength(1);
    expect(copy!.guests).toEqual({});
  });

  it('creates one copy on a double tap', async () => {
    const { database } = await renderApp();
    await chooseOption('Duplicate');

    await doublePressButton('Duplicate');

    expect(Object.keys(database.getServerState().eventsById)).toHaveLength(2);
  });

  it('offers Pro when the guests exceed the copier’s free limit', async () => {
    await renderApp({
      profile: { plan: 'free' },
      event: { ...VIEWER_EVENT, collaboratorIds: [TEST_USER_ID] },
      seatingPlan: buildSeatingPlan({
        guests: range(FREE_GUEST_LIMIT + 1).map(() => buildGuest()),
      }),
    });
    await chooseOption('Duplicate');

    await pressControl('radio', /^Layout and guests/);

    expect(screen.getByLabelText('Upgrade to Pro')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Duplicate')).toBeNull();
  });

  it('is disabled offline for an event that is not stored', async () => {
    const { database, setIsOnline } = await renderApp({
      event: { name: 'Gala' },
      otherEvents: [buildEvent({ id: 'remote' })],
    });
    database.subscribeToPlan.mockReturnValue(jest.fn());
    setIsOnline(false);

    await chooseOption('Duplicate');

    expect(screen.getByLabelText('Duplicate')).toBeDisabled();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { NO_SEAT } from '@/lib/seating/seatMoves';
import { buildEvent, VIEWER_EVENT } from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { enterText, pressButton, pressControl } from '@/tests/support/userActions';

function renderGuests(options: RenderAppOptions = {}) {
  return renderApp({ route: 'Guests', seatingPlan: GUEST_LIST_PLAN, ...options });
}

function getListedNames(): string[] {
  return screen
    .queryAllByLabelText(/, (Unseated|Declined|Seat \d)/)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function selectGuests(...names: string[]): Promise<void> {
  await pressButton('Select');
  for (const name of names) await pressControl('checkbox', name);
}

describe('the list', () => {
  it('shows the declined count beside the total', async () => {
    await renderGuests();

    expect(screen.getByText('7 guests · 1 declined')).toBeOnTheScreen();
  });

  it('combines a search with a filter', async () => {
    await renderGuests();

    await enterText(/^Search/, 'table 6');
    await pressControl('checkbox', 'Vegan 1');

    expect(getListedNames()).toEqual(['Ann Lind']);
  });

  it('offers to show all guests when none match', async () => {
    await renderGuests();
    await enterText(/^Search/, 'Xanthe');

    await pressButton('Show all guests');

    expect(getListedNames()).toHaveLength(7);
  });

  it('offers the import sources and typing when it is empty', async () => {
    await renderApp({ route: 'Guests' });

    for (const name of [/^Phone contacts/, /^Online contacts/, /^File/, 'Type names']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('offers to create an event when there is none', async () => {
    await renderGuests({ event: null });

    expect(screen.getByRole('button', { name: 'Create an event' })).toBeOnTheScreen();
  });

  it('shows no guest of the previous event after switching', async () => {
    await renderGuests({ otherEvents: [buildEvent({ id: 'event-2', name: 'Winter Gala' })] });

    await pressButton(/Spring Dinner, switch event/);
    await pressControl('radio', 'Winter Gala');

    expect(getListedNames()).toEqual([]);
  });

  it('is also shown by the EventGuests route', async () => {
    await renderGuests({ route: 'EventGuests' });

    expect(getListedNames()).toHaveLength(7);
  });
});

describe('a selection', () => {
  it('starts with a long press', async () => {
    await renderGuests();

    fireEvent(screen.getByLabelText(/^Ann Lind/), 'longPress');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('replaces the tab bar', async () => {
    await renderGuests();

    await selectGuests('Ann Lind');

    expect(screen.queryByLabelText('Settings')).toBeNull();
  });

  it('restores the tab bar when cancelled', async () => {
    await renderGuests();
    await selectGuests('Ann Lind');

    await pressButton('Cancel selection');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });

  it('is untagged by pressing a tag that every guest has', async () => {
    const { getSeatingPlan } = await renderGuests();
    await selectGuests('Ann Lind', 'Zoë Åberg');

    await pressButton('Tag');
    await act(async () => fireEvent.press(screen.getByLabelText('Vegan')));

    expect(Object.keys(getSeatingPlan().guestTags)).toEqual(['zoe_child']);
  });

  it('joins a suggested party', async () => {
    const { getSeatingPlan } = await renderGuests();
    await selectGuests('Dev Rao');

    await pressButton('Party');
    await act(async () => fireEvent.press(screen.getByLabelText('Lind family')));
    await pressButton('Save');

    expect(getSeatingPlan().guests.dev?.party).toBe('Lind family');
  });

  it('frees its seats when marked as declined', async () => {
    const { getSeatingPlan } = await renderGuests();
    await selectGuests('Ann Lind', 'Dev Rao');

    await pressButton('RSVP');
    await pressControl('radio', 'Declined');

    expect(getSeatingPlan().guests).toMatchObject({ ann: NO_SEAT, dev: NO_SEAT });
  });

  it('explains who stayed when the table has too few seats', async () => {
    await renderGuests();
    await selectGuests('Zoë Åberg', 'Ivan Kole', 'Dev Rao');

    await pressButton('Seat');
    await pressButton(/^Table 6, Only 2 free/);

    expect(
      screen.getByText('Only 2 seats were free at Table 6. Dev stayed at Table 16.'),
    ).toBeOnTheScreen();
  });

  it('is returned by the Undo action after a partial move', async () => {
    const { getSeatingPlan } = await renderGuests();
    await selectGuests('Zoë Åberg', 'Ivan Kole', 'Dev Rao');
    await pressButton('Seat');
    await pressButton(/^Table 6, Only 2 free/);

    await pressButton('Undo');

    expect(getSeatingPlan().guests).toMatchObject({ zoe: NO_SEAT, ivan: NO_SEAT });
  });

  it('cannot be seated when every guest declined', async () => {
    await renderGuests();

    await selectGuests('Kit Moss');

    expect(screen.getByLabelText('Seat')).toBeDisabled();
  });

  it('gets a seating constraint', async () => {
    const { getSeatingPlan } = await renderGuests();
    await selectGuests('Ann Lind', 'Dev Rao');

    await pressButton('More');
    await pressButton('Sit together or keep apart');
    await pressButton('Keep apart');

    expect(Object.values(getSeatingPlan().constraints)).toMatchObject([
      { type: 'differentTable', guestIds: ['ann', 'dev'] },
    ]);
  });

  describe('after its deletion', () => {
    beforeEach(async () => {
      await renderGuests();
      await selectGuests('Ann Lind', 'Dev Rao');
      await pressButton('More');
      await pressButton('Delete');
      await pressButton('Delete');
    });

    it('is not listed', () => {
      expect(getListedNames()).toHaveLength(5);
    });

    it('is restored by the Undo action', async () => {
      await pressButton('Undo');

      expect(getListedNames()).toHaveLength(7);
    });
  });
});

describe('a viewer', () => {
  it('sees no edit control in the list', async () => {
    await renderGuests({ event: VIEWER_EVENT });

    expect(screen.queryAllByLabelText(/^(Select|Add guest|Import guests|Tags|More)$/)).toEqual([]);
  });

  it('opens a read-only card', async () => {
    await renderGuests({ event: VIEWER_EVENT });

    await pressButton('Ann Lind');

    expect(screen.getByText('Gives a toast')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(Move|Unseat|Edit)$/)).toEqual([]);
  });
});

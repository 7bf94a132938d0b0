import { screen } from '@testing-library/react-native';

import { FREE_GUEST_LIMIT } from '@/constants/limits';
import { deleteGuests, updateGuest } from '@/lib/guests/guestEdits';
import { getGuestTags, getSortedGuests } from '@/lib/seating/queries';
import { applyRemoteChange } from '@/tests/support/applyRemoteChange';
import {
  buildGuest,
  buildSeatingPlan,
  TEST_EVENT_ID,
  VIEWER_EVENT,
} from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import {
  doublePressButton,
  enterText,
  pressButton,
  pressControl,
} from '@/tests/support/userActions';

describe('adding guests', () => {
  it('clears the form after each guest', async () => {
    const { getSeatingPlan } = await renderApp({ route: 'GuestEdit' });
    await enterText('First name', 'Ann');
    await enterText('Notes', 'Soprano');
    await pressButton('Add and next');

    await enterText('First name', 'Bo');
    await pressButton('Done');

    expect(getSortedGuests(getSeatingPlan())).toMatchObject([
      { firstName: 'Ann', notes: 'Soprano' },
      { firstName: 'Bo', notes: null },
    ]);
  });

  it('suggests the previous guest’s party', async () => {
    const { getSeatingPlan } = await renderApp({ route: 'GuestEdit' });
    await enterText('First name', 'Ann');
    await enterText('Party', 'Choir');
    await pressButton('Add and next');

    await enterText('First name', 'Bo');
    await pressControl('checkbox', 'Choir');
    await pressButton('Done');

    expect(getSortedGuests(getSeatingPlan())).toMatchObject([
      { party: 'Choir' },
      { party: 'Choir' },
    ]);
  });

  it('adds one guest on a double tap', async () => {
    const { getSeatingPlan } = await renderApp({ route: 'GuestEdit' });
    await enterText('First name', 'Ann');

    await doublePressButton('Add and next');

    expect(getSortedGuests(getSeatingPlan())).toHaveLength(1);
  });

  it('requires a first name', async () => {
    await renderApp({ route: 'GuestEdit' });
    await enterText('First name', '  ');

    await pressButton('Add and next');

    expect(screen.getByText('Enter a first name.')).toBeOnTheScreen();
  });

  describe('with an existing name', () => {
    async function enterExistingName() {
      const seatingPlan = buildSeatingPlan({ guests: [buildGuest()] });
      const app = await renderApp({ route: 'GuestEdit', seatingPlan });
      await enterText('First name', 'ann');
      await enterText('Last name', 'LIND');
      return app;
    }

    it('shows a warning', async () => {
      await enterExistingName();

      expect(screen.getByText('Ann Lind is already on your list')).toBeOnTheScreen();
    });

    it('adds the guest', async () => {
      const { getSeatingPlan } = await enterExistingName();

      await pressButton('Add and next');

      expect(getSortedGuests(getSeatingPlan())).toHaveLength(2);
    });
  });

  it('undoes the latest addition', async () => {
    const { getSeatingPlan } = await renderApp({ route: 'GuestEdit' });
    await enterText('First name', 'Ann');
    await pressButton('Add and next');

    await pressButton('Undo adding Ann');

    expect(getSeatingPlan().guests).toEqual({});
  });

  it('keeps the input when the free limit refuses the guest', async () => {
    const guests = Array.from({ length: FREE_GUEST_LIMIT }, () => buildGuest());
    await renderApp({
      route: 'GuestEdit',
      seatingPlan: buildSeatingPlan({ guests }),
      profile: { plan: 'free' },
      event: { ownerPlan: 'free' },
    });
    await enterText('First name', 'June');

    await pressButton('Add and next');
    await pressButton('Not now');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('June');
  });

  it('asks before discarding input', async () => {
    await renderApp({ route: 'GuestEdit' });
    await enterText('First name', 'June');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a guest', () => {
  function renderGuestEdit(options: RenderAppOptions = {}) {
    const params = { eventId: TEST_EVENT_ID, guestId: 'ann' };
    return renderApp({ route: 'GuestEdit', params, seatingPlan: GUEST_LIST_PLAN, ...options });
  }

  it('keeps a concurrent edit to another field', async () => {
    const app = await renderGuestEdit();
    await enterText('First name', 'Anna');
    await applyRemoteChange(app, updateGuest(GUEST_LIST_PLAN, 'ann', { notes: 'Arrives late' }));

    await pressButton('Save');

    expect(app.getSeatingPlan().guests.ann).toMatchObject({
      firstName: 'Anna',
      notes: 'Arrives late',
    });
  });

  it('shows a concurrent edit to an unedited field', async () => {
    const app = await renderGuestEdit();

    await applyRemoteChange(app, updateGuest(GUEST_LIST_PLAN, 'ann', { notes: 'Arrives late' }));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Arrives late');
  });

  it('merges a removed tag with a concurrent edit that adds another', async () => {
    const app = await renderGuestEdit();
    await pressControl('checkbox', 'Vegan');
    await applyRemoteChange(
      app,
      updateGuest(GUEST_LIST_PLAN, 'ann', { notes: null, addedTagIds: ['child'] }),
    );

    await pressButton('Save');

    expect(getGuestTags(app.getSeatingPlan(), 'ann')).toMatchObject([{ name: 'Child' }]);
  });

  it('has no unsaved changes after a tag is toggled twice', async () => {
    await renderGuestEdit();
    await pressControl('checkbox', 'Vegan');
    await pressControl('checkbox', 'Vegan');

    await pressButton('Back');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('asks before discarding input that preceded a concurrent edit', async () => {
    const app = await renderGuestEdit();
    await enterText('First name', 'Anna');
    await applyRemoteChange(app, updateGuest(GUEST_LIST_PLAN, 'ann', { notes: 'Arrives late' }));

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves a tag that was typed but not added', async () => {
    const { getSeatingPlan } = await renderGuestEdit();
    await pressButton('New tag');
    await enterText('New tag', 'Speaker');

    await pressButton('Save');

    expect(getGuestTags(getSeatingPlan(), 'ann')).toMatchObject([
      { name: 'Speaker' },
      { name: 'Vegan' },
    ]);
  });

  it('selects an existing tag whose name is typed as a new one', async () => {
    await renderGuestEdit();
    await pressButton('New tag');
    await enterText('New tag', 'child');

    await pressButton('Add tag');

    expect(screen.getByRole('checkbox', { name: /^child$/i })).toBeChecked();
  });

  it('swaps seats through the table picker', async () => {
    const { getSeatingPlan } = await renderGuestEdit();

    await pressButton('Move');
    await pressButton(/^Table 16, Full/);
    await pressButton('Seat 2, Swap with Dev Rao');

    expect(getSeatingPlan().guests).toMatchObject({
      ann: { tableId: 'table16', seatIndex: 1 },
      dev: { tableId: 'table6', seatIndex: 0 },
    });
  });

  it('names the occupant whom an unseated guest displaces', async () => {
    await renderGuestEdit({ params: { eventId: TEST_EVENT_ID, guestId: 'ivan' } });

    await pressButton(/^Seat$/);
    await pressButton(/^Table 16, Full/);
    await pressButton('Seat 2, Take the seat of Dev Rao');

    expect(screen.getByText('Dev Rao now needs a seat.')).toBeOnTheScreen();
  });

  it('saves the host, then opens a new plus-one', async () => {
    await renderGuestEdit();
    await enterText('First name', 'Anna');

    await pressButton('Add a plus-one');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Guest of Anna');
  });

  it('explains that another member deleted the guest', async () => {
    const app = await renderGuestEdit();

    await applyRemoteChange(app, deleteGuests(GUEST_LIST_PLAN, ['ann']));

    expect(await screen.findByText('This guest was deleted')).toBeOnTheScreen();
  });

  it('shows a viewer no form', async () => {
    await renderGuestEdit({ event: VIEWER_EVENT });

    expect(screen.getByText('You’re a viewer of this event')).toBeOnTheScreen();
  });
});

import { MAX_LENGTH } from '@/constants/limits';
import { applyChange } from '@/lib/changes/applyChange';
import { getGuestTags } from '@/lib/seating/queries';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';
import {
  applyToGuestListPlan,
  getIds,
  GUEST_LIST_PLAN as seatingPlan,
} from '@/tests/support/guestListPlan';

import {
  addPlusOne,
  createGuest,
  deleteGuests,
  setCheckedIn,
  setParty,
  setRsvpStatus,
  updateGuest,
} from './guestEdits';

describe('createGuest', () => {
  it('creates a pending, unseated guest', () => {
    const { guests } = applyToGuestListPlan(
      createGuest(seatingPlan, 'june', { firstName: 'June' }),
    );

    expect(guests.june).toMatchObject({ firstName: 'June', rsvpStatus: 'pending', ...NO_SEAT });
  });

  it('assigns only tags that exist', () => {
    const change = createGuest(seatingPlan, 'june', {
      firstName: 'June',
      tagIds: ['vegan', 'unknown'],
    });

    expect(getIds(change.operations)).toEqual(['june', 'june_vegan']);
  });
});

describe('updateGuest', () => {
  it('writes only the fields that differ', () => {
    const { operations } = updateGuest(seatingPlan, 'ann', { firstName: 'Anna', lastName: 'Lind' });

    expect(operations).toEqual([expect.objectContaining({ after: { firstName: 'Anna' } })]);
  });

  it('adds and removes tags', () => {
    const change = updateGuest(seatingPlan, 'ann', {
      addedTagIds: ['child'],
      removedTagIds: ['vegan'],
    });

    expect(getIds(getGuestTags(applyToGuestListPlan(change), 'ann'))).toEqual(['child']);
  });
});

describe('deleteGuests', () => {
  const constraint = buildConstraint({ guestIds: ['ann', 'bo', 'celia'] });
  const constrainedPlan = { ...seatingPlan, constraints: { [constraint.id]: constraint } };

  it('deletes the guestTags of a guest before the guest', () => {
    expect(deleteGuests(seatingPlan, ['ann']).operations).toMatchObject([
      { type: 'delete', id: 'ann_vegan' },
      { type: 'delete', id: 'ann' },
    ]);
  });

  it('removes the guest from a constraint', () => {
    const { constraints } = applyChange(constrainedPlan, deleteGuests(constrainedPlan, ['bo']));

    expect(constraints[constraint.id]?.guestIds).toEqual(['ann', 'celia']);
  });

  it('deletes a constraint that is left with one guest', () => {
    const change = deleteGuests(constrainedPlan, ['ann', 'bo']);

    expect(applyChange(constrainedPlan, change).constraints).toEqual({});
  });
});

describe('setRsvpStatus', () => {
  it('frees the seat of a guest who declines', () => {
    const { guests } = applyToGuestListPlan(setRsvpStatus(seatingPlan, ['ann'], 'declined'));

    expect(guests.ann).toMatchObject({ rsvpStatus: 'declined', ...NO_SEAT });
  });

  it('keeps the seat of a guest who attends', () => {
    const { guests } = applyToGuestListPlan(setRsvpStatus(seatingPlan, ['bo'], 'attending'));

    expect(guests.bo).toMatchObject({ rsvpStatus: 'attending', tableId: 'table6', seatIndex: 2 });
  });
});

it.each(['Choir', null])('setParty sets the party of every guest to %s', (party) => {
  const { guests } = applyToGuestListPlan(setParty(seatingPlan, ['ann', 'dev'], party));

  expect(guests).toMatchObject({ ann: { party }, dev: { party } });
});

describe('setCheckedIn', () => {
  it('writes only isCheckedIn', () => {
    expect(setCheckedIn(seatingPlan, ['bo'], true).operations).toEqual([
      expect.objectContaining({ after: { isCheckedIn: true } }),
    ]);
  });

  it('marks a declined guest as attending', () => {
    const { guests } = applyToGuestListPlan(setCheckedIn(seatingPlan, ['kit'], true));

    expect(guests.kit).toMatchObject({ isCheckedIn: true, rsvpStatus: 'attending' });
  });
});

describe('addPlusOne', () => {
  it('names the plus-one after the host, in the party of the host', () => {
    const { guests } = applyToGuestListPlan(addPlusOne(seatingPlan, 'ann', 'plusOne'));

    expect(guests.plusOne).toMatchObject({
      firstName: 'Guest of Ann',
      lastName: 'Lind',
      party: 'Lind family',
    });
  });

  it('creates a party for a host without one', () => {
    const { guests } = applyToGuestListPlan(addPlusOne(seatingPlan, 'dev', 'plusOne'));

    expect(guests).toMatchObject({ dev: { party: 'Dev Rao' }, plusOne: { party: 'Dev Rao' } });
  });

  it('leaves the plus-one unseated when the table is full', () => {
    const { guests } = applyToGuestListPlan(addPlusOne(seatingPlan, 'dev', 'plusOne'));

    expect(guests.plusOne).toMatchObject(NO_SEAT);
  });

  it('seats the plus-one next to the host', () => {
    const table = buildTable({ seatCount: 8 });
    const host = buildGuest({ tableId: table.id, seatIndex: 5 });

    const change = addPlusOne(
      buildSeatingPlan({ tables: [table], guests: [host] }),
      host.id,
      'plusOne',
    );

    expect(change.operations.at(-1)).toMatchObject({ after: { tableId: table.id, seatIndex: 4 } });
  });

  it('keeps generated text within the length limits', () => {
    const host = buildGuest({ firstName: 'A'.repeat(MAX_LENGTH.firstName) });
    const initialPlan = buildSeatingPlan({ guests: [host] });

    const { plusOne } = applyChange(
      initialPlan,
      addPlusOne(initialPlan, host.id, 'plusOne'),
    ).guests;

    expect(plusOne?.firstName).toHaveLength(MAX_LENGTH.firstName);
    expect(plusOne?.party).toHaveLength(MAX_LENGTH.party);
  });
});

import { MAX_LENGTH } from '@/constants/limits';
import { applyChange } from '@/lib/changes/applyChange';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import { getGuestTags, getSortedGuests } from '@/lib/seating/queries';
import {
  buildConstraint,
  buildFloorObject,
  buildGuest,
  buildGuestTag,
  buildSeatingPlan,
  buildTable,
  buildTag,
  createTestId,
} from '@/tests/support/builders';

import { buildCopyName, type CopyScope, copySeatingPlan } from './copySeatingPlan';

const table = buildTable({ label: 'Head table', x: 120 });
const tag = buildTag({ name: 'Vegan' });
const ann = buildGuest({ firstName: 'Ann', tableId: table.id, seatIndex: 3, isCheckedIn: true });
const bo = buildGuest({ firstName: 'Bo' });
const sourcePlan = buildSeatingPlan({
  tables: [table],
  floorObjects: [buildFloorObject({ label: 'Dance floor' })],
  guests: [ann, bo],
  tags: [tag],
  guestTags: [buildGuestTag(ann.id, tag.id)],
  constraints: [
    buildConstraint({ guestIds: [ann.id, bo.id, 'deleted-guest'] }),
    buildConstraint({ guestIds: [ann.id, 'deleted-guest'] }),
  ],
});

function createCopy(scope: CopyScope) {
  return applyChange(EMPTY_SEATING_PLAN, copySeatingPlan(sourcePlan, scope, createTestId));
}

describe('copySeatingPlan', () => {
  it('copies only tables and floor objects for the layout scope', () => {
    const records = Object.values(createCopy('layout')).flatMap(Object.values);

    expect(records).toMatchObject([{ label: 'Head table', x: 120 }, { label: 'Dance floor' }]);
  });

  it('seats copied guests at the copied tables', () => {
    const copy = createCopy('everything');

    expect(getSortedGuests(copy)).toMatchObject([
      { firstName: 'Ann', tableId: Object.keys(copy.tables)[0], seatIndex: 3 },
      { firstName: 'Bo', tableId: null, seatIndex: null },
    ]);
  });

  it('clears check-ins', () => {
    expect(getSortedGuests(createCopy('everything'))[0]?.isCheckedIn).toBe(false);
  });

  it('links copied guests to the copied tags', () => {
    const copy = createCopy('everything');

    expect(getSortedGuests(copy).map(({ id }) => getGuestTags(copy, id))).toMatchObject([
      [{ name: 'Vegan' }],
      [],
    ]);
  });

  it('copies the constraints that still name two guests, without deleted guests', () => {
    const copy = createCopy('everything');

    expect(Object.values(copy.constraints)).toMatchObject([
      { guestIds: getSortedGuests(copy).map(({ id }) => id) },
    ]);
  });
});

describe('buildCopyName', () => {
  it('stays within the maximum length', () => {
    expect(buildCopyName('a'.repeat(MAX_LENGTH.eventName))).toHaveLength(MAX_LENGTH.eventName);
  });
});

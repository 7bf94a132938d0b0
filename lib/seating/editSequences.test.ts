import { difference, mapValues, omit, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { applyChange } from '@/lib/changes/applyChange';
import { invertChange } from '@/lib/changes/invertChange';
import {
  type Edit,
  EDIT_BY_NAME,
  editArbitrary,
  resolveArguments,
} from '@/tests/support/arbitraryEdits';
import { createTestId } from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import type { Change } from '@/types/change';
import type { Guest, SeatingPlan, WriteMetadata } from '@/types/seatingPlan';

import { isSeated } from './queries';

interface Step {
  before: SeatingPlan;
  change: Change;
  after: SeatingPlan;
  /** The guests whom the edit was asked to delete. */
  deletedGuestIds: string[];
}

const RUN_PARAMETERS = { seed: 20270108, numRuns: 150 };

function runEdits(edits: Edit[]): Step[] {
  let plan = GUEST_LIST_PLAN;
  return edits.map(({ name, parameters }) => {
    const before = plan;
    const editArguments = resolveArguments(before, parameters, createTestId);
    const change = EDIT_BY_NAME[name](before, editArguments);
    plan = applyChange(before, change);
    const deletedGuestIds = name === 'deleteGuests' ? editArguments.guestIds : [];
    return { before, change, after: plan, deletedGuestIds };
  });
}

function checkEverySequence(checkSteps: (steps: Step[]) => void): void {
  const sequenceArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(sequenceArbitrary, (edits) => checkSteps(runEdits(edits))),
    RUN_PARAMETERS,
  );
}

function checkEveryStep(checkStep: (step: Step) => void): void {
  checkEverySequence((steps) => steps.forEach(checkStep));
}

function expectNoGuestEver(isInvalid: (guest: Guest, plan: SeatingPlan) => boolean): void {
  checkEveryStep(({ after }) => {
    expect(Object.values(after.guests).filter((guest) => isInvalid(guest, after))).toEqual([]);
  });
}

function omitMetadata(plan: SeatingPlan): object {
  return mapValues(plan, (records: Record<string, WriteMetadata>) =>
    mapValues(records, (record) => omit(record, ['updatedAt', 'updatedBy'])),
  );
}

function undoSteps(steps: Step[]): SeatingPlan {
  return steps.reduceRight(
    (plan, { change }) => applyChange(plan, invertChange(change)),
    steps.at(-1)!.after,
  );
}

describe('a random sequence of edits', () => {
  it('never assigns two guests to one seat', () => {
    checkEveryStep(({ after }) => {
      const seatKeys = Object.values(after.guests)
        .filter(isSeated)
        .map(({ tableId, seatIndex }) => `${tableId}/${seatIndex}`);

      expect(seatKeys).toEqual(uniq(seatKeys));
    });
  });

  it('keeps every seatIndex within the range of an existing table', () => {
    expectNoGuestEver(
      (guest, { tables }) =>
        isSeated(guest) &&
        !(guest.seatIndex >= 0 && guest.seatIndex < (tables[guest.tableId]?.seatCount ?? 0)),
    );
  });

  it('sets tableId and seatIndex together', () => {
    expectNoGuestEver(({ tableId, seatIndex }) => (tableId === null) !== (seatIndex === null));
  });

  it('never leaves a declined guest seated', () => {
    expectNoGuestEver((guest) => guest.rsvpStatus === 'declined' && isSeated(guest));
  });

  it('removes only the guests who were deleted', () => {
    checkEveryStep(({ before, after, deletedGuestIds }) => {
      const expectedIds = difference(Object.keys(before.guests), deletedGuestIds);

      expect(difference(expectedIds, Object.keys(after.guests))).toEqual([]);
    });
  });

  it('leaves no guestTag without its guest and tag', () => {
    checkEveryStep(({ after: { guests, tags, guestTags } }) => {
      const danglingGuestTags = Object.values(guestTags).filter(
        ({ guestId, tagId }) => !guests[guestId] || !tags[tagId],
      );

      expect(danglingGuestTags).toEqual([]);
    });
  });

  it('has at most one operation per record in each change', () => {
    checkEveryStep(({ change }) => {
      const recordKeys = change.operations.map(({ collection, id }) => `${collection}/${id}`);

      expect(recordKeys).toEqual(uniq(recordKeys));
    });
  });

  it('restores the initial plan when every edit is undone', () => {
    checkEverySequence((steps) => {
      expect(omitMetadata(undoSteps(steps))).toEqual(omitMetadata(GUEST_LIST_PLAN));
    });
  });

  it('restores the final plan when every edit is undone and redone', () => {
    checkEverySequence((steps) => {
      const result = steps.reduce(
        (plan, { change }) => applyChange(plan, change),
        undoSteps(steps),
      );

      expect(omitMetadata(result)).toEqual(omitMetadata(steps.at(-1)!.after));
    });
  });
});

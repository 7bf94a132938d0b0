import { cloneDeep, difference, mapValues, omit, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { buildDrawerRows } from '@/lib/canvas/drawerRows';
import { applyChange } from '@/lib/changes/applyChange';
import { invertChange } from '@/lib/changes/invertChange';
import { mergeOperations } from '@/lib/changes/mergeOperations';
import { PlanDraft } from '@/lib/changes/PlanDraft';
import { revertChange } from '@/lib/changes/revertChange';
import { splitOperations } from '@/lib/changes/splitOperations';
import { getViolations } from '@/lib/constraints/violations';
import { getChangedTableIds } from '@/lib/dayOf/changedTables';
import { parseExportedPlan, serializeExportedPlan } from '@/lib/dayOf/exportedPlan';
import { getPlanDifferences } from '@/lib/dayOf/planDifferences';
import { copySeatingPlan } from '@/lib/events/copySeatingPlan';
import {
  type Edit,
  EDIT_BY_NAME,
  editArbitrary,
  resolveArguments,
} from '@/tests/support/arbitraryEdits';
import { createTestId, TEST_USER_ID } from '@/tests/support/builders';
import { GUEST_LIST_PLAN } from '@/tests/support/guestListPlan';
import type { Change } from '@/types/change';
import type { Guest, SeatingPlan, WriteMetadata } from '@/types/seatingPlan';

import { EMPTY_SEATING_PLAN } from './emptySeatingPlan';
import {
  getSeatingCounts,
  getSeatOccupants,
  getSortedGuests,
  getSortedTables,
  isSeated,
} from './queries';

interface Step {
  before: SeatingPlan;
  change: Change;
  after: SeatingPlan;
  /** The guests whom the edit was asked to delete. */
  deletedGuestIds: string[];
}

const RUN_PARAMETERS = { seed: 20270108, numRuns: 150 };
const EXPORTED_PLAN = parseExportedPlan(serializeExportedPlan(GUEST_LIST_PLAN))!;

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

/** Applies `change` as the store and the server do: split into commits, which are merged in order. */
function commitChange(plan: SeatingPlan, change: Change, isRevert: boolean): SeatingPlan {
  const draft = new PlanDraft(plan);
  for (const operations of splitOperations(change.operations, 'free')) {
    mergeOperations(draft, { operations, isRevert }, { updatedAt: 2000, updatedBy: TEST_USER_ID });
  }
  return draft.buildPlan();
}

function commitReversal(plan: SeatingPlan, change: Change): SeatingPlan {
  return commitChange(plan, revertChange(plan, change).change, true);
}

function undoSteps(steps: Step[]): SeatingPlan {
  return steps.reduceRight((plan, { change }) => commitReversal(plan, change), steps.at(-1)!.after);
}

/** Returns every view of `plan` that is updated incrementally, in an order that history does not affect. */
function deriveViews(plan: SeatingPlan): object {
  return {
    guests: getSortedGuests(plan),
    occupants: getSortedTables(plan).map((table) => getSeatOccupants(plan, table)),
    counts: getSeatingCounts(plan),
    drawerRows: buildDrawerRows(plan, '', null),
    violationIds: new Set(getViolations(plan).map(({ id }) => id)),
    changedTableIds: getChangedTableIds(plan, EXPORTED_PLAN, Infinity),
    differences: new Set(
      getPlanDifferences(plan, EXPORTED_PLAN).map(({ description }) => description),
    ),
  };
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

  it('reaches the same plan when each change is split into commits', () => {
    checkEveryStep(({ before, change, after }) => {
      expect(omitMetadata(commitChange(before, change, false))).toEqual(omitMetadata(after));
    });
  });

  it('leaves a plan whose duplicate has the same counts', () => {
    checkEverySequence((steps) => {
      const { after } = steps.at(-1)!;
      const change = copySeatingPlan(after, 'everything', createTestId);

      expect(getSeatingCounts(commitChange(EMPTY_SEATING_PLAN, change, false))).toEqual({
        ...getSeatingCounts(after),
        checkedInCount: 0,
      });
    });
  });

  it('updates the derived views to those of an unrelated copy of the plan', () => {
    checkEveryStep(({ after }) => {
      expect(deriveViews(after)).toEqual(deriveViews(cloneDeep(after)));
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
        (plan, { change }) => commitReversal(plan, invertChange(change)),
        undoSteps(steps),
      );

      expect(omitMetadata(result)).toEqual(omitMetadata(steps.at(-1)!.after));
    });
  });
});

/** Derives the plan that the user sees from the server's copy and the pending changes. */
import { listRecords } from '@/lib/seating/recordLists';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { PendingChange, PlanPayload } from '@/types/pendingChange';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

import { applyRecordUpdates } from './applyRecordUpdates';
import { mergeOperations } from './mergeOperations';
import { PlanDraft, type SeatMap } from './PlanDraft';
import { shareStructure } from './shareStructure';

/**
 * The seat maps of the plans that this module derived. Those plans are consistent already, so
 * consecutive edits and confirmations do not scan every guest.
 */
const seatMapsByDerivedPlan = new WeakMap<SeatingPlan, ReadonlyMap<string, SeatMap>>();

/** Unseats each guest whose seat does not exist or is held by an earlier guest. */
function clearInvalidSeats(seatingPlan: SeatingPlan): SeatingPlan {
  // One bit per seat index, which is below 30.
  const seatMaskByTableId = new Map<string, number>();
  const unseatedGuests: Record<string, Guest> = {};
  for (const guest of listRecords(seatingPlan.guests)) {
    const { tableId, seatIndex } = guest;
    if (tableId === null || seatIndex === null) continue;
    const seatMask = seatMaskByTableId.get(tableId) ?? 0;
    const seatCount = seatingPlan.tables[tableId]?.seatCount ?? 0;
    if (seatIndex >= seatCount || seatMask & (1 << seatIndex)) {
      unseatedGuests[guest.id] = { ...guest, ...NO_SEAT };
    } else {
      seatMaskByTableId.set(tableId, seatMask | (1 << seatIndex));
    }
  }
  return applyRecordUpdates(seatingPlan, { guests: unseatedGuests });
}

function removeOrphanGuestTags(seatingPlan: SeatingPlan): SeatingPlan {
  const { guests, tags, guestTags } = seatingPlan;
  const deletions = listRecords(guestTags)
    .filter(({ guestId, tagId }) => !(guestId in guests && tagId in tags))
    .map(({ id }) => [id, null]);
  return applyRecordUpdates(seatingPlan, { guestTags: Object.fromEntries(deletions) });
}

function hasDeletion(changes: PendingChange<PlanPayload>[]): boolean {
  return changes.some(({ payload }) => payload.operations.some(({ type }) => type === 'delete'));
}

/**
 * Returns `basePlan` with `changes` by `userId` applied, sharing structure with `previousPlan`.
 * `basePlan` is the server's copy, or an earlier result to extend.
 */
export function buildLocalPlan(
  basePlan: SeatingPlan,
  changes: PendingChange<PlanPayload>[],
  userId: string,
  previousPlan?: SeatingPlan,
): SeatingPlan {
  const seatMaps = seatMapsByDerivedPlan.get(basePlan);
  const draft = new PlanDraft(seatMaps ? basePlan : clearInvalidSeats(basePlan), seatMaps);
  for (const { payload, createdAt } of changes) {
    mergeOperations(draft, payload, { updatedAt: createdAt, updatedBy: userId });
  }
  let localPlan = draft.buildPlan();
  if (!seatMaps || hasDeletion(changes)) localPlan = removeOrphanGuestTags(localPlan);
  if (previousPlan) localPlan = shareStructure(previousPlan, localPlan);
  seatMapsByDerivedPlan.set(localPlan, draft.getSeatMaps());
  return localPlan;
}

/** Derives the plan that the user sees from the server's copy and the pending changes. */
import { listRecords } from '@/lib/seating/recordLists';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { PendingChange, PlanPayload } from '@/types/pendingChange';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

import { applyRecordUpdates } from './applyRecordUpdates';
import { mergeOperations } from './mergeOperations';
import { PlanDraft, type SeatMap } from './PlanDraft';
import { shareStructure } from './shareStructure';

/** Cached, so that consecutive edits do not scan every guest. */
const seatMapsByGuests = new WeakMap<SeatingPlan['guests'], ReadonlyMap<string, SeatMap>>();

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

function mergeChanges(
  seatingPlan: SeatingPlan,
  changes: PendingChange<PlanPayload>[],
  userId: string,
): SeatingPlan {
  if (changes.length === 0) return seatingPlan;
  const draft = new PlanDraft(seatingPlan, seatMapsByGuests.get(seatingPlan.guests));
  for (const { payload, createdAt } of changes) {
    mergeOperations(draft, payload, { updatedAt: createdAt, updatedBy: userId });
  }
  const mergedPlan = draft.buildPlan();
  seatMapsByGuests.set(mergedPlan.guests, draft.getSeatMaps());
  return mergedPlan;
}

/** Returns `localPlan` with further `changes` by `userId` applied. */
export function extendLocalPlan(
  localPlan: SeatingPlan,
  changes: PendingChange<PlanPayload>[],
  userId: string,
): SeatingPlan {
  const mergedPlan = mergeChanges(localPlan, changes, userId);
  const hasDeletion = changes.some(({ payload }) =>
    payload.operations.some(({ type }) => type === 'delete'),
  );
  return hasDeletion ? removeOrphanGuestTags(mergedPlan) : mergedPlan;
}

/** Returns `confirmedPlan` with `changes` applied, sharing structure with `previousLocalPlan`. */
export function buildLocalPlan(
  confirmedPlan: SeatingPlan,
  changes: PendingChange<PlanPayload>[],
  userId: string,
  previousLocalPlan?: SeatingPlan,
): SeatingPlan {
  const localPlan = removeOrphanGuestTags(
    mergeChanges(clearInvalidSeats(confirmedPlan), changes, userId),
  );
  return previousLocalPlan ? shareStructure(previousLocalPlan, localPlan) : localPlan;
}

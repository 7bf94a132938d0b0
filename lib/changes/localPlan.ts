/** Derives the plan that the user sees from the server's copy and the pending changes. */
import { isEqual, keyBy, omit } from 'es-toolkit';

import { listRecords } from '@/lib/seating/recordLists';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { PendingChange, PlanPayload } from '@/types/pendingChange';
import type { CollectionName, Guest, SeatingPlan } from '@/types/seatingPlan';

import { COLLECTION_NAMES } from './inspectOperation';
import { mergeOperations } from './mergeOperations';
import { PlanDraft, type SeatMap } from './PlanDraft';

type RecordsById = Record<string, { id: string }>;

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
  return Object.keys(unseatedGuests).length === 0
    ? seatingPlan
    : { ...seatingPlan, guests: { ...seatingPlan.guests, ...unseatedGuests } };
}

function removeOrphanGuestTags(seatingPlan: SeatingPlan): SeatingPlan {
  const { guests, tags, guestTags } = seatingPlan;
  const orphanIds = listRecords(guestTags)
    .filter(({ guestId, tagId }) => !(guestId in guests && tagId in tags))
    .map(({ id }) => id);
  return orphanIds.length === 0
    ? seatingPlan
    : { ...seatingPlan, guestTags: omit(guestTags, orphanIds) };
}

function hasEqualFields(record: object, otherRecord: object): boolean {
  for (const name of Object.keys(record) as (keyof object)[]) {
    if (record[name] !== otherRecord[name] && !isEqual(record[name], otherRecord[name])) {
      return false;
    }
  }
  return true;
}

function shareRecords(previousRecords: RecordsById, records: RecordsById): RecordsById {
  if (records === previousRecords) return records;
  let sharedCount = 0;
  const items = listRecords(records).map((record) => {
    const previous = previousRecords[record.id];
    if (!previous || (previous !== record && !hasEqualFields(record, previous))) return record;
    sharedCount += 1;
    return previous;
  });
  const isUnchanged =
    sharedCount === items.length && sharedCount === listRecords(previousRecords).length;
  return isUnchanged ? previousRecords : keyBy(items, ({ id }) => id);
}

/** Returns `seatingPlan`, reusing every record and collection that is equal in `previousPlan`. */
function shareStructure(previousPlan: SeatingPlan, seatingPlan: SeatingPlan): SeatingPlan {
  const sharedPlan: Record<CollectionName, RecordsById> = { ...seatingPlan };
  for (const name of COLLECTION_NAMES) {
    sharedPlan[name] = shareRecords(previousPlan[name], seatingPlan[name]);
  }
  return COLLECTION_NAMES.every((name) => sharedPlan[name] === previousPlan[name])
    ? previousPlan
    : (sharedPlan as SeatingPlan);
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
  seatMapsByGuests.set(draft.seatingPlan.guests, draft.getSeatMaps());
  return draft.seatingPlan;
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

/** Converts between the persisted slices and the paged lists that storage holds. */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { chunk, keyBy, mapValues, pickBy } from 'es-toolkit';
import type { PersistState } from 'redux-persist';

import { COLLECTION_NAMES } from '@/lib/changes/inspectOperation';
import { listRecords } from '@/lib/seating/recordLists';
import { storedSliceSchemas } from '@/schemas/storedState';
import type { PendingChange } from '@/types/pendingChange';

import type { RootState } from '../rootReducer';
import type { Page } from './PagedStorage';

type StoredSliceName = keyof typeof storedSliceSchemas;

export type StoredState = Pick<RootState, StoredSliceName> & { _persist: PersistState };

/** Raise it when a stored shape changes, and convert older data in `parseStoredState`. */
export const STORAGE_VERSION = 1;

export const STORED_SLICE_NAMES = Object.keys(storedSliceSchemas) as StoredSliceName[];

const RECORDS_PER_PAGE = 50;
const CHANGES_PER_PAGE = 20;
const MAX_SMALL_OPERATION_COUNT = 5;

const paginateRecords = weakMapMemoize((records: Record<string, object>): Page[] =>
  chunk(listRecords(records), RECORDS_PER_PAGE),
);

function isSmallChange({ payload }: PendingChange): boolean {
  return payload.type === 'editPlan' && payload.operations.length <= MAX_SMALL_OPERATION_COUNT;
}

/** Small changes share a page. Sequence numbers keep the page boundaries fixed as the queue moves. */
function paginateChanges(changes: PendingChange[]): Page[] {
  const pages: Page[] = [];
  changes.forEach((change, index) => {
    const previous = changes[index - 1];
    const sharesPage =
      previous?.clientId === change.clientId &&
      change.sequenceNumber % CHANGES_PER_PAGE !== 0 &&
      isSmallChange(previous) &&
      isSmallChange(change);
    if (sharesPage) pages.at(-1)!.push(change);
    else pages.push([change]);
  });
  return pages;
}

/** Pages the state so that an edit rewrites one page of changes, and a snapshot one of records. */
export function paginateState({
  confirmedPlans,
  pendingChanges,
  ...otherSlices
}: StoredState): Record<string, Page[]> {
  const pagesByList: Record<string, Page[]> = mapValues(otherSlices, (slice) => [[slice]]);
  pagesByList.pendingChanges = paginateChanges(pendingChanges);
  for (const [eventId, seatingPlan] of Object.entries(confirmedPlans)) {
    for (const name of COLLECTION_NAMES) {
      pagesByList[`confirmedPlans/${eventId}/${name}`] = paginateRecords(seatingPlan[name]);
    }
  }
  return pagesByList;
}

/**
 * Returns the valid slices in `lists`. Throws for an unknown version or an invalid queue, which
 * holds the only copy of unsent work; any other invalid slice is left out and fetched again.
 */
export function parseStoredState(lists: Record<string, object[]>): Partial<StoredState> {
  if (Object.keys(lists).length === 0) return {};
  const version = (lists._persist?.[0] as PersistState | undefined)?.version;
  if (version !== STORAGE_VERSION) {
    throw new Error(`Stored version ${version} does not match STORAGE_VERSION ${STORAGE_VERSION}`);
  }
  storedSliceSchemas.pendingChanges.parse(lists.pendingChanges);

  const confirmedPlans: Record<string, Record<string, object>> = {};
  for (const [listName, records] of Object.entries(lists)) {
    const [, eventId, collectionName] = listName.split('/');
    if (!eventId || !collectionName) continue;
    confirmedPlans[eventId] ??= {};
    confirmedPlans[eventId][collectionName] = keyBy(records as { id: string }[], ({ id }) => id);
  }
  const slices = {
    ...mapValues(storedSliceSchemas, (_schema, name) => lists[name]?.[0]),
    confirmedPlans,
    pendingChanges: lists.pendingChanges,
  };
  // The values are returned, not zod's copies, so that storage recognizes unchanged pages.
  return pickBy(
    slices,
    (slice, name) => name === 'pendingChanges' || storedSliceSchemas[name].safeParse(slice).success,
  ) as Partial<StoredState>;
}

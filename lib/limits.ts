import { sumBy } from 'es-toolkit';

import {
  FREE_EVENT_LIMIT,
  FREE_GUEST_LIMIT,
  MAX_GUEST_COUNT,
  MAX_TABLE_COUNT,
} from '@/constants/limits';
import { listRecords } from '@/lib/seating/recordLists';
import type { AccountPlan } from '@/types/account';
import type { RecordOperation } from '@/types/change';
import type { LimitReason } from '@/types/pendingChange';
import type { CollectionName, SeatingPlan } from '@/types/seatingPlan';

const COUNT_DELTA_BY_TYPE = { create: 1, update: 0, delete: -1 };

export function getGuestLimit(ownerPlan: AccountPlan): number {
  return ownerPlan === 'pro' ? MAX_GUEST_COUNT : FREE_GUEST_LIMIT;
}

export function canAddEvent(accountPlan: AccountPlan, ownedEventCount: number): boolean {
  return accountPlan === 'pro' || ownedEventCount < FREE_EVENT_LIMIT;
}

/** Only a net addition counts, so a plan that is over a limit after a downgrade stays editable. */
function exceedsCount(
  collection: CollectionName,
  operations: RecordOperation[],
  remainingCount: number,
): boolean {
  const addedCount = sumBy(operations, (operation) =>
    operation.collection === collection ? COUNT_DELTA_BY_TYPE[operation.type] : 0,
  );
  return addedCount > Math.max(0, remainingCount);
}

/** Returns the limit that `operations` would exceed in an event of `guestCount` guests, or null. */
export function findExceededGuestLimit(
  guestCount: number,
  operations: RecordOperation[],
  ownerPlan: AccountPlan,
): LimitReason | null {
  if (!exceedsCount('guests', operations, getGuestLimit(ownerPlan) - guestCount)) return null;
  return ownerPlan === 'pro' ? 'guestCeiling' : 'guestLimit';
}

/** Returns the guest or table limit that `operations` would exceed in `seatingPlan`, or null. */
export function findExceededLimit(
  { guests, tables }: SeatingPlan,
  operations: RecordOperation[],
  ownerPlan: AccountPlan,
): LimitReason | null {
  return exceedsCount('tables', operations, MAX_TABLE_COUNT - listRecords(tables).length)
    ? 'tableCeiling'
    : findExceededGuestLimit(listRecords(guests).length, operations, ownerPlan);
}

import { weakMapMemoize } from '@reduxjs/toolkit';
import { compact, sortBy } from 'es-toolkit';

import { memoizeByRecord } from '@/lib/seating/memoizeByRecord';
import { formatGuestName } from '@/lib/seating/names';
import { getGuestsByIds, getSortedTables, isSeated, type SeatedGuest } from '@/lib/seating/queries';
import { createRecordGrouper } from '@/lib/seating/recordIndexes';
import { listRecords } from '@/lib/seating/recordLists';
import { formatCount, formatList } from '@/lib/text/formatText';
import type {
  ConstraintType,
  Guest,
  SeatingConstraint,
  SeatingPlan,
  Table,
} from '@/types/seatingPlan';

export interface Violation {
  /** The constraint's id, or the party's name. */
  id: string;
  type: ConstraintType | 'splitParty';
  /** The seated guests involved. */
  guests: SeatedGuest[];
}

function spansSeveralTables(guests: readonly Guest[]): boolean {
  return guests.some((guest) => guest.tableId !== guests[0]?.tableId);
}

/** Returns how `constraint` is broken, or null. Unseated guests never break a constraint. */
export function findConstraintViolation(
  seatingPlan: SeatingPlan,
  { id, type, guestIds }: SeatingConstraint,
): Violation | null {
  const seatedGuests = getGuestsByIds(seatingPlan, guestIds).filter(isSeated);
  if (type === 'sameTable')
    return spansSeveralTables(seatedGuests) ? { id, type, guests: seatedGuests } : null;
  const guests = seatedGuests.filter((guest) =>
    seatedGuests.some((other) => other !== guest && other.tableId === guest.tableId),
  );
  return guests.length > 0 ? { id, type, guests } : null;
}

const groupSeatedGuestsByParty = createRecordGrouper((guest: Guest) =>
  isSeated(guest) ? guest.party : null,
);

const findPartyViolation = memoizeByRecord((guests: readonly Guest[]): Violation | null =>
  spansSeveralTables(guests)
    ? {
        id: guests[0]!.party!,
        type: 'splitParty',
        guests: sortBy(guests.filter(isSeated), ['tableId', 'seatIndex']),
      }
    : null,
);

function findSplitParties({ guests }: SeatingPlan): Violation[] {
  return compact([...groupSeatedGuestsByParty(guests).values()].map(findPartyViolation));
}

/** Returns the broken constraints, followed by the parties seated at several tables. */
export const getViolations = weakMapMemoize((seatingPlan: SeatingPlan): Violation[] => [
  ...listRecords(seatingPlan.constraints).flatMap(
    (constraint) => findConstraintViolation(seatingPlan, constraint) ?? [],
  ),
  ...findSplitParties(seatingPlan),
]);

/** Returns the tables involved in `violation`, in natural order. */
export function getViolationTables(seatingPlan: SeatingPlan, violation: Violation): Table[] {
  const tableIds = new Set(violation.guests.map((guest) => guest.tableId));
  return getSortedTables(seatingPlan).filter((table) => tableIds.has(table.id));
}

export function describeViolation({ id, type, guests }: Violation): string {
  if (type === 'splitParty') return `${id} is split up`;
  const names = formatList(guests.map(formatGuestName));
  return type === 'sameTable' ? `${names} aren’t sitting together` : `${names} aren’t kept apart`;
}

/** Returns "1 broken rule and 2 split parties". */
export function summarizeViolations(violations: readonly Violation[]): string {
  const splitCount = violations.filter(({ type }) => type === 'splitParty').length;
  const ruleCount = violations.length - splitCount;
  return formatList(
    compact([
      ruleCount > 0 && formatCount(ruleCount, 'broken rule'),
      splitCount > 0 && formatCount(splitCount, 'split party', 'split parties'),
    ]),
  );
}

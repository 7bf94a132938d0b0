import { minBy } from 'es-toolkit';

import type { Guest, Table } from '@/types/seatingPlan';

import type { TableAssignment } from './TableAssignment';

function moveToOccupiedTable(
  guests: Guest[],
  sourceTable: Table,
  assignment: TableAssignment,
): boolean {
  const targetTable = assignment.openTables.find(
    (table) =>
      table !== sourceTable &&
      assignment.getGuestCount(table) > 0 &&
      assignment.canAssignGuests(guests, table),
  );
  if (targetTable) assignment.assignGuests(guests, targetTable);
  return targetTable !== undefined;
}

/**
 * For each table with exactly one guest, moves that guest to an occupied table or else brings the
 * smallest group that can leave its own. Only `movableGuestLists`, each whole at one table, move.
 */
export function resolveLoneGuests(movableGuestLists: Guest[][], assignment: TableAssignment): void {
  const getListTable = (guests: Guest[]): Table => assignment.getTable(guests[0]!)!;

  for (const table of assignment.openTables) {
    if (assignment.getGuestCount(table) !== 1) continue;
    const loneGuestList = movableGuestLists.find((guests) => getListTable(guests) === table);
    if (loneGuestList && moveToOccupiedTable(loneGuestList, table, assignment)) continue;

    const candidateLists = movableGuestLists.filter(
      (guests) =>
        guests !== loneGuestList &&
        assignment.getGuestCount(getListTable(guests)) - guests.length !== 1 &&
        assignment.canAssignGuests(guests, table),
    );
    const smallestList = minBy(candidateLists, (guests) => guests.length);
    if (smallestList) assignment.assignGuests(smallestList, table);
  }
}

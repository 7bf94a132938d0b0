import { minBy, sum, sumBy } from 'es-toolkit';

import { getDistance } from '@/lib/geometry/primitives';
import type { Table } from '@/types/seatingPlan';

import type { GuestGroup } from './guestGroups';
import type { TableAssignment } from './TableAssignment';

/** A split leaves nobody at a table without another member of their group. */
const MIN_PART_SIZE = 2;
/** The number of tables tried as the centre of a cluster. */
const MAX_CENTER_COUNT = 12;

/** Returns the shortest prefix of `tables` with `guestCount` free seats, or all of them. */
function takeCoveringTables(
  tables: Table[],
  guestCount: number,
  assignment: TableAssignment,
): Table[] {
  let freeCount = 0;
  for (const [index, table] of tables.entries()) {
    freeCount += assignment.getFreeCount(table);
    if (freeCount >= guestCount) return tables.slice(0, index + 1);
  }
  return tables;
}

/** Returns the fewest `candidates`, which are sorted largest first, that are nearest to `center`. */
function findCluster(
  center: Table,
  candidates: Table[],
  guestCount: number,
  assignment: TableAssignment,
): Table[] {
  const cluster: Table[] = [];
  let remainingTables = candidates;
  let remainingCount = guestCount;
  while (remainingCount > 0 && remainingTables.length > 0) {
    // The next table must be able to replace the smallest table of a minimal cover.
    const freeCounts = takeCoveringTables(remainingTables, remainingCount, assignment).map(
      (table) => assignment.getFreeCount(table),
    );
    const surplusCount = Math.max(0, sum(freeCounts) - remainingCount);
    const minFreeCount = Math.min(...freeCounts) - surplusCount;
    const nearestTable = minBy(
      remainingTables.filter((table) => assignment.getFreeCount(table) >= minFreeCount),
      (table) => getDistance(center, table),
    )!;
    cluster.push(nearestTable);
    remainingTables = remainingTables.filter((table) => table !== nearestTable);
    remainingCount -= assignment.getFreeCount(nearestTable);
  }
  return cluster;
}

/** Assigns as many whole units, which are sorted largest first, as fit at `table`, and returns the others. */
function fillTable(
  group: GuestGroup,
  table: Table,
  assignment: TableAssignment,
  isLastTable: boolean,
): GuestGroup {
  let freeCount = assignment.getFreeCount(table);
  const wouldLeaveOneGuest = !isLastTable && group.flat().length === freeCount + 1;
  if (wouldLeaveOneGuest && freeCount > Math.max(MIN_PART_SIZE, group[0]?.length ?? 0))
    freeCount -= 1;

  const remainingUnits: GuestGroup = [];
  for (const unit of group) {
    if (unit.length <= freeCount) {
      assignment.assignGuests(unit, table);
      freeCount -= unit.length;
    } else {
      remainingUnits.push(unit);
    }
  }
  return remainingUnits;
}

/** Returns the tables that can take a part of `group`, with the most free seats first. */
export function findCandidateTables(group: GuestGroup, assignment: TableAssignment): Table[] {
  const guests = group.flat();
  const blockedTables = assignment.getBlockedTables(guests);
  const minFreeCount = Math.min(MIN_PART_SIZE, guests.length);
  return assignment.openTables
    .filter((table) => assignment.getFreeCount(table) >= minFreeCount && !blockedTables.has(table))
    .sort((first, second) => assignment.getFreeCount(second) - assignment.getFreeCount(first));
}

/** Assigns as much of `group` as fits to the fewest tables, near `anchor` or else near each other. */
export function splitGroup(group: GuestGroup, assignment: TableAssignment, anchor?: Table): void {
  const guestCount = group.flat().length;
  const candidates = guestCount > 0 ? findCandidateTables(group, assignment) : [];
  if (candidates.length === 0) return;

  const centers = anchor ? [anchor] : candidates.slice(0, MAX_CENTER_COUNT);
  const cluster = minBy(
    centers.map((center) => findCluster(center, candidates, guestCount, assignment)),
    (tables) => sumBy(tables, (table) => getDistance(tables[0]!, table)),
  )!;

  const maxFreeCount = Math.max(...cluster.map((table) => assignment.getFreeCount(table)));
  let remainingUnits = group
    .flatMap((unit) => (unit.length > maxFreeCount ? unit.map((guest) => [guest]) : [unit]))
    .sort((first, second) => second.length - first.length);
  for (const table of cluster) {
    remainingUnits = fillTable(remainingUnits, table, assignment, table === cluster.at(-1));
  }

  // Units larger than the remaining free seats of each table need a further table.
  if (remainingUnits.flat().length < guestCount) splitGroup(remainingUnits, assignment, cluster[0]);
}

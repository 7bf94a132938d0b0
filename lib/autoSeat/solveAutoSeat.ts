import { difference, maxBy, partition, sumBy } from 'es-toolkit';

import { groupGuestsByParty } from '@/lib/guests/parties';
import { getFreeSeatIndexes, getSeatingCounts, needsSeat } from '@/lib/seating/queries';
import type { Guest, Seat, SeatingPlan, Table } from '@/types/seatingPlan';

import { chooseAdjacentSeats } from './chooseAdjacentSeats';
import { buildGuestGroups, type GuestGroup, indexConflicts } from './guestGroups';
import { packGroups } from './packGroups';
import { createRandomIndexSource } from './random';
import { resolveLoneGuests } from './resolveLoneGuests';
import { findCandidateTables, splitGroup } from './splitGroup';
import { TableAssignment } from './TableAssignment';

export type SeatByGuestId = Map<string, Seat>;

/** Yields the number of guests still without a table, often enough to be paused within a frame. */
type AutoSeatSolver = Generator<number, SeatByGuestId>;

function groupByTable(guests: Guest[], assignment: TableAssignment): [Table, Guest[]][] {
  const guestsByTable = new Map<Table, Guest[]>();
  for (const guest of guests) {
    const table = assignment.getTable(guest);
    if (table) guestsByTable.set(table, [...(guestsByTable.get(table) ?? []), guest]);
  }
  return [...guestsByTable];
}

/** Returns the table that holds the most of `guests`. */
function findAnchor(guests: Guest[], assignment: TableAssignment): Table | undefined {
  return maxBy(groupByTable(guests, assignment), ([, members]) => members.length)?.[0];
}

function getUnassignedUnits(group: GuestGroup, assignment: TableAssignment): GuestGroup {
  return group
    .map((unit) => unit.filter((guest) => !assignment.getTable(guest)))
    .filter((unit) => unit.length > 0);
}

/** Assigns the rest of each unit, then of the whole group, to its seated members' table if it fits. */
function joinSeatedMembers(group: GuestGroup, assignment: TableAssignment): void {
  for (const members of [...group, group.flat()]) {
    const anchor = findAnchor(members, assignment);
    const guests = members.filter((guest) => !assignment.getTable(guest));
    if (anchor && assignment.canAssignGuests(guests, anchor))
      assignment.assignGuests(guests, anchor);
  }
}

/** Chooses seats at the assigned tables. Groups with a seated member, then larger ones, go first. */
function chooseSeats(
  seatingPlan: SeatingPlan,
  groups: GuestGroup[],
  assignment: TableAssignment,
): SeatByGuestId {
  const parts = groups
    .flatMap((group) => groupByTable(group.flat(), assignment))
    .map(([table, members]) => ({
      table,
      guests: groupGuestsByParty(members.filter(needsSeat)).flatMap((party) => party.guests),
      anchorSeatIndexes: members.flatMap((guest) => guest.seatIndex ?? []),
    }))
    .filter(({ guests }) => guests.length > 0)
    .sort(
      (first, second) =>
        second.anchorSeatIndexes.length - first.anchorSeatIndexes.length ||
        second.guests.length - first.guests.length,
    );

  const seatByGuestId: SeatByGuestId = new Map();
  const freeSeatIndexesByTable = new Map<Table, number[]>();
  for (const { table, guests, anchorSeatIndexes } of parts) {
    const freeSeatIndexes =
      freeSeatIndexesByTable.get(table) ?? getFreeSeatIndexes(seatingPlan, table);
    const seatIndexes = chooseAdjacentSeats(
      table,
      freeSeatIndexes,
      guests.length,
      anchorSeatIndexes,
    );
    guests.forEach((guest, index) =>
      seatByGuestId.set(guest.id, { tableId: table.id, seatIndex: seatIndexes[index]! }),
    );
    freeSeatIndexesByTable.set(table, difference(freeSeatIndexes, seatIndexes));
  }
  return seatByGuestId;
}

/**
 * Finds seats for the unseated guests. It never moves a seated guest, uses a reserved table or
 * breaks a `differentTable` constraint. The same plan and `seed` give the same result.
 */
export function* solveAutoSeat(seatingPlan: SeatingPlan, seed: number): AutoSeatSolver {
  const { unseatedCount } = getSeatingCounts(seatingPlan);
  const conflictsByGuest = indexConflicts(seatingPlan);
  const assignment = new TableAssignment(seatingPlan, conflictsByGuest);
  const groups = buildGuestGroups(seatingPlan, conflictsByGuest).filter((group) =>
    group.flat().some(needsSeat),
  );
  const [unseatedGroups, partlySeatedGroups] = partition(groups, (group) =>
    group.flat().every(needsSeat),
  );
  yield unseatedCount;

  for (const group of partlySeatedGroups) joinSeatedMembers(group, assignment);

  const maxFreeCount = Math.max(
    0,
    ...assignment.openTables.map((table) => assignment.getFreeCount(table)),
  );
  const [oversizedGroups, wholeGroups] = partition(
    unseatedGroups,
    (group) => group.flat().length > maxFreeCount,
  );
  for (const group of [...partlySeatedGroups, ...oversizedGroups]) {
    splitGroup(
      getUnassignedUnits(group, assignment),
      assignment,
      findAnchor(group.flat(), assignment),
    );
    yield unseatedCount;
  }

  yield* packGroups(
    wholeGroups.map((group) => group.flat()),
    assignment,
    createRandomIndexSource(seed),
  );

  const [packedGroups, unpackedGroups] = partition(
    wholeGroups,
    (group) => getUnassignedUnits(group, assignment).length === 0,
  );
  for (const group of unpackedGroups) {
    const freeCount = sumBy(findCandidateTables(group, assignment), (table) =>
      assignment.getFreeCount(table),
    );
    if (freeCount >= group.flat().length) splitGroup(group, assignment);
  }

  resolveLoneGuests(
    packedGroups.map((group) => group.flat()),
    assignment,
  );
  return chooseSeats(seatingPlan, groups, assignment);
}

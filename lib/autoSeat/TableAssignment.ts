import { getSeatedGuests, getSortedTables } from '@/lib/seating/queries';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

const NO_GUESTS: readonly Guest[] = [];

/** The solver's working state: each guest's table, starting from the guests already seated. */
export class TableAssignment {
  /** The tables that auto-seat may fill, in natural order. */
  readonly openTables: readonly Table[];

  private readonly tableByGuest = new Map<Guest, Table>();
  private readonly guestCountByTable = new Map<Table, number>();

  constructor(
    seatingPlan: SeatingPlan,
    private readonly conflictsByGuest: ReadonlyMap<Guest, readonly Guest[]>,
  ) {
    const tables = getSortedTables(seatingPlan);
    this.openTables = tables.filter((table) => !table.isReserved);
    for (const table of tables) this.assignGuests(getSeatedGuests(seatingPlan, table), table);
  }

  getTable(guest: Guest): Table | undefined {
    return this.tableByGuest.get(guest);
  }

  getGuestCount(table: Table): number {
    return this.guestCountByTable.get(table) ?? 0;
  }

  /** Returns 0 for a reserved table. */
  getFreeCount(table: Table): number {
    return table.isReserved ? 0 : table.seatCount - this.getGuestCount(table);
  }

  /** Returns the guests whom a `differentTable` constraint separates from any of `guests`. */
  getConflictingGuests(guests: readonly Guest[]): Guest[] {
    return guests.flatMap((guest) => this.conflictsByGuest.get(guest) ?? NO_GUESTS);
  }

  /** Returns the tables that hold a guest who conflicts with any of `guests`. */
  getBlockedTables(guests: readonly Guest[]): Set<Table> {
    return new Set(
      this.getConflictingGuests(guests).flatMap((guest) => this.getTable(guest) ?? []),
    );
  }

  canAssignGuests(guests: readonly Guest[], table: Table): boolean {
    return guests.length <= this.getFreeCount(table) && !this.getBlockedTables(guests).has(table);
  }

  /** Assigns `guests` to `table`, removing them from any previous table. */
  assignGuests(guests: readonly Guest[], table: Table): void {
    for (const guest of guests) {
      const previousTable = this.getTable(guest);
      if (previousTable)
        this.guestCountByTable.set(previousTable, this.getGuestCount(previousTable) - 1);
      this.tableByGuest.set(guest, table);
    }
    this.guestCountByTable.set(table, this.getGuestCount(table) + guests.length);
  }
}

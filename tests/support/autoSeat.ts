import { mapValues, range, uniq } from 'es-toolkit';

import { runSolver } from '@/lib/autoSeat/runSolver';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

import { buildGuest } from './builders';

/** Returns `seatingPlan` with the solver's unfiltered result applied. */
export async function solvePlan(seatingPlan: SeatingPlan, seed = 1): Promise<SeatingPlan> {
  const seatByGuestId = await runSolver(seatingPlan, seed);
  return {
    ...seatingPlan,
    guests: mapValues(seatingPlan.guests, (guest) => ({
      ...guest,
      ...seatByGuestId?.get(guest.id),
    })),
  };
}

export function buildParty(party: string, size: number): Guest[] {
  return range(size).map(() => buildGuest({ party }));
}

/** Returns the distinct table ids that `guests` have in `seatingPlan`. */
export function getTableIds(seatingPlan: SeatingPlan, guests: Guest[]): (string | null)[] {
  return uniq(guests.map((guest) => seatingPlan.guests[guest.id]!.tableId));
}

import { delay } from 'es-toolkit';

import type { SeatingPlan } from '@/types/seatingPlan';

import { type SeatByGuestId, solveAutoSeat } from './solveAutoSeat';

interface SolverOptions {
  signal?: AbortSignal;
  /** Receives the number of guests still without a table. */
  onProgress?: (remainingCount: number) => void;
}

const TIME_SLICE_MS = 12;

/** Runs the solver in time slices, so that the UI stays responsive. Resolves to null if aborted. */
export async function runSolver(
  seatingPlan: SeatingPlan,
  seed: number,
  { signal, onProgress }: SolverOptions = {},
): Promise<SeatByGuestId | null> {
  const solver = solveAutoSeat(seatingPlan, seed);
  let deadline = Date.now() + TIME_SLICE_MS;
  while (!signal?.aborted) {
    const step = solver.next();
    if (step.done) return step.value;
    if (Date.now() >= deadline) {
      onProgress?.(step.value);
      await delay(0);
      deadline = Date.now() + TIME_SLICE_MS;
    }
  }
  return null;
}

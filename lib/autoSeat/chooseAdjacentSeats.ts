import { minBy } from 'es-toolkit';

import { hasSingleSeatRow } from '@/lib/tables/seatRow';
import type { Table } from '@/types/seatingPlan';

/** Returns the length of the shortest arc of `table` that contains all `seatIndexes`. */
function measureSpan(table: Table, seatIndexes: number[]): number {
  const sorted = [...seatIndexes].sort((first, second) => first - second);
  let span = sorted.at(-1)! - sorted[0]!;
  if (hasSingleSeatRow(table)) return span;
  for (let index = 1; index < sorted.length; index += 1) {
    span = Math.min(span, table.seatCount - (sorted[index]! - sorted[index - 1]!));
  }
  return span;
}

/**
 * Returns `count` of the ascending `freeSeatIndexes` that are closest to each other and to
 * `anchorSeatIndexes`. Ties go to the choice with the fewest free neighbours, which keeps the
 * remaining free seats contiguous.
 */
export function chooseAdjacentSeats(
  table: Table,
  freeSeatIndexes: number[],
  count: number,
  anchorSeatIndexes: number[],
): number[] {
  const isFree = (seatIndex: number): boolean =>
    freeSeatIndexes.includes(
      hasSingleSeatRow(table) ? seatIndex : (seatIndex + table.seatCount) % table.seatCount,
    );
  const cyclicSeatIndexes = [...freeSeatIndexes, ...freeSeatIndexes];
  const windows = freeSeatIndexes.map((_, start) => cyclicSeatIndexes.slice(start, start + count));
  return minBy(windows, (window) => {
    const freeNeighbourCount = Number(isFree(window[0]! - 1)) + Number(isFree(window.at(-1)! + 1));
    return measureSpan(table, [...window, ...anchorSeatIndexes]) + freeNeighbourCount / 3;
  })!;
}

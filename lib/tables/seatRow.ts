import type { Table } from '@/types/seatingPlan';

/** Returns whether the seats form one row, whose first and last seats are not adjacent. */
export function hasSingleSeatRow({ shape, isOneSided }: Table): boolean {
  return shape === 'rectangle' && isOneSided;
}

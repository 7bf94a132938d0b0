import { range, sumBy } from 'es-toolkit';

import { getSeatingCounts } from '@/lib/seating/queries';
import { formatCount, formatNumber } from '@/lib/text/formatText';
import { type AddTablesValues, MAX_FIRST_NUMBER, MAX_NEW_TABLE_COUNT } from '@/schemas/table';
import type { SeatingPlan } from '@/types/seatingPlan';

import { getDefaultTableStyle, type NewTable } from './tableEdits';
import { createLabelSequence, getNextTableNumber } from './tableNumbers';

const DEFAULT_TABLE_COUNT = 5;

/** Returns the number by which the guests who have not declined exceed the seats. */
export function getMissingSeatCount(seatingPlan: SeatingPlan): number {
  const { guestCount, declinedCount, seatCount } = getSeatingCounts(seatingPlan);
  return Math.max(0, guestCount - declinedCount - seatCount);
}

/** Returns the count of tables that provides `requiredSeatCount` seats, or a default for 0. */
export function suggestTableCount(requiredSeatCount: number, seatsPerTable: number): number {
  if (requiredSeatCount === 0) return DEFAULT_TABLE_COUNT;
  return Math.min(Math.ceil(requiredSeatCount / seatsPerTable), MAX_NEW_TABLE_COUNT);
}

export function getInitialBulkValues(
  seatingPlan: SeatingPlan,
  requiredSeatCount: number,
): AddTablesValues {
  const style = getDefaultTableStyle(seatingPlan);
  return {
    ...style,
    tableCount: suggestTableCount(requiredSeatCount, style.seatCount),
    firstNumber: Math.min(getNextTableNumber(seatingPlan), MAX_FIRST_NUMBER),
  };
}

/** Returns `tableCount` tables numbered from `firstNumber`, skipping numbers that are in use. */
export function listBulkTables(
  { tables }: SeatingPlan,
  { tableCount, firstNumber, ...style }: AddTablesValues,
): Required<NewTable>[] {
  const usedLabels = Object.values(tables).map(({ label }) => label);
  const getNextLabel = createLabelSequence(usedLabels, firstNumber);
  return range(tableCount).map(() => ({ ...style, label: getNextLabel() }));
}

/** Returns "Tables 1–5 · 40 seats", followed by any shortfall from `requiredSeatCount`. */
export function formatBulkSummary(
  newTables: readonly Required<NewTable>[],
  requiredSeatCount: number,
): string {
  const labels = newTables.map(({ label }) => label);
  const names = labels.length === 1 ? `Table ${labels[0]}` : `Tables ${labels[0]}–${labels.at(-1)}`;
  const seatCount = sumBy(newTables, (table) => table.seatCount);
  const summary = `${names} · ${formatCount(seatCount, 'seat')}`;
  if (seatCount >= requiredSeatCount) return summary;
  return `${summary} · ${formatNumber(requiredSeatCount - seatCount)} more needed`;
}

import { clamp, range, sumBy } from 'es-toolkit';

import { getSeatingCounts } from '@/lib/seating/queries';
import { formatCount } from '@/lib/text/formatText';
import { type AddTablesValues, MAX_FIRST_NUMBER, MAX_NEW_TABLE_COUNT } from '@/schemas/table';
import type { SeatingPlan } from '@/types/seatingPlan';

import { getDefaultTableStyle, type NewTable } from './tableEdits';
import { createLabelSequence, getNextTableNumber } from './tableNumbers';

const DEFAULT_TABLE_COUNT = 5;

/** Without `initialCount`, the table count covers the guests for whom the plan has no seat. */
export function getInitialBulkValues(
  seatingPlan: SeatingPlan,
  initialCount?: number,
): AddTablesValues {
  const style = getDefaultTableStyle(seatingPlan);
  const { guestCount, declinedCount, seatCount } = getSeatingCounts(seatingPlan);
  const missingSeatCount = guestCount - declinedCount - seatCount;
  const suggestedCount =
    missingSeatCount > 0 ? Math.ceil(missingSeatCount / style.seatCount) : DEFAULT_TABLE_COUNT;
  return {
    ...style,
    tableCount: clamp(initialCount ?? suggestedCount, 1, MAX_NEW_TABLE_COUNT),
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

/** Returns "Tables 1–5 · 40 seats". */
export function formatBulkSummary(newTables: readonly Required<NewTable>[]): string {
  const labels = newTables.map(({ label }) => label);
  const names = labels.length === 1 ? `Table ${labels[0]}` : `Tables ${labels[0]}–${labels.at(-1)}`;
  return `${names} · ${formatCount(
    sumBy(newTables, (table) => table.seatCount),
    'seat',
  )}`;
}

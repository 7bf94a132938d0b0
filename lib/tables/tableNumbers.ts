import { sortBy } from 'es-toolkit';

import { foldText } from '@/lib/text/compareText';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

/** Tables whose centres are within this vertical distance of a row's first table share the row. */
const ROW_TOLERANCE = 100;

/** Returns the integer value of `label`, or null when it is a name. */
export function parseTableNumber(label: string): number | null {
  return /^\d{1,9}$/.test(label) ? Number(label) : null;
}

export function getNextTableNumber({ tables }: SeatingPlan): number {
  return Math.max(0, ...Object.values(tables).map((table) => table.number ?? 0)) + 1;
}

/** Returns a function that yields ascending labels from `firstNumber`, skipping `usedLabels`. */
export function createLabelSequence(usedLabels: string[], firstNumber: number): () => string {
  const usedNumbers = new Set(usedLabels.map(Number));
  let number = firstNumber - 1;
  return () => {
    do number += 1;
    while (usedNumbers.has(number));
    return String(number);
  };
}

/** Returns `tables` in rows from top to bottom, each row from left to right. */
export function sortInReadingOrder(tables: Table[]): Table[] {
  let rowY = -Infinity;
  const entries = sortBy(tables, ['y']).map((table) => {
    if (table.y - rowY > ROW_TOLERANCE) rowY = table.y;
    return { table, rowY, x: table.x };
  });
  return sortBy(entries, ['rowY', 'x']).map(({ table }) => table);
}

/** Returns whether another table has the label of `table`, ignoring case and accents. */
export function hasDuplicateLabel({ tables }: SeatingPlan, table: Table): boolean {
  const foldedLabel = foldText(table.label.trim());
  return Object.values(tables).some(
    ({ id, label }) => id !== table.id && foldText(label) === foldedLabel,
  );
}

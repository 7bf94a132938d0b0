import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { applyChange } from '@/lib/changes/applyChange';
import {
  arrangeSeats,
  getSeatRequests,
  type SeatArrangement,
  type SeatRequests,
} from '@/lib/tables/seatArrangement';
import { updateTable } from '@/lib/tables/tableEdits';
import { type TableDetails, tableDetailsSchema } from '@/schemas/table';
import type { Change } from '@/types/change';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

export interface TableDraft extends SeatArrangement {
  form: UseFormReturn<TableDetails>;
  /** The table with the form's current values. */
  table: Table;
  seatRequests: SeatRequests;
  hasUnsavedChanges: boolean;
  /** Adds the seat moves that `buildChange` returns for the draft's plan to the draft. */
  moveGuests: (buildChange: (draftPlan: SeatingPlan) => Change) => void;
  resetDraft: (savedDetails: TableDetails) => void;
}

/** Holds the unsaved edits to `table`. Fields and guests that were not edited follow the plan. */
export function useTableDraft(seatingPlan: SeatingPlan, table: Table): TableDraft {
  const form = useForm<TableDetails>({
    resolver: zodResolver(tableDetailsSchema),
    values: pick(table, tableDetailsSchema.keyof().options),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const draftTable = { ...table, ...useWatch({ control: form.control }) };
  const { seatCount } = draftTable;
  const [seatRequests, setSeatRequests] = useState<SeatRequests>({});
  const draftChange = updateTable(seatingPlan, table.id, { seatCount }, seatRequests);
  const unsavedMoves = getSeatRequests(draftChange);

  function moveGuests(buildChange: (draftPlan: SeatingPlan) => Change): void {
    const newMoves = getSeatRequests(buildChange(applyChange(seatingPlan, draftChange)));
    // Overflow guests get no request, so they return to the table when a seat becomes available.
    const relocations = Object.entries(unsavedMoves).filter(([, seatIndex]) => seatIndex !== null);
    setSeatRequests({ ...seatRequests, ...Object.fromEntries(relocations), ...newMoves });
  }

  function resetDraft(savedDetails: TableDetails): void {
    form.reset(savedDetails, { keepDirtyValues: false });
    setSeatRequests({});
  }

  return {
    ...arrangeSeats(seatingPlan, table, seatCount, seatRequests),
    form,
    table: draftTable,
    seatRequests,
    hasUnsavedChanges: Object.keys({ ...form.formState.dirtyFields, ...unsavedMoves }).length > 0,
    moveGuests,
    resetDraft,
  };
}

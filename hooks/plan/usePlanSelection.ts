import { difference, union } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { SeatingPlan } from '@/types/seatingPlan';

export interface PlanSelection {
  /** In order of selection, without guests who were deleted since. */
  guestIds: readonly string[];
  /** When true, a tap on a guest toggles them. Otherwise it is the destination of a move. */
  isMultiSelect: boolean;
  /** Replaces the selection and leaves multi-select. */
  selectGuests: (guestIds: readonly string[]) => void;
  /** Enters multi-select. */
  addGuests: (guestIds: readonly string[]) => void;
  removeGuests: (guestIds: readonly string[]) => void;
  clearSelection: () => void;
}

const EMPTY_SELECTION: Pick<PlanSelection, 'guestIds' | 'isMultiSelect'> = {
  guestIds: [],
  isMultiSelect: false,
};

/** The selection is empty while `isEnabled` is false. */
export function usePlanSelection(guests: SeatingPlan['guests'], isEnabled: boolean): PlanSelection {
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const guestIds = useMemo(
    () => selection.guestIds.filter((guestId) => isEnabled && guestId in guests),
    [guests, isEnabled, selection.guestIds],
  );
  return {
    guestIds,
    isMultiSelect: selection.isMultiSelect && guestIds.length > 0,
    selectGuests: (selectedIds) => setSelection({ guestIds: selectedIds, isMultiSelect: false }),
    addGuests: (addedIds) =>
      setSelection({ guestIds: union(guestIds, addedIds), isMultiSelect: true }),
    removeGuests: (removedIds) =>
      setSelection({ ...selection, guestIds: difference(guestIds, removedIds) }),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}

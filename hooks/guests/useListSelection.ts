import { useIsFocused } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import { useBackButton } from '@/hooks/useBackButton';
import { getSortedGuests } from '@/lib/seating/queries';
import type { SeatingPlan } from '@/types/seatingPlan';

export interface ListSelection {
  isSelecting: boolean;
  /** The selected guests who still exist, in selection order. */
  selectedIds: ReadonlySet<string>;
  /** Starts selection mode if needed. */
  setSelectedIds: (guestIds: string[]) => void;
  /** Starts selection mode if needed. */
  toggleGuest: (guestId: string) => void;
  endSelection: () => void;
}

/** The guest list's multi-select state. It survives searches and filters; Android's back ends it. */
export function useListSelection(seatingPlan: SeatingPlan, canEdit: boolean): ListSelection {
  const [guestIds, setGuestIds] = useState<string[] | null>(null);
  const isSelecting = guestIds !== null && canEdit && getSortedGuests(seatingPlan).length > 0;
  const selectedIds = useMemo(
    () => new Set(guestIds?.filter((id) => id in seatingPlan.guests)),
    [guestIds, seatingPlan.guests],
  );
  const toggleGuest = useCallback(
    (guestId: string) => setGuestIds((currentIds) => xor(currentIds ?? [], [guestId])),
    [],
  );
  const endSelection = useCallback(() => setGuestIds(null), []);
  useBackButton(useIsFocused() && isSelecting, endSelection);
  return { isSelecting, selectedIds, setSelectedIds: setGuestIds, toggleGuest, endSelection };
}

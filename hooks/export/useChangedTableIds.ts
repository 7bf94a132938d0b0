import { useMemo } from 'react';

import { useEventPreferences } from '@/hooks/useEventPreferences';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { getChangedTableIds } from '@/lib/dayOf/changedTables';

import { useLastExport } from './useLastExport';

const NO_TABLE_IDS: ReadonlySet<string> = new Set();

/** Returns the tables to mark as changed: none outside day-of mode or before the first export. */
export function useChangedTableIds(eventId: string): ReadonlySet<string> {
  const seatingPlan = useSeatingPlan(eventId);
  const { isDayOfMode } = useEventPreferences(eventId);
  const lastExport = useLastExport(eventId, isDayOfMode);
  return useMemo(
    () =>
      lastExport
        ? getChangedTableIds(seatingPlan, lastExport.exportedPlan, lastExport.exportedAt)
        : NO_TABLE_IDS,
    [lastExport, seatingPlan],
  );
}

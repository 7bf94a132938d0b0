import { partition } from 'es-toolkit';

import { formatGuestName } from '@/lib/seating/names';
import { getGuestsByIds, isSeated } from '@/lib/seating/queries';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

function formatPair(first: Guest, second: Guest): string {
  return `${formatGuestName(first)} and ${formatGuestName(second)}`;
}

/** Maps the id of each table where seating `guestIds` would break a constraint to a warning. */
export function getMoveWarnings(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
): Map<string, string> {
  const movingIds = new Set(guestIds);
  const tableIds = Object.keys(seatingPlan.tables);
  const warningByTableId = new Map<string, string>();

  function addWarning(targetTableIds: string[], warning: string): void {
    for (const tableId of targetTableIds) warningByTableId.set(tableId, warning);
  }

  for (const constraint of Object.values(seatingPlan.constraints)) {
    const [[movingGuest, secondMovingGuest], others] = partition(
      getGuestsByIds(seatingPlan, constraint.guestIds),
      (guest) => movingIds.has(guest.id),
    );
    if (!movingGuest) continue;
    for (const other of others.filter(isSeated)) {
      if (constraint.type === 'sameTable') {
        addWarning(
          tableIds.filter((tableId) => tableId !== other.tableId),
          `${formatPair(movingGuest, other)} should sit together`,
        );
      } else {
        addWarning([other.tableId], `${formatPair(movingGuest, other)} should sit apart`);
      }
    }
    if (secondMovingGuest && constraint.type === 'differentTable') {
      addWarning(tableIds, `${formatPair(movingGuest, secondMovingGuest)} should sit apart`);
    }
  }
  return warningByTableId;
}

import { useMemo } from 'react';

import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import type { GuestEmphasis } from '@/lib/canvas/tableView';
import { needsSeat } from '@/lib/seating/queries';

import type { PlanState } from './usePlanState';

/** Derives which guests the canvas marks from the selection, search, tag and auto-seat preview. */
export function useGuestEmphasis(
  { eventId, activeTag, focusedGuestId, autoSeat, selection }: PlanState,
  movingGuestIds: readonly string[],
): GuestEmphasis {
  const { guests, guestTags } = useSeatingPlan(eventId);
  const isPreviewing = autoSeat.previewPlan !== null;

  const taggedIds = useMemo(() => {
    if (!activeTag) return null;
    const matches = Object.values(guestTags).filter(({ tagId }) => tagId === activeTag.id);
    return new Set(matches.map(({ guestId }) => guestId));
  }, [activeTag, guestTags]);

  const previewedIds = useMemo(() => {
    if (!isPreviewing) return null;
    const unseatedGuests = Object.values(guests).filter(needsSeat);
    return new Set(unseatedGuests.map(({ id }) => id));
  }, [guests, isPreviewing]);

  return useMemo(
    () => ({
      selectedIds: new Set([...selection.guestIds, ...movingGuestIds]),
      highlightedIds: taggedIds ?? new Set(focusedGuestId === null ? [] : [focusedGuestId]),
      undimmedIds: taggedIds ?? previewedIds,
      movingIds: new Set(movingGuestIds),
    }),
    [focusedGuestId, movingGuestIds, previewedIds, selection.guestIds, taggedIds],
  );
}

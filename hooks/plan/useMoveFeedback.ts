import { useMemo } from 'react';

import { type DropPreview, previewDrop } from '@/lib/canvas/dropPreview';
import { getMoveWarnings } from '@/lib/constraints/moveWarnings';

import type { ActiveGuestDrag } from './useGuestDrag';
import type { PlanState } from './usePlanState';

export interface MoveFeedback {
  /** The guests being dragged, or else the selected guests. */
  movingGuestIds: readonly string[];
  /** The constraint that a move to each table violates. Null while `movingGuestIds` is empty. */
  warningByTableId: ReadonlyMap<string, string> | null;
  /** Null unless a drag is over a table. */
  preview: DropPreview | null;
  targetWarning: string | null;
}

export function useMoveFeedback(
  { seatingPlan, selection }: PlanState,
  activeDrag: ActiveGuestDrag | null,
): MoveFeedback {
  const movingGuestIds = activeDrag?.guestIds ?? selection.guestIds;
  const warningByTableId = useMemo(
    () => (movingGuestIds.length > 0 ? getMoveWarnings(seatingPlan, movingGuestIds) : null),
    [movingGuestIds, seatingPlan],
  );
  const preview = activeDrag && previewDrop(seatingPlan, activeDrag.guestIds, activeDrag.target);
  const targetWarning = (preview && warningByTableId?.get(preview.table.id)) ?? null;
  return { movingGuestIds, warningByTableId, preview, targetWarning };
}

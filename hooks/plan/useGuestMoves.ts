import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSeatMoves } from '@/hooks/useSeatMoves';
import { useServices } from '@/hooks/useServices';
import { type DropPreview, previewDrop } from '@/lib/canvas/dropPreview';
import type { DropTarget } from '@/lib/canvas/hitTesting';
import { convertToPlanPoint } from '@/lib/canvas/viewport';
import type { Point } from '@/lib/geometry/primitives';
import { formatGuestSelection, formatTableName } from '@/lib/seating/names';

import { readViewport } from './canvasValues';
import type { PlanState } from './usePlanState';

export interface CompletedDrop extends Pick<DropPreview, 'table' | 'assignments'> {
  /** Distinguishes consecutive drops. */
  sequenceNumber: number;
  /** The plan point from which the guests are animated into their seats. */
  origin: Point;
}

export interface GuestMoves {
  /** `screenPoint` is the release point of a drag. A completed move deselects `guestIds`. */
  moveGuests: (guestIds: readonly string[], target: DropTarget, screenPoint?: Point) => void;
  latestDrop: CompletedDrop | null;
}

export function useGuestMoves({
  eventId,
  seatingPlan,
  selection,
  viewport,
}: PlanState): GuestMoves {
  const { haptics } = useServices();
  const { moveToSeat, moveToTable, unseatGuests } = useSeatMoves(eventId);
  const [latestDrop, setLatestDrop] = useState<CompletedDrop | null>(null);

  /** Returns whether any guest moved. */
  function submitMove(guestIds: readonly string[], target: DropTarget): boolean {
    const [guestId] = guestIds;
    if (guestId === undefined || target.type === 'floor') return false;
    if (target.type === 'unseatZone') return unseatGuests(guestIds);
    if (target.type === 'table') return moveToTable(guestIds, target.tableId);

    return moveToSeat(guestId, target);
  }

  function moveGuests(guestIds: readonly string[], target: DropTarget, screenPoint?: Point): void {
    const preview = previewDrop(seatingPlan, guestIds, target);
    if (!submitMove(guestIds, target)) return;
    haptics.playEffect('drop');
    selection.removeGuests(guestIds);
    if (!preview) return;

    const { table, assignments, hasOverflow } = preview;
    const origin = screenPoint
      ? convertToPlanPoint(readViewport(viewport.canvas), screenPoint)
      : { x: table.x, y: table.y };
    const sequenceNumber = (latestDrop?.sequenceNumber ?? 0) + 1;
    setLatestDrop({ sequenceNumber, table, assignments, origin });
    // The toast of a partial move is announced instead.
    if (hasOverflow) return;
    const guestNames = formatGuestSelection(assignments.map(({ guest }) => guest));
    AccessibilityInfo.announceForAccessibility(`${guestNames} seated at ${formatTableName(table)}`);
  }

  return { moveGuests, latestDrop };
}

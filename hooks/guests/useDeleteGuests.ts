import { useConfirmation } from '@/hooks/useConfirmation';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { deleteGuests } from '@/lib/guests/guestEdits';
import { formatGuestSelection } from '@/lib/seating/names';
import { getGuestsByIds } from '@/lib/seating/queries';

/** Returns a function that asks, deletes `guestIds`, and resolves to whether they were deleted. */
export function useDeleteGuests(
  eventId: string,
): (guestIds: readonly string[]) => Promise<boolean> {
  const { getSeatingPlan } = usePlanEditor(eventId);
  const requestConfirmation = useConfirmation();
  const submitWithUndo = useUndoableChange(eventId);

  return async (guestIds) => {
    const selectionName = formatGuestSelection(getGuestsByIds(getSeatingPlan(), guestIds));
    const isConfirmed = await requestConfirmation({
      title: `Delete ${selectionName}?`,
      message:
        'They’ll be taken off the list and the plan. If they just can’t come, mark them as declined instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      submitWithUndo(deleteGuests(getSeatingPlan(), guestIds), `${selectionName} deleted`)
    );
  };
}

import { addConstraint } from '@/lib/constraints/constraintEdits';
import type { ConstraintType } from '@/types/seatingPlan';

import { usePlanEditor } from './usePlanEditor';
import { useToast } from './useToast';
import { useUndoableChange } from './useUndoableChange';

/** Returns a function that adds a constraint and reports the result in a toast. */
export function useAddConstraint(
  eventId: string,
): (type: ConstraintType, guestIds: readonly string[]) => void {
  const { getSeatingPlan, createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const showToast = useToast();
  return (type, guestIds) => {
    const change = addConstraint(getSeatingPlan(), { type, guestIds: [...guestIds] }, createId);
    if (change.operations.length === 0) showToast('You already have that rule.');
    else submitWithUndo(change, 'Seating rule added');
  };
}

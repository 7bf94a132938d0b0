import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useToast } from '@/hooks/useToast';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { renumberTables } from '@/lib/tables/tableEdits';
import { formatCount } from '@/lib/text/formatText';

/** Returns a function that renumbers the tables in reading order and reports the result. */
export function useRenumberTables(eventId: string): () => void {
  const { getSeatingPlan } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const showToast = useToast();
  return () => {
    const change = renumberTables(getSeatingPlan());
    const tableCount = change.operations.length;
    if (tableCount === 0) showToast('Your tables are already in order.');
    else submitWithUndo(change, `${formatCount(tableCount, 'table')} renumbered`);
  };
}

import { useConfirmation } from '@/hooks/useConfirmation';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { formatGuestSelection, formatTableName } from '@/lib/seating/names';
import { getSeatedGuests } from '@/lib/seating/queries';
import { clearTable, swapTableGuests, type TableSwap } from '@/lib/seating/seatMoves';
import { deleteTable, duplicateTable, updateTable } from '@/lib/tables/tableEdits';
import { formatOverflowMessage } from '@/lib/tables/tableMessages';
import { getNextTableNumber } from '@/lib/tables/tableNumbers';
import { formatCount } from '@/lib/text/formatText';
import { tableDetailsSchema } from '@/schemas/table';
import type { Guest, Table } from '@/types/seatingPlan';

import type { TableDraft } from './useTableDraft';

export interface TableActionOptions {
  eventId: string;
  table: Table;
  /** Called after an action completes. */
  onClose: () => void;
  /** Receives the id of a duplicate. */
  onAdded?: (tableIds: string[]) => void;
}

/** Every action except `confirmDeletion` saves the draft first. */
interface TableActions {
  saveAndClose: () => Promise<void>;
  addDuplicate: () => Promise<void>;
  clearGuests: () => Promise<void>;
  swapGuests: (otherTableId: string) => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

export function useTableActions(
  { eventId, table, onClose, onAdded }: TableActionOptions,
  draft: TableDraft,
): TableActions {
  const { submitChange, getSeatingPlan, createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const requestConfirmation = useConfirmation();
  const draftName = formatTableName({ label: draft.table.label.trim() });

  async function confirmOverflow(overflowGuests: Guest[], confirmLabel: string): Promise<boolean> {
    if (overflowGuests.length === 0) return true;
    return requestConfirmation({
      title: `Unseat ${formatCount(overflowGuests.length, 'guest')}?`,
      message: `There aren’t enough seats for everyone. ${formatOverflowMessage(overflowGuests)}`,
      confirmLabel,
    });
  }

  async function saveDraft(): Promise<boolean> {
    if (!draft.hasUnsavedChanges) return true;
    if (!(await draft.form.trigger(undefined, { shouldFocus: true }))) return false;
    if (!(await confirmOverflow(draft.overflowGuests, 'Unseat and save'))) return false;
    const details = tableDetailsSchema.parse(draft.form.getValues());
    const change = updateTable(getSeatingPlan(), table.id, details, draft.seatRequests);
    if (!submitChange(change)) return false;
    draft.resetDraft(details);
    return true;
  }

  async function saveAndClose(): Promise<void> {
    if (await saveDraft()) onClose();
  }

  async function addDuplicate(): Promise<void> {
    if (!(await saveDraft())) return;
    const seatingPlan = getSeatingPlan();
    const change = duplicateTable(seatingPlan, table.id, createId);
    if (!submitWithUndo(change, `Table ${getNextTableNumber(seatingPlan)} added`)) return;
    onClose();
    onAdded?.(change.operations.map(({ id }) => id));
  }

  async function clearGuests(): Promise<void> {
    if (!(await saveDraft())) return;
    if (submitWithUndo(clearTable(getSeatingPlan(), table.id), `${draftName} cleared`)) onClose();
  }

  async function swapGuests(otherTableId: string): Promise<void> {
    const otherTable = getSeatingPlan().tables[otherTableId];
    if (!otherTable || !(await saveDraft())) return;
    const getSwap = (): TableSwap => swapTableGuests(getSeatingPlan(), table.id, otherTable.id);
    if (!(await confirmOverflow(getSwap().overflowGuests, 'Unseat and swap'))) return;
    const message = `Swapped the guests of ${draftName} and ${formatTableName(otherTable)}`;
    // The swap is computed again, because the plan can change while the dialog is open.
    if (submitWithUndo(getSwap().change, message)) onClose();
  }

  async function confirmDeletion(): Promise<void> {
    const tableName = formatTableName(table);
    const seatedGuests = getSeatedGuests(getSeatingPlan(), table);
    const isConfirmed = await requestConfirmation({
      title: `Delete ${tableName}?`,
      message:
        seatedGuests.length > 0
          ? `${formatGuestSelection(seatedGuests)} will go back to unseated and stay on your list.`
          : 'Nobody is sitting here.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    submitWithUndo(deleteTable(getSeatingPlan(), table.id), `${tableName} deleted`);
  }

  return { saveAndClose, addDuplicate, clearGuests, swapGuests, confirmDeletion };
}

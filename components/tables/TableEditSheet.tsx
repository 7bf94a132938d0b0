import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { type TableActionOptions, useTableActions } from '@/hooks/tables/useTableActions';
import { useTableDraft } from '@/hooks/tables/useTableDraft';
import { formatTableName } from '@/lib/seating/names';
import { assignSeat, shiftGuests, unseatGuests } from '@/lib/seating/seatMoves';
import { formatOccupancy } from '@/lib/tables/tableMessages';
import type { SeatingPlan } from '@/types/seatingPlan';

import { OccupantPickerSheet } from './OccupantPickerSheet';
import { type CloseUpActions, TableCloseUp } from './TableCloseUp';
import { TableFields } from './TableFields';
import { TableListSheet } from './TableListSheet';

interface TableEditSheetProps extends TableActionOptions {
  seatingPlan: SeatingPlan;
}

/** Edits a table and the order of its guests, and saves both as one Change. */
export function TableEditSheet({ seatingPlan, ...options }: TableEditSheetProps): ReactElement {
  const { eventId, table, onClose } = options;
  const draft = useTableDraft(seatingPlan, table);
  const actions = useTableActions(options, draft);
  const [pickerSeatIndex, setPickerSeatIndex] = useState<number | null>(null);
  const [isSwapping, setIsSwapping] = useState(false);

  const closeUpActions: CloseUpActions = {
    moveGuest: (guestId, seatIndex) =>
      draft.moveGuests((plan) => assignSeat(plan, guestId, { tableId: table.id, seatIndex })),
    unseatGuest: (guestId) => draft.moveGuests((plan) => unseatGuests(plan, [guestId])),
    shiftGuests: (offset) => draft.moveGuests((plan) => shiftGuests(plan, table.id, offset)),
    chooseGuest: setPickerSeatIndex,
  };

  // Another member can remove the seat while its picker is open.
  if (pickerSeatIndex !== null && pickerSeatIndex >= draft.table.seatCount)
    setPickerSeatIndex(null);

  if (pickerSeatIndex !== null) {
    return (
      <OccupantPickerSheet
        eventId={eventId}
        table={table}
        seatIndex={pickerSeatIndex}
        excludedGuests={draft.occupants}
        onSelect={(guestId) => closeUpActions.moveGuest(guestId, pickerSeatIndex)}
        onClose={() => setPickerSeatIndex(null)}
      />
    );
  }

  if (isSwapping) {
    return (
      <TableListSheet
        seatingPlan={seatingPlan}
        title="Swap guests with…"
        subtitle={`They trade places with ${formatTableName(table)}`}
        excludedTableId={table.id}
        onSelect={actions.swapGuests}
        onClose={() => setIsSwapping(false)}
      />
    );
  }

  return (
    <Sheet
      title={formatTableName(table)}
      subtitle={formatOccupancy(draft.occupants)}
      hasUnsavedChanges={draft.hasUnsavedChanges}
      actions={
        <IconButton
          icon="trash-2"
          label="Delete table"
          color="error"
          onPress={actions.confirmDeletion}
        />
      }
      footer={<Button label="Save" onPress={actions.saveAndClose} />}
      onClose={onClose}
    >
      <TableCloseUp
        seatingPlan={seatingPlan}
        table={draft.table}
        occupants={draft.occupants}
        actions={closeUpActions}
      />
      <TableFields seatingPlan={seatingPlan} draft={draft} />
      <ListGroup>
        <ListRow
          title="Duplicate"
          subtitle="Add an empty table like this one"
          icon="copy"
          trailing={null}
          onPress={actions.addDuplicate}
        />
        <ListRow
          title="Swap guests"
          subtitle="Trade places with another table"
          icon="repeat"
          isDisabled={Object.keys(seatingPlan.tables).length < 2}
          onPress={() => setIsSwapping(true)}
        />
        <ListRow
          title="Clear table"
          subtitle="Unseat everyone here"
          icon="user-minus"
          trailing={null}
          isDisabled={!draft.occupants.some(Boolean)}
          onPress={actions.clearGuests}
        />
      </ListGroup>
    </Sheet>
  );
}

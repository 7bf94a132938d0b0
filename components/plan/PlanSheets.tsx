import type { ReactElement } from 'react';

import { AddConstraintSheet } from '@/components/constraints/AddConstraintSheet';
import { AddFloorObjectSheet } from '@/components/floorObjects/AddFloorObjectSheet';
import { FloorObjectSheet } from '@/components/floorObjects/FloorObjectSheet';
import { GuestCardSheet } from '@/components/guests/GuestCardSheet';
import { GuestPickerSheet } from '@/components/guests/GuestPickerSheet';
import { TablePickerSheet } from '@/components/guests/TablePickerSheet';
import { AddTablesSheet } from '@/components/tables/AddTablesSheet';
import { DeletedItemSheet } from '@/components/tables/DeletedItemSheet';
import { OccupantPickerSheet } from '@/components/tables/OccupantPickerSheet';
import { TableListSheet } from '@/components/tables/TableListSheet';
import { TableSheet } from '@/components/tables/TableSheet';
import { BulkTagSheet } from '@/components/tags/BulkTagSheet';
import type { PlanActions } from '@/hooks/plan/usePlanActions';
import type { PlanSheet, PlanState } from '@/hooks/plan/usePlanState';

import { PlanMenuSheet } from './PlanMenuSheet';
import { SelectionMenuSheet } from './SelectionMenuSheet';
import { TagHighlightSheet } from './TagHighlightSheet';

interface PlanSheetsProps {
  sheet: PlanSheet;
  state: PlanState;
  actions: PlanActions;
}

/** The sheets that only a member who can edit sees. */
function EditorSheets({ sheet, state, actions }: PlanSheetsProps): ReactElement | null {
  const { eventId, seatingPlan } = state;
  const { guestIds, clearSelection } = state.selection;
  const onClose = (): void => state.setSheet(null);
  const sheetProps = { eventId, onClose };

  switch (sheet.type) {
    case 'addTables':
      return (
        <AddTablesSheet
          {...sheetProps}
          requiredSeatCount={sheet.requiredSeatCount}
          onAdded={(tableIds) => {
            actions.showAddedItems(tableIds);
            if (state.autoSeat.isActive) state.autoSeat.startAutoSeat();
          }}
        />
      );
    case 'addFloorObject':
      return (
        <AddFloorObjectSheet
          {...sheetProps}
          center={sheet.center}
          onAdded={actions.showAddedItems}
        />
      );
    case 'floorObject':
      return <FloorObjectSheet {...sheetProps} floorObjectId={sheet.floorObjectId} />;
    case 'freeSeat': {
      const table = seatingPlan.tables[sheet.seat.tableId];
      const target = { type: 'seat', ...sheet.seat, guestId: null } as const;
      if (!table) return <DeletedItemSheet onClose={onClose} />;
      return (
        <OccupantPickerSheet
          {...sheetProps}
          table={table}
          seatIndex={target.seatIndex}
          onSelect={(guestId) => actions.moveGuests([guestId], target)}
        />
      );
    }
    case 'selectionMenu':
      return <SelectionMenuSheet state={state} onClose={onClose} />;
    case 'moveSelection':
      return <TablePickerSheet {...sheetProps} guestIds={guestIds} onMoved={clearSelection} />;
    case 'tagSelection':
      return <BulkTagSheet {...sheetProps} guestIds={guestIds} />;
    case 'addConstraint':
      return <AddConstraintSheet {...sheetProps} guestIds={guestIds} onAdded={clearSelection} />;
    default:
      return null;
  }
}

/** Mounts the one sheet that is open above the Plan. */
export function PlanSheets({ sheet, state, actions }: PlanSheetsProps): ReactElement | null {
  const onClose = (): void => state.setSheet(null);
  const sheetProps = { eventId: state.eventId, onClose };

  switch (sheet.type) {
    case 'menu':
      return <PlanMenuSheet state={state} onClose={onClose} />;
    case 'table':
      return (
        <TableSheet {...sheetProps} tableId={sheet.tableId} onAdded={actions.showAddedItems} />
      );
    case 'guest':
      return <GuestCardSheet {...sheetProps} guestId={sheet.guestId} />;
    case 'findGuest':
      return <GuestPickerSheet {...sheetProps} title="Find a guest" onSelect={actions.showGuest} />;
    case 'findTable':
      return (
        <TableListSheet
          title="Go to a table"
          seatingPlan={state.seatingPlan}
          onSelect={actions.showTable}
          onClose={onClose}
        />
      );
    case 'highlightTag':
      return <TagHighlightSheet state={state} onClose={onClose} />;
    default:
      return state.canEdit ? <EditorSheets sheet={sheet} state={state} actions={actions} /> : null;
  }
}

import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { TableActionOptions } from '@/hooks/tables/useTableActions';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { formatTableName } from '@/lib/seating/names';
import { getSeatOccupants } from '@/lib/seating/queries';
import { formatOccupancy } from '@/lib/tables/tableMessages';

import { DeletedItemSheet } from './DeletedItemSheet';
import { TableCloseUp } from './TableCloseUp';
import { TableEditSheet } from './TableEditSheet';

interface TableSheetProps extends Omit<TableActionOptions, 'table'> {
  tableId: string;
}

/** Table Edit for an editor, and the close-up alone for a viewer. */
export function TableSheet({ tableId, ...options }: TableSheetProps): ReactElement {
  const { eventId, onClose } = options;
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const table = seatingPlan.tables[tableId];
  if (!table) return <DeletedItemSheet onClose={onClose} />;
  if (canEdit)
    return <TableEditSheet key={tableId} {...options} seatingPlan={seatingPlan} table={table} />;

  const occupants = getSeatOccupants(seatingPlan, table);
  return (
    <Sheet
      title={formatTableName(table)}
      subtitle={`${formatOccupancy(occupants)}${table.isReserved ? ' · Reserved' : ''}`}
      onClose={onClose}
    >
      <TableCloseUp seatingPlan={seatingPlan} table={table} occupants={occupants} />
    </Sheet>
  );
}

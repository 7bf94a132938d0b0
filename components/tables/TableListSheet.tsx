import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatTableName } from '@/lib/seating/names';
import { getSeatOccupants, getSortedTables } from '@/lib/seating/queries';
import { formatOccupancy, formatSeatedNames } from '@/lib/tables/tableMessages';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

import { TableList } from './TableList';

interface TableListSheetProps {
  seatingPlan: SeatingPlan;
  title: string;
  subtitle?: string;
  excludedTableId?: string;
  /** Called after `onClose`. */
  onSelect: (tableId: string) => void;
  onClose: () => void;
}

/** A searchable list from which one table is chosen. */
export function TableListSheet({
  seatingPlan,
  title,
  subtitle,
  excludedTableId,
  onSelect,
  onClose,
}: TableListSheetProps): ReactElement {
  function renderTable(table: Table): ReactElement {
    const occupants = getSeatOccupants(seatingPlan, table);
    const guests = occupants.filter((guest) => guest !== null);
    return (
      <ListRow
        title={formatTableName(table)}
        subtitle={formatSeatedNames(guests)}
        aria-label={`${formatTableName(table)}, ${formatOccupancy(occupants)}`}
        trailing={<Badge label={`${guests.length}/${table.seatCount}`} />}
        onPress={() => {
          onClose();
          onSelect(table.id);
        }}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} height="full" onClose={onClose}>
      <TableList
        seatingPlan={seatingPlan}
        tables={getSortedTables(seatingPlan).filter(({ id }) => id !== excludedTableId)}
        renderRow={renderTable}
      />
    </Sheet>
  );
}

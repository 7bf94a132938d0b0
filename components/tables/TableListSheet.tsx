import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/theme';
import { searchTables } from '@/lib/guests/searchGuests';
import { formatTableName } from '@/lib/seating/names';
import { getSeatOccupants } from '@/lib/seating/queries';
import { formatOccupancy, formatSeatedNames } from '@/lib/tables/tableMessages';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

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
  const [query, setQuery] = useState('');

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
      <SearchField
        label="Search tables"
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
      />
      <CardList
        items={searchTables(seatingPlan, query).filter(({ id }) => id !== excludedTableId)}
        scrollResetKey={query}
        renderRow={renderTable}
        emptyState={
          <EmptyState icon="search" title="No tables match" message="Try its name or number." />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 12 },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/guests/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/theme';
import { formatOccupancy } from '@/lib/canvas/planStatus';
import { searchTables } from '@/lib/guests/searchGuests';
import { formatTableName } from '@/lib/seating/names';
import { getSeatOccupants } from '@/lib/seating/queries';
import type { SeatingPlan } from '@/types/seatingPlan';

interface FindTableSheetProps {
  seatingPlan: SeatingPlan;
  onSelect: (tableId: string) => void;
  onClose: () => void;
}

/** Lists every table, so that one outside the viewport can be reached without a gesture. */
export function FindTableSheet({
  seatingPlan,
  onSelect,
  onClose,
}: FindTableSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Sheet title="Go to a table" height="full" onClose={onClose}>
      <SearchField
        label="Search tables"
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
      />
      <CardList
        items={searchTables(seatingPlan, query)}
        scrollResetKey={query}
        renderRow={(table) => (
          <ListRow
            title={formatTableName(table)}
            subtitle={formatOccupancy(getSeatOccupants(seatingPlan, table))}
            onPress={() => {
              onClose();
              onSelect(table.id);
            }}
          />
        )}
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

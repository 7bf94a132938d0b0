import { intersection } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER } from '@/constants/theme';
import { searchTables } from '@/lib/guests/searchGuests';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

interface TableListProps {
  seatingPlan: SeatingPlan;
  /** The tables that can be listed, in their order while the search is empty. */
  tables: readonly Table[];
  renderRow: (table: Table) => ReactElement;
  isSearchable?: boolean;
  /** Shown when `tables` is empty. */
  emptyState?: ReactElement;
}

/** A searchable list of tables, for a full-height Sheet. */
export function TableList({
  seatingPlan,
  tables,
  renderRow,
  isSearchable = true,
  emptyState,
}: TableListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      {isSearchable && (
        <SearchField
          label="Search tables"
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      )}
      <CardList
        items={query ? intersection(searchTables(seatingPlan, query), tables) : tables}
        scrollResetKey={query}
        renderRow={renderRow}
        emptyState={
          query ? (
            <EmptyState icon="search" title="No tables match" message="Try its name or number." />
          ) : (
            emptyState
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 12 },
});

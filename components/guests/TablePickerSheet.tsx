import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddTablesSheet } from '@/components/tables/AddTablesSheet';
import { TableList } from '@/components/tables/TableList';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/theme';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useSeatMoves } from '@/hooks/useSeatMoves';
import { getMoveWarnings } from '@/lib/constraints/moveWarnings';
import { countRequiredSeats, sortDestinationTables } from '@/lib/seating/destinationTables';
import { formatGuestSelection, formatTableName } from '@/lib/seating/names';
import {
  getGuestsByIds,
  getSeatedGuests,
  getSeatingCounts,
  getSeatOccupants,
  isSeated,
  needsSeat,
} from '@/lib/seating/queries';
import type { Table } from '@/types/seatingPlan';

import { SeatList } from './SeatList';
import { TableOptionRow } from './TableOptionRow';

interface TablePickerSheetProps {
  eventId: string;
  guestIds: readonly string[];
  onClose: () => void;
  /** Called after `onClose` when any guest moved. */
  onMoved?: () => void;
}

const MIN_SEARCHABLE_TABLE_COUNT = 9;

/** "Move to…": chooses a table for `guestIds` or, for one guest, an exact seat. */
export function TablePickerSheet({
  eventId,
  guestIds,
  onClose,
  onMoved,
}: TablePickerSheetProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const { moveToSeat, moveToTable } = useSeatMoves(eventId, { shouldAnnounce: true });
  const [openTableId, setOpenTableId] = useState<string | null>(null);
  const [isAddingTables, setIsAddingTables] = useState(false);
  const guests = getGuestsByIds(seatingPlan, guestIds).filter(
    (guest) => guest.rsvpStatus !== 'declined',
  );
  const warningByTableId = getMoveWarnings(seatingPlan, guestIds);
  const singleGuest = guests.length === 1 ? guests[0] : undefined;
  const openTable = openTableId === null ? undefined : seatingPlan.tables[openTableId];

  function finishMove(hasMoved: boolean): void {
    if (!hasMoved) return;
    onClose();
    onMoved?.();
  }

  function renderTable(table: Table): ReactElement {
    const seatedGuests = getSeatedGuests(seatingPlan, table);
    const requiredSeatCount = countRequiredSeats(guests, table);
    const openSeatList = singleGuest && (() => setOpenTableId(table.id));
    const needsExactSeat = requiredSeatCount === 0 || seatedGuests.length === table.seatCount;
    return (
      <TableOptionRow
        table={table}
        seatedGuests={seatedGuests}
        movingGuestCount={guests.length}
        requiredSeatCount={requiredSeatCount}
        warning={warningByTableId.get(table.id)}
        onChooseSeat={openSeatList}
        onPress={
          openSeatList && needsExactSeat
            ? openSeatList
            : () => finishMove(moveToTable(guestIds, table.id))
        }
      />
    );
  }

  if (isAddingTables) {
    return <AddTablesSheet eventId={eventId} onClose={() => setIsAddingTables(false)} />;
  }

  if (singleGuest && openTable) {
    return (
      <Sheet
        title={formatTableName(openTable)}
        subtitle={`Pick a seat for ${formatGuestSelection(guests)}`}
        height="full"
        actions={
          <Button
            label="All tables"
            variant="text"
            size="small"
            onPress={() => setOpenTableId(null)}
          />
        }
        onClose={onClose}
      >
        <SeatList
          movingGuest={singleGuest}
          occupants={getSeatOccupants(seatingPlan, openTable)}
          onSelect={(seatIndex) =>
            finishMove(moveToSeat(singleGuest.id, { tableId: openTable.id, seatIndex }))
          }
        />
      </Sheet>
    );
  }

  const tables = sortDestinationTables(seatingPlan, guests);
  const { seatCount, seatedCount } = getSeatingCounts(seatingPlan);
  const isEveryTableFull = seatCount > 0 && seatedCount === seatCount;
  const addTablesAction: ButtonProps = {
    label: 'Add tables',
    icon: 'plus',
    onPress: () => setIsAddingTables(true),
  };
  return (
    <Sheet
      title={guests.some(isSeated) ? 'Move to…' : 'Seat at…'}
      subtitle={formatGuestSelection(guests)}
      height="full"
      onClose={onClose}
    >
      {isEveryTableFull && guests.some(needsSeat) && (
        <View style={styles.notice}>
          <Notice title="Every table is full" action={addTablesAction} />
        </View>
      )}
      <TableList
        seatingPlan={seatingPlan}
        tables={tables}
        renderRow={renderTable}
        isSearchable={tables.length >= MIN_SEARCHABLE_TABLE_COUNT}
        emptyState={
          <EmptyState
            icon="grid"
            title="No tables yet"
            message="Add your tables first, then choose where everyone sits."
            action={addTablesAction}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: 12 },
});

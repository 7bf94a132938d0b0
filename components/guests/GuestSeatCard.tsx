import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipLayouts';
import { ListRow } from '@/components/ui/ListRow';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useSeatMoves } from '@/hooks/useSeatMoves';
import { formatSeatStatus } from '@/lib/seating/names';
import { getGuestTable } from '@/lib/seating/queries';
import type { Guest } from '@/types/seatingPlan';

import { TablePickerSheet } from './TablePickerSheet';

interface GuestSeatCardProps {
  eventId: string;
  guest: Guest;
  onShowOnPlan: () => void;
}

/** The seat of `guest` and its actions, which apply at once. */
export function GuestSeatCard({ eventId, guest, onShowOnPlan }: GuestSeatCardProps): ReactElement {
  const table = getGuestTable(useSeatingPlan(eventId), guest);
  const { unseatGuests } = useSeatMoves(eventId, { shouldAnnounce: true });
  const [isMoving, setIsMoving] = useState(false);
  const hasDeclined = guest.rsvpStatus === 'declined';

  return (
    <Card style={styles.card}>
      <ListRow
        icon="seat-outline"
        title={formatSeatStatus(guest, table)}
        subtitle={hasDeclined ? 'To seat them, change their RSVP and save.' : undefined}
        trailing={
          !hasDeclined && (
            <Chip icon="move" label={table ? 'Move' : 'Seat'} onPress={() => setIsMoving(true)} />
          )
        }
      />
      {table && (
        <View style={styles.actions}>
          <ChipGroup>
            <Chip icon="map-pin" label="Show on plan" onPress={onShowOnPlan} />
            <Chip icon="user-minus" label="Unseat" onPress={() => unseatGuests([guest.id])} />
          </ChipGroup>
        </View>
      )}
      {isMoving && (
        <TablePickerSheet
          eventId={eventId}
          guestIds={[guest.id]}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 8, padding: 0 },
  actions: { marginTop: -4, paddingHorizontal: 14, paddingBottom: 8 },
});

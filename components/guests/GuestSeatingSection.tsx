import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useSeatMoves } from '@/hooks/useSeatMoves';
import { isUnnamedPlusOne } from '@/lib/guests/nameKey';
import { formatSeatStatus } from '@/lib/seating/names';
import { getGuestTable } from '@/lib/seating/queries';
import type { Guest } from '@/types/seatingPlan';

import { TablePickerSheet } from './TablePickerSheet';

interface GuestSeatingSectionProps {
  eventId: string;
  guest: Guest;
  onShowOnPlan: () => void;
  onAddPlusOne: () => void;
}

/** The seat of `guest` and its actions, which apply at once. */
export function GuestSeatingSection({
  eventId,
  guest,
  onShowOnPlan,
  onAddPlusOne,
}: GuestSeatingSectionProps): ReactElement {
  const table = getGuestTable(useSeatingPlan(eventId), guest);
  const { unseatGuests } = useSeatMoves(eventId, { shouldAnnounce: true });
  const [isMoving, setIsMoving] = useState(false);
  const hasDeclined = guest.rsvpStatus === 'declined';

  return (
    <>
      <ListGroup title="Seat">
        <ListRow
          icon="seat-outline"
          title={formatSeatStatus(guest, table)}
          subtitle={hasDeclined ? 'Guests who declined don’t get a seat.' : undefined}
          trailing={
            !hasDeclined && (
              <Button
                label={table ? 'Move' : 'Seat'}
                variant="tonal"
                size="small"
                onPress={() => setIsMoving(true)}
              />
            )
          }
        />
        {table && <ListRow icon="map-pin" title="Show on plan" onPress={onShowOnPlan} />}
        {table && (
          <ListRow
            icon="user-minus"
            title="Unseat"
            trailing={null}
            onPress={() => unseatGuests([guest.id])}
          />
        )}
        {!hasDeclined && !isUnnamedPlusOne(guest) && (
          <ListRow icon="user-plus" title="Add a plus-one" onPress={onAddPlusOne} />
        )}
      </ListGroup>
      {isMoving && (
        <TablePickerSheet
          eventId={eventId}
          guestIds={[guest.id]}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}

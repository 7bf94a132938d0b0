import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CardList } from '@/components/ui/CardList';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { formatGuestName, formatInitials, formatSeatName } from '@/lib/seating/names';
import type { Guest } from '@/types/seatingPlan';

interface SeatListProps {
  movingGuest: Guest;
  /** The result of `getSeatOccupants`. */
  occupants: readonly (Guest | null)[];
  onSelect: (seatIndex: number) => void;
}

function formatSeatOutcome(movingGuest: Guest, occupant: Guest | null): string {
  if (!occupant) return 'Free';
  const name = formatGuestName(occupant);
  if (occupant.id === movingGuest.id) return name;
  return movingGuest.tableId === null ? `Take the seat of ${name}` : `Swap with ${name}`;
}

/** The seats of one table, each with what choosing it would do. */
export function SeatList({ movingGuest, occupants, onSelect }: SeatListProps): ReactElement {
  return (
    <CardList
      items={occupants.map((occupant, seatIndex) => ({ id: `${seatIndex}`, occupant, seatIndex }))}
      renderRow={({ occupant, seatIndex }) => {
        const isCurrentSeat = occupant?.id === movingGuest.id;
        return (
          <ListRow
            title={formatSeatName(seatIndex)}
            subtitle={formatSeatOutcome(movingGuest, occupant)}
            leading={
              occupant ? (
                <Avatar initials={formatInitials(occupant)} size={36} />
              ) : (
                <IconCircle icon="plus" tone="success" />
              )
            }
            trailing={isCurrentSeat ? <Badge label="Here now" /> : null}
            onPress={isCurrentSeat ? undefined : () => onSelect(seatIndex)}
          />
        );
      }}
    />
  );
}

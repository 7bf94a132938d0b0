import type { ReactElement } from 'react';

import { GuestPickerSheet } from '@/components/guests/GuestPickerSheet';
import { formatSeatName, formatTableName } from '@/lib/seating/names';
import type { Guest, Table } from '@/types/seatingPlan';

interface OccupantPickerSheetProps {
  eventId: string;
  table: Table;
  seatIndex: number;
  excludedGuests?: readonly (Guest | null)[];
  onSelect: (guestId: string) => void;
  onClose: () => void;
}

/** Chooses the guest for a free seat. */
export function OccupantPickerSheet({
  table,
  seatIndex,
  excludedGuests = [],
  ...pickerProps
}: OccupantPickerSheetProps): ReactElement {
  return (
    <GuestPickerSheet
      {...pickerProps}
      isUnseatedFirst
      title="Who sits here?"
      subtitle={`${formatTableName(table)}, ${formatSeatName(seatIndex)}`}
      filter={(guest) => guest.rsvpStatus !== 'declined' && !excludedGuests.includes(guest)}
    />
  );
}

import { buildChange, buildCreateOperation, getRecordFields } from '@/lib/changes/operations';
import { formatCount } from '@/lib/text/formatText';
import type { Change } from '@/types/change';
import type { Guest } from '@/types/seatingPlan';

import { buildGuest } from './builders';

/** Returns a change that creates `guestCount` guests with unique ids. */
export function buildAddGuestsChange(guestCount: number, overrides: Partial<Guest> = {}): Change {
  const guests = Array.from({ length: guestCount }, () => buildGuest(overrides));
  return buildChange(
    `Add ${formatCount(guestCount, 'guest')}`,
    guests.map((guest) =>
      buildCreateOperation('guests', guest.id, getRecordFields<'guests'>(guest)),
    ),
  );
}

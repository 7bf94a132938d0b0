/** Edits to guests. An id that is absent from the plan is skipped. */
import { minBy } from 'es-toolkit';

import { MAX_LENGTH, MIN_CONSTRAINT_GUEST_COUNT } from '@/constants/limits';
import {
  buildChange,
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
} from '@/lib/changes/operations';
import { formatGuestName, formatGuestSelection } from '@/lib/seating/names';
import { getFreeSeatIndexes, getGuestsByIds, getGuestTable } from '@/lib/seating/queries';
import { NO_SEAT } from '@/lib/seating/seatMoves';
import { hasSingleSeatRow } from '@/lib/tables/seatRow';
import { buildTaggingOperations } from '@/lib/tags/tagEdits';
import { truncateText } from '@/lib/text/formatText';
import type { Change, RecordOperation } from '@/types/change';
import type { Guest, RecordFields, RsvpStatus, Seat, SeatingPlan } from '@/types/seatingPlan';

import { formatPlusOneName } from './nameKey';

type GuestFields = RecordFields<'guests'>;

export type GuestDetails = Pick<Guest, 'firstName' | 'lastName' | 'party' | 'notes' | 'rsvpStatus'>;

interface NewGuest extends Partial<GuestDetails> {
  firstName: string;
  tagIds?: readonly string[];
}

export interface GuestUpdate extends Partial<GuestDetails> {
  addedTagIds?: readonly string[];
  removedTagIds?: readonly string[];
}

/** Returns the fields of an unseated, manually added guest, with `fields` applied. */
export function buildGuestFields(
  fields: Partial<GuestFields> & { firstName: string },
): GuestFields {
  return {
    lastName: null,
    party: null,
    notes: null,
    rsvpStatus: 'pending',
    source: 'manual',
    sourceRef: null,
    isCheckedIn: false,
    ...NO_SEAT,
    ...fields,
  };
}

/** Declining frees the seat and clears the check-in. */
function buildDetailsOperation(guest: Guest, details: Partial<GuestDetails>): RecordOperation {
  const fields =
    details.rsvpStatus === 'declined' ? { ...details, ...NO_SEAT, isCheckedIn: false } : details;
  return buildUpdateOperation('guests', guest, fields);
}

/** Creates an unseated guest with the id `guestId`. */
export function createGuest(
  seatingPlan: SeatingPlan,
  guestId: string,
  { tagIds = [], ...details }: NewGuest,
): Change {
  const fields = buildGuestFields(details);
  return buildChange(`Add ${formatGuestName(fields)}`, [
    buildCreateOperation('guests', guestId, fields),
    ...tagIds.flatMap((tagId) => buildTaggingOperations(seatingPlan, guestId, tagId, true)),
  ]);
}

export function updateGuest(
  seatingPlan: SeatingPlan,
  guestId: string,
  { addedTagIds = [], removedTagIds = [], ...details }: GuestUpdate,
): Change {
  const guest = seatingPlan.guests[guestId];
  if (!guest) return buildChange('Edit guest', []);
  return buildChange(`Edit ${formatGuestName(guest)}`, [
    buildDetailsOperation(guest, details),
    ...addedTagIds.flatMap((tagId) => buildTaggingOperations(seatingPlan, guestId, tagId, true)),
    ...removedTagIds.flatMap((tagId) => buildTaggingOperations(seatingPlan, guestId, tagId, false)),
  ]);
}

/** Deletes guests with their tags. A constraint that is left with one guest is deleted too. */
export function deleteGuests(seatingPlan: SeatingPlan, guestIds: readonly string[]): Change {
  const guests = getGuestsByIds(seatingPlan, guestIds);
  const deletedIds = new Set(guests.map((guest) => guest.id));
  const guestTagOperations = Object.values(seatingPlan.guestTags)
    .filter((guestTag) => deletedIds.has(guestTag.guestId))
    .map((guestTag) => buildDeleteOperation('guestTags', guestTag));
  const constraintOperations = Object.values(seatingPlan.constraints)
    .filter((constraint) => constraint.guestIds.some((id) => deletedIds.has(id)))
    .map((constraint) => {
      const remainingIds = constraint.guestIds.filter(
        (id) => id in seatingPlan.guests && !deletedIds.has(id),
      );
      return remainingIds.length < MIN_CONSTRAINT_GUEST_COUNT
        ? buildDeleteOperation('constraints', constraint)
        : buildUpdateOperation('constraints', constraint, { guestIds: remainingIds });
    });
  return buildChange(`Delete ${formatGuestSelection(guests)}`, [
    ...guestTagOperations,
    ...constraintOperations,
    ...guests.map((guest) => buildDeleteOperation('guests', guest)),
  ]);
}

export function setRsvpStatus(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
  rsvpStatus: RsvpStatus,
): Change {
  const guests = getGuestsByIds(seatingPlan, guestIds);
  return buildChange(
    `Mark ${formatGuestSelection(guests)} as ${rsvpStatus}`,
    guests.map((guest) => buildDetailsOperation(guest, { rsvpStatus })),
  );
}

/** Moves `guestIds` to `party`, or out of their parties when `party` is null. */
export function setParty(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
  party: string | null,
): Change {
  const guests = getGuestsByIds(seatingPlan, guestIds);
  return buildChange(
    `Change party of ${formatGuestSelection(guests)}`,
    guests.map((guest) => buildDetailsOperation(guest, { party })),
  );
}

/** A declined guest who checks in becomes attending. */
export function setCheckedIn(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
  isCheckedIn: boolean,
): Change {
  const guests = getGuestsByIds(seatingPlan, guestIds);
  return buildChange(
    `${isCheckedIn ? 'Check in' : 'Cancel check-in of'} ${formatGuestSelection(guests)}`,
    guests.map((guest) =>
      buildUpdateOperation('guests', guest, {
        isCheckedIn,
        rsvpStatus: isCheckedIn && guest.rsvpStatus === 'declined' ? 'attending' : guest.rsvpStatus,
      }),
    ),
  );
}

/** Returns the free seat at the table of `guest` that is closest to theirs, or null. */
function findNearestFreeSeat(seatingPlan: SeatingPlan, guest: Guest): Seat | null {
  const table = getGuestTable(seatingPlan, guest);
  const { seatIndex: guestSeatIndex } = guest;
  if (!table || guestSeatIndex === null) return null;
  const seatIndex = minBy(getFreeSeatIndexes(seatingPlan, table), (freeSeatIndex) => {
    const distance = Math.abs(freeSeatIndex - guestSeatIndex);
    return hasSingleSeatRow(table) ? distance : Math.min(distance, table.seatCount - distance);
  });
  return seatIndex === undefined ? null : { tableId: table.id, seatIndex };
}

/**
 * Creates "Guest of Ann" with the id `plusOneId`, in the party of `hostId` and in the nearest free
 * seat at their table. A host without a party gets one that is named after them.
 */
export function addPlusOne(seatingPlan: SeatingPlan, hostId: string, plusOneId: string): Change {
  const host = seatingPlan.guests[hostId];
  if (!host) return buildChange('Add a plus-one', []);
  const party = host.party ?? truncateText(formatGuestName(host), MAX_LENGTH.party);
  const fields = buildGuestFields({
    firstName: formatPlusOneName(host.firstName),
    lastName: host.lastName,
    party,
    rsvpStatus: host.rsvpStatus,
    ...findNearestFreeSeat(seatingPlan, host),
  });
  return buildChange(`Add a plus-one for ${formatGuestName(host)}`, [
    buildDetailsOperation(host, { party }),
    buildCreateOperation('guests', plusOneId, fields),
  ]);
}

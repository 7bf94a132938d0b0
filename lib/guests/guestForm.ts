import { difference, pickBy } from 'es-toolkit';

import { getGuestTags } from '@/lib/seating/queries';
import type { GuestFormInput, GuestFormOutput } from '@/schemas/guest';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

import type { GuestUpdate } from './guestEdits';
import { resolvePartyName } from './parties';

export const EMPTY_GUEST_INPUT: GuestFormInput = {
  firstName: '',
  lastName: '',
  party: '',
  notes: '',
  rsvpStatus: 'pending',
  tagIds: [],
  newTagName: '',
};

export function buildGuestInput(seatingPlan: SeatingPlan, guest: Guest): GuestFormInput {
  return {
    firstName: guest.firstName,
    lastName: guest.lastName ?? '',
    party: guest.party ?? '',
    notes: guest.notes ?? '',
    rsvpStatus: guest.rsvpStatus,
    tagIds: getGuestTags(seatingPlan, guest.id)
      .map((tag) => tag.id)
      .sort(),
    newTagName: '',
  };
}

/**
 * Returns only what the user changed since `initialInput`, so that saving keeps another member's
 * concurrent edits to the other fields.
 */
export function buildGuestUpdate(
  seatingPlan: SeatingPlan,
  initialInput: GuestFormInput,
  { tagIds, ...details }: Omit<GuestFormOutput, 'newTagName'>,
): GuestUpdate {
  const changedDetails = pickBy(details, (value, name) => (value ?? '') !== initialInput[name]);
  const { party } = changedDetails;
  return {
    ...changedDetails,
    ...(party && { party: resolvePartyName(seatingPlan, party, initialInput.party) }),
    addedTagIds: difference(tagIds, initialInput.tagIds),
    removedTagIds: difference(initialInput.tagIds, tagIds),
  };
}

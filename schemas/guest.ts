import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { buildTextSchema } from './text';

function convertBlankToNull(text: string): string | null {
  return text || null;
}

export const guestSchema = z.object({
  firstName: buildTextSchema(MAX_LENGTH.firstName).min(1, 'Enter a first name.'),
  lastName: buildTextSchema(MAX_LENGTH.lastName).transform(convertBlankToNull),
  party: buildTextSchema(MAX_LENGTH.party).transform(convertBlankToNull),
  notes: buildTextSchema(MAX_LENGTH.notes).transform(convertBlankToNull),
  rsvpStatus: z.enum(['pending', 'attending', 'declined']),
  tagIds: z.array(z.string()),
  /** A tag that was typed but not added yet; saving adds it. */
  newTagName: buildTextSchema(MAX_LENGTH.tagName),
});

export const partySchema = z.object({
  party: buildTextSchema(MAX_LENGTH.party).min(1, 'Enter a name for the party.'),
});

export type GuestFormInput = z.input<typeof guestSchema>;
export type GuestFormOutput = z.output<typeof guestSchema>;

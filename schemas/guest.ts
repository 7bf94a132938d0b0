import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { rsvpStatusSchema } from './records';
import { buildOptionalTextSchema, buildTextSchema } from './text';

export const guestSchema = z.object({
  firstName: buildTextSchema(MAX_LENGTH.firstName).min(1, 'Enter a first name.'),
  lastName: buildOptionalTextSchema(MAX_LENGTH.lastName),
  party: buildOptionalTextSchema(MAX_LENGTH.party),
  notes: buildOptionalTextSchema(MAX_LENGTH.notes),
  rsvpStatus: rsvpStatusSchema,
  tagIds: z.array(z.string()),
  /** A tag that was typed but not added yet; saving adds it. */
  newTagName: buildTextSchema(MAX_LENGTH.tagName),
});

export const partySchema = z.object({
  party: buildTextSchema(MAX_LENGTH.party).min(1, 'Enter a name for the party.'),
});

export type GuestFormInput = z.input<typeof guestSchema>;
export type GuestFormOutput = z.output<typeof guestSchema>;

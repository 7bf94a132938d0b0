import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { buildOptionalTextSchema, buildTextSchema } from './text';

export const eventDetailsSchema = z.object({
  name: buildTextSchema(MAX_LENGTH.eventName).min(1, 'Give your event a name.'),
  date: z.iso.date('Choose a date.').nullable(),
  venueNote: buildOptionalTextSchema(MAX_LENGTH.venueNote),
});

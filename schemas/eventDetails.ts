import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

export const eventDetailsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your event a name.')
    .max(MAX_LENGTH.eventName, `Use ${MAX_LENGTH.eventName} characters or fewer.`),
  date: z.iso.date('Choose a date.').nullable(),
  venueNote: z
    .string()
    .trim()
    .max(MAX_LENGTH.venueNote, `Use ${MAX_LENGTH.venueNote} characters or fewer.`)
    .transform((venueNote) => venueNote || null),
});

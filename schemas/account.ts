import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { emailSchema } from './callables';
import { buildTextSchema } from './text';

export const DELETION_CONFIRMATION_TEXT = 'DELETE';

export const signInSchema = z.object({ email: emailSchema });

export const displayNameSchema = z.object({
  displayName: buildTextSchema(MAX_LENGTH.displayName).min(1, 'Enter your name.'),
});

export const accountDeletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(
      z.literal(
        DELETION_CONFIRMATION_TEXT,
        `Enter the word ${DELETION_CONFIRMATION_TEXT} to continue.`,
      ),
    ),
});

import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { emailSchema } from './callables';

export const DELETION_CONFIRMATION_TEXT = 'DELETE';

export const signInSchema = z.object({ email: emailSchema });

export const displayNameSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .max(MAX_LENGTH.displayName, `Use ${MAX_LENGTH.displayName} characters or fewer.`),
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

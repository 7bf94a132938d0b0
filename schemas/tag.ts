import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

export const tagNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for the tag.')
    .max(MAX_LENGTH.tagName, `Use ${MAX_LENGTH.tagName} characters or fewer.`),
});

export const tagSchema = tagNameSchema.extend({ colour: z.string().regex(/^#[0-9a-f]{6}$/i) });

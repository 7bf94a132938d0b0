import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { buildTextSchema } from './text';

export const tagSchema = z.object({
  name: buildTextSchema(MAX_LENGTH.tagName).min(1, 'Enter a name for the tag.'),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
});

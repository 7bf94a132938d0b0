import { z } from 'zod';

/** Returns the schema of a trimmed form field of at most `maxLength` code units. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

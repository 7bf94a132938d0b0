import { z } from 'zod';

/** Returns the schema of a trimmed form field of at most `maxLength` code points. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Like `buildTextSchema`, and parses a blank field as null. */
export function buildOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return buildTextSchema(maxLength).transform((text) => text || null);
}

import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address like you@example.com.').max(254));

export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);

const eventInputSchema = z.object({ eventId: documentIdSchema });

/** The input of each callable Cloud Function, by function name. */
export const callableInputSchemas = {
  requestSignInCode: z.object({ email: emailSchema }),
  verifySignInCode: z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) }),
  ensureUserProfile: z.object({}),
  getServerTime: z.object({}),
  deleteEvent: eventInputSchema,
  restoreEvent: eventInputSchema,
  deleteAccount: z.object({ appleAuthorizationCode: z.string().max(2000).nullable() }),
};

export type CallableName = keyof typeof callableInputSchemas;

export type CallableInput<Name extends CallableName> = z.infer<(typeof callableInputSchemas)[Name]>;

export interface CallableResults {
  requestSignInCode: null;
  verifySignInCode: { customToken: string };
  ensureUserProfile: null;
  getServerTime: { serverTime: number };
  deleteEvent: null;
  restoreEvent: null;
  deleteAccount: null;
}

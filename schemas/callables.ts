import { z } from 'zod';

import { INVITE_TOKEN_LENGTH } from '@/constants/invites';
import { SIGN_IN_CODE_LENGTH } from '@/constants/signIn';
import type { InviteLookup, ReceivedInvite, SentInvite } from '@/types/invite';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an email address like you@example.com.').max(254));

const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);

export const inviteRoleSchema = z.enum(['collaborator', 'viewer']);

export const inviteTokenSchema = z.hex().length(INVITE_TOKEN_LENGTH);

const eventInputSchema = z.object({ eventId: documentIdSchema });
const memberInputSchema = eventInputSchema.extend({ userId: documentIdSchema });
const tokenInputSchema = z.object({ token: inviteTokenSchema });

/** The input of each callable Cloud Function, by function name. */
export const callableInputSchemas = {
  requestSignInCode: z.object({ email: emailSchema }),
  verifySignInCode: z.object({
    email: emailSchema,
    code: z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
  }),
  ensureUserProfile: z.object({}),
  getServerTime: z.object({}),
  deleteEvent: eventInputSchema,
  restoreEvent: eventInputSchema,
  deleteAccount: z.object({ appleAuthorizationCode: z.string().max(2000).nullable() }),
  sendInvite: eventInputSchema.extend({ email: emailSchema, role: inviteRoleSchema }),
  revokeInvite: eventInputSchema.extend({ inviteId: documentIdSchema }),
  previewInvite: tokenInputSchema,
  acceptInvite: tokenInputSchema,
  declineInvite: tokenInputSchema,
  listReceivedInvites: z.object({}),
  changeMemberRole: memberInputSchema.extend({ role: inviteRoleSchema }),
  removeMember: memberInputSchema,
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
  sendInvite: SentInvite;
  revokeInvite: null;
  previewInvite: InviteLookup;
  acceptInvite: InviteLookup;
  declineInvite: null;
  listReceivedInvites: ReceivedInvite[];
  changeMemberRole: null;
  removeMember: null;
}

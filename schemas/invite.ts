import { z } from 'zod';

import { callableInputSchemas, inviteTokenSchema } from './callables';

/** Also matches a link that is percent-encoded inside a mail provider's redirect URL. */
const TOKEN_PARAMETER_PATTERN = /(?:\?|%3f)token(?:=|%3d)(\w+)/;

/** Parses an invite link, a message that contains one, or a bare token into the token. */
export const inviteLinkSchema = z
  .string()
  .trim()
  .toLowerCase()
  .transform((text) => TOKEN_PARAMETER_PATTERN.exec(text)?.[1] ?? text)
  .refine(
    (token) => inviteTokenSchema.safeParse(token).success,
    'That isn’t a Sitwell invite link. Copy the whole link and try again.',
  );

export const pasteInviteFormSchema = z.object({ link: inviteLinkSchema });

export const sendInviteFormSchema = callableInputSchemas.sendInvite.omit({ eventId: true });

export type SendInviteFormValues = z.infer<typeof sendInviteFormSchema>;

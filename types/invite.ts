import type { MemberRole } from './event';

export type InviteRole = Exclude<MemberRole, 'owner'>;

type InviteStatus = 'pending' | 'accepted' | 'revoked' | 'expired';

/** An invite as the event's owner reads it. */
export interface Invite {
  id: string;
  email: string;
  role: InviteRole;
  /** The HTTPS link that contains the token. */
  url: string;
  /** Stays 'pending' after `expiresAt` until another invite replaces this one. */
  status: InviteStatus;
  expiresAt: number;
}

export interface SentInvite {
  url: string;
  /** False when the email failed; the link works regardless. */
  isEmailSent: boolean;
}

/** An invite that its token's holder can accept. */
export interface ReceivedInvite {
  token: string;
  role: InviteRole;
  expiresAt: number;
  inviterName: string;
  eventName: string;
  eventDate: string | null;
}

export type InviteRefusal = 'expired' | 'revoked' | 'used' | 'notFound';

/** What a token means for the caller. */
export type InviteLookup =
  | { state: 'valid'; invite: ReceivedInvite }
  | { state: 'member'; eventId: string; eventName: string; role: MemberRole }
  | { state: InviteRefusal };

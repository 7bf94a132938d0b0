import { INVITE_LIFETIME_DAYS } from '@/constants/invites';
import type { MemberRole } from '@/types/event';
import type { InviteRefusal, InviteRole } from '@/types/invite';

export const LABEL_BY_ROLE: Record<MemberRole, string> = {
  owner: 'Owner',
  collaborator: 'Collaborator',
  viewer: 'Viewer',
};

/** Completes "You can …" and "Can …". */
export const PERMISSIONS_BY_ROLE: Record<InviteRole, string> = {
  collaborator: 'edit tables, guests and seats, and export the plan',
  viewer: 'see and export the plan, but not change it',
};

export const INVITE_LINK_NOTE = `Whoever opens the link can join. It works once and expires after ${INVITE_LIFETIME_DAYS} days.`;

export const TEXT_BY_INVITE_REFUSAL: Record<InviteRefusal, { title: string; message: string }> = {
  expired: {
    title: 'This invite has expired',
    message: `Invites last ${INVITE_LIFETIME_DAYS} days. Ask the person who invited you to send a new one.`,
  },
  revoked: {
    title: 'This invite was cancelled',
    message: 'Look for a newer email, or ask the person who invited you to send a new invite.',
  },
  used: {
    title: 'This invite has been used',
    message:
      'Each invite works once. If you accepted it, sign in to Sitwell with the same account. If not, ask for a new one.',
  },
  notFound: {
    title: 'We can’t find this invite',
    message: 'The link may be incomplete, or the event may have been deleted.',
  },
};

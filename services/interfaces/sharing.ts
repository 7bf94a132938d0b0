import type { Membership } from '@/types/event';
import type { Invite, InviteLookup, InviteRole, ReceivedInvite, SentInvite } from '@/types/invite';

/** Reports each server-confirmed list until the returned function or `onError` is called. */
export type SubscribeToList<Item> = (
  eventId: string,
  onChange: (items: Item[]) => void,
  onError: (error: Error) => void,
) => () => void;

/** Members and invites. Every call needs a connection, and rejects with a ServiceError. */
export interface SharingService {
  subscribeToMembers: SubscribeToList<Membership>;
  /** For the owner only. Includes pending invites that are past `expiresAt`. */
  subscribeToPendingInvites: SubscribeToList<Invite>;
  /** Also resends: an address has at most one pending invite per event. */
  sendInvite(eventId: string, email: string, role: InviteRole): Promise<SentInvite>;
  revokeInvite(eventId: string, inviteId: string): Promise<unknown>;
  changeMemberRole(eventId: string, userId: string, role: InviteRole): Promise<unknown>;
  /** Leaves the event when `userId` is the signed-in user. */
  removeMember(eventId: string, userId: string): Promise<unknown>;
  listReceivedInvites(): Promise<ReceivedInvite[]>;
  previewInvite(token: string): Promise<InviteLookup>;
  /** Resolves to the state 'member' on success. */
  acceptInvite(token: string): Promise<InviteLookup>;
  declineInvite(token: string): Promise<unknown>;
}

import type { MemberRole, SeatingEvent } from '@/types/event';

type EventRoles = Pick<SeatingEvent, 'ownerId' | 'memberIds' | 'collaboratorIds'>;

/** Returns the role of `userId` in `event`, or null for a non-member. */
export function getMemberRole(event: EventRoles, userId: string): MemberRole | null {
  if (event.ownerId === userId) return 'owner';
  if (event.collaboratorIds.includes(userId)) return 'collaborator';
  return event.memberIds.includes(userId) ? 'viewer' : null;
}

export function canEditSeatingPlan(role: MemberRole | null): boolean {
  return role === 'owner' || role === 'collaborator';
}

import { canEditSeatingPlan } from '@/lib/roles';
import { selectEvent, selectRole } from '@/store/selectors/events';
import type { MemberRole, SeatingEvent } from '@/types/event';

import { useAppSelector } from './useStore';

interface EventAccess {
  /** Null once the event is deleted or the user is removed from it. */
  event: SeatingEvent | null;
  role: MemberRole | null;
  canEdit: boolean;
  isOwner: boolean;
}

export function useEvent(eventId: string): EventAccess {
  const event = useAppSelector((state) => selectEvent(state, eventId));
  const role = useAppSelector((state) => selectRole(state, eventId));
  return { event, role, canEdit: canEditSeatingPlan(role), isOwner: role === 'owner' };
}

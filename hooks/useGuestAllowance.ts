import { getGuestLimit } from '@/lib/limits';
import { getSeatingCounts } from '@/lib/seating/queries';
import { selectOwnerPlan } from '@/store/selectors/events';
import { selectSeatingPlan } from '@/store/selectors/plans';

import { useEvent } from './useEvent';
import { useAppSelector } from './useStore';

interface GuestAllowance {
  /** How many more guests the event can take. */
  remainingCount: number;
  /** Whether the free plan or the technical ceiling sets the limit. */
  limitKind: 'free' | 'ceiling';
  isOwner: boolean;
}

export function useGuestAllowance(eventId: string): GuestAllowance {
  const { isOwner } = useEvent(eventId);
  const ownerPlan = useAppSelector((state) => selectOwnerPlan(state, eventId));
  const guestCount = useAppSelector(
    (state) => getSeatingCounts(selectSeatingPlan(state, eventId)).guestCount,
  );
  return {
    remainingCount: Math.max(0, getGuestLimit(ownerPlan) - guestCount),
    limitKind: ownerPlan === 'pro' ? 'ceiling' : 'free',
    isOwner,
  };
}

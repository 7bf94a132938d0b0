import type { ReactElement } from 'react';

import { ShareOverview } from '@/components/sharing/ShareOverview';
import { useEvent } from '@/hooks/useEvent';
import { useSession } from '@/hooks/useSession';
import type { StackScreenProps } from '@/types/navigation';

export function ShareScreen({ route }: StackScreenProps<'Share'>): ReactElement | null {
  const { event, role } = useEvent(route.params.eventId);
  const { profile } = useSession();
  // SyncNotifier closes the screen when the user loses access.
  if (!event || !role || !profile) return null;
  const { id: userId, displayName, email } = profile;
  return (
    <ShareOverview
      event={event}
      ownMembership={{ userId, displayName, email, role, addedAt: event.createdAt }}
    />
  );
}

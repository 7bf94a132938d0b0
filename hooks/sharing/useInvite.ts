import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useEventList } from '@/hooks/useEventList';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useToast } from '@/hooks/useToast';
import type { InviteLookup } from '@/types/invite';

export interface InviteController {
  /** Null until the server responds. */
  lookup: InviteLookup | null;
  /** True once this screen's acceptance has succeeded. */
  hasJoined: boolean;
  /** True when the user is a member and the event has reached this device. */
  canOpenEvent: boolean;
  openPlan: () => void;
  loading: AsyncAction<[]>;
  acceptRequest: AsyncAction<[]>;
  declineRequest: AsyncAction<[]>;
}

/** Looks up `token` when online, and opens the Plan after the user accepts. */
export function useInvite(token: string): InviteController {
  const { sharing } = useServices();
  const { isOnline } = useSyncStatus();
  const { events } = useEventList();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [lookup, setLookup] = useState<InviteLookup | null>(null);
  const [hasJoined, setHasJoined] = useState(false);

  const showError = useErrorToast();
  const loading = useAsyncAction(async () => setLookup(await sharing.previewInvite(token)));
  const acceptRequest = useAsyncAction(async () => {
    const result = await sharing.acceptInvite(token);
    setLookup(result);
    setHasJoined(result.state === 'member');
  }, showError);
  const declineRequest = useAsyncAction(async () => {
    await sharing.declineInvite(token);
    showToast('Invite declined.');
    if (navigation.isFocused()) navigation.goBack();
  }, showError);

  const loadMissingLookup = useEffectEvent(() => {
    if (!lookup) void loading.runAction();
  });
  useEffect(() => {
    if (isOnline) loadMissingLookup();
  }, [isOnline]);

  const eventId = lookup?.state === 'member' ? lookup.eventId : null;
  const canOpenEvent = events.some(({ id }) => id === eventId);
  const openPlan = useCallback(() => {
    // A link can arrive above another event's screens, which must not stay in the stack.
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'Plan', params: { eventId } }],
    });
  }, [navigation, eventId]);
  useEffect(() => {
    if (hasJoined && canOpenEvent) openPlan();
  }, [hasJoined, canOpenEvent, openPlan]);

  return { lookup, hasJoined, canOpenEvent, openPlan, loading, acceptRequest, declineRequest };
}

import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { inviteLinkSchema } from '@/schemas/invite';

/** Stored because the system may end the app while the user fetches their sign-in code. */
const STORAGE_KEY = 'pendingInviteToken';

function reportStorageError(error: unknown): void {
  console.warn(`Accessing storage key ${STORAGE_KEY} failed`, error);
}

/** Opens the Invite screen for an incoming link, as soon as the user is signed in and named. */
export function InviteLinkListener(): null {
  const { links, storage } = useServices();
  const { userId, profile } = useSession();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const pendingTokenRef = useRef<string | null>(null);
  const canNavigate = userId !== null && Boolean(profile?.displayName);

  const openPendingInvite = useEffectEvent(() => {
    const token = pendingTokenRef.current;
    if (!token || !canNavigate) return;
    pendingTokenRef.current = null;
    navigation.navigate('Invite', { token });
    storage.multiRemove([STORAGE_KEY]).catch(reportStorageError);
  });

  const handleLink = useEffectEvent((url: string) => {
    const token = inviteLinkSchema.safeParse(url).data;
    if (!token) return;
    pendingTokenRef.current = token;
    if (!canNavigate) storage.setItem(STORAGE_KEY, token).catch(reportStorageError);
    if (userId === null) showToast('Sign in to open your invite.');
    openPendingInvite();
  });

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then((storedToken) => {
      pendingTokenRef.current ??= storedToken;
      openPendingInvite();
    }, reportStorageError);
    return links.subscribeToLinks((url) => handleLink(url));
  }, [links, storage]);

  useEffect(() => openPendingInvite(), [canNavigate]);

  return null;
}

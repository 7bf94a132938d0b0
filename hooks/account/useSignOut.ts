import { useAccountActions } from '@/hooks/useAccountActions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatCount } from '@/lib/text/formatText';

/** Returns a function that signs out, asking first when that would discard the user's work. */
export function useSignOut(): () => Promise<boolean> {
  const { signOutAndWipe } = useAccountActions();
  const { isOnline, unsentCount, failedCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();
  const showError = useErrorToast();
  const unsavedCount = unsentCount + failedCount;

  async function confirmSignOut(): Promise<boolean> {
    if (unsavedCount === 0 && isOnline) return true;
    return requestConfirmation({
      ...(unsavedCount > 0
        ? {
            title: `Sign out and lose ${formatCount(unsavedCount, 'change')}?`,
            message:
              'Some of your work hasn’t synced and is only on this phone. Signing out erases it.',
          }
        : {
            title: 'Sign out while offline?',
            message:
              'Your plans are safe, but you’ll need a connection to sign in and see them again.',
          }),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  return useAsyncAction(async () => {
    if (await confirmSignOut()) await signOutAndWipe();
  }, showError).runAction;
}

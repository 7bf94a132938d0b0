import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { InviteController } from '@/hooks/sharing/useInvite';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function InviteResponseButtons({
  controller,
}: {
  controller: InviteController;
}): ReactElement {
  const { acceptRequest, declineRequest } = controller;
  const { isOnline } = useSyncStatus();
  const requestConfirmation = useConfirmation();

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Decline this invite?',
      message: 'Its link will stop working. You’d need a new invite to join later.',
      confirmLabel: 'Decline invite',
      isDestructive: true,
    });
    if (isConfirmed) await declineRequest.runAction();
  }

  return (
    <>
      {!isOnline && (
        <AppText variant="caption" weight="medium" color="warning" align="center">
          You’re offline. Invites need a connection.
        </AppText>
      )}
      <Button
        label="Accept invite"
        isLoading={acceptRequest.isPending}
        isDisabled={!isOnline || declineRequest.isPending}
        onPress={acceptRequest.runAction}
      />
      <Button
        label="Decline"
        variant="text"
        size="small"
        isLoading={declineRequest.isPending}
        isDisabled={!isOnline || acceptRequest.isPending}
        onPress={confirmDecline}
      />
    </>
  );
}

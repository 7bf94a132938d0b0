import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { SharingActions } from '@/hooks/sharing/useSharingActions';
import { isInviteExpired } from '@/lib/sharing/inviteExpiry';
import { INVITE_LINK_NOTE, LABEL_BY_ROLE } from '@/lib/sharing/sharingText';
import type { Invite } from '@/types/invite';

import { useInviteLinkItems } from './useInviteLinkItems';

interface PendingInviteSheetProps {
  invite: Invite;
  eventName: string;
  actions: SharingActions;
  onClose: () => void;
}

export function PendingInviteSheet({
  invite,
  eventName,
  actions,
  onClose,
}: PendingInviteSheetProps): ReactElement {
  const linkItems = useInviteLinkItems(eventName, invite.url);
  const isExpired = isInviteExpired(invite);
  return (
    <MenuSheet
      title={`${LABEL_BY_ROLE[invite.role]} invite`}
      subtitle={invite.email}
      onClose={onClose}
      items={[
        ...(isExpired ? [] : linkItems),
        {
          title: isExpired ? 'Send a new invite' : 'Resend email',
          icon: 'send',
          onPress: () => actions.resendInvite(invite),
        },
        {
          title: 'Cancel invite',
          icon: 'x-circle',
          tone: 'error',
          onPress: () => actions.revokeInvite(invite),
        },
      ]}
    >
      <AppText variant="caption" color="textSecondary">
        {isExpired ? 'This invite has expired, so its link no longer works.' : INVITE_LINK_NOTE}
      </AppText>
    </MenuSheet>
  );
}

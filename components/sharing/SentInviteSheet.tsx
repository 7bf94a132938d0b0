import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { Notice } from '@/components/ui/Notice';
import type { SentInvite } from '@/types/invite';

import { useInviteLinkItems } from './useInviteLinkItems';

interface SentInviteSheetProps extends SentInvite {
  email: string;
  eventName: string;
  onClose: () => void;
}

export function SentInviteSheet({
  email,
  eventName,
  url,
  isEmailSent,
  onClose,
}: SentInviteSheetProps): ReactElement {
  const linkItems = useInviteLinkItems(eventName, url);
  return (
    <MenuSheet
      title={isEmailSent ? 'Invite sent' : 'Invite created'}
      items={linkItems}
      onClose={onClose}
    >
      {isEmailSent ? (
        <Notice
          tone="success"
          title={`We emailed ${email}`}
          message="You can also send them the link yourself. Whoever opens it can join."
        />
      ) : (
        <Notice
          title={`We couldn’t email ${email}`}
          message="The link still works, so you can send it yourself. Whoever opens it can join."
        />
      )}
    </MenuSheet>
  );
}

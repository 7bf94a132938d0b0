import { type ReactElement, useState } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListGroup } from '@/components/ui/ListGroup';
import type { SharingActions } from '@/hooks/sharing/useSharingActions';
import { formatInviteExpiry, isInviteExpired } from '@/lib/sharing/inviteExpiry';
import { sortByKey } from '@/lib/text/compareText';
import type { Invite } from '@/types/invite';

import { PendingInviteSheet } from './PendingInviteSheet';
import { PersonRow } from './PersonRow';

interface PendingInviteListProps {
  invites: Invite[];
  eventName: string;
  isEditable: boolean;
  actions: SharingActions;
}

export function PendingInviteList({
  invites,
  eventName,
  isEditable,
  actions,
}: PendingInviteListProps): ReactElement {
  const [selectedInviteId, setSelectedInviteId] = useState<string | null>(null);
  const selectedInvite = invites.find(({ id }) => id === selectedInviteId);

  return (
    <>
      <ListGroup title="Invited">
        {sortByKey(invites, ({ email }) => email).map((invite) => {
          const isExpired = isInviteExpired(invite);
          return (
            <PersonRow
              key={invite.id}
              leading={
                <IconCircle
                  icon={isExpired ? 'clock' : 'mail'}
                  tone={isExpired ? 'warning' : 'info'}
                  size={40}
                />
              }
              title={invite.email}
              subtitle={formatInviteExpiry(invite)}
              subtitleColor={isExpired ? 'warning' : undefined}
              memberRole={invite.role}
              isPending={actions.pendingIds.includes(invite.id)}
              onPress={isEditable ? () => setSelectedInviteId(invite.id) : undefined}
            />
          );
        })}
      </ListGroup>
      {selectedInvite && (
        <PendingInviteSheet
          invite={selectedInvite}
          eventName={eventName}
          actions={actions}
          onClose={() => setSelectedInviteId(null)}
        />
      )}
    </>
  );
}

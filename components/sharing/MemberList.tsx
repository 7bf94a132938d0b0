import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { SharingActions } from '@/hooks/sharing/useSharingActions';
import { useSession } from '@/hooks/useSession';
import { getNameInitials } from '@/lib/account/accountNames';
import { formatMemberName, sortMembers } from '@/lib/sharing/members';
import type { Membership } from '@/types/event';

import { PersonRow } from './PersonRow';
import { RoleOptions } from './RoleOptions';

interface MemberListProps {
  members: Membership[];
  isEditable: boolean;
  actions: SharingActions;
}

export function MemberList({ members, isEditable, actions }: MemberListProps): ReactElement {
  const { userId } = useSession();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedMember = members.find((member) => member.userId === selectedUserId);

  return (
    <>
      <ListGroup title="People with access">
        {sortMembers(members).map((member) => {
          const name = formatMemberName(member);
          const isCurrentUser = member.userId === userId;
          return (
            <PersonRow
              key={member.userId}
              leading={<Avatar initials={getNameInitials(name)} />}
              title={isCurrentUser ? `${name} (you)` : name}
              subtitle={member.email}
              memberRole={member.role}
              isPending={actions.pendingIds.includes(member.userId)}
              onPress={
                isEditable && !isCurrentUser ? () => setSelectedUserId(member.userId) : undefined
              }
            />
          );
        })}
      </ListGroup>
      {selectedMember && (
        <MenuSheet
          title={formatMemberName(selectedMember)}
          subtitle={selectedMember.email}
          onClose={() => setSelectedUserId(null)}
          items={[
            {
              title: 'Remove from event',
              icon: 'user-x',
              tone: 'error',
              onPress: () => actions.removeMember(selectedMember),
            },
          ]}
        >
          <RoleOptions
            selectedRole={selectedMember.role}
            onSelect={(role) => {
              setSelectedUserId(null);
              void actions.changeRole(selectedMember, role);
            }}
          />
        </MenuSheet>
      )}
    </>
  );
}

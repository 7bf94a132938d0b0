import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { LABEL_BY_ROLE, PERMISSIONS_BY_ROLE } from '@/lib/sharing/sharingText';
import { inviteRoleSchema } from '@/schemas/callables';
import type { MemberRole } from '@/types/event';
import type { InviteRole } from '@/types/invite';

import { ICON_BY_ROLE } from './MemberRoleBadge';

interface RoleOptionsProps {
  selectedRole: MemberRole;
  onSelect: (role: InviteRole) => void;
}

export function RoleOptions({ selectedRole, onSelect }: RoleOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Role">
      <ListGroup>
        {inviteRoleSchema.options.map((role) => (
          <SelectableRow
            key={role}
            role="radio"
            isSelected={role === selectedRole}
            icon={ICON_BY_ROLE[role]}
            title={LABEL_BY_ROLE[role]}
            subtitle={`Can ${PERMISSIONS_BY_ROLE[role]}`}
            onPress={() => onSelect(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

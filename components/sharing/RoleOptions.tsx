import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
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
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            icon={ICON_BY_ROLE[role]}
            title={LABEL_BY_ROLE[role]}
            subtitle={`Can ${PERMISSIONS_BY_ROLE[role]}`}
            trailing={<SelectionMark isSelected={role === selectedRole} />}
            onPress={() => onSelect(role)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { LABEL_BY_ROLE } from '@/lib/sharing/sharingText';
import type { MemberRole } from '@/types/event';

export const ICON_BY_ROLE: Record<MemberRole, IconName> = {
  owner: 'crown-outline',
  collaborator: 'edit-2',
  viewer: 'eye',
};

export function MemberRoleBadge({ role }: { role: MemberRole }): ReactElement {
  return <Badge label={LABEL_BY_ROLE[role]} icon={ICON_BY_ROLE[role]} />;
}

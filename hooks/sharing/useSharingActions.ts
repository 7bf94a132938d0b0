import { useState } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useEventActions } from '@/hooks/useEventActions';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { ServiceError } from '@/lib/errors';
import { formatMemberName } from '@/lib/sharing/members';
import type { Membership, SeatingEvent } from '@/types/event';
import type { Invite, InviteRole } from '@/types/invite';

export interface SharingActions {
  /** The user ids and invite ids that have a request in progress. */
  pendingIds: string[];
  changeRole: (member: Membership, role: InviteRole) => Promise<void>;
  removeMember: (member: Membership) => Promise<void>;
  leaveEvent: (userId: string) => Promise<void>;
  resendInvite: (invite: Invite) => Promise<void>;
  revokeInvite: (invite: Invite) => Promise<void>;
}

/** Returns the member and invite actions. Each confirms when needed and toasts its outcome. */
export function useSharingActions(event: SeatingEvent): SharingActions {
  const { sharing } = useServices();
  const { leaveEvents } = useEventActions();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  async function runRequest(
    id: string,
    successMessage: string,
    sendRequest: () => Promise<unknown>,
  ): Promise<void> {
    setPendingIds((ids) => [...ids, id]);
    try {
      await sendRequest();
      showToast(successMessage);
    } catch (error) {
      showError(error);
    }
    setPendingIds((ids) => ids.filter((pendingId) => pendingId !== id));
  }

  return {
    pendingIds,
    async changeRole(member, role) {
      if (member.role === role) return;
      await runRequest(member.userId, `${formatMemberName(member)} is now a ${role}.`, () =>
        sharing.changeMemberRole(event.id, member.userId, role),
      );
    },
    async removeMember(member) {
      const name = formatMemberName(member);
      const isConfirmed = await requestConfirmation({
        title: `Remove ${name}?`,
        message: `They’ll lose access to ${event.name} right away. The changes they made stay in the plan.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await runRequest(member.userId, `${name} was removed.`, () =>
        sharing.removeMember(event.id, member.userId),
      );
    },
    async leaveEvent(userId) {
      const isConfirmed = await requestConfirmation({
        title: `Leave ${event.name}?`,
        message: 'It will disappear from your events. You’ll need a new invite to come back.',
        confirmLabel: 'Leave',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await runRequest(userId, `You left ${event.name}.`, async () => {
        await leaveEvents([event.id], () => sharing.removeMember(event.id, userId));
        navigation.popTo('Tabs', { screen: 'Events' });
      });
    },
    resendInvite: ({ id, email, role }) =>
      runRequest(id, `Invite sent again to ${email}.`, async () => {
        const { isEmailSent } = await sharing.sendInvite(event.id, email, role);
        if (!isEmailSent) throw new ServiceError('mail-failed', `Invite ${id} was not emailed`);
      }),
    revokeInvite: ({ id }) =>
      runRequest(id, 'Invite cancelled. Its link no longer works.', () =>
        sharing.revokeInvite(event.id, id),
      ),
  };
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { FREE_GUEST_LIMIT, MAX_GUEST_COUNT } from '@/constants/limits';
import { useImportSession } from '@/hooks/import/useImportSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useGuestAllowance } from '@/hooks/useGuestAllowance';
import { formatCount } from '@/lib/text/formatText';

/** Says, before an import runs, that it will stop at the event's guest limit. */
export function ImportLimitNotice({ overLimitCount }: { overLimitCount: number }): ReactElement {
  const navigation = useAppNavigation();
  const { remainingCount, limitKind, isOwner } = useGuestAllowance(useImportSession().eventId);
  const capacity =
    remainingCount > 0
      ? `Only ${formatCount(remainingCount, 'more guest fits', 'more guests fit')}`
      : 'No more guests fit';
  const limit = limitKind === 'free' ? FREE_GUEST_LIMIT : MAX_GUEST_COUNT;
  const consequence = `The import stops at ${formatCount(limit, 'guest')} in all, so ${formatCount(overLimitCount, 'guest')} will be left out.`;

  if (limitKind !== 'free')
    return <Notice title={`${capacity} in this event`} message={consequence} />;
  return (
    <Notice
      title={`${capacity} on the free plan`}
      message={`${consequence} ${isOwner ? 'Upgrade' : 'The event’s owner needs Pro'} to add everyone.`}
      action={
        isOwner
          ? { label: 'Upgrade to Pro', onPress: () => navigation.navigate('Upgrade') }
          : undefined
      }
    />
  );
}

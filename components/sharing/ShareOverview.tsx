import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';
import { useEventMembers } from '@/hooks/sharing/useEventMembers';
import { useSharingActions } from '@/hooks/sharing/useSharingActions';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { Membership, SeatingEvent } from '@/types/event';

import { MemberList } from './MemberList';
import { PendingInviteList } from './PendingInviteList';
import { SendInviteSheet } from './SendInviteSheet';

interface ShareOverviewProps {
  event: SeatingEvent;
  /** Built from stored data, so that it shows offline and before the server has recorded it. */
  ownMembership: Membership;
}

export function ShareOverview({ event, ownMembership }: ShareOverviewProps): ReactElement {
  const { userId, role } = ownMembership;
  const isOwner = role === 'owner';
  const { isOnline } = useSyncStatus();
  const { members, pendingInvites, hasFailed, retryLoading } = useEventMembers(event.id, isOwner);
  const actions = useSharingActions(event);
  const [isInviting, setIsInviting] = useState(false);
  const otherMembers = members?.filter((member) => member.userId !== userId) ?? [];
  const isUnshared = members !== null && otherMembers.length + pendingInvites.length === 0;

  const footer = isOwner ? (
    <Button
      label="Invite someone"
      icon="user-plus"
      isDisabled={!isOnline}
      onPress={() => setIsInviting(true)}
    />
  ) : (
    <Button
      label="Leave event"
      icon="log-out"
      variant="secondary"
      isDisabled={!isOnline}
      isLoading={actions.pendingIds.includes(userId)}
      onPress={() => actions.leaveEvent(userId)}
    />
  );

  return (
    <ScrollScreen header={<ScreenHeader title="Share" subtitle={event.name} />} footer={footer}>
      {!isOnline && (
        <Notice
          icon="wifi-off"
          title={isOwner ? 'Invites need a connection' : 'Sharing needs a connection'}
          message={`You’re offline, so this list may be incomplete. Reconnect to ${isOwner ? 'invite or remove people' : 'leave the event'}.`}
        />
      )}
      {isOnline && hasFailed && (
        <Notice
          tone="error"
          title="We couldn’t load who has access"
          action={{ label: 'Try again', onPress: retryLoading }}
        />
      )}
      <MemberList
        members={[ownMembership, ...otherMembers]}
        isEditable={isOwner && isOnline}
        actions={actions}
      />
      {isOnline && !hasFailed && !members && (
        <View accessible role="progressbar" aria-label="Loading people">
          <Skeleton height={66} radius={RADIUS.card} />
        </View>
      )}
      {pendingInvites.length > 0 && (
        <PendingInviteList
          invites={pendingInvites}
          eventName={event.name}
          isEditable={isOnline}
          actions={actions}
        />
      )}
      {isOwner && isOnline && isUnshared && (
        <EmptyState
          icon="users"
          title="Plan it together"
          message="Invite a partner or planner to help with the seating, or let your venue follow along."
        />
      )}
      {!isOwner && (
        <AppText variant="caption" color="textSecondary">
          Only the owner can invite people or change roles.
        </AppText>
      )}
      {isInviting && <SendInviteSheet event={event} onClose={() => setIsInviting(false)} />}
    </ScrollScreen>
  );
}

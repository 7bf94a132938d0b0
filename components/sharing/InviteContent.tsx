import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { GUTTER, RADIUS } from '@/constants/theme';
import type { InviteController } from '@/hooks/sharing/useInvite';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { getErrorMessage } from '@/lib/errors';
import { TEXT_BY_INVITE_REFUSAL } from '@/lib/sharing/sharingText';
import type { InviteRefusal } from '@/types/invite';

import { InviteCard } from './InviteCard';

const ICON_BY_REFUSAL: Record<InviteRefusal, IconName> = {
  expired: 'clock',
  revoked: 'x-circle',
  used: 'user-check',
  notFound: 'link-off',
};

/** The body of the Invite screen, in each state of its lookup. */
export function InviteContent({ controller }: { controller: InviteController }): ReactElement {
  const { lookup, hasJoined, canOpenEvent, openPlan, loading } = controller;
  const { isOnline } = useSyncStatus();
  const navigation = useAppNavigation();

  if (!lookup && !isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="Invites need a connection"
        message="You’re offline. Your invite will open here as soon as you reconnect."
      />
    );
  }
  if (loading.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="error"
        title="We couldn’t open this invite"
        message={getErrorMessage(loading.error)}
        action={{ label: 'Try again', onPress: loading.runAction }}
      />
    );
  }
  if (!lookup) {
    return (
      <View accessible role="progressbar" aria-label="Loading invite" style={styles.skeleton}>
        <Skeleton height={230} radius={RADIUS.eventCard} />
        <Skeleton height={136} radius={RADIUS.card} />
      </View>
    );
  }
  if (lookup.state === 'valid') return <InviteCard invite={lookup.invite} />;
  if (lookup.state === 'member') {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={hasJoined ? 'You’re in' : 'You’re already on this event'}
        message={`You’re ${lookup.role === 'owner' ? 'the owner of' : `a ${lookup.role} on`} ${lookup.eventName}.`}
        action={{ label: 'Open the plan', isLoading: !canOpenEvent, onPress: openPlan }}
      />
    );
  }
  return (
    <EmptyState
      {...TEXT_BY_INVITE_REFUSAL[lookup.state]}
      icon={ICON_BY_REFUSAL[lookup.state]}
      tone="warning"
      action={{
        label: 'Go to my events',
        onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: GUTTER },
});

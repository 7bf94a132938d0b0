import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { BrandCard, BrandText } from '@/components/ui/BrandCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getNameInitials } from '@/lib/account/accountNames';
import { formatFullDate } from '@/lib/events/eventDates';
import { formatInviteExpiry } from '@/lib/sharing/inviteExpiry';
import { PERMISSIONS_BY_ROLE } from '@/lib/sharing/sharingText';
import type { ReceivedInvite } from '@/types/invite';

import { ICON_BY_ROLE } from './MemberRoleBadge';

/** The event, the inviter and the role that an invite offers. */
export function InviteCard({ invite }: { invite: ReceivedInvite }): ReactElement {
  const { inviterName, eventName, eventDate, role } = invite;
  return (
    <>
      <BrandCard>
        <View style={styles.content}>
          <Avatar initials={getNameInitials(inviterName)} size={64} />
          <BrandText style={[styles.text, styles.inviter]}>
            {inviterName} invited you to the seating plan for
          </BrandText>
          <BrandText role="heading" variant="screenTitle" style={styles.text}>
            {eventName}
          </BrandText>
          {eventDate ? (
            <BrandText weight="medium" style={styles.text}>
              {formatFullDate(eventDate)}
            </BrandText>
          ) : null}
        </View>
      </BrandCard>
      <ListGroup>
        <ListRow
          icon={ICON_BY_ROLE[role]}
          title={`Join as a ${role}`}
          subtitle={`You can ${PERMISSIONS_BY_ROLE[role]}.`}
        />
        <ListRow
          icon="clock"
          title={formatInviteExpiry(invite)}
          subtitle="The invite works once, for whoever opens it."
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 6, paddingVertical: 12 },
  inviter: { marginTop: 10 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});

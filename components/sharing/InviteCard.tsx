import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { BRAND_COLORS, BRAND_GRADIENT, BRAND_SHADOW } from '@/constants/brand';
import { RADIUS } from '@/constants/theme';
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
      <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <Avatar initials={getNameInitials(inviterName)} size={64} />
        <AppText style={[styles.text, styles.inviter]}>
          {inviterName} invited you to the seating plan for
        </AppText>
        <AppText role="heading" variant="screenTitle" style={styles.text}>
          {eventName}
        </AppText>
        {eventDate ? (
          <AppText weight="medium" style={styles.text}>
            {formatFullDate(eventDate)}
          </AppText>
        ) : null}
      </LinearGradient>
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
  card: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: 32,
    borderRadius: RADIUS.eventCard,
    boxShadow: BRAND_SHADOW,
  },
  inviter: { marginTop: 10 },
  text: { alignSelf: 'stretch', textAlign: 'center', color: BRAND_COLORS.foreground },
});

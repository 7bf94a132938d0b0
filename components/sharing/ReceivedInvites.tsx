import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useReceivedInvites } from '@/hooks/sharing/useReceivedInvites';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The pending invites to the user's address. Renders nothing when there are none. */
export function ReceivedInvites(): ReactElement | null {
  const invites = useReceivedInvites();
  const navigation = useAppNavigation();
  if (invites.length === 0) return null;
  return (
    <View style={styles.section}>
      <ListGroup title="You’re invited">
        {invites.map(({ token, eventName, inviterName, role }) => (
          <ListRow
            key={token}
            icon="mail"
            title={eventName}
            subtitle={`${inviterName} invited you as a ${role}`}
            onPress={() => navigation.navigate('Invite', { token })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: 16 },
});

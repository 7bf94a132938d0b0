import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { getNameInitials } from '@/lib/account/accountNames';
import type { UserProfile } from '@/types/account';

import { EditNameSheet } from './EditNameSheet';

export function ProfileCard({ profile }: { profile: UserProfile }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <Avatar initials={getNameInitials(profile.displayName)} size={56} />
      <View style={styles.text}>
        <AppText variant="section">{profile.displayName}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {profile.email}
        </AppText>
      </View>
      <IconButton
        icon="edit-2"
        label="Edit your name"
        color="primary"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <EditNameSheet displayName={profile.displayName} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    borderRadius: RADIUS.eventCard,
  },
  text: { flex: 1, gap: 2, marginLeft: 12 },
});

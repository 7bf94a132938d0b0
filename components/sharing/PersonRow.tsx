import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { LABEL_BY_ROLE } from '@/lib/sharing/sharingText';
import type { MemberRole } from '@/types/event';

import { MemberRoleBadge } from './MemberRoleBadge';

interface PersonRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  subtitleColor?: keyof ThemeColors;
  memberRole: MemberRole;
  isPending: boolean;
  onPress?: () => void;
}

/** A member or an invited address. */
export function PersonRow({
  leading,
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  memberRole,
  isPending,
  onPress,
}: PersonRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      leading={leading}
      aria-label={`${title}, ${LABEL_BY_ROLE[memberRole]}, ${subtitle}`}
      aria-busy={isPending}
      trailing={isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
      isDisabled={isPending}
      onPress={onPress}
    >
      <View style={styles.details}>
        <AppText variant="caption" color={subtitleColor} numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </AppText>
        <MemberRoleBadge role={memberRole} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start', gap: 4 },
  subtitle: { maxWidth: '100%' },
});

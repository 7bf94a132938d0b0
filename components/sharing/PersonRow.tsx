import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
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

/** A member or an invited address. The badge wraps below text that leaves it no room. */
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
  const content = (
    <>
      {leading}
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <AppText weight="semibold" style={styles.title}>
            {title}
          </AppText>
          <MemberRoleBadge role={memberRole} />
        </View>
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      </View>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={`${title}, ${LABEL_BY_ROLE[memberRole]}, ${subtitle}`}
      aria-busy={isPending}
      feedback="fade"
      onPress={isPending ? undefined : onPress}
      style={styles.row}
    >
      {content}
      <View style={styles.indicator}>
        {isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="chevron-right" color="outline" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  details: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  title: { maxWidth: '100%' },
  indicator: { marginHorizontal: -6 },
});

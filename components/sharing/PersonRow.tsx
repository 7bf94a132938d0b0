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
  const content = (
    <>
      {leading}
      <View style={styles.details}>
        <AppText weight="semibold">{title}</AppText>
        <View style={styles.subtitleLine}>
          <MemberRoleBadge role={memberRole} />
          <AppText
            variant="caption"
            color={subtitleColor}
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        </View>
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
  details: { flex: 1, gap: 4 },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  subtitle: { maxWidth: '100%' },
  indicator: { marginHorizontal: -6 },
});

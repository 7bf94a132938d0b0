import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface DropdownRowProps {
  title: string;
  sample: string;
  value: string;
  isMuted?: boolean;
  onPress: () => void;
}

/** A row with sample data and a pill that shows the current choice. */
export function DropdownRow({
  title,
  sample,
  value,
  isMuted = false,
  onPress,
}: DropdownRowProps): ReactElement {
  const { colors } = useTheme();
  const color = isMuted ? 'textSecondary' : 'primary';
  return (
    <ListRow
      title={title}
      maxTitleLineCount={2}
      aria-label={`${title}: ${value}`}
      accessibilityHint={sample}
      trailing={
        <View style={[styles.pill, { borderColor: colors.tableStroke }]}>
          <AppText variant="caption" weight="semibold" color={color} style={styles.value}>
            {value}
          </AppText>
          <Icon name="chevron-down" size={16} color={color} />
        </View>
      }
      onPress={onPress}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {sample}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '55%',
    minHeight: 36,
    paddingLeft: 13,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  value: { flexShrink: 1 },
});

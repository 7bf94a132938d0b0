import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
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
    <Touchable
      aria-label={`${title}: ${value}`}
      accessibilityHint={sample}
      feedback="fade"
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {sample}
        </AppText>
      </View>
      <View style={[styles.pill, { borderColor: colors.tableStroke }]}>
        <AppText variant="caption" weight="semibold" color={color} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={16} color={color} />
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
    paddingVertical: 9,
  },
  text: { flex: 1 },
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

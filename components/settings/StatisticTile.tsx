import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getTintStyle } from '@/components/ui/getTintStyle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatNumber } from '@/lib/text/formatText';

interface StatisticTileProps {
  icon: IconName;
  tone: Tone;
  value: number;
  label: string;
}

export function StatisticTile({ icon, tone, value, label }: StatisticTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${formatNumber(value)} ${label}`}
      style={[styles.tile, getTintStyle(colors, tone)]}
    >
      <Icon name={icon} color={tone} style={styles.icon} />
      <AppText variant="sheetTitle" maxFontSizeMultiplier={1.5}>
        {formatNumber(value)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', padding: 12, borderRadius: RADIUS.card },
  icon: { marginBottom: 8, lineHeight: 20 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatNumber } from '@/lib/text/formatText';

interface UsageMeterProps {
  label: string;
  value: number;
  limit: number;
}

export function UsageMeter({ label, value, limit }: UsageMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" weight="semibold">
          {formatNumber(value)} of {formatNumber(limit)}
        </AppText>
      </View>
      <ProgressBar label={label} value={Math.min(value, limit)} max={limit} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 5 },
  labels: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
});

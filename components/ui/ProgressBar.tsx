import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  fillColor?: string;
  trackColor?: string;
}

export function ProgressBar({
  label,
  value,
  max,
  fillColor,
  trackColor,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = max > 0 ? clamp(value / max, 0, 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: trackColor ?? colors.primaryContainer }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: fillColor ?? colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});

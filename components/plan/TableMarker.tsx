import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingText } from '@/components/drawing/DrawingText';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface TableMarkerProps {
  label: string;
  renderScale: number;
}

/** A pill on the top edge of its parent, enlarged at low zoom to stay legible. */
export function TableMarker({ label, renderScale }: TableMarkerProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = clamp(17 / renderScale, 14, 42);
  return (
    <View aria-hidden style={[styles.row, { top: -1.5 * fontSize }]}>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: colors.warning,
            paddingHorizontal: fontSize * 0.6,
            paddingVertical: fontSize * 0.2,
          },
        ]}
      >
        <DrawingText fontSize={fontSize} weight="bold" color={colors.onPrimary}>
          {label}
        </DrawingText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: -120,
    right: -120,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { borderRadius: RADIUS.pill },
});

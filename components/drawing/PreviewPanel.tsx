import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A rounded area of floor inside a sheet. */
export function PreviewPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.panel, { backgroundColor: colors.canvas }, style]} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, overflow: 'hidden' },
});

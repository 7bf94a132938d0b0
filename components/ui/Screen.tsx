import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENT_LOCATIONS, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The gradient background and a centred column. Children handle the bottom inset. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { gradient } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradient}
      locations={GRADIENT_LOCATIONS}
      style={[styles.background, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});

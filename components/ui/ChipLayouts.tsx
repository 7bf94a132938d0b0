import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/theme';

/** One line of chips that scrolls sideways, through the gutters of its parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips wrapped over several lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: 8, paddingHorizontal: GUTTER },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

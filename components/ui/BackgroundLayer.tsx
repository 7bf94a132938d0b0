import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface BackgroundLayerProps {
  /** True while a sheet or dialog is open above `children`. */
  isCovered: boolean;
  children: ReactNode;
}

/** Hides covered content from VoiceOver and TalkBack. A native View ignores `aria-modal`. */
export function BackgroundLayer({ isCovered, children }: BackgroundLayerProps): ReactElement {
  return (
    <View
      // A collapsible view would reparent its native children whenever `isCovered` changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

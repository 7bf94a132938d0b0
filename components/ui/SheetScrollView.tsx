import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { GUTTER } from '@/constants/theme';

interface SheetScrollViewProps {
  children: ReactNode;
  isKeyboardVisible: boolean;
}

/** Space kept above the focused input for its label. */
const LABEL_CLEARANCE = 32;

/** The body of a Sheet. When the keyboard shrinks it, it scrolls to the focused input. */
export function SheetScrollView({
  children,
  isKeyboardVisible,
}: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: 8 },
});

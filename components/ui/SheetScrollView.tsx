import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SheetScrollViewProps {
  children: ReactNode;
  isKeyboardVisible: boolean;
}

/** Space kept above the focused input for its label. */
const LABEL_CLEARANCE = 32;

/**
 * The body of a Sheet. Its bottom border shows while the content overflows. When the keyboard
 * shrinks it, it scrolls to the focused input.
 */
export function SheetScrollView({
  children,
  isKeyboardVisible,
}: SheetScrollViewProps): ReactElement {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => {
        setHeight(nativeEvent.layout.height);
        scrollToFocusedInput();
      }}
      onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[
        styles.scrollView,
        { borderColor: contentHeight > height ? colors.tableStroke : colors.surface },
      ]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderBottomWidth: 1 },
  content: { gap: 14, paddingHorizontal: GUTTER, paddingBottom: 8 },
});

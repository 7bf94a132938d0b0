import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useToastPosition } from '@/hooks/useToastPosition';

interface BottomDockProps {
  children?: ReactNode;
  /** Follows the keyboard. */
  isFormFooter?: boolean;
  /** Fades out the content that scrolls behind the dock. Defaults to `isFormFooter`. */
  hasBackdrop?: boolean;
  /** Receives the distance from the screen's bottom edge to the dock's top, for content padding. */
  onHeightChange?: (height: number) => void;
}

const GAP = 12;

/** Floats controls above the home indicator and the tab bar, and keeps toasts above them. */
export function BottomDock({
  children,
  isFormFooter = false,
  hasBackdrop = isFormFooter,
  onHeightChange,
}: BottomDockProps): ReactElement {
  const { gradient } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [height, setHeight] = useState(0);
  const paddingBottom = tabBarHeight ?? Math.max(insets.bottom, GUTTER);
  useToastPosition(height);

  function measureHeight({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    onHeightChange?.(nativeEvent.layout.height);
  }

  return (
    <View onLayout={measureHeight} style={styles.dock}>
      <KeyboardStickyView
        pointerEvents="box-none"
        enabled={isFormFooter}
        offset={{ opened: paddingBottom - GAP }}
      >
        {hasBackdrop && (
          <LinearGradient
            colors={[`${gradient[2]}00`, gradient[2]]}
            locations={[0, 0.4]}
            pointerEvents="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.controls, { paddingBottom }]}>{children}</View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: GAP,
    pointerEvents: 'box-none',
  },
});

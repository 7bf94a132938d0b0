import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useBottomMargin } from '@/hooks/useBottomMargin';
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
const FADE_HEIGHT = 32;

/** Floats controls above the home indicator and the tab bar, and keeps toasts above them. */
export function BottomDock({
  children,
  isFormFooter = false,
  hasBackdrop = isFormFooter,
  onHeightChange,
}: BottomDockProps): ReactElement {
  const { gradient } = useTheme();
  const { width } = useSafeAreaFrame();
  const bottomMargin = useBottomMargin();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [height, setHeight] = useState(0);
  const paddingBottom = tabBarHeight ?? bottomMargin;
  // A footer's controls can be translucent, so its backdrop is opaque from their top edge.
  const backdropTop = isFormFooter ? GAP - FADE_HEIGHT : 0;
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
          <View style={[styles.backdrop, { top: backdropTop, width, marginLeft: -width / 2 }]}>
            <LinearGradient colors={[`${gradient[2]}00`, gradient[2]]} style={styles.fade} />
            <View style={[styles.fill, { backgroundColor: gradient[2] }]} />
          </View>
        )}
        <View style={[styles.controls, { paddingBottom }]}>{children}</View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', bottom: 0, left: '50%', pointerEvents: 'none' },
  fade: { height: FADE_HEIGHT },
  fill: { flex: 1 },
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

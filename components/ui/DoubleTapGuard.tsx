import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DoubleTapGuardContext } from '@/hooks/useDoubleTapGuard';

interface BlockerPosition {
  left: number;
  top: number;
}

const DOUBLE_TAP_TIMEOUT_MS = 300;
const BLOCKER_SIZE = 80;

/**
 * Keeps the second tap of a double tap from reaching the control that the first tap uncovered,
 * such as the next step's footer button or the toolbar behind a sheet.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const latestTouchRef = useRef<BlockerPosition>(null);
  const [blockerPosition, setBlockerPosition] = useState<BlockerPosition | null>(null);
  const blockSecondTap = useCallback(() => setBlockerPosition(latestTouchRef.current), []);

  useEffect(() => {
    if (!blockerPosition) return;
    const timer = setTimeout(() => setBlockerPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockerPosition]);

  return (
    <View
      style={styles.root}
      onTouchStart={({ nativeEvent }) => {
        const touch = nativeEvent.changedTouches[0];
        if (touch) latestTouchRef.current = { left: touch.pageX, top: touch.pageY };
      }}
    >
      <DoubleTapGuardContext value={blockSecondTap}>{children}</DoubleTapGuardContext>
      {blockerPosition && (
        // On Android, canvas gestures pass through a transparent view that has no gesture handler.
        <GestureDetector gesture={Gesture.Tap()}>
          <View collapsable={false} style={[styles.blocker, blockerPosition]} />
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: BLOCKER_SIZE,
    height: BLOCKER_SIZE,
    margin: -BLOCKER_SIZE / 2,
  },
});

import { startTransition, useCallback, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  areRenderWindowsEqual,
  getRenderWindow,
  type RenderWindow,
} from '@/lib/canvas/renderWindow';
import type { Viewport } from '@/lib/canvas/viewport';

import type { CanvasValues } from './canvasValues';

/** Follows the viewport. Updates are transitions, so mounting tables never delays an edit. */
export function useRenderWindow(
  { x, y, zoom }: CanvasValues,
  initialViewport: Viewport,
): RenderWindow {
  const { width, height } = useSafeAreaFrame();
  const [renderWindow, setRenderWindow] = useState(() =>
    getRenderWindow(initialViewport, { width, height }),
  );
  const updateRenderWindow = useCallback(
    (nextWindow: RenderWindow) => startTransition(() => setRenderWindow(nextWindow)),
    [],
  );
  useAnimatedReaction(
    () => getRenderWindow({ x: x.get(), y: y.get(), zoom: zoom.get() }, { width, height }),
    (current, previous) => {
      if (previous && areRenderWindowsEqual(current, previous)) return;
      scheduleOnRN(updateRenderWindow, current);
    },
  );
  return renderWindow;
}

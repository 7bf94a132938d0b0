import { debounce } from 'es-toolkit';
import { startTransition, useCallback, useEffect, useState } from 'react';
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
import { useStableCallback } from './useStableCallback';

/** Every store update restarts a transition, so one is forced after this delay during a long save. */
const MAX_TRANSITION_DELAY_MS = 500;

/** Follows the viewport. Updates are transitions, so mounting tables does not delay an edit. */
export function useRenderWindow(
  { x, y, zoom }: CanvasValues,
  initialViewport: Viewport,
): RenderWindow {
  const { width, height } = useSafeAreaFrame();
  const [renderWindow, setRenderWindow] = useState(() =>
    getRenderWindow(initialViewport, { width, height }),
  );
  const applyPendingWindow = useStableCallback((nextWindow: RenderWindow) => {
    if (nextWindow !== renderWindow) setRenderWindow(nextWindow);
  });
  const [forceRenderWindow] = useState(() => debounce(applyPendingWindow, MAX_TRANSITION_DELAY_MS));
  useEffect(() => forceRenderWindow.cancel, [forceRenderWindow]);
  const updateRenderWindow = useCallback(
    (nextWindow: RenderWindow) => {
      startTransition(() => setRenderWindow(nextWindow));
      forceRenderWindow(nextWindow);
    },
    [forceRenderWindow],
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

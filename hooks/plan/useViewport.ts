import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Scene } from '@/lib/canvas/scene';
import {
  buildViewport,
  convertToPlanPoint,
  getFitViewport,
  type Viewport,
} from '@/lib/canvas/viewport';
import { type Box, getBoxCenter, type Point } from '@/lib/geometry/primitives';

import { animateViewport, type CanvasValues, readViewport } from './canvasValues';
import type { PlanLayout } from './usePlanLayout';
import { useSharedCopy } from './useSharedCopy';
import { useStableCallback } from './useStableCallback';
import { panViewport } from './viewportGestures';

export interface ViewportController {
  canvas: CanvasValues;
  initialViewport: Viewport;
  /** Shows the whole plan, and does so again after layout changes until `disableAutoFit`. */
  fitPlan: () => void;
  disableAutoFit: () => void;
  /** Zooms in on `bounds`. When they are too large for names to be legible, centres `point`. */
  focusBounds: (bounds: Box, point: Point) => void;
  /** Shows the `bounds` of added items without zooming in. The first items are fitted instead. */
  showBounds: (bounds: Box) => void;
  getPlanCenter: () => Point;
}

/** Below this zoom table labels are illegible, so the plan extends under the drawer instead. */
const MIN_ZOOM_BESIDE_DRAWER = 0.35;
/** A plan that keeps this fraction of its zoom beside the drawer is always fitted there. */
const ACCEPTED_ZOOM_RATIO = 0.75;
const MIN_FOCUS_ZOOM = 0.75;

/** `coveredWidth` is the width of `layout.fitArea` that the drawer covers. */
export function useViewport(
  scene: Scene,
  layout: PlanLayout,
  coveredWidth: number,
): ViewportController {
  const { fitArea } = layout;
  const screenCenter = getBoxCenter(fitArea);

  function getPlanViewport(): Viewport {
    const uncoveredArea = { ...fitArea, width: fitArea.width - coveredWidth };
    const narrowViewport = getFitViewport(scene.bounds, uncoveredArea);
    const fullViewport = getFitViewport(scene.bounds, fitArea);
    const minZoom = Math.min(MIN_ZOOM_BESIDE_DRAWER, fullViewport.zoom * ACCEPTED_ZOOM_RATIO);
    return narrowViewport.zoom >= minZoom ? narrowViewport : fullViewport;
  }

  const [initialViewport] = useState(getPlanViewport);
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const zoom = useSharedValue(initialViewport.zoom);
  const sharedScene = useSharedCopy(scene);
  const visibleArea = useSharedCopy(layout.visibleArea);
  const touchTargetSize = useSharedCopy(layout.touchTargetSize);
  const canvas = useMemo(
    () => ({ x, y, zoom, scene: sharedScene, visibleArea, touchTargetSize }),
    [sharedScene, touchTargetSize, visibleArea, x, y, zoom],
  );

  const isAutoFitEnabledRef = useRef(true);
  const disableAutoFit = useCallback(() => {
    isAutoFitEnabledRef.current = false;
  }, []);
  const fitPlan = useStableCallback(() => {
    isAutoFitEnabledRef.current = true;
    animateViewport(canvas, getPlanViewport());
  });

  // Keeps the same plan point in the centre when the window is resized or the drawer docks.
  const { width } = layout.visibleArea;
  const { height } = useSafeAreaFrame();
  const previousSizeRef = useRef({ width, height });
  useEffect(() => {
    const previousSize = previousSizeRef.current;
    previousSizeRef.current = { width, height };
    if (isAutoFitEnabledRef.current) return;
    panViewport(canvas, {
      x: (width - previousSize.width) / 2,
      y: (height - previousSize.height) / 2,
    });
  }, [canvas, height, width]);

  const itemCount = scene.tables.length + scene.floorObjects.length;
  useEffect(() => {
    if (isAutoFitEnabledRef.current) fitPlan();
  }, [coveredWidth, fitArea, fitPlan, itemCount]);

  return {
    canvas,
    initialViewport,
    fitPlan,
    disableAutoFit,
    focusBounds(bounds, point) {
      disableAutoFit();
      const viewport = getFitViewport(bounds, fitArea);
      const isLegible = viewport.zoom >= MIN_FOCUS_ZOOM;
      animateViewport(
        canvas,
        isLegible ? viewport : buildViewport(point, screenCenter, MIN_FOCUS_ZOOM),
      );
    },
    showBounds(bounds) {
      if (itemCount === 0) isAutoFitEnabledRef.current = true;
      if (isAutoFitEnabledRef.current) return;
      const nextZoom = Math.min(zoom.get(), getFitViewport(bounds, fitArea).zoom);
      animateViewport(canvas, buildViewport(getBoxCenter(bounds), screenCenter, nextZoom));
    },
    getPlanCenter: () => convertToPlanPoint(readViewport(canvas), screenCenter),
  };
}

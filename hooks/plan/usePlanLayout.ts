import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DAY_OF_TOUCH_TARGET, GUTTER, MIN_TOUCH_TARGET } from '@/constants/theme';
import { useBottomMargin } from '@/hooks/useBottomMargin';
import type { Box } from '@/lib/geometry/primitives';

export interface PlanLayout {
  /** True on a tablet, where the drawer stays open beside the canvas. */
  isDrawerDocked: boolean;
  drawerWidth: number;
  /** The distance from the screen's bottom edge to the space above the toolbar. */
  toolbarInset: number;
  touchTargetSize: number;
  /** The screen area between the header, the toolbar and a docked drawer. */
  visibleArea: Box;
  /** The part of `visibleArea` that floating controls leave uncovered. */
  fitArea: Box;
  reportHeaderHeight: (height: number) => void;
  reportDockHeight: (height: number) => void;
}

export const TOOLBAR_HEIGHT = 72;
export const CONTROL_GAP = 12;

const MIN_TABLET_WIDTH = 700;
const DOCKED_DRAWER_WIDTH = 260;
const DEFAULT_HEADER_HEIGHT = 59;
const MIN_FIT_HEIGHT = 130;
/** Exceeds one line of text, so the plan does not move whenever the subtitle gets shorter. */
const HEADER_SHRINK_TOLERANCE = 26;

export function usePlanLayout(hasDrawer: boolean, isDayOfMode: boolean): PlanLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const [headerHeight, setHeaderHeight] = useState(insets.top + DEFAULT_HEADER_HEIGHT);
  const [dockHeight, setDockHeight] = useState(0);

  const isDrawerDocked = hasDrawer && width >= MIN_TABLET_WIDTH;
  const drawerWidth = isDrawerDocked ? DOCKED_DRAWER_WIDTH : clamp(width * 0.43, 152, 220);
  const visibleWidth = isDrawerDocked ? width - drawerWidth : width;
  const touchTargetSize = isDayOfMode ? DAY_OF_TOUCH_TARGET : MIN_TOUCH_TARGET;
  const toolbarInset = bottomMargin + TOOLBAR_HEIGHT + CONTROL_GAP;
  const fitTop = headerHeight + touchTargetSize + 2 * GUTTER;
  const fitBottom = height - Math.max(dockHeight, toolbarInset + touchTargetSize + CONTROL_GAP);

  const visibleArea = useMemo(
    () => ({
      x: 0,
      y: headerHeight,
      width: visibleWidth,
      height: height - toolbarInset - headerHeight,
    }),
    [headerHeight, height, toolbarInset, visibleWidth],
  );
  const fitArea = useMemo(
    () => ({
      x: GUTTER,
      y: fitTop,
      width: visibleWidth - 2 * GUTTER,
      height: Math.max(MIN_FIT_HEIGHT, fitBottom - fitTop),
    }),
    [fitBottom, fitTop, visibleWidth],
  );

  return {
    isDrawerDocked,
    drawerWidth,
    toolbarInset,
    touchTargetSize,
    visibleArea,
    fitArea,
    reportHeaderHeight(measuredHeight) {
      const decrease = headerHeight - measuredHeight;
      if (decrease < 0 || decrease > HEADER_SHRINK_TOLERANCE) setHeaderHeight(measuredHeight);
    },
    reportDockHeight: setDockHeight,
  };
}

import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';
import type { DropTarget } from '@/lib/canvas/hitTesting';
import { ORIGIN, type Point } from '@/lib/geometry/primitives';

import type { CanvasValues } from './canvasValues';
import {
  createGuestDragWorklets,
  type GuestDragSession,
  type GuestDragWorklets,
} from './guestDragWorklets';
import { useFrameLoop } from './useFrameLoop';
import { useSharedCopy } from './useSharedCopy';
import { useStableCallback } from './useStableCallback';

export interface ActiveGuestDrag {
  guestIds: readonly string[];
  target: DropTarget;
}

export interface GuestDragController {
  /** Changes when a drag starts, ends or reaches another target; never per frame. */
  activeDrag: ActiveGuestDrag | null;
  pointer: SharedValue<Point>;
  worklets: GuestDragWorklets;
}

/** Drags guests from a seat or the drawer. `onDrop` receives the release point on the screen. */
export function useGuestDrag(
  canvas: CanvasValues,
  selection: readonly string[],
  onDrop: (guestIds: readonly string[], target: DropTarget, screenPoint: Point) => void,
): GuestDragController {
  const { haptics } = useServices();
  const [activeDrag, setActiveDrag] = useState<ActiveGuestDrag | null>(null);
  const session = useSharedValue<GuestDragSession | null>(null);
  const pointer = useSharedValue(ORIGIN);
  const selectedGuestIds = useSharedCopy(selection);

  const onStart = useStableCallback((guestIds: readonly string[]) => {
    Keyboard.dismiss();
    haptics.playEffect('lift');
    setActiveDrag({ guestIds, target: { type: 'floor' } });
  });
  const onTargetChange = useStableCallback((target: DropTarget) => {
    if (target.type !== 'floor') haptics.playEffect('targetChange');
    setActiveDrag((current) => current && { ...current, target });
  });
  const onEnd = useStableCallback<Parameters<typeof onDrop>, void>((...parameters) => {
    setActiveDrag(null);
    onDrop(...parameters);
  });

  const worklets = useMemo(
    () =>
      createGuestDragWorklets({
        canvas,
        session,
        pointer,
        selectedGuestIds,
        onStart,
        onTargetChange,
        onEnd,
      }),
    [canvas, onEnd, onStart, onTargetChange, pointer, selectedGuestIds, session],
  );
  useFrameLoop(activeDrag !== null, worklets.advanceFrame);

  return { activeDrag, pointer, worklets };
}

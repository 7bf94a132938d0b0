import { useMemo, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useServices';
import { type AlignedPosition, alignPosition } from '@/lib/canvas/alignment';
import { panAtEdge } from '@/lib/canvas/edgePan';
import { findSceneItem } from '@/lib/canvas/scene';
import { convertToPlanPoint } from '@/lib/canvas/viewport';
import type { Point } from '@/lib/geometry/primitives';

import { type CanvasValues, readViewport, writeViewport } from './canvasValues';
import { useFrameLoop } from './useFrameLoop';
import { useStableCallback } from './useStableCallback';

interface ItemDragSession {
  itemId: string;
  /** From the touched point to the item's centre, in plan units. */
  centerOffset: Point;
  pointer: Point;
}

export interface ItemDragWorklets {
  startDrag: (itemId: string, screenPoint: Point) => void;
  moveDrag: (screenPoint: Point) => void;
  /** `isCompleted` is false for a cancelled gesture, which moves nothing. */
  endDrag: (isCompleted: boolean) => void;
  advanceFrame: (elapsedMs: number) => void;
}

interface ItemDragController {
  draggedItemId: string | null;
  position: SharedValue<AlignedPosition>;
  worklets: ItemDragWorklets;
}

/** Drags a table or a floor object. */
export function useItemDrag(
  canvas: CanvasValues,
  onDrop: (itemId: string, position: Point) => void,
): ItemDragController {
  const { haptics } = useServices();
  const [draggedItemId, setDraggedItemId] = useState<string | null>(null);
  const session = useSharedValue<ItemDragSession | null>(null);
  const position = useSharedValue({ x: 0, y: 0, isXAligned: false, isYAligned: false });

  const handleStart = useStableCallback((itemId: string) => {
    haptics.playEffect('lift');
    setDraggedItemId(itemId);
  });
  const handleEnd = useStableCallback((itemId: string, finalPosition: Point | null) => {
    setDraggedItemId(null);
    if (!finalPosition) return;
    haptics.playEffect('drop');
    onDrop(itemId, finalPosition);
  });

  const worklets = useMemo((): ItemDragWorklets => {
    const startDrag = (itemId: string, pointer: Point): void => {
      'worklet';
      const item = findSceneItem(canvas.scene.get(), itemId);
      if (!item) return;
      const { x, y } = convertToPlanPoint(readViewport(canvas), pointer);
      session.set({ itemId, pointer, centerOffset: { x: item.x - x, y: item.y - y } });
      position.set({ x: item.x, y: item.y, isXAligned: false, isYAligned: false });
      scheduleOnRN(handleStart, itemId);
    };

    const moveDrag = (pointer: Point): void => {
      'worklet';
      const current = session.get();
      if (!current) return;
      session.set({ ...current, pointer });
      const viewport = readViewport(canvas);
      const { x, y } = convertToPlanPoint(viewport, pointer);
      const center = { x: x + current.centerOffset.x, y: y + current.centerOffset.y };
      const visibleArea = canvas.visibleArea.get();
      position.set(
        alignPosition(canvas.scene.get(), current.itemId, center, viewport, visibleArea),
      );
    };

    const endDrag = (isCompleted: boolean): void => {
      'worklet';
      const current = session.get();
      if (!current) return;
      session.set(null);
      const { x, y } = position.get();
      scheduleOnRN(handleEnd, current.itemId, isCompleted ? { x, y } : null);
    };

    const advanceFrame = (elapsedMs: number): void => {
      'worklet';
      const pointer = session.get()?.pointer;
      if (!pointer) return;
      const visibleArea = canvas.visibleArea.get();
      const viewport = panAtEdge(readViewport(canvas), pointer, visibleArea, elapsedMs, null);
      if (!viewport) return;
      writeViewport(canvas, viewport);
      moveDrag(pointer);
    };

    return { startDrag, moveDrag, endDrag, advanceFrame };
  }, [canvas, handleEnd, handleStart, position, session]);
  useFrameLoop(draggedItemId !== null, worklets.advanceFrame);

  return { draggedItemId, position, worklets };
}

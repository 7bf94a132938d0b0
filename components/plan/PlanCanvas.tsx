import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChangedTableIds } from '@/hooks/export/useChangedTableIds';
import { preventDefaultPress } from '@/hooks/plan/gestureInput';
import { useCanvasGesture } from '@/hooks/plan/useCanvasGesture';
import type { GuestDragController } from '@/hooks/plan/useGuestDrag';
import { useGuestEmphasis } from '@/hooks/plan/useGuestEmphasis';
import { useItemDrag } from '@/hooks/plan/useItemDrag';
import type { MoveFeedback } from '@/hooks/plan/useMoveFeedback';
import type { PlanActions } from '@/hooks/plan/usePlanActions';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useRenderWindow } from '@/hooks/plan/useRenderWindow';

import { AlignmentGuides } from './AlignmentGuides';
import { DottedFloor } from './DottedFloor';
import { DraggedItem } from './DraggedItem';
import { DropAnimation } from './DropAnimation';
import { DropTargetPreview } from './DropTargetPreview';
import { SceneItems } from './SceneItems';

interface PlanCanvasProps {
  state: PlanState;
  actions: PlanActions;
  guestDrag: GuestDragController;
  feedback: MoveFeedback;
}

/** The zoomable floor. It fills the window, behind the header and the other controls. */
export function PlanCanvas({ state, actions, guestDrag, feedback }: PlanCanvasProps): ReactElement {
  const { eventId, seatingPlan, viewport, canMoveGuests, canMoveItems } = state;
  const { canvas } = viewport;
  const { x, y, zoom } = canvas;
  const { latestDrop } = actions;
  const renderWindow = useRenderWindow(canvas, viewport.initialViewport);
  const emphasis = useGuestEmphasis(state, feedback.movingGuestIds);
  const changedTableIds = useChangedTableIds(eventId);
  const itemDrag = useItemDrag(canvas, actions.moveItem);
  const { draggedItemId } = itemDrag;

  const gesture = useCanvasGesture({
    canvas,
    guestDrag: guestDrag.worklets,
    itemDrag: itemDrag.worklets,
    canMoveGuests,
    canMoveItems,
    onTap: actions.activateTarget,
    onGuestsLongPress: actions.startMultiSelect,
    onViewportGesture: viewport.disableAutoFit,
  });
  const viewportStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="plan-canvas"
        collapsable={false}
        onTouchEnd={preventDefaultPress}
        style={[StyleSheet.absoluteFill, styles.clip]}
      >
        <DottedFloor canvas={canvas} />
        {draggedItemId !== null && <AlignmentGuides canvas={canvas} position={itemDrag.position} />}
        <Animated.View style={[StyleSheet.absoluteFill, styles.plan, viewportStyle]}>
          <SceneItems
            seatingPlan={seatingPlan}
            renderWindow={renderWindow}
            emphasis={emphasis}
            draggedItemId={draggedItemId}
            changedTableIds={changedTableIds}
            warningByTableId={feedback.warningByTableId}
            onActivate={actions.activateTarget}
            onShowTable={actions.showTable}
            onSelectGuests={canMoveGuests ? actions.startMultiSelect : undefined}
          />
          {draggedItemId !== null && (
            <DraggedItem
              seatingPlan={seatingPlan}
              itemId={draggedItemId}
              position={itemDrag.position}
              renderWindow={renderWindow}
              emphasis={emphasis}
            />
          )}
          {feedback.preview && (
            <DropTargetPreview
              preview={feedback.preview}
              hasWarning={feedback.targetWarning !== null}
              detailLevel={renderWindow.detailLevel}
            />
          )}
          {latestDrop && (
            <DropAnimation
              key={latestDrop.sequenceNumber}
              drop={latestDrop}
              detailLevel={renderWindow.detailLevel}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  plan: { transformOrigin: 'left top' },
});

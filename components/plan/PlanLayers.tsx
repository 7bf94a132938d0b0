import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuestDrag } from '@/hooks/plan/useGuestDrag';
import { useMoveFeedback } from '@/hooks/plan/useMoveFeedback';
import type { PlanActions } from '@/hooks/plan/usePlanActions';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { getGuestsByIds } from '@/lib/seating/queries';

import { CanvasControls } from './CanvasControls';
import { DragChip } from './DragChip';
import { GuestDrawer } from './GuestDrawer';
import { PlanCanvas } from './PlanCanvas';
import { PlanDock } from './PlanDock';
import { PlanHeader } from './PlanHeader';
import { EmptyPlan } from './PlanSteps';

interface PlanLayersProps {
  state: PlanState;
  actions: PlanActions;
}

/**
 * The canvas and the controls above it. It holds the guest drag, so `state` and `actions` keep
 * their identity when the drag reaches another target, and memoized layers do not render.
 */
export function PlanLayers({ state, actions }: PlanLayersProps): ReactElement {
  const guestDrag = useGuestDrag(
    state.viewport.canvas,
    state.selection.guestIds,
    actions.moveGuests,
  );
  const { activeDrag } = guestDrag;
  const feedback = useMoveFeedback(state, activeDrag);
  return (
    <>
      <PlanCanvas state={state} actions={actions} guestDrag={guestDrag} feedback={feedback} />
      <PlanHeader state={state} />
      <View style={styles.overlay}>
        {state.isPlanEmpty ? (
          <EmptyPlan state={state} />
        ) : (
          !activeDrag && <CanvasControls state={state} actions={actions} />
        )}
        <GuestDrawer
          state={state}
          actions={actions}
          dragWorklets={guestDrag.worklets}
          isDragging={activeDrag !== null}
        />
        <PlanDock state={state} actions={actions} activeDrag={activeDrag} />
      </View>
      {activeDrag && (
        <DragChip
          guests={getGuestsByIds(state.seatingPlan, activeDrag.guestIds)}
          pointer={guestDrag.pointer}
          feedback={feedback}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
});

import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuestDrag } from '@/hooks/plan/useGuestDrag';
import { useMoveFeedback } from '@/hooks/plan/useMoveFeedback';
import { usePlanActions } from '@/hooks/plan/usePlanActions';
import { usePlanState } from '@/hooks/plan/usePlanState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { getGuestsByIds } from '@/lib/seating/queries';
import type { RootStackParamList } from '@/types/navigation';

import { CanvasControls } from './CanvasControls';
import { DragChip } from './DragChip';
import { GuestDrawer } from './GuestDrawer';
import { PlanCanvas } from './PlanCanvas';
import { PlanDock } from './PlanDock';
import { PlanHeader } from './PlanHeader';
import { PlanSheets } from './PlanSheets';
import { EmptyPlan } from './PlanSteps';

export function PlanEditor({ eventId, focusGuestId }: RootStackParamList['Plan']): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const state = usePlanState(eventId);
  const actions = usePlanActions(state);
  const { showGuest, moveGuests } = actions;
  const guestDrag = useGuestDrag(state.viewport.canvas, state.selection.guestIds, moveGuests);
  const { activeDrag } = guestDrag;
  const feedback = useMoveFeedback(state, activeDrag);

  useEffect(() => {
    if (focusGuestId === undefined) return;
    showGuest(focusGuestId);
    // Clearing the parameter lets the same guest be requested again.
    navigation.setParams({ focusGuestId: undefined });
  }, [focusGuestId, navigation, showGuest]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.canvas }]}>
      <PlanCanvas state={state} actions={actions} guestDrag={guestDrag} feedback={feedback} />
      <PlanHeader state={state} />
      <View style={styles.overlay}>
        {state.isPlanEmpty ? (
          <EmptyPlan state={state} />
        ) : (
          !activeDrag && <CanvasControls state={state} actions={actions} />
        )}
        <GuestDrawer state={state} actions={actions} guestDrag={guestDrag} />
        <PlanDock state={state} actions={actions} activeDrag={activeDrag} />
      </View>
      {activeDrag && (
        <DragChip
          guests={getGuestsByIds(state.seatingPlan, activeDrag.guestIds)}
          pointer={guestDrag.pointer}
          feedback={feedback}
        />
      )}
      {state.sheet && <PlanSheets sheet={state.sheet} state={state} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, pointerEvents: 'box-none' },
});

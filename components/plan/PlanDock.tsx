import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutoSeatPanel } from '@/components/autoSeat/AutoSeatPanel';
import { ViolationsBadge } from '@/components/constraints/ViolationsBadge';
import { DayOfActions } from '@/components/dayOf/DayOfActions';
import { ActionBar, type ActionBarItem } from '@/components/ui/ActionBar';
import { BottomDock } from '@/components/ui/BottomDock';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { ActiveGuestDrag } from '@/hooks/plan/useGuestDrag';
import type { PlanActions } from '@/hooks/plan/usePlanActions';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getGuestsByIds, isSeated } from '@/lib/seating/queries';

import { DrawerButton, FitButton } from './CanvasControls';
import { DropZone } from './DropZone';
import { NextStepCard } from './PlanSteps';

interface ToolbarProps {
  state: PlanState;
  actions: PlanActions;
}

function SelectionToolbar({ state, actions }: ToolbarProps): ReactElement {
  const { seatingPlan, setSheet } = state;
  const { guestIds } = state.selection;
  return (
    <ActionBar
      items={[
        { icon: 'move', label: 'Move to…', onPress: () => setSheet({ type: 'moveSelection' }) },
        {
          icon: 'user-minus',
          label: 'Unseat',
          isDisabled: !getGuestsByIds(seatingPlan, guestIds).some(isSeated),
          onPress: () => actions.moveGuests(guestIds, { type: 'unseatZone' }),
        },
        { icon: 'tag', label: 'Tag', onPress: () => setSheet({ type: 'tagSelection' }) },
        { icon: 'users', label: 'Together', onPress: () => setSheet({ type: 'addConstraint' }) },
      ]}
    />
  );
}

function PlanningToolbar({ state, actions }: ToolbarProps): ReactElement {
  const { eventId, counts, canEdit, hasDrawer, autoSeat, setSheet } = state;
  const navigation = useAppNavigation();
  const editItems: ActionBarItem[] = [
    { icon: 'plus-circle', label: 'Table', onPress: actions.addTable },
    {
      icon: 'view-grid-plus-outline',
      label: 'Add many',
      onPress: () => setSheet({ type: 'addTables' }),
    },
  ];
  return (
    <>
      {!state.isDrawerOverCanvas && (
        <>
          <View style={styles.row}>
            <ViolationsBadge eventId={eventId} onShowTable={actions.showTable} />
            {canEdit && hasDrawer && counts.unseatedCount > 0 && (
              <FloatingButton
                variant="text"
                size="small"
                icon="creation-outline"
                label="Auto-seat"
                onPress={autoSeat.startAutoSeat}
                style={styles.trailing}
              />
            )}
          </View>
          {canEdit && <NextStepCard state={state} />}
        </>
      )}
      <ActionBar
        items={[
          ...(canEdit ? editItems : []),
          {
            icon: 'users',
            label: 'Guests',
            onPress: () => navigation.navigate('EventGuests', { eventId }),
          },
          {
            icon: 'user-plus',
            label: 'Share',
            onPress: () => navigation.navigate('Share', { eventId }),
          },
          {
            icon: 'file-download-outline',
            label: 'Export',
            onPress: () => navigation.navigate('Export', { eventId }),
          },
        ]}
      />
    </>
  );
}

function DayOfToolbar({ state }: { state: PlanState }): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <FitButton state={state} />
        <DrawerButton state={state} />
      </View>
      <DayOfActions eventId={state.eventId} />
    </>
  );
}

/** The controls along the bottom of the canvas, for the current mode. */
export function PlanDock({
  state,
  actions,
  activeDrag,
}: ToolbarProps & { activeDrag: ActiveGuestDrag | null }): ReactElement {
  const { seatingPlan, autoSeat, layout, selection, setSheet } = state;
  const hasSelection = selection.guestIds.length > 0;

  function renderControls(): ReactElement {
    if (activeDrag) {
      return (
        <DropZone
          canUnseat={getGuestsByIds(seatingPlan, activeDrag.guestIds).some(isSeated)}
          isTargeted={activeDrag.target.type === 'unseatZone'}
        />
      );
    }
    if (autoSeat.isActive) {
      const requiredSeatCount = autoSeat.summary?.leftOverCount;
      return (
        <AutoSeatPanel
          autoSeat={autoSeat}
          onAddTables={() => setSheet({ type: 'addTables', requiredSeatCount })}
        />
      );
    }
    if (hasSelection) return <SelectionToolbar state={state} actions={actions} />;
    if (state.isDayOfMode) return <DayOfToolbar state={state} />;
    return <PlanningToolbar state={state} actions={actions} />;
  }

  // A height reported during a move would shift the plan under the finger.
  const isMovingGuests = activeDrag !== null || hasSelection;
  return (
    <View style={[styles.container, { width: layout.visibleArea.width }]}>
      <BottomDock onHeightChange={isMovingGuests ? undefined : layout.reportDockHeight}>
        {renderControls()}
      </BottomDock>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, top: 0, bottom: 0, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, pointerEvents: 'box-none' },
  trailing: { marginLeft: 'auto' },
});

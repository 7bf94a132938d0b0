import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayOfSearch } from '@/components/dayOf/DayOfSearch';
import { Chip } from '@/components/ui/Chip';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/theme';
import type { PlanActions } from '@/hooks/plan/usePlanActions';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { formatUnseatedCount } from '@/lib/canvas/planStatus';
import { getSortedTags } from '@/lib/seating/queries';

interface CanvasControlsProps {
  state: PlanState;
  actions: PlanActions;
}

const MIN_WIDTH_FOR_DRAWER_ICON = 360;

export function FitButton({ state }: { state: PlanState }): ReactElement {
  return (
    <IconButton
      isFloating
      icon="maximize"
      label="Fit the plan"
      size={state.layout.touchTargetSize}
      onPress={state.viewport.fitPlan}
    />
  );
}

export function DrawerButton({ state }: { state: PlanState }): ReactElement | null {
  const { counts, layout, selection } = state;
  if (!state.hasDrawer || state.isDrawerVisible || state.autoSeat.isActive) return null;
  const isEveryoneSeated = counts.unseatedCount === 0;
  const icon = isEveryoneSeated ? 'check' : 'users';
  return (
    <FloatingButton
      size="small"
      variant={isEveryoneSeated ? 'text' : 'primary'}
      icon={layout.visibleArea.width >= MIN_WIDTH_FOR_DRAWER_ICON ? icon : undefined}
      label={formatUnseatedCount(counts)}
      onPress={() => {
        // Multi-select keeps the drawer on screen, so that more guests can be added.
        selection.addGuests([]);
        state.setIsDrawerOpen(true);
      }}
      style={[styles.drawerButton, { minHeight: layout.touchTargetSize }]}
    />
  );
}

/** The controls that float along the top of the canvas. */
export function CanvasControls({ state, actions }: CanvasControlsProps): ReactElement {
  const { eventId, seatingPlan, counts, layout, activeTag, setSheet } = state;
  const canSearch = counts.guestCount > 0 && !state.autoSeat.isActive;
  return (
    <View style={[styles.controls, state.isDrawerVisible && { marginRight: layout.drawerWidth }]}>
      {state.isDayOfMode ? (
        <View style={styles.search}>
          <DayOfSearch
            eventId={eventId}
            isNarrow={state.isDrawerVisible && !layout.isDrawerDocked}
            onShowGuest={actions.showGuest}
          />
        </View>
      ) : (
        <View style={styles.row}>
          {canSearch && (
            <IconButton
              isFloating
              icon="search"
              label="Find a guest"
              onPress={() => setSheet({ type: 'findGuest' })}
            />
          )}
          <FitButton state={state} />
          {canSearch && !state.isDrawerVisible && getSortedTags(seatingPlan).length > 0 && (
            <IconButton
              isFloating
              icon="tag"
              label="Highlight a tag"
              onPress={() => setSheet({ type: 'highlightTag' })}
            />
          )}
          <DrawerButton state={state} />
        </View>
      )}
      {activeTag && (
        <Chip
          icon="x"
          label={activeTag.name}
          accessibilityLabel={`Stop highlighting ${activeTag.name}`}
          onPress={() => state.setActiveTagId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start', gap: 4, padding: GUTTER, pointerEvents: 'box-none' },
  search: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: 8, pointerEvents: 'box-none' },
  drawerButton: { flexShrink: 1, marginLeft: 'auto' },
});

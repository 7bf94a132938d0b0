import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { useUndoHistory } from '@/hooks/useUndoHistory';
import { formatSeatingStatus } from '@/lib/canvas/planStatus';
import { formatArrivalCount } from '@/lib/dayOf/arrivals';
import { formatNumber } from '@/lib/text/formatText';

import { SeatShortageBanner } from './SeatShortageBanner';

/** Below these canvas widths the status needs two lines. */
const MIN_WIDTH_FOR_STATUS = 360;
const MIN_WIDTH_FOR_DECLINED_COUNT = 480;

/** Breaks `status` between two facts, where wrapping would break inside one. */
function wrapStatus(status: string, width: number, minWidth: number): string {
  return width < minWidth ? status.replace(' · ', '\n') : status;
}

function SelectionHeader({ state }: { state: PlanState }): ReactElement {
  const { selection, layout, setSheet } = state;
  return (
    <ScreenHeader
      title={`${formatNumber(selection.guestIds.length)} selected`}
      subtitle={
        selection.guestIds.length === 1 ? 'Tap a table or a seat' : 'Tap a table to move them'
      }
      leading={
        <IconButton
          icon="x"
          label="Clear selection"
          size={layout.touchTargetSize}
          onPress={selection.clearSelection}
        />
      }
      actions={
        <IconButton
          icon="more-horizontal"
          label="More"
          size={layout.touchTargetSize}
          onPress={() => setSheet({ type: 'selectionMenu' })}
        />
      }
    />
  );
}

function EventHeader({ state }: { state: PlanState }): ReactElement {
  const { eventId, counts, canEdit, canMoveGuests, isDayOfMode, autoSeat, setSheet } = state;
  const navigation = useAppNavigation();
  const { event } = useEvent(eventId);
  const syncStatus = useSyncStatus();
  const { canUndo, canRedo, undoChange, redoChange } = useUndoHistory(eventId);
  const size = state.layout.touchTargetSize;

  function getSubtitle(): string {
    if (autoSeat.isActive) return 'Auto-seat preview · Not applied yet';
    const { width } = state.layout.visibleArea;
    if (isDayOfMode) {
      const status = `Day-of mode · ${formatArrivalCount(state.seatingPlan)}`;
      return wrapStatus(status, width, MIN_WIDTH_FOR_STATUS);
    }
    const minWidth = counts.declinedCount > 0 ? MIN_WIDTH_FOR_DECLINED_COUNT : MIN_WIDTH_FOR_STATUS;
    return wrapStatus(formatSeatingStatus(counts, { ...syncStatus, canEdit }), width, minWidth);
  }

  return (
    <ScreenHeader
      title={event?.name ?? ''}
      subtitle={getSubtitle()}
      leading={
        <IconButton icon="chevron-left" label="Back" size={size} onPress={navigation.goBack} />
      }
      actions={
        <>
          {canMoveGuests && (
            <IconButton
              icon="corner-up-left"
              label="Undo"
              size={size}
              isDisabled={!canUndo}
              onPress={undoChange}
            />
          )}
          {canMoveGuests && (canRedo || !isDayOfMode) && (
            <IconButton
              icon="corner-up-right"
              label="Redo"
              size={size}
              isDisabled={!canRedo}
              onPress={redoChange}
            />
          )}
          {!autoSeat.isActive && (
            <IconButton
              icon="more-horizontal"
              label="More"
              size={size}
              onPress={() => setSheet({ type: 'menu' })}
            />
          )}
        </>
      }
    />
  );
}

/** The opaque bar above the canvas, with its banners. */
export const PlanHeader = memo(function PlanHeader({ state }: { state: PlanState }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The selection's header keeps this height, so that the drawer stays under the finger.
  const [eventHeaderHeight, setEventHeaderHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => state.layout.reportHeaderHeight(nativeEvent.layout.height)}
      style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <View style={{ height: insets.top }} />
      {state.selection.guestIds.length > 0 ? (
        <View style={[styles.selection, { minHeight: eventHeaderHeight }]}>
          <SelectionHeader state={state} />
        </View>
      ) : (
        <View onLayout={({ nativeEvent }) => setEventHeaderHeight(nativeEvent.layout.height)}>
          <EventHeader state={state} />
        </View>
      )}
      <SyncBanner />
      <SeatShortageBanner state={state} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  selection: { justifyContent: 'center' },
});

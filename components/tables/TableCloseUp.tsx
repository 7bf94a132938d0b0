import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { PreviewPanel } from '@/components/drawing/PreviewPanel';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { usePreviewSize } from '@/hooks/tables/usePreviewSize';
import { useBackButton } from '@/hooks/useBackButton';
import { fitTable, getFullSizeLayout } from '@/lib/geometry/closeUpLayout';
import { STRAIGHT_SEAT_PITCH } from '@/lib/geometry/tableShapes';
import { getGuestTags } from '@/lib/seating/queries';
import type { Guest, SeatingPlan, Table } from '@/types/seatingPlan';

import { CloseUpTable } from './CloseUpTable';
import { SelectedGuestBar, ShiftBar } from './CloseUpToolbar';

export interface CloseUpActions {
  moveGuest: (guestId: string, seatIndex: number) => void;
  unseatGuest: (guestId: string) => void;
  shiftGuests: (offset: number) => void;
  chooseGuest: (seatIndex: number) => void;
}

interface TableCloseUpProps {
  seatingPlan: SeatingPlan;
  table: Table;
  occupants: readonly (Guest | null)[];
  /** Absent for a viewer. */
  actions?: CloseUpActions;
}

const HEIGHT_FRACTION = { editor: 0.29, viewer: 0.36 };

/** One table with its guests. A table that is too large to touch can be zoomed and scrolled. */
export function TableCloseUp({
  seatingPlan,
  table,
  occupants,
  actions,
}: TableCloseUpProps): ReactElement {
  const size = usePreviewSize(actions ? HEIGHT_FRACTION.editor : HEIGHT_FRACTION.viewer);
  const [selectedGuestId, setSelectedGuestId] = useState<string | null>(null);
  const [isZoomRequested, setIsZoomRequested] = useState(false);
  const selectedSeatIndex = occupants.findIndex((guest) => guest?.id === selectedGuestId);
  const selectedGuest = occupants[selectedSeatIndex];
  const fittedLayout = fitTable(table, size);
  const canZoom =
    !fittedLayout.hasNames || fittedLayout.scale * STRAIGHT_SEAT_PITCH < MIN_TOUCH_TARGET;
  const isZoomed = canZoom && isZoomRequested;
  useBackButton(selectedSeatIndex >= 0, () => setSelectedGuestId(null));

  function moveGuest(guestId: string, seatIndex: number): void {
    actions?.moveGuest(guestId, seatIndex);
    setSelectedGuestId(null);
  }

  function unseatGuest(guestId: string): void {
    actions?.unseatGuest(guestId);
    setSelectedGuestId(null);
  }

  function handleSeatPress(seatIndex: number): void {
    const guest = occupants[seatIndex];
    if (seatIndex === selectedSeatIndex) setSelectedGuestId(null);
    else if (selectedGuest && actions) moveGuest(selectedGuest.id, seatIndex);
    else if (guest) setSelectedGuestId(guest.id);
    else actions?.chooseGuest(seatIndex);
  }

  return (
    <PreviewPanel style={[styles.panel, isZoomed && styles.zoomedPanel]}>
      <ScrollView horizontal scrollEnabled={isZoomed} keyboardShouldPersistTaps="handled">
        <CloseUpTable
          table={table}
          occupants={occupants}
          occupantTags={occupants.map((guest) =>
            guest ? getGuestTags(seatingPlan, guest.id) : undefined,
          )}
          layout={isZoomed ? getFullSizeLayout(table, size) : fittedLayout}
          selectedSeatIndex={selectedSeatIndex}
          canEdit={actions !== undefined}
          onPressSeat={handleSeatPress}
          onDrop={moveGuest}
        />
      </ScrollView>
      {selectedGuest ? (
        <SelectedGuestBar
          guest={selectedGuest}
          seatIndex={selectedSeatIndex}
          tags={getGuestTags(seatingPlan, selectedGuest.id)}
          onUnseat={actions && (() => unseatGuest(selectedGuest.id))}
        />
      ) : (
        <ShiftBar hasGuests={occupants.some(Boolean)} onShift={actions?.shiftGuests}>
          {canZoom ? (
            <Button
              label={isZoomed ? 'Zoom out' : 'Zoom in'}
              icon={isZoomed ? 'zoom-out' : 'zoom-in'}
              variant="text"
              size="small"
              onPress={() => setIsZoomRequested(!isZoomed)}
            />
          ) : null}
        </ShiftBar>
      )}
    </PreviewPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 6 },
  // The toolbar moves above a zoomed table, which can be taller than the screen.
  zoomedPanel: { flexDirection: 'column-reverse' },
});

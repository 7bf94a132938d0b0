import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import { ScaledOrigin } from '@/components/drawing/ScaledOrigin';
import { RADIUS } from '@/constants/theme';
import { useSeatDrag } from '@/hooks/tables/useSeatDrag';
import { useTheme } from '@/hooks/useTheme';
import type { CloseUpLayout } from '@/lib/geometry/closeUpLayout';
import { buildCenteredBox, translatePoint } from '@/lib/geometry/primitives';
import { getTableLayout } from '@/lib/geometry/tableLayout';
import { STRAIGHT_SEAT_PITCH } from '@/lib/geometry/tableShapes';
import { formatGuestName, formatSeatName } from '@/lib/seating/names';

import { SeatDragOverlay } from './SeatDragOverlay';
import { TableDrawing, type TableDrawingProps } from './TableDrawing';

interface CloseUpTableProps extends Pick<
  TableDrawingProps,
  'table' | 'occupants' | 'occupantTags'
> {
  layout: CloseUpLayout;
  /** -1 when no seat is selected. */
  selectedSeatIndex: number;
  canEdit: boolean;
  onPressSeat: (seatIndex: number) => void;
  onDrop: (guestId: string, seatIndex: number) => void;
}

/** A table drawing with a touch target on each seat. */
export function CloseUpTable({
  layout: { size, origin, scale, hasInitials, hasNames },
  selectedSeatIndex,
  canEdit,
  onPressSeat,
  onDrop,
  ...drawingProps
}: CloseUpTableProps): ReactElement {
  const { colors } = useTheme();
  const { table, occupants } = drawingProps;
  const seatCenters = getTableLayout(table).seats.map((seat) =>
    translatePoint(origin, seat, scale),
  );
  const { draggedGuestId, createGesture, ...dragValues } = useSeatDrag({ seatCenters, onDrop });
  const draggedSeatIndex = occupants.findIndex((guest) => guest?.id === draggedGuestId);
  const draggedGuest = occupants[draggedSeatIndex];
  const targetSize = { width: STRAIGHT_SEAT_PITCH * scale, height: STRAIGHT_SEAT_PITCH * scale };

  return (
    <View style={size}>
      <ScaledOrigin origin={origin} scale={scale}>
        <TableDrawing
          {...drawingProps}
          detailLevel={hasInitials ? 'detail' : 'overview'}
          areNamesHidden={!hasNames}
          renderScale={scale}
          selectedSeatIndexes={[selectedSeatIndex]}
          dimmedSeatIndexes={[draggedSeatIndex]}
        />
      </ScaledOrigin>
      {seatCenters.map((seatCenter, seatIndex) => {
        const guest = occupants[seatIndex];
        if (!guest && !canEdit) return null;
        return (
          <GestureDetector
            key={seatIndex}
            gesture={createGesture(seatIndex, guest && canEdit ? guest.id : null)}
          >
            <Pressable
              role="button"
              aria-label={`${formatSeatName(seatIndex)}, ${guest ? formatGuestName(guest) : 'free'}`}
              aria-selected={seatIndex === selectedSeatIndex}
              onPress={() => onPressSeat(seatIndex)}
              style={({ pressed }) => [
                getBoxStyle(buildCenteredBox(seatCenter, targetSize)),
                { borderRadius: RADIUS.pill },
                pressed && { backgroundColor: `${colors.primary}29` },
              ]}
            />
          </GestureDetector>
        );
      })}
      {draggedGuest && (
        <SeatDragOverlay
          {...dragValues}
          guest={draggedGuest}
          seatCenters={seatCenters}
          scale={scale}
        />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { FloorObjectDrawing } from '@/components/floorObjects/FloorObjectDrawing';
import { TableDrawing } from '@/components/tables/TableDrawing';
import { useTheme } from '@/hooks/useTheme';
import type { AlignedPosition } from '@/lib/canvas/alignment';
import type { RenderWindow } from '@/lib/canvas/renderWindow';
import { buildTableView, type GuestEmphasis } from '@/lib/canvas/tableView';
import { ORIGIN } from '@/lib/geometry/primitives';
import type { SeatingPlan } from '@/types/seatingPlan';

import { TableHalo } from './TableHalo';

interface DraggedItemProps {
  seatingPlan: SeatingPlan;
  itemId: string;
  position: SharedValue<AlignedPosition>;
  renderWindow: RenderWindow;
  emphasis: GuestEmphasis;
}

/** The copy of a table or floor object that follows the pointer, so no other item is animated. */
export function DraggedItem({
  seatingPlan,
  itemId,
  position,
  renderWindow: { detailLevel, renderScale },
  emphasis,
}: DraggedItemProps): ReactElement {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  const table = seatingPlan.tables[itemId];
  const floorObject = seatingPlan.floorObjects[itemId];
  return (
    <Animated.View style={[styles.origin, positionStyle]}>
      {table && (
        <>
          <TableHalo table={table} center={ORIGIN} fillColor={`${colors.primary}24`} />
          <TableDrawing
            {...buildTableView(seatingPlan, table, emphasis)}
            detailLevel={detailLevel}
            renderScale={renderScale}
          />
        </>
      )}
      {floorObject && (
        <FloorObjectDrawing
          floorObject={floorObject}
          detailLevel={detailLevel}
          renderScale={renderScale}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});

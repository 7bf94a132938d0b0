import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloorObjectDrawing } from '@/components/floorObjects/FloorObjectDrawing';
import { TableDrawing } from '@/components/tables/TableDrawing';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';
import { formatEventDetails } from '@/lib/export/documentHeader';
import { formatExportTime } from '@/lib/export/exportSource';
import { getFloorPlanScale } from '@/lib/export/floorPlan';
import type { Box, Point, Size } from '@/lib/geometry/primitives';
import { getSeatingCounts, getSeatOccupants } from '@/lib/seating/queries';
import { formatCount, formatNumber } from '@/lib/text/formatText';
import type { EventDetails } from '@/types/event';
import type { SeatingPlan } from '@/types/seatingPlan';

interface PlanSnapshotProps {
  event: EventDetails;
  seatingPlan: SeatingPlan;
  /** The result of `getFloorPlanBounds`. */
  bounds: Box;
  maxPlanSize: Size;
  exportedAt: number;
  ref: Ref<View>;
}

export const SNAPSHOT_PADDING = 14;

/** The whole floor plan under the event's name, as an opaque view that can be captured. */
export function PlanSnapshot({
  event,
  seatingPlan,
  bounds,
  maxPlanSize,
  exportedAt,
  ref,
}: PlanSnapshotProps): ReactElement {
  const { colors } = useTheme();
  const { seatedCount, tableCount } = getSeatingCounts(seatingPlan);
  const scale = getFloorPlanScale(bounds, maxPlanSize);
  const counts = `${formatNumber(seatedCount)} seated at ${formatCount(tableCount, 'table')}`;
  const details = formatEventDetails(event);

  function renderPositioned(record: Point & { id: string }, drawing: ReactNode): ReactElement {
    const position = { left: (record.x - bounds.x) * scale, top: (record.y - bounds.y) * scale };
    return (
      <View key={record.id} style={[styles.anchor, position, { transform: [{ scale }] }]}>
        {drawing}
      </View>
    );
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={`Floor plan of ${event.name}, ${counts}`}
      style={[styles.snapshot, { backgroundColor: colors.canvas }]}
    >
      <View>
        <AppText variant="section" align="center" allowFontScaling={false}>
          {event.name}
        </AppText>
        {details ? (
          <AppText variant="small" color="textSecondary" align="center" allowFontScaling={false}>
            {details}
          </AppText>
        ) : null}
      </View>
      <View style={{ width: bounds.width * scale, height: bounds.height * scale }}>
        {Object.values(seatingPlan.floorObjects).map((floorObject) =>
          renderPositioned(
            floorObject,
            <FloorObjectDrawing
              floorObject={floorObject}
              detailLevel="overview"
              renderScale={scale}
            />,
          ),
        )}
        {Object.values(seatingPlan.tables).map((table) =>
          renderPositioned(
            table,
            <TableDrawing
              table={table}
              occupants={getSeatOccupants(seatingPlan, table)}
              detailLevel="overview"
              renderScale={scale}
            />,
          ),
        )}
      </View>
      <AppText variant="small" color="textSecondary" align="center" allowFontScaling={false}>
        {counts} · {formatExportTime(exportedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  snapshot: { alignItems: 'center', gap: 12, padding: SNAPSHOT_PADDING },
  anchor: { position: 'absolute', width: 1, height: 1 },
});

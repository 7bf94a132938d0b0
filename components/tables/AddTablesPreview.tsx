import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing/PlanThumbnail';
import { PreviewPanel } from '@/components/drawing/PreviewPanel';
import { ScaledOrigin } from '@/components/drawing/ScaledOrigin';
import { usePreviewSize } from '@/hooks/tables/usePreviewSize';
import { fitTableWithoutNames } from '@/lib/geometry/closeUpLayout';
import type { RecordFields, SeatingPlan } from '@/types/seatingPlan';

import { TableDrawing } from './TableDrawing';

interface AddTablesPreviewProps {
  seatingPlan: SeatingPlan;
  newTables: readonly RecordFields<'tables'>[];
}

const HEIGHT_FRACTION = 0.21;
const PADDING = 10;

/** The first new table, beside the room with the new tables emphasized. */
export function AddTablesPreview({
  seatingPlan,
  newTables,
}: AddTablesPreviewProps): ReactElement | null {
  const { width, height } = usePreviewSize(HEIGHT_FRACTION);
  const [firstTable] = newTables;
  if (!firstTable) return null;

  const halfSize = { width: (width - 3 * PADDING) / 2, height: height - 2 * PADDING };
  const { origin, scale, hasInitials } = fitTableWithoutNames(firstTable, halfSize);
  const thumbnailTables = [
    ...Object.values(seatingPlan.tables).map((table) => ({ ...table, occupiedSeatIndexes: [] })),
    ...newTables.map((table) => ({ ...table, occupiedSeatIndexes: range(table.seatCount) })),
  ];
  return (
    <PreviewPanel accessible role="img" aria-label="Preview of the new tables" style={styles.panel}>
      <View style={halfSize}>
        <ScaledOrigin origin={origin} scale={scale}>
          <TableDrawing
            table={firstTable}
            occupants={[]}
            detailLevel={hasInitials ? 'detail' : 'overview'}
            renderScale={scale}
          />
        </ScaledOrigin>
      </View>
      <PlanThumbnail
        tables={thumbnailTables}
        floorObjects={Object.values(seatingPlan.floorObjects)}
        size={halfSize}
      />
    </PreviewPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: PADDING, padding: PADDING },
});

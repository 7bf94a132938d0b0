import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DetailLevel, getBoxStyle } from '@/components/drawing/DrawingFrame';
import { TableDrawing } from '@/components/tables/TableDrawing';
import { useTheme } from '@/hooks/useTheme';
import type { CanvasTarget } from '@/lib/canvas/hitTesting';
import type { TableView } from '@/lib/canvas/tableView';
import { getTableBounds } from '@/lib/geometry/planBounds';
import { buildCenteredBox, getOutlineBounds, translatePoint } from '@/lib/geometry/primitives';
import { getTableLayout, SEAT_SIZE } from '@/lib/geometry/tableLayout';
import { formatGuestName, formatSeatName, formatTableName } from '@/lib/seating/names';
import { formatOccupancy } from '@/lib/tables/tableMessages';

import { AccessibleTarget } from './AccessibleTarget';
import { TableHalo } from './TableHalo';

export interface TableNodeCallbacks {
  onActivate: (target: CanvasTarget) => void;
  onShowTable: (tableId: string) => void;
  /** Absent when guests cannot be selected. */
  onSelectGuests?: (guestIds: readonly string[]) => void;
}

interface TableNodeProps extends Omit<TableView, 'capacity'>, TableNodeCallbacks {
  detailLevel: DetailLevel;
  renderScale: number;
  /** True while a dragged copy is shown instead. */
  isHidden: boolean;
  isChanged: boolean;
  /** Whether moving the dragged or selected guests here violates a constraint. */
  hasWarning: boolean;
}

/** One table at its plan position, with its screen-reader targets. */
export const TableNode = memo(function TableNode({
  isHidden,
  isChanged,
  hasWarning,
  onActivate,
  onShowTable,
  onSelectGuests,
  ...drawingProps
}: TableNodeProps): ReactElement {
  const { colors } = useTheme();
  const { table, occupants, occupantTags, selectedSeatIndexes } = drawingProps;
  const isDetailed = drawingProps.detailLevel === 'detail';
  const { bounds, outline, seats } = getTableLayout(table);
  const center = { x: -bounds.x, y: -bounds.y };
  const tabletopBox = buildCenteredBox(center, getOutlineBounds(outline));
  const tableId = table.id;
  const tableName = formatTableName(table);

  const label = compact([
    tableName,
    formatOccupancy(occupants),
    table.isReserved && 'reserved',
    isChanged && 'changed',
    hasWarning && 'breaks a seating rule',
  ]).join(', ');

  return (
    <View
      // A collapsible view would reparent its native children whenever its opacity changes.
      collapsable={false}
      style={[getBoxStyle(getTableBounds(table)), styles.node, isHidden && styles.hidden]}
    >
      {isChanged && <TableHalo table={table} center={center} strokeColor={colors.warning} />}
      <AccessibleTarget
        box={tabletopBox}
        label={label}
        onActivate={() => onActivate({ type: 'table', tableId })}
        secondaryAction={{ label: 'Show seats', onActivate: () => onShowTable(tableId) }}
      >
        <TableDrawing {...drawingProps} />
      </AccessibleTarget>
      {isDetailed &&
        seats.map((seat, seatIndex) => {
          const guest = occupants[seatIndex] ?? null;
          return (
            <AccessibleTarget
              key={seatIndex}
              box={buildCenteredBox(translatePoint(center, seat), SEAT_SIZE)}
              label={[
                `${formatSeatName(seatIndex)} at ${tableName}`,
                guest ? formatGuestName(guest) : 'free',
                ...(occupantTags[seatIndex] ?? []).map((tag) => tag.name),
              ].join(', ')}
              isSelected={selectedSeatIndexes.includes(seatIndex)}
              onActivate={() =>
                onActivate({ type: 'seat', tableId, seatIndex, guestId: guest?.id ?? null })
              }
              secondaryAction={
                guest && onSelectGuests
                  ? { label: 'Select', onActivate: () => onSelectGuests([guest.id]) }
                  : undefined
              }
            />
          );
        })}
    </View>
  );
});

const styles = StyleSheet.create({
  node: { pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DetailLevel, getBoxStyle } from '@/components/drawing/DrawingFrame';
import { FloorObjectDrawing } from '@/components/floorObjects/FloorObjectDrawing';
import { useTheme } from '@/hooks/useTheme';
import type { TableCapacity } from '@/lib/canvas/dropPreview';
import type { RenderWindow } from '@/lib/canvas/renderWindow';
import { buildTableView, type GuestEmphasis } from '@/lib/canvas/tableView';
import { getFloorObjectBounds, getTableBounds } from '@/lib/geometry/planBounds';
import { doBoxesOverlap, ORIGIN } from '@/lib/geometry/primitives';
import { getSortedTables } from '@/lib/seating/queries';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

import { AccessibleTarget } from './AccessibleTarget';
import { HaloLayer } from './HaloLayer';
import { TableMarker } from './TableMarker';
import { TableNode, type TableNodeCallbacks } from './TableNode';

interface SceneItemsProps extends TableNodeCallbacks {
  seatingPlan: SeatingPlan;
  renderWindow: RenderWindow;
  emphasis: GuestEmphasis;
  draggedItemId: string | null;
  changedTableIds: ReadonlySet<string>;
  warningByTableId: ReadonlyMap<string, string> | null;
}

/** How a table is marked as the destination of the dragged or selected guests. */
type MoveHint = 'available' | 'warning' | 'unavailable' | 'none';

/** The alpha channel of the canvas colour that is drawn over an unavailable table. */
const DIMMING_ALPHA = '99';

function getMoveHint(
  capacity: TableCapacity | null,
  hasWarning: boolean,
  detailLevel: DetailLevel,
): MoveHint {
  // At the detail level a full table is still a target, for a swap.
  if (capacity === 'none' && detailLevel === 'overview') return 'unavailable';
  if (hasWarning) return 'warning';
  return capacity === 'all' ? 'available' : 'none';
}

/**
 * The floor objects and tables that overlap `renderWindow`, in plan coordinates. Move hints are
 * separate layers, so that starting or ending a move does not render every table.
 */
export const SceneItems = memo(function SceneItems({
  seatingPlan,
  renderWindow,
  emphasis,
  draggedItemId,
  changedTableIds,
  warningByTableId,
  ...callbacks
}: SceneItemsProps): ReactElement {
  const { colors } = useTheme();
  const { detailLevel, renderScale } = renderWindow;
  const items = getSortedTables(seatingPlan)
    .filter((table) => doBoxesOverlap(getTableBounds(table), renderWindow))
    .map((table) => {
      const { capacity, ...view } = buildTableView(seatingPlan, table, emphasis);
      const hint = getMoveHint(capacity, warningByTableId?.has(table.id) ?? false, detailLevel);
      return { table, view, hint, isChanged: changedTableIds.has(table.id) };
    });
  const getTablesWithHint = (hint: MoveHint): Table[] =>
    items.filter((item) => item.hint === hint).map(({ table }) => table);

  return (
    <>
      {Object.values(seatingPlan.floorObjects).map((floorObject) => {
        const { id, label } = floorObject;
        const bounds = getFloorObjectBounds(floorObject);
        if (!doBoxesOverlap(bounds, renderWindow)) return null;
        return (
          <View key={id} style={[getBoxStyle(bounds), id === draggedItemId && styles.hidden]}>
            <FloorObjectDrawing
              floorObject={floorObject}
              detailLevel={detailLevel}
              renderScale={renderScale}
            />
            <AccessibleTarget
              box={{ ...bounds, ...ORIGIN }}
              label={label}
              onActivate={() => callbacks.onActivate({ type: 'floorObject', floorObjectId: id })}
            />
          </View>
        );
      })}
      <HaloLayer
        groups={[
          { tables: getTablesWithHint('available'), color: colors.successContainer },
          { tables: getTablesWithHint('warning'), color: colors.warningContainer },
        ]}
        renderScale={renderScale}
      />
      {items.map(({ table, view, hint, isChanged }) => (
        <TableNode
          key={table.id}
          {...view}
          {...callbacks}
          detailLevel={detailLevel}
          renderScale={renderScale}
          isHidden={table.id === draggedItemId}
          isChanged={isChanged}
          hasWarning={hint === 'warning'}
        />
      ))}
      <HaloLayer
        groups={[
          { tables: getTablesWithHint('unavailable'), color: `${colors.canvas}${DIMMING_ALPHA}` },
        ]}
        renderScale={renderScale}
      />
      {items
        .filter(({ hint, isChanged }) => hint === 'warning' || isChanged)
        .map(({ table, hint }) => (
          <TableMarker
            key={table.id}
            table={table}
            label={hint === 'warning' ? 'Breaks a rule' : 'Changed'}
            detailLevel={detailLevel}
            renderScale={renderScale}
          />
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});

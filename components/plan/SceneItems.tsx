import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import { FloorObjectDrawing } from '@/components/floorObjects/FloorObjectDrawing';
import type { RenderWindow } from '@/lib/canvas/renderWindow';
import { buildTableView, type GuestEmphasis } from '@/lib/canvas/tableView';
import { getFloorObjectBounds, getTableBounds } from '@/lib/geometry/planBounds';
import { doBoxesOverlap, ORIGIN } from '@/lib/geometry/primitives';
import { getSortedTables } from '@/lib/seating/queries';
import type { SeatingPlan } from '@/types/seatingPlan';

import { AccessibleTarget } from './AccessibleTarget';
import { TableNode, type TableNodeCallbacks } from './TableNode';

interface SceneItemsProps extends TableNodeCallbacks {
  seatingPlan: SeatingPlan;
  renderWindow: RenderWindow;
  emphasis: GuestEmphasis;
  draggedItemId: string | null;
  changedTableIds: ReadonlySet<string>;
  warningByTableId: ReadonlyMap<string, string> | null;
}

/** The floor objects and tables that overlap `renderWindow`, in plan coordinates. */
export const SceneItems = memo(function SceneItems({
  seatingPlan,
  renderWindow,
  emphasis,
  draggedItemId,
  changedTableIds,
  warningByTableId,
  ...callbacks
}: SceneItemsProps): ReactElement {
  const { detailLevel, renderScale } = renderWindow;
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
      {getSortedTables(seatingPlan)
        .filter((table) => doBoxesOverlap(getTableBounds(table), renderWindow))
        .map((table) => (
          <TableNode
            key={table.id}
            {...buildTableView(seatingPlan, table, emphasis)}
            {...callbacks}
            detailLevel={detailLevel}
            renderScale={renderScale}
            isHidden={table.id === draggedItemId}
            isChanged={changedTableIds.has(table.id)}
            hasWarning={warningByTableId?.has(table.id) ?? false}
          />
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});

import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { LIGHT_THEME } from '@/constants/theme';
import { getRenderWindow } from '@/lib/canvas/renderWindow';
import { buildHaloPath } from '@/lib/geometry/svgPaths';
import { getHaloShape } from '@/lib/geometry/tableHalo';
import { buildGuest, buildSeatingPlan, buildTable } from '@/tests/support/builders';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

import { SceneItems } from './SceneItems';

const NO_IDS = new Set<string>();
const { colors } = LIGHT_THEME;

function renderItems(seatingPlan: SeatingPlan, zoom: number, movingIds = NO_IDS): void {
  render(
    <SceneItems
      seatingPlan={seatingPlan}
      renderWindow={getRenderWindow({ x: 0, y: 0, zoom }, { width: 390, height: 844 })}
      emphasis={{ selectedIds: NO_IDS, highlightedIds: NO_IDS, undimmedIds: null, movingIds }}
      draggedItemId={null}
      changedTableIds={NO_IDS}
      warningByTableId={null}
      onActivate={jest.fn()}
      onShowTable={jest.fn()}
    />,
  );
}

function findHaloColor(table: Table): string | undefined {
  const haloPath = buildHaloPath(getHaloShape(table, table));
  return screen.UNSAFE_getAllByType(Path).find(({ props }) => props.d.includes(haloPath))?.props
    .fill;
}

it('mounts only the tables that overlap the render window', () => {
  const tables = [buildTable(), buildTable({ label: '2', x: 5000 })];

  renderItems(buildSeatingPlan({ tables }), 0.5);

  expect(screen.getByRole('button')).toHaveAccessibleName('Table 1, 0 of 8 seats filled');
});

describe('while a guest is moving', () => {
  const freeTable = buildTable();
  const fullTable = buildTable({ label: '2', seatCount: 1, y: 300 });
  const movingGuest = buildGuest();
  const movingIds = new Set([movingGuest.id]);
  const seatingPlan = buildSeatingPlan({
    tables: [freeTable, fullTable],
    guests: [movingGuest, buildGuest({ tableId: fullTable.id, seatIndex: 0 })],
  });

  it('highlights a table that has a free seat', () => {
    renderItems(seatingPlan, 0.5, movingIds);

    expect(findHaloColor(freeTable)).toBe(colors.successContainer);
  });

  it('dims a full table in the overview', () => {
    renderItems(seatingPlan, 0.5, movingIds);

    expect(findHaloColor(fullTable)).toContain(colors.canvas);
  });

  it('does not dim a full table at the detail level, where its guests can swap', () => {
    renderItems(seatingPlan, 1, movingIds);

    expect(findHaloColor(fullTable)).toBeUndefined();
  });
});

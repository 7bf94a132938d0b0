import { render, screen } from '@testing-library/react-native';

import { getRenderWindow } from '@/lib/canvas/renderWindow';
import { buildSeatingPlan, buildTable } from '@/tests/support/builders';

import { SceneItems } from './SceneItems';

const NO_IDS = new Set<string>();

it('mounts only the tables that overlap the render window', () => {
  render(
    <SceneItems
      seatingPlan={buildSeatingPlan({
        tables: [buildTable(), buildTable({ label: '2', x: 5000 })],
      })}
      renderWindow={getRenderWindow({ x: 0, y: 0, zoom: 0.5 }, { width: 390, height: 844 })}
      emphasis={{
        selectedIds: NO_IDS,
        highlightedIds: NO_IDS,
        undimmedIds: null,
        movingIds: NO_IDS,
      }}
      draggedItemId={null}
      changedTableIds={NO_IDS}
      warningByTableId={null}
      onActivate={jest.fn()}
      onShowTable={jest.fn()}
    />,
  );

  expect(screen.getByRole('button')).toHaveAccessibleName('Table 1, 0 of 8 seats filled');
});

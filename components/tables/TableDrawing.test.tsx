import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_SVG_HALF_PERIMETER } from '@/components/drawing/DrawingFrame';
import { buildGuest, buildTable } from '@/tests/support/builders';
import { TABLE_VARIANTS } from '@/tests/support/tableGeometries';

import { TableDrawing, type TableDrawingProps } from './TableDrawing';

function renderDrawing(props: Partial<TableDrawingProps>): void {
  const table = buildTable({ label: '6', seatCount: 2 });
  render(
    <TableDrawing
      table={table}
      occupants={[buildGuest(), null]}
      detailLevel="detail"
      renderScale={1}
      {...props}
    />,
  );
}

function getTexts(): string[] {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .map((text) => String(text.props.children));
}

it('shows only the label and the count in the overview', () => {
  renderDrawing({ detailLevel: 'overview' });

  expect(getTexts()).toEqual(['6', '1/2']);
});

it('omits the count at a scale where it is illegible', () => {
  renderDrawing({ detailLevel: 'overview', renderScale: 0.1 });

  expect(getTexts()).toEqual(['6']);
});

it('adds initials, names and free seat numbers in detail', () => {
  renderDrawing({ detailLevel: 'detail' });

  expect(getTexts()).toEqual(['6', '1/2', 'AL', 'Ann L.', '2']);
});

it('omits the last initial when the first name fills the label', () => {
  renderDrawing({ occupants: [buildGuest({ firstName: 'Christopher' })] });

  expect(getTexts()).toContain('Christopher');
});

it('merges 30 seats into one path per appearance', () => {
  renderDrawing({ table: buildTable({ seatCount: 30 }), detailLevel: 'overview' });

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(3);
});

it.each(TABLE_VARIANTS)('bounds the Svg of a rotated 30-seat $shape at high zoom', (variant) => {
  renderDrawing({ table: buildTable({ ...variant, seatCount: 30, rotation: 45 }), renderScale: 3 });

  const { width, height } = screen.UNSAFE_getByType(Svg).props;
  expect(width + height).toBeLessThanOrEqual(MAX_SVG_HALF_PERIMETER);
});

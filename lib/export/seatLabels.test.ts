import { range } from 'es-toolkit';

import { doBoxesOverlap } from '@/lib/geometry/primitives';
import { getTableLayout } from '@/lib/geometry/tableLayout';
import { formatGuestName } from '@/lib/seating/names';
import { buildTable } from '@/tests/support/builders';
import { UNUSUAL_NAMES } from '@/tests/support/exportFixtures';
import type { Table } from '@/types/seatingPlan';

import { type LabelledTable, layOutSeatLabels } from './seatLabels';

const MAX_SIZE = { width: 523, height: 690 };
const ORDINARY_NAMES = ['Ann Lind', 'Kenji Nakamura', 'Piet de Vries', 'Sabine Müller'];
const MIXED_NAMES = [...ORDINARY_NAMES, ...UNUSUAL_NAMES.map(formatGuestName)];

const SHAPES: Partial<Table>[] = [
  { shape: 'round' },
  { shape: 'oval' },
  { shape: 'square' },
  { shape: 'rectangle' },
  { shape: 'rectangle', isOneSided: true },
];

function buildLayouts(shape: Partial<Table>, names: string[]): LabelledTable[] {
  return [1, 8, 13, 30].flatMap((seatCount) =>
    [0, 40, 90].map((rotation) => {
      const seatTexts = range(seatCount).map((index) => ({
        name: names[index % names.length] ?? '',
        tagNames: index % 3 === 0 ? ['Vegan'] : [],
      }));
      return layOutSeatLabels(
        getTableLayout(buildTable({ ...shape, seatCount, rotation })),
        seatTexts,
        MAX_SIZE,
      );
    }),
  );
}

describe.each(SHAPES)('layOutSeatLabels for %j', (shape) => {
  it('overlaps no two upright labels', () => {
    const overlappingLabels = buildLayouts(shape, MIXED_NAMES)
      .filter(({ labels }) => labels.every(({ rotation }) => rotation === 0))
      .flatMap(({ labels }) =>
        labels.filter((label) =>
          labels.some((other) => other !== label && doBoxesOverlap(label.bounds, other.bounds)),
        ),
      );

    expect(overlappingLabels).toEqual([]);
  });

  it('fits within maxSize', () => {
    for (const { bounds, scale } of buildLayouts(shape, MIXED_NAMES)) {
      expect(Math.round(bounds.width * scale)).toBeLessThanOrEqual(MAX_SIZE.width);
      expect(Math.round(bounds.height * scale)).toBeLessThanOrEqual(MAX_SIZE.height);
    }
  });

  it('prints ordinary names at 6.5 points or more', () => {
    const printedSizes = buildLayouts(shape, ORDINARY_NAMES).flatMap(({ labels, scale }) =>
      labels.map(({ fontSize }) => fontSize * scale),
    );

    expect(Math.min(...printedSizes)).toBeGreaterThanOrEqual(6.5);
  });
});

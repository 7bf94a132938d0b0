import { range } from 'es-toolkit';

import { MAX_SEAT_COUNT } from '@/constants/limits';
import type { TableGeometry } from '@/lib/geometry/tableLayout';

type TableVariant = Pick<TableGeometry, 'shape' | 'isOneSided'>;

export const TABLE_VARIANTS: TableVariant[] = [
  { shape: 'round', isOneSided: false },
  { shape: 'oval', isOneSided: false },
  { shape: 'square', isOneSided: false },
  { shape: 'rectangle', isOneSided: false },
  { shape: 'rectangle', isOneSided: true },
];

/** Returns `variant` at every seat count and each of `rotations`. */
export function listGeometries(variant: TableVariant, rotations = [0]): TableGeometry[] {
  return range(1, MAX_SEAT_COUNT + 1).flatMap((seatCount) =>
    rotations.map((rotation) => ({ ...variant, seatCount, rotation })),
  );
}

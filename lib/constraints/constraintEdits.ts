import { partition, xor } from 'es-toolkit';

import { MAX_CONSTRAINT_GUEST_COUNT, MIN_CONSTRAINT_GUEST_COUNT } from '@/constants/limits';
import { buildChange, buildCreateOperation, buildDeleteOperation } from '@/lib/changes/operations';
import type { Change, IdFactory } from '@/types/change';
import type { RecordFields, SeatingConstraint, SeatingPlan } from '@/types/seatingPlan';

export function isValidConstraintSize(guestCount: number): boolean {
  return guestCount >= MIN_CONSTRAINT_GUEST_COUNT && guestCount <= MAX_CONSTRAINT_GUEST_COUNT;
}

/**
 * Adds a constraint, replacing one of the opposite type on the same guests. The Change is empty when
 * the constraint already exists.
 */
export function addConstraint(
  seatingPlan: SeatingPlan,
  fields: RecordFields<'constraints'>,
  createId: IdFactory,
): Change {
  if (!isValidConstraintSize(fields.guestIds.length)) {
    throw new RangeError(
      `guestIds has ${fields.guestIds.length} entries; expected ${MIN_CONSTRAINT_GUEST_COUNT}..${MAX_CONSTRAINT_GUEST_COUNT}`,
    );
  }
  const [equalConstraints, oppositeConstraints] = partition(
    Object.values(seatingPlan.constraints).filter(
      ({ guestIds }) => xor(guestIds, fields.guestIds).length === 0,
    ),
    ({ type }) => type === fields.type,
  );
  return buildChange('Add seating rule', [
    ...oppositeConstraints.map((constraint) => buildDeleteOperation('constraints', constraint)),
    ...(equalConstraints.length > 0
      ? []
      : [buildCreateOperation('constraints', createId(), fields)]),
  ]);
}

export function deleteConstraint(constraint: SeatingConstraint): Change {
  return buildChange('Remove seating rule', [buildDeleteOperation('constraints', constraint)]);
}

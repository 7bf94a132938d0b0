import { isEqual, omit, pick } from 'es-toolkit';

import type {
  Change,
  CreateOperation,
  DeleteOperation,
  RecordOperation,
  UpdateOperation,
} from '@/types/change';
import type { CollectionName, RecordByCollection, RecordFields } from '@/types/seatingPlan';

export const SEAT_FIELD_NAMES = ['tableId', 'seatIndex'] as const;

function isSeatFieldName(fieldName: PropertyKey): boolean {
  return SEAT_FIELD_NAMES.some((name) => name === fieldName);
}

/** Returns `record` without its id and write metadata. */
export function getRecordFields<Name extends CollectionName>(
  record: RecordByCollection[Name],
): RecordFields<Name> {
  return omit(record, ['id', 'updatedAt', 'updatedBy']);
}

export function buildCreateOperation<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: RecordFields<Name>,
): CreateOperation<Name> {
  return { type: 'create', collection, id, after: fields };
}

/**
 * Keeps only the entries of `fields` that differ from `record`, so that concurrent edits to other
 * fields do not conflict. `tableId` and `seatIndex` are kept together when either differs.
 */
export function buildUpdateOperation<Name extends CollectionName>(
  collection: Name,
  record: RecordByCollection[Name],
  fields: Partial<RecordFields<Name>>,
): UpdateOperation<Name> {
  const currentFields: Partial<RecordFields<Name>> = getRecordFields<Name>(record);
  const fieldNames = Object.keys(fields) as (keyof RecordFields<Name>)[];
  const changedNames = fieldNames.filter((name) => !isEqual(currentFields[name], fields[name]));
  const writtenNames = changedNames.some(isSeatFieldName)
    ? [...changedNames, ...fieldNames.filter(isSeatFieldName)]
    : changedNames;
  return {
    type: 'update',
    collection,
    id: record.id,
    before: pick(currentFields, writtenNames),
    after: pick(fields, writtenNames),
  };
}

export function buildDeleteOperation<Name extends CollectionName>(
  collection: Name,
  record: RecordByCollection[Name],
): DeleteOperation<Name> {
  return { type: 'delete', collection, id: record.id, before: getRecordFields<Name>(record) };
}

/** Returns a Change with `operations`, without the updates that write no field. */
export function buildChange(description: string, operations: RecordOperation[]): Change {
  return {
    description,
    operations: operations.filter(
      (operation) => operation.type !== 'update' || Object.keys(operation.after).length > 0,
    ),
  };
}

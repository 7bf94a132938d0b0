import type { Change, RecordOperation } from '@/types/change';

function invertOperation(operation: RecordOperation): RecordOperation {
  const { collection, id } = operation;
  switch (operation.type) {
    case 'create':
      return { type: 'delete', collection, id, before: operation.after } as RecordOperation;
    case 'delete':
      return { type: 'create', collection, id, after: operation.before } as RecordOperation;
    case 'update':
      return { ...operation, before: operation.after, after: operation.before } as RecordOperation;
  }
}

/** Returns the Change that reverts `change`. */
export function invertChange(change: Change): Change {
  return { ...change, operations: change.operations.map(invertOperation).reverse() };
}

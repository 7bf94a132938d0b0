import type { CollectionName, RecordFields } from './seatingPlan';

export interface CreateOperation<Name extends CollectionName> {
  type: 'create';
  collection: Name;
  id: string;
  after: RecordFields<Name>;
}

/** `before` and `after` have the same keys. */
export interface UpdateOperation<Name extends CollectionName> {
  type: 'update';
  collection: Name;
  id: string;
  before: Partial<RecordFields<Name>>;
  after: Partial<RecordFields<Name>>;
}

export interface DeleteOperation<Name extends CollectionName> {
  type: 'delete';
  collection: Name;
  id: string;
  before: RecordFields<Name>;
}

export type RecordOperation<Names extends CollectionName = CollectionName> = {
  [Name in Names]: CreateOperation<Name> | UpdateOperation<Name> | DeleteOperation<Name>;
}[Names];

/**
 * One user action, and one undo step. It holds at most one operation per record. A record is
 * created before the operations that refer to it and deleted after those that detach from it.
 */
export interface Change {
  /** Shown to users, in the imperative: "Seat Ann Lind", "Add 5 tables". */
  description: string;
  operations: RecordOperation[];
}

export type IdFactory = () => string;

/** Authorship of the latest write. All timestamps are epoch milliseconds on the server's clock. */
export interface WriteMetadata {
  updatedAt: number;
  updatedBy: string;
}

interface BaseRecord extends WriteMetadata {
  id: string;
}

export type TableShape = 'round' | 'rectangle' | 'square' | 'oval';

export interface Table extends BaseRecord {
  label: string;
  /** The integer value of `label`, or null for a named table. */
  number: number | null;
  shape: TableShape;
  seatCount: number;
  /** Positions all seats on one side. Applies only when `shape` is 'rectangle'. */
  isOneSided: boolean;
  /** Excludes the table from auto-seat. */
  isReserved: boolean;
  /** Centre, in plan coordinates. */
  x: number;
  y: number;
  /** Clockwise degrees, an integer in 0..359. */
  rotation: number;
}

export type RsvpStatus = 'pending' | 'attending' | 'declined';

export type GuestSource = 'manual' | 'phone' | 'online' | 'file';

export interface Guest extends BaseRecord {
  firstName: string;
  lastName: string | null;
  party: string | null;
  notes: string | null;
  rsvpStatus: RsvpStatus;
  source: GuestSource;
  sourceRef: string | null;
  /** `tableId` and `seatIndex` are both set or both null. */
  tableId: string | null;
  seatIndex: number | null;
  isCheckedIn: boolean;
}

export interface Tag extends BaseRecord {
  name: string;
  /** `#rrggbb`. */
  colour: string;
}

/** `id` is `${guestId}_${tagId}`. */
export interface GuestTag extends BaseRecord {
  guestId: string;
  tagId: string;
}

export type ConstraintType = 'sameTable' | 'differentTable';

export interface SeatingConstraint extends BaseRecord {
  type: ConstraintType;
  /** May name guests that another member deleted; readers skip those ids. */
  guestIds: string[];
}

export type FloorObjectKind = 'danceFloor' | 'stage' | 'bar' | 'buffet' | 'entrance' | 'label';

export interface FloorObject extends BaseRecord {
  kind: FloorObjectKind;
  label: string;
  /** Centre, in plan coordinates. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** Clockwise degrees, an integer in 0..359. */
  rotation: number;
}

export interface RecordByCollection {
  tables: Table;
  guests: Guest;
  tags: Tag;
  guestTags: GuestTag;
  constraints: SeatingConstraint;
  floorObjects: FloorObject;
}

export type CollectionName = keyof RecordByCollection;

/** The fields of a record that an edit sets. */
export type RecordFields<Name extends CollectionName> = Omit<
  RecordByCollection[Name],
  keyof BaseRecord
>;

/** One event's records by id. Immutable: unchanged collections and records keep their identity. */
export type SeatingPlan = {
  [Name in CollectionName]: Record<string, RecordByCollection[Name]>;
};

/** Written records by id; null for a deleted record. */
export type RecordUpdates = {
  [Name in CollectionName]?: Record<string, RecordByCollection[Name] | null>;
};

export interface Seat {
  tableId: string;
  seatIndex: number;
}

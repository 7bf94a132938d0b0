export const FREE_EVENT_LIMIT = 1;
export const FREE_GUEST_LIMIT = 30;

/** Technical ceilings per event, set by Firestore's 1 MiB document size. */
export const MAX_GUEST_COUNT = 5000;
export const MAX_TABLE_COUNT = 1000;

export const MAX_SEAT_COUNT = 30;
export const MIN_CONSTRAINT_GUEST_COUNT = 2;
export const MAX_CONSTRAINT_GUEST_COUNT = 30;

/** Maximum string lengths in code points. `firestore.rules` enforces the same values. */
export const MAX_LENGTH = {
  displayName: 60,
  eventName: 80,
  venueNote: 200,
  tableLabel: 30,
  firstName: 60,
  lastName: 60,
  party: 60,
  notes: 1000,
  sourceRef: 200,
  tagName: 30,
  floorObjectLabel: 30,
} as const;

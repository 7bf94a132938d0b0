/** What a column can be imported as, in menu order. */
export const COLUMN_FIELDS = {
  skip: { label: 'Skip', hint: 'Leave this column out' },
  fullName: { label: 'Full name', hint: 'Ann Lind, or Ann & Bo Lind' },
  firstName: { label: 'First name', hint: 'Ann' },
  lastName: { label: 'Last name', hint: 'Lind' },
  reversedName: { label: 'Last, first', hint: 'Lind, Ann' },
  party: { label: 'Party', hint: 'A household, group or company' },
  tags: { label: 'Tags', hint: 'Meals, diets and other needs' },
  rsvp: { label: 'RSVP', hint: 'Yes, no or no reply yet' },
  declined: { label: 'Declined', hint: 'A tick or a yes means they can’t come' },
  notes: { label: 'Notes', hint: 'Kept as written' },
  table: { label: 'Table', hint: 'Seats guests and adds missing tables' },
  seat: { label: 'Seat', hint: 'The seat number at that table' },
  plusOne: { label: 'Plus-one', hint: 'A name, a yes or a number' },
  partySize: { label: 'Party size', hint: 'Everyone on the row, named or not' },
  adultCount: { label: 'Adults', hint: 'The party size without children' },
  partnerName: { label: 'Partner', hint: 'Their first or full name' },
  partnerLastName: { label: 'Partner’s last name', hint: 'Goes with a Partner column' },
  partnerTags: { label: 'Partner’s tags', hint: 'The meal or diet of a partner or plus-one' },
  childName: { label: 'Children', hint: 'Their names, or how many' },
  childLastName: { label: 'Child’s last name', hint: 'Goes with a Children column' },
} as const;

export type ColumnField = keyof typeof COLUMN_FIELDS;

/** One field per column index. */
export type ColumnMapping = readonly ColumnField[];

const FIRST_NAME_FIELDS: readonly ColumnField[] = ['firstName', 'fullName', 'reversedName'];

/** Fields that add people to a row. */
export const COMPANION_FIELDS: readonly ColumnField[] = [
  'plusOne',
  'partySize',
  'adultCount',
  'partnerName',
  'childName',
];

/** Fields that at most one column can have. */
export const SINGLE_COLUMN_FIELDS: readonly ColumnField[] = [
  ...FIRST_NAME_FIELDS,
  'party',
  'rsvp',
  'declined',
  'table',
  'seat',
  'partySize',
  'adultCount',
];

export function providesFirstName(field: ColumnField): boolean {
  return FIRST_NAME_FIELDS.includes(field);
}

/** Sets the field of `columnIndex`. A single-column field is removed from its previous column. */
export function assignColumnField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ColumnField,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && SINGLE_COLUMN_FIELDS.includes(field) ? 'skip' : currentField;
  });
}

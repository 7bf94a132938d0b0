import { buildGuest, buildTable } from '@/tests/support/builders';

import {
  formatGuestName,
  formatGuestSelection,
  formatInitials,
  formatSeatStatus,
  formatShortGuestName,
  formatTableName,
} from './names';

it('formatGuestName omits a missing last name', () => {
  expect(formatGuestName({ firstName: 'Ann', lastName: null })).toBe('Ann');
});

it('formatShortGuestName abbreviates the last name', () => {
  expect(formatShortGuestName({ firstName: 'Ann', lastName: 'Lind' })).toBe('Ann L.');
});

it.each([
  ['ann', 'lind', 'AL'],
  ['Ann', null, 'A'],
  ['"Bo"', '(Lind)', 'BL'],
  ['E\u0301lio', 'Santi', 'E\u0301S'],
  ['𠮷田', null, '𠮷'],
  ['🎉', null, '🎉'],
])('formatInitials formats %s %s as %s', (firstName, lastName, expected) => {
  expect(formatInitials({ firstName, lastName })).toBe(expected);
});

it.each([
  ['6', 'Table 6'],
  ['Head table', 'Head table'],
])('formatTableName formats the label %s as %s', (label, expected) => {
  expect(formatTableName({ label })).toBe(expected);
});

it.each([
  [1, 'Ann Lind'],
  [3, '3 guests'],
])('formatGuestSelection formats %d guests as %s', (length, expected) => {
  expect(formatGuestSelection(Array.from({ length }, () => buildGuest()))).toBe(expected);
});

describe('formatSeatStatus', () => {
  it('numbers seats from 1', () => {
    const table = buildTable({ label: '6' });

    expect(formatSeatStatus(buildGuest({ tableId: table.id, seatIndex: 0 }), table)).toBe(
      'Table 6, Seat 1',
    );
  });

  it.each([
    ['pending', 'Unseated'],
    ['declined', 'Declined'],
  ] as const)('formats a %s guest without a seat as %s', (rsvpStatus, expected) => {
    expect(formatSeatStatus(buildGuest({ rsvpStatus }), null)).toBe(expected);
  });
});

import { GUEST_LIST_PLAN as seatingPlan } from '@/tests/support/guestListPlan';

import { formatPartialMove } from './moveMessages';
import { moveGuestsToTable } from './seatMoves';

it.each([
  [['zoe', 'ivan'], 'table6', null],
  [['zoe', 'ivan', 'dev'], 'table6', 'Only 2 seats were free at Table 6. Dev stayed at Table 16.'],
  [
    ['celia', 'zoe', 'dev', 'ivan'],
    'table6',
    'Only 2 seats were free at Table 6. Dev and Ivan stayed where they were.',
  ],
  [['zoe', 'ivan'], 'table16', 'Table 16 is full. Zoë and Ivan stayed unseated.'],
  [['zoe', 'kit'], 'table6', 'Kit declined, so they weren’t seated.'],
])('formatPartialMove explains moving %j to %s', (guestIds, tableId, expected) => {
  const move = moveGuestsToTable(seatingPlan, guestIds, tableId);

  expect(formatPartialMove(seatingPlan, seatingPlan.tables[tableId]!, move)).toBe(expected);
});

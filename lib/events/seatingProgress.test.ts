import { getSeatingProgress } from './seatingProgress';

it('keeps declined guests in the total but not in the count still to seat', () => {
  expect(getSeatingProgress({ guestCount: 84, seatedCount: 72, declinedCount: 3 })).toMatchObject({
    seatedText: '72 of 84 seated',
    remainingText: '9 to go · 3 declined',
  });
});

it('is complete when only declined guests have no seat', () => {
  expect(getSeatingProgress({ guestCount: 10, seatedCount: 9, declinedCount: 1 })).toMatchObject({
    percentage: 100,
    remainingText: 'All set · 1 declined',
  });
});

it('reports no progress without guests', () => {
  expect(getSeatingProgress({ guestCount: 0, seatedCount: 0, declinedCount: 0 })).toMatchObject({
    percentage: 0,
    shortSeatedText: 'No guests yet',
    remainingText: '',
  });
});

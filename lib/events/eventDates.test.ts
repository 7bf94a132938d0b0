import { formatCalendarDay, formatCountdown, formatEventDate } from './eventDates';

const NOW = new Date(2027, 4, 20, 23, 59);

describe('formatCalendarDay', () => {
  it.each([0, 23])('returns the local day at hour %i', (hour) => {
    expect(formatCalendarDay(new Date(2027, 5, 12, hour))).toBe('2027-06-12');
  });
});

describe('formatEventDate', () => {
  it('omits the current year', () => {
    expect(formatEventDate('2027-06-12', 'long', NOW)).toBe('Saturday, June 12');
  });

  it('includes any other year', () => {
    expect(formatEventDate('2028-01-01', 'short', NOW)).toBe('Jan 1, 2028');
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-05-19', '1 day ago'],
    ['2027-05-20', 'Today'],
    ['2027-05-21', 'Tomorrow'],
    ['2027-06-12', 'In 23 days'],
  ])('counts calendar days until %s', (day, expectedText) => {
    expect(formatCountdown(day, NOW)).toBe(expectedText);
  });
});

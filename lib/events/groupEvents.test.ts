import { buildEvent } from '@/tests/support/builders';

import { groupEvents } from './groupEvents';

const TODAY = '2027-05-20';

function groupDates(dates: (string | null)[]) {
  return groupEvents(
    dates.map((date) => buildEvent({ date })),
    TODAY,
  );
}

it('features an event on its own day', () => {
  expect(groupDates(['2027-06-12', TODAY, '2027-05-19']).featuredEvent?.date).toBe(TODAY);
});

it('orders the other events by date, with undated ones last', () => {
  const { otherEvents } = groupDates([null, '2028-01-01', '2027-07-03', '2027-06-12']);

  expect(otherEvents.map(({ date }) => date)).toEqual(['2027-07-03', '2028-01-01', null]);
});

it('orders past events from the most recent', () => {
  const { pastEvents } = groupDates(['2026-01-01', '2027-05-19']);

  expect(pastEvents.map(({ date }) => date)).toEqual(['2027-05-19', '2026-01-01']);
});

it('features an undated event when none is upcoming', () => {
  expect(groupDates(['2026-01-01', null]).featuredEvent?.date).toBeNull();
});

it('features nothing when every event is past', () => {
  expect(groupDates(['2026-01-01']).featuredEvent).toBeUndefined();
});

import {
  buildGuest,
  buildGuestTag,
  buildSeatingPlan,
  buildTable,
  buildTag,
} from '@/tests/support/builders';

import { buildDrawerRows } from './drawerRows';

const table = buildTable();
const tag = buildTag();
const ada = buildGuest({ firstName: 'Ada', party: 'Choir' });
const zoe = buildGuest({ firstName: 'Zoë', party: 'Choir' });
const ivan = buildGuest({ firstName: 'Ivan' });
const seatingPlan = buildSeatingPlan({
  tables: [table],
  tags: [tag],
  guestTags: [buildGuestTag(zoe.id, tag.id)],
  guests: [
    ivan,
    zoe,
    ada,
    buildGuest({ party: 'Choir', tableId: table.id, seatIndex: 0 }),
    buildGuest({ party: 'Choir', rsvpStatus: 'declined' }),
  ],
});

it('groups the guests who need a seat by party', () => {
  expect(buildDrawerRows(seatingPlan, '', null)).toMatchObject([
    { party: 'Choir', guestIds: [ada.id, zoe.id] },
    { guest: ada },
    { guest: zoe },
    { type: 'noPartyHeading' },
    { guest: ivan },
  ]);
});

it('limits a party to its guests who have the tag', () => {
  expect(buildDrawerRows(seatingPlan, '', tag.id)).toMatchObject([
    { guestIds: [zoe.id] },
    { guest: zoe },
  ]);
});

it('has no heading when no match belongs to a party', () => {
  expect(buildDrawerRows(seatingPlan, 'ivan', null)).toMatchObject([{ guest: ivan }]);
});

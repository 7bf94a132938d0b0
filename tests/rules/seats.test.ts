import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { range } from 'es-toolkit';

import { MAX_SEAT_COUNT } from '@/constants/limits';

import { buildRecordFields, type Fields } from './support/documents';
import {
  commitAs,
  EVENT_PATH,
  resetDocuments,
  seedDocuments,
  setUpRulesProject,
  type Writes,
} from './support/rulesProject';

function buildTableWrite(tableId: string, guestIdBySeatIndex: object, seatCount = 8): Writes {
  return {
    [`${EVENT_PATH}/tables/${tableId}`]: buildRecordFields('tables', {
      guestIdBySeatIndex,
      seatCount,
    }),
  };
}

function buildGuestWrite(guestId: string, fields: Fields): Writes {
  return { [`${EVENT_PATH}/guests/${guestId}`]: buildRecordFields('guests', fields) };
}

setUpRulesProject('seats');
beforeEach(() => resetDocuments());

describe('with Ann in seat 0 of 8 and Bo unseated', () => {
  beforeEach(() =>
    seedDocuments({
      ...buildTableWrite('table', { 0: 'ann' }),
      ...buildGuestWrite('ann', { tableId: 'table', seatIndex: 0 }),
      ...buildGuestWrite('bo', {}),
    }),
  );

  it("allows a seat that the table's seat map assigns in the same commit", async () => {
    await assertSucceeds(
      commitAs('owner', {
        ...buildTableWrite('table', { 0: 'ann', 7: 'bo' }),
        ...buildGuestWrite('bo', { tableId: 'table', seatIndex: 7 }),
      }),
    );
  });

  it('allows a swap in one commit', async () => {
    await assertSucceeds(
      commitAs('owner', {
        ...buildTableWrite('table', { 0: 'bo' }),
        ...buildGuestWrite('ann', {}),
        ...buildGuestWrite('bo', { tableId: 'table', seatIndex: 0 }),
      }),
    );
  });

  it('allows deleting a table while unseating its guest', async () => {
    await assertSucceeds(
      commitAs('owner', { [`${EVENT_PATH}/tables/table`]: null, ...buildGuestWrite('ann', {}) }),
    );
  });

  it.each<[string, Fields]>([
    ["another guest's seat", { tableId: 'table', seatIndex: 0 }],
    ['a seat that is missing from the seat map', { tableId: 'table', seatIndex: 1 }],
    ['a seat at a missing table', { tableId: 'missing', seatIndex: 0 }],
    ['tableId without seatIndex', { tableId: 'table' }],
    ['seatIndex without tableId', { seatIndex: 1 }],
  ])('denies %s', async (_description, seat) => {
    await assertFails(commitAs('owner', buildGuestWrite('bo', seat)));
  });

  it.each([-1, 8, 1.5, '1'])(
    'denies seatIndex %j even when the seat map assigns it',
    async (seatIndex) => {
      await assertFails(
        commitAs('owner', {
          ...buildTableWrite('table', { 0: 'ann', [seatIndex]: 'bo' }),
          ...buildGuestWrite('bo', { tableId: 'table', seatIndex }),
        }),
      );
    },
  );

  it("denies creating a guest in another guest's seat", async () => {
    await assertFails(
      commitAs('owner', {
        [`${EVENT_PATH}/quotas/guests`]: { guestIds: ['celia'] },
        ...buildGuestWrite('celia', { tableId: 'table', seatIndex: 0 }),
      }),
    );
  });
});

it('denies a seatCount that excludes an occupied seat', async () => {
  await seedDocuments(buildTableWrite('table', { 7: 'ann' }));

  await assertFails(commitAs('owner', buildTableWrite('table', { 7: 'ann' }, 7)));
});

describe('with 30 guests at 30 tables', () => {
  const guestIds = range(MAX_SEAT_COUNT).map((index) => `guest-${index}`);

  function buildWritesPerGuest(buildWrites: (guestId: string, index: number) => Writes): Writes {
    return Object.assign({}, ...guestIds.map(buildWrites));
  }

  beforeEach(() =>
    seedDocuments(
      buildWritesPerGuest((guestId, index) => ({
        ...buildTableWrite(`table-${index}`, { 0: guestId }),
        ...buildGuestWrite(guestId, { tableId: `table-${index}`, seatIndex: 0 }),
      })),
    ),
  );

  it('allows moving all of them to one table in one commit', async () => {
    await assertSucceeds(
      commitAs('owner', {
        ...buildTableWrite('target', { ...guestIds }, MAX_SEAT_COUNT),
        ...buildWritesPerGuest((guestId, index) => ({
          ...buildTableWrite(`table-${index}`, {}),
          ...buildGuestWrite(guestId, { tableId: 'target', seatIndex: index }),
        })),
      }),
    );
  });

  it('allows editing all of them in one commit without a lookup per table', async () => {
    await assertSucceeds(
      commitAs(
        'owner',
        buildWritesPerGuest((guestId, index) =>
          buildGuestWrite(guestId, {
            tableId: `table-${index}`,
            seatIndex: 0,
            party: 'Lind family',
          }),
        ),
      ),
    );
  });
});

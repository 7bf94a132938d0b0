import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { chunk, mapValues, range } from 'es-toolkit';

import { FREE_GUEST_LIMIT, MAX_GUEST_COUNT } from '@/constants/limits';

import { buildEventFields, buildRecordFields } from './support/documents';
import {
  type Actor,
  commitAs,
  EVENT_PATH,
  resetDocuments,
  seedDocuments,
  setUpRulesProject,
  type Writes,
} from './support/rulesProject';

const EVENT_QUOTA_PATH = 'users/owner/quotas/events';
const GUEST_QUOTA_PATH = `${EVENT_PATH}/quotas/guests`;
const FIRST_GUEST_PATH = `${EVENT_PATH}/guests/guest-0`;

function listGuestIds(startIndex: number, endIndex: number): string[] {
  return range(startIndex, endIndex).map((index) => `guest-${index}`);
}

function buildQuotaWrite(startIndex: number, endIndex: number): Writes {
  return { [GUEST_QUOTA_PATH]: { guestIds: listGuestIds(startIndex, endIndex) } };
}

function buildGuestWrites(
  startIndex: number,
  endIndex: number,
  updatedBy: Actor = 'owner',
): Writes {
  return Object.fromEntries(
    listGuestIds(startIndex, endIndex).map((id) => [
      `${EVENT_PATH}/guests/${id}`,
      buildRecordFields('guests', { updatedBy }),
    ]),
  );
}

function seedGuests(guestCount: number): Promise<void> {
  return seedDocuments({ ...buildQuotaWrite(0, guestCount), ...buildGuestWrites(0, guestCount) });
}

function addGuests(actor: Actor, existingCount: number, addedCount: number): Promise<void> {
  const totalCount = existingCount + addedCount;
  return commitAs(actor, {
    ...buildQuotaWrite(0, totalCount),
    ...buildGuestWrites(existingCount, totalCount, actor),
  });
}

function upgradeToPro(actor: Actor): Promise<void> {
  return seedDocuments({ [`users/${actor}`]: { plan: 'pro' } });
}

function createEvent(actor: Actor, eventIds: string[]): Promise<void> {
  return commitAs(actor, {
    [`users/${actor}/quotas/events`]: { eventIds },
    'events/new': buildEventFields(actor),
  });
}

setUpRulesProject('quotas');
beforeEach(() => resetDocuments());

describe('the event quota', () => {
  it('allows a first event to a free user who is a member of a shared one', async () => {
    await assertSucceeds(createEvent('collaborator', ['new']));
  });

  it('denies a free owner a second event', async () => {
    await assertFails(createEvent('owner', ['event', 'new']));
  });

  it('allows a pro owner a second event', async () => {
    await upgradeToPro('owner');

    await assertSucceeds(createEvent('owner', ['event', 'new']));
  });

  it('denies an event that is not in the list', async () => {
    await assertFails(createEvent('owner', ['event']));
  });

  it('denies replacing a listed id', async () => {
    await assertFails(createEvent('owner', ['new']));
  });

  it('denies removing an id, even to a pro owner', async () => {
    await upgradeToPro('owner');

    await assertFails(commitAs('owner', { [EVENT_QUOTA_PATH]: { eventIds: [] } }));
  });

  it('denies an event whose id was listed before a downgrade', async () => {
    await seedDocuments({ [EVENT_QUOTA_PATH]: { eventIds: ['event', 'new'] } });

    await assertFails(commitAs('owner', { 'events/new': buildEventFields('owner') }));
  });

  it('allows a downgraded owner with two events to edit one', async () => {
    await seedDocuments({ [EVENT_QUOTA_PATH]: { eventIds: ['other', 'event'] } });

    await assertSucceeds(commitAs('owner', { [EVENT_PATH]: { name: 'Renamed' } }));
  });
});

describe('the guest quota of a free owner', () => {
  it('allows a batch up to the limit', async () => {
    await assertSucceeds(addGuests('owner', 0, FREE_GUEST_LIMIT));
  });

  it('denies a 40-guest batch', async () => {
    await assertFails(addGuests('owner', 0, 40));
  });

  it('denies a 40-guest batch that lists only 30 ids', async () => {
    await assertFails(commitAs('owner', { ...buildQuotaWrite(0, 30), ...buildGuestWrites(0, 40) }));
  });

  it('denies a guest without a quota document', async () => {
    await assertFails(commitAs('owner', buildGuestWrites(0, 1)));
  });

  describe('at the limit', () => {
    beforeEach(() => seedGuests(FREE_GUEST_LIMIT));

    it('denies one more guest', async () => {
      await assertFails(addGuests('owner', FREE_GUEST_LIMIT, 1));
    });

    it('denies one more guest to a pro collaborator', async () => {
      await upgradeToPro('collaborator');

      await assertFails(addGuests('collaborator', FREE_GUEST_LIMIT, 1));
    });

    it('denies unlisting a guest without deleting it', async () => {
      await assertFails(commitAs('owner', buildQuotaWrite(1, FREE_GUEST_LIMIT)));
    });

    it("denies giving an existing guest's entry to a new guest", async () => {
      await assertFails(
        commitAs('owner', { ...buildQuotaWrite(1, 31), ...buildGuestWrites(30, 31) }),
      );
    });

    it('denies unlisting two guests while deleting one', async () => {
      await assertFails(
        commitAs('owner', { ...buildQuotaWrite(2, FREE_GUEST_LIMIT), [FIRST_GUEST_PATH]: null }),
      );
    });

    it('allows a new guest after one is deleted and unlisted', async () => {
      await commitAs('owner', { ...buildQuotaWrite(1, 30), [FIRST_GUEST_PATH]: null });

      await assertSucceeds(
        commitAs('owner', { ...buildQuotaWrite(1, 31), ...buildGuestWrites(30, 31) }),
      );
    });
  });

  describe('after a downgrade with 40 guests', () => {
    beforeEach(() => seedGuests(40));

    it('allows editing a guest', async () => {
      const fields = buildRecordFields('guests', { firstName: 'Anna' });

      await assertSucceeds(commitAs('owner', { [FIRST_GUEST_PATH]: fields }));
    });

    it('allows deleting a guest', async () => {
      await assertSucceeds(
        commitAs('owner', { ...buildQuotaWrite(1, 40), [FIRST_GUEST_PATH]: null }),
      );
    });

    it('denies adding a guest', async () => {
      await assertFails(addGuests('owner', 40, 1));
    });

    it('denies recreating a deleted guest whose id is still listed', async () => {
      await commitAs('owner', { [FIRST_GUEST_PATH]: null });

      await assertFails(commitAs('owner', buildGuestWrites(0, 1)));
    });
  });
});

describe('the guest quota of a pro owner', () => {
  beforeEach(() => upgradeToPro('owner'));

  it('allows a free collaborator to exceed the free limit', async () => {
    await assertSucceeds(addGuests('collaborator', FREE_GUEST_LIMIT, 1));
  });

  it('allows 150 seated guests at 10 new tables in one commit', async () => {
    const writes: Writes = {
      ...buildQuotaWrite(0, 150),
      'users/owner/syncCursors/client': { sequenceNumber: 1, updatedAt: 1000, outcome: '' },
    };
    for (const [tableIndex, guestIds] of chunk(listGuestIds(0, 150), 15).entries()) {
      const tableId = `table-${tableIndex}`;
      writes[`${EVENT_PATH}/tables/${tableId}`] = buildRecordFields('tables', {
        seatCount: 15,
        guestIdBySeatIndex: { ...guestIds },
      });
      for (const [seatIndex, guestId] of guestIds.entries()) {
        writes[`${EVENT_PATH}/guests/${guestId}`] = buildRecordFields('guests', {
          tableId,
          seatIndex,
        });
      }
    }

    await assertSucceeds(commitAs('owner', writes));
  });

  it('allows deleting and unlisting 150 guests in one commit', async () => {
    await seedGuests(150);

    await assertSucceeds(
      commitAs('owner', {
        ...buildQuotaWrite(0, 0),
        ...mapValues(buildGuestWrites(0, 150), () => null),
      }),
    );
  });

  it('allows guests up to the ceiling', async () => {
    await seedDocuments(buildQuotaWrite(0, MAX_GUEST_COUNT - 150));

    await assertSucceeds(addGuests('owner', MAX_GUEST_COUNT - 150, 150));
  });

  it('denies a guest past the ceiling', async () => {
    await seedDocuments(buildQuotaWrite(0, MAX_GUEST_COUNT));

    await assertFails(addGuests('owner', MAX_GUEST_COUNT, 1));
  });
});

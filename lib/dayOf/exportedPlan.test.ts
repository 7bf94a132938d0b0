import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { MAX_GUEST_COUNT, MAX_LENGTH, MAX_TABLE_COUNT } from '@/constants/limits';
import { applyChange } from '@/lib/changes/applyChange';
import { updateGuest } from '@/lib/guests/guestEdits';
import type { GuestName } from '@/lib/seating/names';
import {
  buildGuest,
  buildGuestTag,
  buildSeatingPlan,
  buildTable,
  buildTag,
} from '@/tests/support/builders';
import { buildExportedPlan } from '@/tests/support/exportFixtures';
import type { SeatingPlan } from '@/types/seatingPlan';

import { MAX_SNAPSHOT_BYTE_COUNT, parseExportedPlan, serializeExportedPlan } from './exportedPlan';
import { getPlanDifferences } from './planDifferences';

const GUEST_ID = randomUUID();

function buildLargestPlan(name: GuestName, tagNames: string[]): SeatingPlan {
  const label = '桌'.repeat(MAX_LENGTH.tableLabel);
  const tables = range(MAX_TABLE_COUNT).map(() => buildTable({ id: randomUUID(), label }));
  const tags = tagNames.map((tagName) => buildTag({ name: tagName }));
  const guests = range(MAX_GUEST_COUNT).map((index) =>
    buildGuest({
      ...name,
      id: index === 0 ? GUEST_ID : randomUUID(),
      tableId: tables[index % MAX_TABLE_COUNT]?.id,
      seatIndex: Math.floor(index / MAX_TABLE_COUNT),
    }),
  );
  const guestTags = guests.flatMap((guest) => tags.map((tag) => buildGuestTag(guest.id, tag.id)));
  return buildSeatingPlan({ tables, tags, guests, guestTags });
}

describe('serializeExportedPlan', () => {
  const ordinaryPlan = buildLargestPlan({ firstName: 'Alexandra', lastName: 'Müller-Whitlock' }, [
    'Vegetarian',
    'Nut allergy',
  ]);
  const oversizedPlan = buildLargestPlan(
    { firstName: '美'.repeat(MAX_LENGTH.firstName), lastName: '王'.repeat(MAX_LENGTH.lastName) },
    ['素'.repeat(MAX_LENGTH.tagName)],
  );

  it.each([
    ['ordinary', ordinaryPlan],
    ['maximum-length multibyte', oversizedPlan],
  ])('fits the size limit at the guest ceiling with %s names', (_, seatingPlan) => {
    const byteCount = Buffer.byteLength(serializeExportedPlan(seatingPlan));

    expect(byteCount).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTE_COUNT);
  });

  it('keeps ordinary names and tags as text at the guest ceiling', () => {
    expect(buildExportedPlan(ordinaryPlan).guests.get(GUEST_ID)).toMatchObject({
      name: 'Alexandra Müller-Whitlock',
      tagNames: ['Nut allergy', 'Vegetarian'],
    });
  });

  it('detects exactly the renamed guest when names are stored as hashes', () => {
    const change = updateGuest(oversizedPlan, GUEST_ID, { firstName: 'Mei', lastName: null });

    const differences = getPlanDifferences(
      applyChange(oversizedPlan, change),
      buildExportedPlan(oversizedPlan),
    );

    expect(differences.map(({ description }) => description)).toEqual(['Mei: name changed']);
  });
});

describe('parseExportedPlan', () => {
  it.each(['', '{', 'null', '{"tables":[],"guests":[[1]]}'])('returns null for %j', (content) => {
    expect(parseExportedPlan(content)).toBeNull();
  });
});

import { memoize } from 'es-toolkit';

import { buildChange, buildCreateOperation } from '@/lib/changes/operations';
import { buildGuestFields } from '@/lib/guests/guestEdits';
import { buildNewTables } from '@/lib/tables/tableEdits';
import { buildGuestTagOperation } from '@/lib/tags/tagEdits';
import { buildEqualityKey } from '@/lib/text/compareText';
import { formatCount } from '@/lib/text/formatText';
import type { Change, IdFactory, RecordOperation } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import type { ImportPreview } from './buildPreview';

/** Returns a function that maps a party name to its first spelling in the plan or the import. */
function createPartyResolver({ guests }: SeatingPlan): (party: string) => string {
  const namesByKey = new Map<string, string>();
  const resolveParty = memoize((party: string) => {
    const key = buildEqualityKey(party);
    const name = namesByKey.get(key) ?? party;
    namesByKey.set(key, name);
    return name;
  });
  for (const { party } of Object.values(guests)) if (party) resolveParty(party);
  return resolveParty;
}

/** Returns the one Change that creates the tables, tags and guests of `preview`. */
export function buildImportChange(
  seatingPlan: SeatingPlan,
  { source, addedEntries, newTables, newTags }: ImportPreview,
  createId: IdFactory,
): Change {
  const getRecordId = memoize((record?: { id: string | null }) => record?.id ?? createId());
  const resolveParty = createPartyResolver(seatingPlan);

  const tableOperations = buildNewTables(seatingPlan, newTables).map((fields, index) =>
    buildCreateOperation('tables', getRecordId(newTables[index]), fields),
  );
  const tagOperations = newTags.map((tag) =>
    buildCreateOperation('tags', getRecordId(tag), { name: tag.name, colour: tag.colour }),
  );
  const guestOperations = addedEntries.flatMap(({ candidate, seat, tags }): RecordOperation[] => {
    const { firstName, lastName, party, notes, rsvpStatus, sourceRef } = candidate;
    const guestId = createId();
    const fields = buildGuestFields({
      firstName,
      lastName,
      party: party && resolveParty(party),
      notes,
      rsvpStatus,
      source,
      sourceRef,
      ...(seat && { tableId: getRecordId(seat.table), seatIndex: seat.seatIndex }),
    });
    return [
      buildCreateOperation('guests', guestId, fields),
      ...tags.map((tag) => buildGuestTagOperation(guestId, getRecordId(tag))),
    ];
  });

  return buildChange(`Import ${formatCount(addedEntries.length, 'guest')}`, [
    ...tableOperations,
    ...tagOperations,
    ...guestOperations,
  ]);
}

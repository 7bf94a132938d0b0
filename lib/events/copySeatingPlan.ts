import { memoize } from 'es-toolkit';

import { MAX_LENGTH, MIN_CONSTRAINT_GUEST_COUNT } from '@/constants/limits';
import { buildChange, buildCreateOperation, getRecordFields } from '@/lib/changes/operations';
import { buildGuestTagOperation } from '@/lib/tags/tagEdits';
import { truncateText } from '@/lib/text/formatText';
import type { Change, CreateOperation, IdFactory, RecordOperation } from '@/types/change';
import type {
  CollectionName,
  RecordByCollection,
  RecordFields,
  SeatingPlan,
} from '@/types/seatingPlan';

/** 'layout' is the tables and floor objects; 'everything' adds guests, seats, tags and constraints. */
export type CopyScope = 'layout' | 'everything';

const COPY_SUFFIX = ' (copy)';

/** Returns "Gala (copy)", shortening `name` so that the result is a valid event name. */
export function buildCopyName(name: string): string {
  return truncateText(name, MAX_LENGTH.eventName - COPY_SUFFIX.length) + COPY_SUFFIX;
}

/** Returns the Change that recreates `seatingPlan` in an empty event, with new ids and no check-ins. */
export function copySeatingPlan(
  seatingPlan: SeatingPlan,
  scope: CopyScope,
  createId: IdFactory,
): Change {
  const getCopyId = memoize((_sourceId: string) => createId());

  function copyRecord<Name extends CollectionName>(
    collection: Name,
    record: RecordByCollection[Name],
    overrides?: Partial<RecordFields<Name>>,
  ): CreateOperation<Name> {
    const fields = { ...getRecordFields<Name>(record), ...overrides };
    return buildCreateOperation(collection, getCopyId(record.id), fields);
  }

  function copyGuestRecords({
    guests,
    tags,
    guestTags,
    constraints,
  }: SeatingPlan): RecordOperation[] {
    return [
      ...Object.values(tags).map((tag) => copyRecord('tags', tag)),
      ...Object.values(guests).map((guest) =>
        copyRecord('guests', guest, {
          tableId: guest.tableId && getCopyId(guest.tableId),
          isCheckedIn: false,
        }),
      ),
      ...Object.values(guestTags).map(({ guestId, tagId }) =>
        buildGuestTagOperation(getCopyId(guestId), getCopyId(tagId)),
      ),
      ...Object.values(constraints).flatMap((constraint) => {
        const guestIds = constraint.guestIds
          .filter((id) => id in guests)
          .map((id) => getCopyId(id));
        return guestIds.length < MIN_CONSTRAINT_GUEST_COUNT
          ? []
          : [copyRecord('constraints', constraint, { guestIds })];
      }),
    ];
  }

  return buildChange('Duplicate event', [
    ...Object.values(seatingPlan.tables).map((table) => copyRecord('tables', table)),
    ...Object.values(seatingPlan.floorObjects).map((object) => copyRecord('floorObjects', object)),
    ...(scope === 'everything' ? copyGuestRecords(seatingPlan) : []),
  ]);
}

import { countBy, minBy } from 'es-toolkit';

import { TAG_COLORS } from '@/constants/theme';
import {
  buildChange,
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
} from '@/lib/changes/operations';
import { formatGuestSelection } from '@/lib/seating/names';
import { getGuestsByIds, getGuestTagId } from '@/lib/seating/queries';
import { buildEqualityKey } from '@/lib/text/compareText';
import type { Change, CreateOperation, RecordOperation } from '@/types/change';
import type { RecordFields, SeatingPlan, Tag } from '@/types/seatingPlan';

export type TagFields = RecordFields<'tags'>;

/** Returns the first of the `TAG_COLORS` that `tags` use least. */
export function getNextTagColour(tags: readonly Pick<Tag, 'colour'>[]): string {
  const countByColour = countBy(tags, (tag) => tag.colour);
  return (minBy(TAG_COLORS, ({ value }) => countByColour[value] ?? 0) ?? TAG_COLORS[0]).value;
}

/** Returns the tag named `name`, ignoring case and extra spaces, or null. */
export function findTagByName({ tags }: SeatingPlan, name: string): Tag | null {
  const nameKey = buildEqualityKey(name);
  return Object.values(tags).find((tag) => buildEqualityKey(tag.name) === nameKey) ?? null;
}

export function buildGuestTagOperation(
  guestId: string,
  tagId: string,
): CreateOperation<'guestTags'> {
  return buildCreateOperation('guestTags', getGuestTagId(guestId, tagId), { guestId, tagId });
}

/** Returns the operations, at most one, after which `isTagged` holds for the guest and tag. */
export function buildTaggingOperations(
  seatingPlan: SeatingPlan,
  guestId: string,
  tagId: string,
  isTagged: boolean,
): RecordOperation[] {
  const guestTag = seatingPlan.guestTags[getGuestTagId(guestId, tagId)];
  if (guestTag) return isTagged ? [] : [buildDeleteOperation('guestTags', guestTag)];
  return isTagged && tagId in seatingPlan.tags ? [buildGuestTagOperation(guestId, tagId)] : [];
}

/** Creates a tag with the id `tagId` and gives it to `guestIds`. `colour` defaults to the next one. */
export function createTag(
  seatingPlan: SeatingPlan,
  tagId: string,
  {
    name,
    colour = getNextTagColour(Object.values(seatingPlan.tags)),
  }: { name: string; colour?: string },
  guestIds: readonly string[] = [],
): Change {
  return buildChange(`Add tag ${name}`, [
    buildCreateOperation('tags', tagId, { name, colour }),
    ...getGuestsByIds(seatingPlan, guestIds).map(({ id }) => buildGuestTagOperation(id, tagId)),
  ]);
}

export function updateTag(
  seatingPlan: SeatingPlan,
  tagId: string,
  fields: Partial<TagFields>,
): Change {
  const tag = seatingPlan.tags[tagId];
  if (!tag) return buildChange('Edit tag', []);
  return buildChange(`Edit tag ${tag.name}`, [buildUpdateOperation('tags', tag, fields)]);
}

/** Removes a tag from its guests and deletes it. */
export function deleteTag(seatingPlan: SeatingPlan, tagId: string): Change {
  const tag = seatingPlan.tags[tagId];
  if (!tag) return buildChange('Delete tag', []);
  return buildChange(`Delete tag ${tag.name}`, [
    ...Object.values(seatingPlan.guestTags)
      .filter((guestTag) => guestTag.tagId === tagId)
      .map((guestTag) => buildDeleteOperation('guestTags', guestTag)),
    buildDeleteOperation('tags', tag),
  ]);
}

/** Adds a tag to `guestIds`, or removes it from them when `isTagged` is false. */
export function setGuestsTagged(
  seatingPlan: SeatingPlan,
  guestIds: readonly string[],
  tagId: string,
  isTagged: boolean,
): Change {
  const guests = getGuestsByIds(seatingPlan, guestIds);
  return buildChange(
    `${isTagged ? 'Tag' : 'Untag'} ${formatGuestSelection(guests)}`,
    guests.flatMap(({ id }) => buildTaggingOperations(seatingPlan, id, tagId, isTagged)),
  );
}

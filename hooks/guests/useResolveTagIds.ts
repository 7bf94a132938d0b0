import { union } from 'es-toolkit';

import { usePlanEditor } from '@/hooks/usePlanEditor';
import { createTag, findTagByName } from '@/lib/tags/tagEdits';
import type { GuestFormInput } from '@/schemas/guest';

type TagSelection = Pick<GuestFormInput, 'tagIds' | 'newTagName'>;

/**
 * Returns a function that returns the sorted `tagIds` together with the tag named `newTagName`,
 * which it creates if needed. A blank `newTagName` adds nothing.
 */
export function useResolveTagIds(eventId: string): (selection: TagSelection) => string[] {
  const { submitChange, getSeatingPlan, createId } = usePlanEditor(eventId);
  return ({ tagIds, newTagName }) => {
    const name = newTagName.trim();
    if (name === '') return tagIds;
    const existingTag = findTagByName(getSeatingPlan(), name);
    const tagId = existingTag?.id ?? createId();
    if (!existingTag && !submitChange(createTag(getSeatingPlan(), tagId, { name }))) return tagIds;
    return union(tagIds, [tagId]).sort();
  };
}

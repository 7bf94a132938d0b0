import { memoize } from 'es-toolkit';

import { TAG_COLORS } from '@/constants/theme';
import { getNextTagColour, type TagFields } from '@/lib/tags/tagEdits';
import { buildEqualityKey } from '@/lib/text/compareText';
import type { SeatingPlan } from '@/types/seatingPlan';

export interface ImportTag extends TagFields {
  /** Null for a tag that the import creates. */
  id: string | null;
}

interface TagResolver {
  /** Returns the plan's tag called `name`, ignoring case, or appends one to `newTags`. */
  resolveTag: (name: string) => ImportTag;
  newTags: ImportTag[];
}

export function createTagResolver(seatingPlan: SeatingPlan): TagResolver {
  const tags: ImportTag[] = Object.values(seatingPlan.tags);
  const tagsByKey = new Map(tags.map((tag) => [buildEqualityKey(tag.name), tag]));
  const newTags: ImportTag[] = [];

  function resolveTag(name: string): ImportTag {
    const key = buildEqualityKey(name);
    const existingTag = tagsByKey.get(key);
    if (existingTag) return existingTag;
    // Only the latest tags are counted, so that a column of distinct values takes linear time.
    const tag = { id: null, name, colour: getNextTagColour(tags.slice(1 - TAG_COLORS.length)) };
    tagsByKey.set(key, tag);
    tags.push(tag);
    newTags.push(tag);
    return tag;
  }

  return { resolveTag: memoize(resolveTag), newTags };
}

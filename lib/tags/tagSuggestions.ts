import { buildEqualityKey } from '@/lib/text/compareText';
import type { SeatingPlan } from '@/types/seatingPlan';

interface TagSuggestionGroup {
  title: string;
  names: string[];
}

const SUGGESTION_GROUPS: TagSuggestionGroup[] = [
  {
    title: 'Diets',
    names: ['Vegetarian', 'Vegan', 'Gluten-free', 'Nut allergy', 'Dairy-free', 'Halal', 'Kosher'],
  },
  { title: 'Children', names: ['Child', 'High chair', 'Kids’ meal'] },
  { title: 'Access needs', names: ['Wheelchair', 'Hard of hearing', 'Low vision', 'Near an exit'] },
  { title: 'Languages', names: ['Español', 'Français', 'Deutsch', 'Português', 'Sign language'] },
];

/** Returns the suggested tag names that the event does not have yet, without empty groups. */
export function getTagSuggestions({ tags }: SeatingPlan): TagSuggestionGroup[] {
  const usedKeys = new Set(Object.values(tags).map((tag) => buildEqualityKey(tag.name)));
  return SUGGESTION_GROUPS.map(({ title, names }) => ({
    title,
    names: names.filter((name) => !usedKeys.has(buildEqualityKey(name))),
  })).filter(({ names }) => names.length > 0);
}

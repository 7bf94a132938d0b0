import { countBy } from 'es-toolkit';

import { countGuestsByTagId, getGuestTags, getSortedTags, needsSeat } from '@/lib/seating/queries';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

import { RSVP_OPTIONS } from './rsvp';

export type FacetName = 'seating' | 'tag' | 'rsvp';

/** At most one option value per facet. A guest must match all of them. */
export type GuestFilter = Partial<Record<FacetName, string>>;

export interface FilterOption {
  facetName: FacetName;
  value: string;
  label: string;
  colour?: string;
  /** The number of guests who match this option and the selected options of the other facets. */
  guestCount: number;
  isSelected: boolean;
}

export interface FilterResult {
  guests: readonly Guest[];
  options: FilterOption[];
}

type OptionDefinition = Pick<FilterOption, 'value' | 'label' | 'colour'>;

const SEATING_OPTIONS: OptionDefinition[] = [
  { value: 'unseated', label: 'Unseated' },
  { value: 'seated', label: 'Seated' },
];

function getSeatingValue(guest: Guest): string {
  if (guest.tableId !== null) return 'seated';
  return needsSeat(guest) ? 'unseated' : 'declined';
}

function applyFilter(
  seatingPlan: SeatingPlan,
  guests: readonly Guest[],
  { seating, rsvp, tag: tagId }: GuestFilter,
): readonly Guest[] {
  const tag = tagId && seatingPlan.tags[tagId];
  let matches = guests;
  if (seating) matches = matches.filter((guest) => getSeatingValue(guest) === seating);
  if (rsvp) matches = matches.filter((guest) => guest.rsvpStatus === rsvp);
  if (tag) matches = matches.filter((guest) => getGuestTags(seatingPlan, guest.id).includes(tag));
  return matches;
}

/** Returns the `guests` who match `filter`, and every option. A deleted tag does not filter. */
export function filterGuests(
  seatingPlan: SeatingPlan,
  guests: readonly Guest[],
  filter: GuestFilter,
): FilterResult {
  function buildOptions(
    facetName: FacetName,
    definitions: OptionDefinition[],
    countByValue: (candidates: readonly Guest[]) => Record<string, number>,
  ): FilterOption[] {
    const counts = countByValue(
      applyFilter(seatingPlan, guests, { ...filter, [facetName]: undefined }),
    );
    return definitions.map((definition) => ({
      ...definition,
      facetName,
      guestCount: counts[definition.value] ?? 0,
      isSelected: filter[facetName] === definition.value,
    }));
  }

  const tagOptions = getSortedTags(seatingPlan).map(({ id, name, colour }) => ({
    value: id,
    label: name,
    colour,
  }));
  return {
    guests: applyFilter(seatingPlan, guests, filter),
    options: [
      ...buildOptions('seating', SEATING_OPTIONS, (matches) => countBy(matches, getSeatingValue)),
      ...buildOptions('tag', tagOptions, (matches) => countGuestsByTagId(seatingPlan, matches)),
      ...buildOptions('rsvp', RSVP_OPTIONS, (matches) =>
        countBy(matches, (guest) => guest.rsvpStatus),
      ),
    ],
  };
}

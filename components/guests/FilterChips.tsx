import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { FilterOption, GuestFilter } from '@/lib/guests/filterGuests';
import { formatNumber } from '@/lib/text/formatText';

interface FilterChipsProps {
  options: readonly FilterOption[];
  filter: GuestFilter;
  onFilterChange: (filter: GuestFilter) => void;
}

/** One chip per option, which toggles it in `filter`. */
export const FilterChips = memo(function FilterChips({
  options,
  filter,
  onFilterChange,
}: FilterChipsProps): ReactNode {
  return options.map(({ facetName, value, label, colour, guestCount, isSelected }) => (
    <Chip
      key={value}
      label={`${label} ${formatNumber(guestCount)}`}
      dotColor={colour}
      isSelected={isSelected}
      onPress={() => onFilterChange({ ...filter, [facetName]: isSelected ? undefined : value })}
    />
  ));
});

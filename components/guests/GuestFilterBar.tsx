import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup, ChipRow } from '@/components/ui/ChipLayouts';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER, RADIUS } from '@/constants/theme';
import type { GuestSearch } from '@/hooks/guests/useGuestSearch';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { useTheme } from '@/hooks/useTheme';
import type { FacetName, FilterResult, GuestFilter } from '@/lib/guests/filterGuests';
import { formatCount, formatNumber } from '@/lib/text/formatText';

import { FilterChips } from './FilterChips';

interface GuestFilterBarProps {
  search: GuestSearch;
  filter: GuestFilter;
  result: FilterResult;
  onFilterChange: (filter: GuestFilter) => void;
}

const SEARCH_LABEL = 'Search names, parties, tables';
/** The window width, at a font scale of 1, in which `SEARCH_LABEL` fits the field. */
const MIN_WIDTH_FOR_SEARCH_LABEL = 375;

const FACETS: { facetName: FacetName; label: string }[] = [
  { facetName: 'seating', label: 'Seating' },
  { facetName: 'rsvp', label: 'RSVP' },
  { facetName: 'tag', label: 'Tags' },
];

/** The search field and the filter chips, which a sheet also shows all at once. */
export function GuestFilterBar({
  search,
  filter,
  result: { guests, options },
  onFilterChange,
}: GuestFilterBarProps): ReactElement {
  const { colors } = useTheme();
  const textRelativeWidth = useTextRelativeWidth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFiltered = options.some((option) => option.isSelected);
  // A keystroke changes every count. Deferring them keeps the chips out of the frame of the rows.
  const deferredOptions = useDeferredValue(options);
  const chipProps = { filter, onFilterChange };

  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <SearchField
          label={SEARCH_LABEL}
          placeholder={textRelativeWidth < MIN_WIDTH_FOR_SEARCH_LABEL ? 'Search' : SEARCH_LABEL}
          value={search.query}
          onChangeText={search.setQuery}
          containerStyle={styles.search}
        />
        <IconButton
          icon="sliders"
          label="Filters"
          size={48}
          color={isFiltered ? 'onPrimary' : 'primary'}
          onPress={() => setIsSheetOpen(true)}
          style={[
            styles.filterButton,
            { backgroundColor: isFiltered ? colors.primary : colors.primaryContainer },
          ]}
        />
      </View>
      <ChipRow>
        <Chip
          label={`All ${formatNumber(search.matches.length)}`}
          isSelected={!isFiltered}
          onPress={() => onFilterChange({})}
        />
        <FilterChips {...chipProps} options={deferredOptions} />
      </ChipRow>
      {isSheetOpen && (
        <Sheet
          title="Filters"
          actions={
            isFiltered && (
              <Button
                label="Reset"
                variant="text"
                size="small"
                onPress={() => onFilterChange({})}
              />
            )
          }
          footer={
            <Button
              label={`Show ${formatCount(guests.length, 'guest')}`}
              onPress={() => setIsSheetOpen(false)}
            />
          }
          onClose={() => setIsSheetOpen(false)}
        >
          {FACETS.map(({ facetName, label }) => {
            const facetOptions = options.filter((option) => option.facetName === facetName);
            return (
              facetOptions.length > 0 && (
                <Field key={facetName} label={label}>
                  <ChipGroup>
                    <FilterChips {...chipProps} options={facetOptions} />
                  </ChipGroup>
                </Field>
              )
            );
          })}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 2 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  search: { flex: 1 },
  filterButton: { borderRadius: RADIUS.input },
});

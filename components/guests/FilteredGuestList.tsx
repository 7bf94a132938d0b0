import { difference, union } from 'es-toolkit';
import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useGuestSearch } from '@/hooks/guests/useGuestSearch';
import type { ListSelection } from '@/hooks/guests/useListSelection';
import { useServices } from '@/hooks/useServices';
import { filterGuests, type GuestFilter } from '@/lib/guests/filterGuests';
import { formatListSummary } from '@/lib/guests/listSummary';
import { getGuestTable, getGuestTags, getSeatingCounts } from '@/lib/seating/queries';
import type { SeatingPlan } from '@/types/seatingPlan';

import { GuestFilterBar } from './GuestFilterBar';
import { GuestRow } from './GuestRow';

interface FilteredGuestListProps extends Omit<ListSelection, 'endSelection'> {
  seatingPlan: SeatingPlan;
  canEdit: boolean;
  bottomInset: number;
  onOpenGuest: (guestId: string) => void;
}

/** The search field, the filters and the rows of the guests who match them. */
export const FilteredGuestList = memo(function FilteredGuestList({
  seatingPlan,
  canEdit,
  bottomInset,
  onOpenGuest,
  isSelecting,
  selectedIds,
  setSelectedIds,
  toggleGuest,
}: FilteredGuestListProps): ReactElement {
  const { haptics } = useServices();
  const search = useGuestSearch(seatingPlan);
  const [filter, setFilter] = useState<GuestFilter>({});
  const result = useMemo(
    () => filterGuests(seatingPlan, search.matches, filter),
    [filter, search.matches, seatingPlan],
  );

  const selectByLongPress = useCallback(
    (guestId: string) => {
      haptics.playEffect('lift');
      Keyboard.dismiss();
      toggleGuest(guestId);
    },
    [haptics, toggleGuest],
  );

  function selectGuests(guestIds: string[]): void {
    Keyboard.dismiss();
    setSelectedIds(guestIds);
  }

  function showAllGuests(): void {
    search.setQuery('');
    setFilter({});
  }

  function getSelectionButton(): ButtonProps {
    if (!isSelecting) return { label: 'Select', onPress: () => selectGuests([]) };
    const listedIds = result.guests.map((guest) => guest.id);
    return listedIds.every((id) => selectedIds.has(id))
      ? {
          label: 'Deselect all',
          onPress: () => selectGuests(difference([...selectedIds], listedIds)),
        }
      : { label: 'Select all', onPress: () => selectGuests(union([...selectedIds], listedIds)) };
  }

  return (
    <>
      <GuestFilterBar search={search} filter={filter} result={result} onFilterChange={setFilter} />
      <CardList
        items={result.guests}
        scrollResetKey={JSON.stringify([search.query, filter])}
        bottomInset={bottomInset}
        header={
          <View style={styles.summary}>
            <AppText
              maxFontSizeMultiplier={1.4}
              variant="caption"
              weight="medium"
              color="textSecondary"
              style={styles.summaryText}
            >
              {formatListSummary(getSeatingCounts(seatingPlan), result)}
            </AppText>
            {canEdit && result.guests.length > 0 && (
              <Button {...getSelectionButton()} variant="text" size="small" style={styles.select} />
            )}
          </View>
        }
        renderRow={(guest) => (
          <GuestRow
            guest={guest}
            table={getGuestTable(seatingPlan, guest)}
            tags={getGuestTags(seatingPlan, guest.id)}
            isSelected={isSelecting ? selectedIds.has(guest.id) : undefined}
            onPress={isSelecting ? toggleGuest : onOpenGuest}
            onLongPress={canEdit ? selectByLongPress : undefined}
          />
        )}
        emptyState={
          <Notice
            tone="primary"
            icon="search"
            title="No guests match"
            message="Try another spelling or fewer filters."
            action={{ label: 'Show all guests', onPress: showAllGuests }}
          />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  summaryText: { flex: 1, paddingLeft: 4 },
  select: { paddingRight: 4 },
});

import { partition } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/theme';
import { useGuestSearch } from '@/hooks/guests/useGuestSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { getGuestTable, getGuestTags, needsSeat } from '@/lib/seating/queries';
import type { Guest } from '@/types/seatingPlan';

import { GuestRow } from './GuestRow';

interface GuestPickerSheetProps {
  eventId: string;
  title: string;
  subtitle?: string;
  /** Limits the listed guests. */
  filter?: (guest: Guest) => boolean;
  /** Lists the guests who need a seat before the others. */
  isUnseatedFirst?: boolean;
  /** Content between the search field and the list. */
  children?: ReactNode;
  /** Called after `onClose`. */
  onSelect: (guestId: string) => void;
  onClose: () => void;
}

/** A searchable list from which one guest is chosen. */
export function GuestPickerSheet({
  eventId,
  title,
  subtitle,
  filter,
  isUnseatedFirst = false,
  children,
  onSelect,
  onClose,
}: GuestPickerSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const { query, setQuery, matches } = useGuestSearch(seatingPlan);
  const guests = useMemo(() => {
    const candidates = filter ? matches.filter(filter) : matches;
    return isUnseatedFirst ? partition(candidates, needsSeat).flat() : candidates;
  }, [filter, isUnseatedFirst, matches]);

  function selectGuest(guestId: string): void {
    onClose();
    onSelect(guestId);
  }

  const addGuestAction = {
    label: 'Add a guest',
    icon: 'plus',
    variant: 'tonal',
    onPress: () => navigation.push('GuestEdit', { eventId }),
  } as const;
  return (
    <Sheet title={title} subtitle={subtitle} height="full" onClose={onClose}>
      <SearchField
        label="Search guests"
        placeholder="Search names, parties, tables"
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
      />
      {children}
      <CardList
        items={guests}
        scrollResetKey={query}
        renderRow={(guest) => (
          <GuestRow
            guest={guest}
            table={getGuestTable(seatingPlan, guest)}
            tags={getGuestTags(seatingPlan, guest.id)}
            onPress={selectGuest}
          />
        )}
        emptyState={
          <EmptyState
            icon={query ? 'search' : 'users'}
            title={query ? 'No guests match' : 'No guests to choose from'}
            message={
              query ? 'Check the spelling, or try a party or a table.' : 'New guests appear here.'
            }
            action={canEdit ? addGuestAction : undefined}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: 12 },
});

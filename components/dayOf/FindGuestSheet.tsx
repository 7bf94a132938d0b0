import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DAY_OF_TOUCH_TARGET, GUTTER } from '@/constants/theme';
import type { GuestSearch } from '@/hooks/guests/useGuestSearch';
import { useEvent } from '@/hooks/useEvent';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useServices } from '@/hooks/useServices';
import { formatArrivalCount, getAbsentPartyMembers, isAbsent } from '@/lib/dayOf/arrivals';
import { setCheckedIn } from '@/lib/guests/guestEdits';
import { getGuestTable } from '@/lib/seating/queries';
import type { Guest } from '@/types/seatingPlan';

import { ArrivalRow } from './ArrivalRow';

interface FindGuestSheetProps {
  eventId: string;
  search: GuestSearch;
  showsAbsentOnly: boolean;
  onFilterChange: (showsAbsentOnly: boolean) => void;
  onSelect: (guestId: string) => void;
  onAddWalkIn: () => void;
  onClose: () => void;
}

export function FindGuestSheet({
  eventId,
  search: { query, setQuery, matches },
  showsAbsentOnly,
  onFilterChange,
  onSelect,
  onAddWalkIn,
  onClose,
}: FindGuestSheetProps): ReactElement {
  const { haptics } = useServices();
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const { submitChange, getSeatingPlan } = usePlanEditor(eventId);

  const hasQuery = query.trim() !== '';
  const guests = showsAbsentOnly && !hasQuery ? matches.filter(isAbsent) : matches;
  const partyMembers = canEdit && hasQuery ? getAbsentPartyMembers(matches) : [];

  function submitCheckIn(targetGuests: Guest[], isCheckedIn: boolean): void {
    const guestIds = targetGuests.map((guest) => guest.id);
    if (submitChange(setCheckedIn(getSeatingPlan(), guestIds, isCheckedIn)))
      haptics.playEffect('drop');
  }

  function getEmptyTitle(): string {
    if (hasQuery) return 'No one by that name';
    return matches.length > 0 ? 'Everyone has arrived' : 'No guests yet';
  }

  return (
    <Sheet
      title="Find a guest"
      subtitle={formatArrivalCount(seatingPlan)}
      height="full"
      onClose={onClose}
      actions={
        canEdit && (
          <Button
            label="Walk-in"
            icon="user-plus"
            variant="text"
            size="small"
            onPress={onAddWalkIn}
            style={styles.walkIn}
          />
        )
      }
    >
      <SearchField
        label="Guest’s name"
        placeholder="Name, party or table"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
        style={styles.input}
      />
      <CardList
        items={guests}
        scrollResetKey={query}
        header={
          !hasQuery && matches.length > 0 ? (
            <SwitchRow
              title="Only those still to arrive"
              value={showsAbsentOnly}
              onChange={onFilterChange}
              style={styles.filter}
            />
          ) : (
            <View style={styles.spacer} />
          )
        }
        renderRow={(guest) => (
          <ArrivalRow
            guest={guest}
            table={getGuestTable(seatingPlan, guest)}
            onPress={() => onSelect(guest.id)}
            onToggleCheckIn={canEdit ? () => submitCheckIn([guest], !guest.isCheckedIn) : undefined}
          />
        )}
        footer={
          partyMembers.length > 1 ? (
            <Button
              label={`Check in all ${partyMembers.length}`}
              icon="user-check"
              variant="tonal"
              size="large"
              onPress={() => submitCheckIn(partyMembers, true)}
              style={styles.listAction}
            />
          ) : null
        }
        emptyState={
          <View style={styles.emptyState}>
            <AppText role="heading" variant="section" align="center">
              {getEmptyTitle()}
            </AppText>
            {hasQuery && (
              <AppText color="textSecondary" align="center">
                Try part of the name, or their party.
              </AppText>
            )}
            {canEdit && (
              <Button
                label="Add a walk-in"
                icon="user-plus"
                size="large"
                onPress={onAddWalkIn}
                style={styles.listAction}
              />
            )}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  walkIn: { minHeight: DAY_OF_TOUCH_TARGET, paddingHorizontal: 8 },
  search: { marginHorizontal: GUTTER },
  input: { minHeight: DAY_OF_TOUCH_TARGET, fontSize: 19 },
  filter: { paddingHorizontal: 4 },
  spacer: { height: 12 },
  listAction: { marginTop: 12 },
  // Shorter than EmptyState, so that its button stays above the keyboard.
  emptyState: { gap: 4, paddingTop: 12 },
});

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EventGate } from '@/components/sync/EventGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { BottomDock } from '@/components/ui/BottomDock';
import { Button } from '@/components/ui/Button';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { GUTTER, RADIUS } from '@/constants/theme';
import { useListSelection } from '@/hooks/guests/useListSelection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomMargin } from '@/hooks/useBottomMargin';
import { useEvent } from '@/hooks/useEvent';
import { useEventPreferences } from '@/hooks/useEventPreferences';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { getSortedGuests } from '@/lib/seating/queries';
import { formatNumber } from '@/lib/text/formatText';

import { BulkActions } from './BulkActions';
import { FilteredGuestList } from './FilteredGuestList';
import { GuestCardSheet } from './GuestCardSheet';
import { GuestListActions } from './GuestListActions';
import { GuestListSkeleton } from './GuestListSkeleton';
import { NoGuestsState } from './NoGuestsState';

interface GuestListViewProps {
  eventId: string;
  renderHeader: (headerProps: { title: string; actions: ReactNode }) => ReactElement;
  /** Must be stable. Also called with false on unmount. */
  onSelectionModeChange?: (isSelecting: boolean) => void;
}

/** The guest list of one event in all its states, as the Guests tab and above the Plan. */
export function GuestListView({
  eventId,
  renderHeader,
  onSelectionModeChange,
}: GuestListViewProps): ReactElement {
  const navigation = useAppNavigation();
  const bottomMargin = useBottomMargin();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const status = useOpenEvent(eventId);
  const { canEdit } = useEvent(eventId);
  const { isDayOfMode } = useEventPreferences(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const { endSelection, ...selection } = useListSelection(seatingPlan, canEdit);
  const { isSelecting, selectedIds } = selection;
  const [cardGuestId, setCardGuestId] = useState<string | null>(null);
  const [dockHeight, setDockHeight] = useState(0);
  const hasGuests = status === 'ready' && getSortedGuests(seatingPlan).length > 0;
  const hasBottomBar = isSelecting || tabBarHeight !== undefined;
  // The content ends behind a floating bar, so that no row shows below it.
  const contentMargin = hasBottomBar ? bottomMargin + RADIUS.sheet : 0;
  const bottomInset = Math.max(0, dockHeight - contentMargin);

  useLayoutEffect(() => {
    if (!isSelecting) return;
    onSelectionModeChange?.(true);
    return () => onSelectionModeChange?.(false);
  }, [isSelecting, onSelectionModeChange]);

  const openGuest = useCallback(
    (guestId: string) => {
      if (canEdit && !isDayOfMode) navigation.navigate('GuestEdit', { eventId, guestId });
      else setCardGuestId(guestId);
    },
    [canEdit, eventId, isDayOfMode, navigation],
  );

  function showOnPlan(focusGuestId: string): void {
    navigation.navigate('Plan', { eventId, focusGuestId }, { pop: true });
  }

  return (
    <Screen>
      {renderHeader(
        isSelecting
          ? {
              title: `${formatNumber(selectedIds.size)} selected`,
              actions: (
                <Button
                  label="Cancel"
                  accessibilityLabel="Cancel selection"
                  variant="text"
                  size="small"
                  onPress={endSelection}
                />
              ),
            }
          : {
              title: 'Guests',
              actions: canEdit && status === 'ready' && <GuestListActions eventId={eventId} />,
            },
      )}
      <SyncBanner />
      <View style={[styles.content, { marginBottom: contentMargin }]}>
        {hasGuests ? (
          <FilteredGuestList
            {...selection}
            seatingPlan={seatingPlan}
            canEdit={canEdit}
            bottomInset={bottomInset}
            onOpenGuest={openGuest}
          />
        ) : (
          <ScrollView contentContainerStyle={[styles.state, { paddingBottom: bottomInset }]}>
            {status === 'loading' ? (
              <GuestListSkeleton />
            ) : (
              <EventGate eventId={eventId}>
                <NoGuestsState eventId={eventId} canEdit={canEdit} />
              </EventGate>
            )}
          </ScrollView>
        )}
      </View>
      <BottomTabBarHeightContext value={isSelecting ? undefined : tabBarHeight}>
        <BottomDock onHeightChange={setDockHeight}>
          {isSelecting && (
            <BulkActions eventId={eventId} guestIds={[...selectedIds]} onComplete={endSelection} />
          )}
          {hasGuests && canEdit && !isSelecting && (
            <FloatingButton
              label="Add guest"
              icon="plus"
              onPress={() => navigation.navigate('GuestEdit', { eventId })}
            />
          )}
        </BottomDock>
      </BottomTabBarHeightContext>
      {cardGuestId !== null && (
        <GuestCardSheet
          eventId={eventId}
          guestId={cardGuestId}
          onShowOnPlan={showOnPlan}
          onClose={() => setCardGuestId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  state: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER },
});

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { compact } from 'es-toolkit';
import { type ReactElement, useCallback, useState } from 'react';

import { GuestListSkeleton } from '@/components/guests/GuestListSkeleton';
import { GuestListView } from '@/components/guests/GuestListView';
import { GuestsTabHeader } from '@/components/guests/GuestsTabHeader';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentEvent } from '@/hooks/useCurrentEvent';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useEventList } from '@/hooks/useEventList';
import { formatCalendarDay, formatEventDate } from '@/lib/events/eventDates';
import { groupEvents } from '@/lib/events/groupEvents';
import type { TabParamList } from '@/types/navigation';

export function GuestsScreen({
  navigation,
}: BottomTabScreenProps<TabParamList, 'Guests'>): ReactElement {
  const { events, isLoading } = useEventList();
  const { currentEventId, setCurrentEventId } = useCurrentEvent();
  const now = useCurrentHour();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const { featuredEvent, otherEvents, pastEvents } = groupEvents(events, formatCalendarDay(now));
  const sortedEvents = compact([featuredEvent, ...otherEvents, ...pastEvents]);
  const event = sortedEvents.find(({ id }) => id === currentEventId);

  const setTabBarHidden = useCallback(
    (isHidden: boolean) =>
      navigation.setOptions({ tabBarStyle: { display: isHidden ? 'none' : 'flex' } }),
    [navigation],
  );

  if (!event) return <NoEventScreen isLoading={isLoading} />;

  const switcher = { eventName: event.name, onPress: () => setIsSwitcherOpen(true) };
  return (
    <>
      <GuestListView
        key={event.id}
        eventId={event.id}
        renderHeader={(headerProps) => <GuestsTabHeader {...headerProps} switcher={switcher} />}
        onSelectionModeChange={setTabBarHidden}
      />
      {isSwitcherOpen && (
        <MenuSheet
          title="Choose an event"
          items={sortedEvents.map(({ id, name, date }) => ({
            title: name,
            subtitle: date ? formatEventDate(date, 'long', now) : 'No date yet',
            icon: 'calendar',
            isSelected: id === event.id,
            onPress: () => setCurrentEventId(id),
          }))}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </>
  );
}

function NoEventScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen
      header={
        <>
          <GuestsTabHeader title="Guests" />
          <SyncBanner />
        </>
      }
    >
      {isLoading ? (
        <GuestListSkeleton />
      ) : (
        <EmptyState
          icon="users"
          title="Start with an event"
          message="Each event has its own guest list. Create one, then add your guests."
          action={{
            label: 'Create an event',
            icon: 'plus',
            onPress: () => navigation.navigate('EventEdit', {}),
          }}
        />
      )}
    </ScrollScreen>
  );
}

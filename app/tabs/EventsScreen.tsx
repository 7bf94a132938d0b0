import { type ReactElement, useState } from 'react';

import { DuplicateEventSheet } from '@/components/events/DuplicateEventSheet';
import { EventList } from '@/components/events/EventList';
import { EventListSkeleton } from '@/components/events/EventListSkeleton';
import { EventMenu } from '@/components/events/EventMenu';
import { EventsHeader } from '@/components/events/EventsHeader';
import { PasteInviteSheet } from '@/components/sharing/PasteInviteSheet';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { BottomDock } from '@/components/ui/BottomDock';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useEventActions } from '@/hooks/useEventActions';
import { useEventList } from '@/hooks/useEventList';

export function EventsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { events, isLoading } = useEventList();
  const { checkEventAllowance } = useEventActions();
  const now = useCurrentHour();
  const [dockHeight, setDockHeight] = useState(0);
  const [menuEventId, setMenuEventId] = useState<string | null>(null);
  const [sourceEventId, setSourceEventId] = useState<string | null>(null);
  const [isPastingInvite, setIsPastingInvite] = useState(false);
  const sourceEvent = events.find(({ id }) => id === sourceEventId);

  function startNewEvent(): void {
    if (checkEventAllowance()) navigation.navigate('EventEdit', {});
  }

  const emptyState = (
    <EmptyState
      icon="calendar"
      title="Create your first event"
      message="A wedding, a dinner or a gala: give it a name, and find every guest a good seat."
      action={{ label: 'New event', icon: 'plus', onPress: startNewEvent }}
    >
      <Button
        label="I have an invite link"
        variant="text"
        size="small"
        onPress={() => setIsPastingInvite(true)}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <EventsHeader now={now} onPasteInvite={() => setIsPastingInvite(true)} />
      <SyncBanner />
      <EventList
        events={events}
        now={now}
        bottomInset={dockHeight}
        placeholder={isLoading ? <EventListSkeleton /> : emptyState}
        onOpenMenu={setMenuEventId}
      />
      <BottomDock onHeightChange={setDockHeight}>
        {events.length > 0 && (
          <FloatingButton label="New event" icon="plus" onPress={startNewEvent} />
        )}
      </BottomDock>
      {menuEventId && (
        <EventMenu
          eventId={menuEventId}
          onDuplicate={() => setSourceEventId(menuEventId)}
          onClose={() => setMenuEventId(null)}
        />
      )}
      {sourceEvent && (
        <DuplicateEventSheet event={sourceEvent} onClose={() => setSourceEventId(null)} />
      )}
      {isPastingInvite && <PasteInviteSheet onClose={() => setIsPastingInvite(false)} />}
    </Screen>
  );
}

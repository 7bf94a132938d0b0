import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ReceivedInvites } from '@/components/sharing/ReceivedInvites';
import { AppText } from '@/components/ui/AppText';
import { GUTTER } from '@/constants/theme';
import { formatCalendarDay } from '@/lib/events/eventDates';
import { groupEvents } from '@/lib/events/groupEvents';
import type { SeatingEvent } from '@/types/event';

import { EventListItem } from './EventListItem';
import { EventShortcuts } from './EventShortcuts';

type Row =
  { type: 'heading'; title: string } | { type: 'featured' | 'compact'; event: SeatingEvent };

interface EventListProps {
  events: readonly SeatingEvent[];
  now: Date;
  bottomInset: number;
  /** Shown below the invites while `events` is empty. */
  placeholder: ReactElement;
  onOpenMenu: (eventId: string) => void;
}

function buildSection(title: string, events: SeatingEvent[]): Row[] {
  if (events.length === 0) return [];
  return [{ type: 'heading', title }, ...events.map((event): Row => ({ type: 'compact', event }))];
}

function buildRows(events: readonly SeatingEvent[], now: Date): Row[] {
  const { featuredEvent, otherEvents, pastEvents } = groupEvents(events, formatCalendarDay(now));
  const rows = [
    ...buildSection('Other events', otherEvents),
    ...buildSection('Past events', pastEvents),
  ];
  return featuredEvent ? [{ type: 'featured', event: featuredEvent }, ...rows] : rows;
}

export function EventList({
  events,
  now,
  bottomInset,
  placeholder,
  onOpenMenu,
}: EventListProps): ReactElement {
  const rows = useMemo(() => buildRows(events, now), [events, now]);
  const onlyEvent = events.length === 1 ? events[0] : undefined;
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (row.type === 'heading' ? row.title : row.event.id)}
      getItemType={(row) => row.type}
      // An event restored or added at the top must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ReceivedInvites}
      ListFooterComponent={onlyEvent && <EventShortcuts eventId={onlyEvent.id} />}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={placeholder}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <AppText role="heading" variant="section" style={styles.heading}>
            {row.title}
          </AppText>
        ) : (
          <EventListItem
            // Prevents a recycled card from showing the previous event's summary.
            key={row.event.id}
            event={row.event}
            now={now}
            isFeatured={row.type === 'featured'}
            onOpenMenu={onOpenMenu}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 10 },
  heading: { paddingVertical: 12 },
  footer: { paddingVertical: 8 },
});

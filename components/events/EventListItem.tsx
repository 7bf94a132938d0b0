import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND_COLORS } from '@/constants/brand';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';
import { useEventSummary } from '@/hooks/useEventSummary';
import { formatEventDate } from '@/lib/events/eventDates';
import { getSeatingProgress } from '@/lib/events/seatingProgress';
import type { EventDetails, MemberRole, SeatingEvent } from '@/types/event';
import type { EventSummary } from '@/types/eventSummary';

import { CompactEvent } from './CompactEvent';
import { FeaturedEvent } from './FeaturedEvent';

export interface EventPreviewProps {
  event: EventDetails;
  role: MemberRole;
  /** Null while loading. */
  summary: EventSummary | null;
  now: Date;
}

interface EventListItemProps {
  event: SeatingEvent;
  now: Date;
  isFeatured: boolean;
  onOpenMenu: (eventId: string) => void;
}

/** A card that opens the event's Plan. Its menu button is a sibling, so screen readers reach both. */
export const EventListItem = memo(function EventListItem({
  event,
  now,
  isFeatured,
  onOpenMenu,
}: EventListItemProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { role } = useEvent(event.id);
  const summary = useEventSummary(event.id);
  if (!role) return null;

  const Preview = isFeatured ? FeaturedEvent : CompactEvent;
  const labelParts = [
    `Open ${event.name}`,
    event.date && formatEventDate(event.date, 'long', now),
    summary && getSeatingProgress(summary).seatedText,
    role,
  ];
  return (
    <Animated.View entering={FadeIn} style={styles.item}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Plan', { eventId: event.id })}
        onLongPress={() => onOpenMenu(event.id)}
      >
        <Preview event={event} role={role} summary={summary} now={now} />
      </Touchable>
      <Touchable
        aria-label={`Options for ${event.name}`}
        onPress={() => onOpenMenu(event.id)}
        style={[styles.menuButton, isFeatured && styles.featuredMenuButton]}
      >
        <Icon
          name="more-horizontal"
          size={22}
          color="textSecondary"
          style={isFeatured && styles.featuredMenuIcon}
        />
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: 12 },
  menuButton: {
    position: 'absolute',
    top: 4,
    right: 6,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  featuredMenuButton: { top: 8 },
  featuredMenuIcon: { color: BRAND_COLORS.foreground },
});

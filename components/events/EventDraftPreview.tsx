import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { Field } from '@/components/ui/Field';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useEventSummaries } from '@/hooks/useEventSummaries';
import type { eventDetailsSchema } from '@/schemas/eventDetails';
import type { EventDetails } from '@/types/event';
import type { EventSummary } from '@/types/eventSummary';

import { FeaturedEvent } from './FeaturedEvent';

interface EventDraftPreviewProps {
  control: Control<z.input<typeof eventDetailsSchema>, unknown, EventDetails>;
  /** Absent for a new event. */
  eventId?: string;
}

const EMPTY_SUMMARY: EventSummary = {
  guestCount: 0,
  seatedCount: 0,
  declinedCount: 0,
  tables: [],
  floorObjects: [],
};

/** Shows the form's current values as the event's card. Screen readers already have the fields. */
export function EventDraftPreview({ control, eventId }: EventDraftPreviewProps): ReactElement {
  const [name, date, venueNote] = useWatch({ control, name: ['name', 'date', 'venueNote'] });
  const summaryByEventId = useEventSummaries();
  const now = useCurrentHour();
  return (
    <View aria-hidden>
      <Field label="Preview">
        <FeaturedEvent
          event={{ name: name.trim() || 'Your event', date, venueNote: venueNote.trim() }}
          role="owner"
          summary={eventId ? (summaryByEventId[eventId] ?? null) : EMPTY_SUMMARY}
          now={now}
        />
      </Field>
    </View>
  );
}

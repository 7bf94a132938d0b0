import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DateField } from '@/components/events/DateField';
import { EventDraftPreview } from '@/components/events/EventDraftPreview';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEventActions } from '@/hooks/useEventActions';
import { useEventList } from '@/hooks/useEventList';
import { eventDetailsSchema } from '@/schemas/eventDetails';
import type { StackScreenProps } from '@/types/navigation';

export function EventEditScreen({
  navigation,
  route,
}: StackScreenProps<'EventEdit'>): ReactElement {
  const { eventId } = route.params;
  const event = useEventList().events.find(({ id }) => id === eventId);
  const { createEvent, updateEvent } = useEventActions();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(eventDetailsSchema),
    values: {
      name: event?.name ?? '',
      date: event?.date ?? null,
      venueNote: event?.venueNote ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const isDeleted = eventId !== undefined && !event;
  const releaseDiscardGuard = useDiscardGuard(
    Object.keys(formState.dirtyFields).length > 0 && !isDeleted,
  );

  const saveEvent = handleSubmit((details) => {
    if (eventId) updateEvent(eventId, details);
    const savedEventId = eventId ?? createEvent(details);
    if (!savedEventId) return;
    releaseDiscardGuard();
    // Returns to the Plan below this screen or, without one, replaces this screen.
    navigation.popTo('Plan', { eventId: savedEventId });
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={eventId ? 'Edit event' : 'New event'} />}
      footer={<Button label={eventId ? 'Save' : 'Create event'} onPress={saveEvent} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Event name"
        icon="edit-3"
        placeholder="Our wedding"
        autoFocus={!eventId}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => <DateField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="venueNote"
        label="Venue note (optional)"
        placeholder="The venue, the room or how to find it"
        multiline
      />
      <EventDraftPreview control={control} eventId={eventId} />
    </ScrollScreen>
  );
}

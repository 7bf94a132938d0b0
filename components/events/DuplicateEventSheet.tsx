import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import type { ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { Sheet } from '@/components/ui/Sheet';
import { FREE_GUEST_LIMIT } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useEventActions } from '@/hooks/useEventActions';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { buildCopyName, type CopyScope, copySeatingPlan } from '@/lib/events/copySeatingPlan';
import { getSeatingCounts } from '@/lib/seating/queries';
import { formatCount } from '@/lib/text/formatText';
import { eventDetailsSchema } from '@/schemas/eventDetails';
import type { SeatingEvent } from '@/types/event';

interface DuplicateEventSheetProps {
  event: SeatingEvent;
  onClose: () => void;
}

const SCOPE_OPTIONS: (ListRowProps & { value: CopyScope })[] = [
  {
    value: 'layout',
    icon: 'grid',
    title: 'Layout only',
    subtitle: 'Tables and the room, with empty seats',
  },
  {
    value: 'everything',
    icon: 'users',
    title: 'Layout and guests',
    subtitle: 'With their seats, tags and rules',
  },
];

export function DuplicateEventSheet({ event, onClose }: DuplicateEventSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const { profile } = useSession();
  const { createEvent } = useEventActions();
  const showError = useErrorToast();
  const loadStatus = useOpenEvent(event.id);
  const seatingPlan = useSeatingPlan(event.id);
  const [scope, setScope] = useState<CopyScope>('layout');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(eventDetailsSchema),
    defaultValues: {
      name: buildCopyName(event.name),
      date: null,
      venueNote: event.venueNote ?? '',
    },
  });

  const { guestCount } = getSeatingCounts(seatingPlan);
  const exceedsFreeLimit =
    scope === 'everything' && profile?.plan !== 'pro' && guestCount > FREE_GUEST_LIMIT;

  const duplication = useAsyncAction(
    handleSubmit((details) => {
      const eventId = createEvent(details, copySeatingPlan(seatingPlan, scope, createId));
      if (!eventId) return;
      onClose();
      navigation.navigate('Plan', { eventId });
    }),
    showError,
  );

  return (
    <Sheet
      title="Duplicate event"
      subtitle="The copy is private until you share it."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        exceedsFreeLimit ? (
          <Button label="Upgrade to Pro" onPress={() => navigation.navigate('Upgrade')} />
        ) : (
          <Button
            label="Duplicate"
            isLoading={loadStatus === 'loading' || duplication.isPending}
            isDisabled={loadStatus !== 'ready'}
            onPress={duplication.runAction}
          />
        )
      }
    >
      <FormTextField control={control} name="name" label="Event name" autoCapitalize="words" />
      <ListGroup>
        {SCOPE_OPTIONS.map(({ value, ...rowProps }) => (
          <SelectableRow
            key={value}
            {...rowProps}
            role="radio"
            isSelected={value === scope}
            onPress={() => setScope(value)}
          />
        ))}
      </ListGroup>
      {exceedsFreeLimit && (
        <Notice
          title={`This event has ${formatCount(guestCount, 'guest')}`}
          message={`The free plan holds ${FREE_GUEST_LIMIT}. Copy the layout only, or upgrade to bring everyone.`}
        />
      )}
      {loadStatus === 'unavailableOffline' && (
        <Notice
          icon="cloud-off"
          title="This event isn’t on your phone yet"
          message="Connect to the internet to duplicate it."
        />
      )}
    </Sheet>
  );
}

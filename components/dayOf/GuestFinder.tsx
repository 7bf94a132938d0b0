import { type ReactElement, useState } from 'react';

import { GuestCardSheet } from '@/components/guests/GuestCardSheet';
import { TablePickerSheet } from '@/components/guests/TablePickerSheet';
import { useGuestSearch } from '@/hooks/guests/useGuestSearch';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';

import { FindGuestSheet } from './FindGuestSheet';
import { WalkInSheet } from './WalkInSheet';

interface GuestFinderProps {
  eventId: string;
  onShowGuest: (guestId: string) => void;
  onClose: () => void;
}

interface FinderStep {
  name: 'search' | 'guest' | 'walkIn' | 'seatWalkIn';
  guestId?: string;
}

/** Shows one sheet at a time. Closing any other sheet returns to the search. */
export function GuestFinder({ eventId, onShowGuest, onClose }: GuestFinderProps): ReactElement {
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const search = useGuestSearch(seatingPlan);
  const [showsAbsentOnly, setShowsAbsentOnly] = useState(false);
  const [step, setStep] = useState<FinderStep>({ name: 'search' });
  const guest = seatingPlan.guests[step.guestId ?? ''];
  const showSearch = (): void => setStep({ name: 'search' });
  const showGuestCard = (guestId: string): void => setStep({ name: 'guest', guestId });

  if (step.name === 'guest' && guest) {
    return (
      <GuestCardSheet
        eventId={eventId}
        guestId={guest.id}
        onClose={showSearch}
        onShowOnPlan={(guestId) => {
          onClose();
          onShowGuest(guestId);
        }}
      />
    );
  }
  if (step.name === 'walkIn' && canEdit) {
    return (
      <WalkInSheet
        eventId={eventId}
        initialName={search.matches.length === 0 ? search.query : ''}
        onAdded={(guestId) => setStep({ name: 'seatWalkIn', guestId })}
        onClose={showSearch}
      />
    );
  }
  if (step.name === 'seatWalkIn' && guest && canEdit) {
    return (
      <TablePickerSheet
        eventId={eventId}
        guestIds={[guest.id]}
        onMoved={() => showGuestCard(guest.id)}
        onClose={showSearch}
      />
    );
  }
  return (
    <FindGuestSheet
      eventId={eventId}
      search={search}
      showsAbsentOnly={showsAbsentOnly}
      onFilterChange={setShowsAbsentOnly}
      onSelect={showGuestCard}
      onAddWalkIn={() => setStep({ name: 'walkIn' })}
      onClose={onClose}
    />
  );
}

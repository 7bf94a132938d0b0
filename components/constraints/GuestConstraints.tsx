import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';

import { ConstraintRow } from './ConstraintRow';
import { NewConstraintButtons } from './NewConstraintButtons';

interface GuestConstraintsProps {
  eventId: string;
  guestId: string;
}

/** The Guest Edit section that lists and adds one guest's constraints. */
export function GuestConstraints({ eventId, guestId }: GuestConstraintsProps): ReactElement | null {
  const { canEdit } = useEvent(eventId);
  const constraints = Object.values(useSeatingPlan(eventId).constraints).filter(({ guestIds }) =>
    guestIds.includes(guestId),
  );
  if (!canEdit && constraints.length === 0) return null;
  return (
    <Field label="Seating rules">
      {constraints.length > 0 && (
        <ListGroup>
          {constraints.map((constraint) => (
            <ConstraintRow key={constraint.id} eventId={eventId} constraint={constraint} />
          ))}
        </ListGroup>
      )}
      {canEdit && <NewConstraintButtons eventId={eventId} guestId={guestId} />}
    </Field>
  );
}

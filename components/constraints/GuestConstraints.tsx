import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';

import { ConstraintRow } from './ConstraintRow';
import { NewConstraintButtons } from './NewConstraintButtons';

interface GuestConstraintsProps {
  eventId: string;
  guestId: string;
}

/** The Guest Edit section that lists and adds one guest's constraints. */
export function GuestConstraints({ eventId, guestId }: GuestConstraintsProps): ReactElement {
  const constraints = Object.values(useSeatingPlan(eventId).constraints).filter(({ guestIds }) =>
    guestIds.includes(guestId),
  );

  return (
    <Field label="Seating rules">
      {constraints.length > 0 && (
        <ListGroup>
          {constraints.map((constraint) => (
            <ConstraintRow key={constraint.id} eventId={eventId} constraint={constraint} />
          ))}
        </ListGroup>
      )}
      <NewConstraintButtons eventId={eventId} guestId={guestId} />
    </Field>
  );
}

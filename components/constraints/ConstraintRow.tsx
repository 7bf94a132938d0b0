import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { deleteConstraint } from '@/lib/constraints/constraintEdits';
import { findConstraintViolation } from '@/lib/constraints/violations';
import { formatGuestName } from '@/lib/seating/names';
import { getGuestsByIds } from '@/lib/seating/queries';
import { formatList } from '@/lib/text/formatText';
import type { SeatingConstraint } from '@/types/seatingPlan';

import { APPEARANCE_BY_CONSTRAINT_TYPE } from './constraintAppearance';

interface ConstraintRowProps {
  eventId: string;
  constraint: SeatingConstraint;
}

export function ConstraintRow({ eventId, constraint }: ConstraintRowProps): ReactElement {
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const { title, icon, tone } = APPEARANCE_BY_CONSTRAINT_TYPE[constraint.type];
  const guests = getGuestsByIds(seatingPlan, constraint.guestIds);
  const guestNames = formatList(guests.map(formatGuestName), guests.length);
  const isBroken = findConstraintViolation(seatingPlan, constraint) !== null;
  return (
    <ListRow
      icon={isBroken ? 'alert-triangle' : icon}
      tone={isBroken ? 'warning' : tone}
      title={guestNames}
      subtitle={isBroken ? `${title} · Broken on the plan` : title}
      trailing={
        canEdit && (
          <IconButton
            icon="trash-2"
            color="textSecondary"
            label={`Remove rule for ${guestNames}`}
            onPress={() => submitWithUndo(deleteConstraint(constraint), 'Seating rule removed')}
          />
        )
      }
    />
  );
}

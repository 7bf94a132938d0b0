import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { Notice } from '@/components/ui/Notice';
import { MAX_CONSTRAINT_GUEST_COUNT, MIN_CONSTRAINT_GUEST_COUNT } from '@/constants/limits';
import { useAddConstraint } from '@/hooks/useAddConstraint';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { isValidConstraintSize } from '@/lib/constraints/constraintEdits';
import { formatGuestName } from '@/lib/seating/names';
import { getGuestsByIds } from '@/lib/seating/queries';
import { formatList } from '@/lib/text/formatText';

import { APPEARANCE_BY_CONSTRAINT_TYPE, CONSTRAINT_TYPES } from './constraintAppearance';

interface AddConstraintSheetProps {
  eventId: string;
  guestIds: readonly string[];
  onClose: () => void;
  onAdded?: () => void;
}

/** Chooses the type of a new constraint on the selected guests. */
export function AddConstraintSheet({
  eventId,
  guestIds,
  onClose,
  onAdded,
}: AddConstraintSheetProps): ReactElement {
  const guests = getGuestsByIds(useSeatingPlan(eventId), guestIds);
  const addConstraint = useAddConstraint(eventId);
  const isValid = isValidConstraintSize(guestIds.length);
  const items = CONSTRAINT_TYPES.map((type) => ({
    ...APPEARANCE_BY_CONSTRAINT_TYPE[type],
    isDisabled: !isValid,
    onPress: () => {
      addConstraint(type, guestIds);
      onAdded?.();
    },
  }));
  return (
    <MenuSheet
      title="Add a seating rule"
      subtitle={formatList(guests.map(formatGuestName))}
      items={items}
      onClose={onClose}
    >
      {!isValid && (
        <Notice
          tone="info"
          title={`Select ${MIN_CONSTRAINT_GUEST_COUNT} to ${MAX_CONSTRAINT_GUEST_COUNT} guests for a rule`}
        />
      )}
    </MenuSheet>
  );
}

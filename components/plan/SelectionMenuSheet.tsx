import type { ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { formatGuestSelection } from '@/lib/seating/names';
import { getGuestsByIds, getSortedGuests } from '@/lib/seating/queries';

interface SelectionMenuSheetProps {
  state: PlanState;
  onClose: () => void;
}

export function SelectionMenuSheet({ state, onClose }: SelectionMenuSheetProps): ReactElement {
  const { seatingPlan, selection, setSheet } = state;
  const selectedGuests = getGuestsByIds(seatingPlan, selection.guestIds);

  /** Extends the selection to the guests who share `fieldName` with a selected guest. */
  function buildExtendAction(
    fieldName: 'party' | 'tableId',
  ): Pick<MenuItem, 'isDisabled' | 'onPress'> {
    const values = new Set(selectedGuests.map((guest) => guest[fieldName]));
    values.delete(null);
    const addedGuests = getSortedGuests(seatingPlan).filter(
      (guest) =>
        values.has(guest[fieldName]) &&
        guest.rsvpStatus !== 'declined' &&
        !selectedGuests.includes(guest),
    );
    return {
      isDisabled: addedGuests.length === 0,
      onPress: () => selection.addGuests(addedGuests.map(({ id }) => id)),
    };
  }

  return (
    <MenuSheet
      title={formatGuestSelection(selectedGuests)}
      onClose={onClose}
      items={[
        { icon: 'users', title: 'Select their whole party', ...buildExtendAction('party') },
        { icon: 'disc', title: 'Select their whole table', ...buildExtendAction('tableId') },
        {
          icon: 'link',
          title: 'Sit together or keep apart',
          onPress: () => setSheet({ type: 'addConstraint' }),
        },
      ]}
    />
  );
}

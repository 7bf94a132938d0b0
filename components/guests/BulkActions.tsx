import { type ReactElement, useState } from 'react';

import { AddConstraintSheet } from '@/components/constraints/AddConstraintSheet';
import { BulkTagSheet } from '@/components/tags/BulkTagSheet';
import { ActionBar } from '@/components/ui/ActionBar';
import type { IconName } from '@/components/ui/Icon';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { MIN_CONSTRAINT_GUEST_COUNT } from '@/constants/limits';
import { useDeleteGuests } from '@/hooks/guests/useDeleteGuests';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useSeatMoves } from '@/hooks/useSeatMoves';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { setParty, setRsvpStatus } from '@/lib/guests/guestEdits';
import { RSVP_OPTIONS } from '@/lib/guests/rsvp';
import { formatGuestSelection } from '@/lib/seating/names';
import { getGuestsByIds, isSeated } from '@/lib/seating/queries';
import type { RsvpStatus } from '@/types/seatingPlan';

import { BulkPartySheet } from './BulkPartySheet';
import { TablePickerSheet } from './TablePickerSheet';

interface BulkActionsProps {
  eventId: string;
  guestIds: string[];
  /** Called after an action was applied. */
  onComplete: () => void;
}

type SheetName = 'seat' | 'tag' | 'party' | 'rsvp' | 'more' | 'constraint';

const BAR_ITEMS: { sheetName: SheetName; icon: IconName; label: string }[] = [
  { sheetName: 'seat', icon: 'move', label: 'Seat' },
  { sheetName: 'tag', icon: 'tag', label: 'Tag' },
  { sheetName: 'party', icon: 'users', label: 'Party' },
  { sheetName: 'rsvp', icon: 'mail', label: 'RSVP' },
  { sheetName: 'more', icon: 'more-horizontal', label: 'More' },
];

const MENU_ITEM_BY_RSVP_STATUS: Record<RsvpStatus, Partial<MenuItem>> = {
  pending: { icon: 'clock', subtitle: 'No reply yet' },
  attending: { icon: 'check', tone: 'success', subtitle: 'They said yes' },
  declined: { icon: 'x', tone: 'error', subtitle: 'They stay on the list, without a seat' },
};

/** The bar of actions for the selected guests, with its sheets. */
export function BulkActions({ eventId, guestIds, onComplete }: BulkActionsProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const confirmAndDelete = useDeleteGuests(eventId);
  const { unseatGuests } = useSeatMoves(eventId, { shouldAnnounce: true });
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const guests = getGuestsByIds(seatingPlan, guestIds);
  const canSeatAnyGuest = guests.some((guest) => guest.rsvpStatus !== 'declined');
  const selectionName = formatGuestSelection(guests);

  function closeSheet(): void {
    setOpenSheetName(null);
  }

  function applyParty(party: string | null): void {
    const outcome = party ? `added to ${party}` : 'removed from their party';
    const change = setParty(seatingPlan, guestIds, party);
    if (submitWithUndo(change, `${selectionName} ${outcome}`)) onComplete();
  }

  function applyRsvpStatus(rsvpStatus: RsvpStatus): void {
    const change = setRsvpStatus(seatingPlan, guestIds, rsvpStatus);
    if (submitWithUndo(change, `${selectionName} marked as ${rsvpStatus}`)) onComplete();
  }

  function unseatSelection(): void {
    if (unseatGuests(guestIds)) onComplete();
  }

  async function deleteSelection(): Promise<void> {
    if (await confirmAndDelete(guestIds)) onComplete();
  }

  const rsvpItems: MenuItem[] = RSVP_OPTIONS.map(({ value, label }) => ({
    ...MENU_ITEM_BY_RSVP_STATUS[value],
    title: label,
    isSelected: guests.every((guest) => guest.rsvpStatus === value),
    onPress: () => applyRsvpStatus(value),
  }));
  const moreItems: MenuItem[] = [
    {
      icon: 'link',
      title: 'Sit together or keep apart',
      subtitle: 'A rule for two or more guests',
      isDisabled: guests.length < MIN_CONSTRAINT_GUEST_COUNT,
      onPress: () => setOpenSheetName('constraint'),
    },
    {
      icon: 'user-minus',
      title: 'Unseat',
      isDisabled: !guests.some(isSeated),
      onPress: unseatSelection,
    },
    { icon: 'trash-2', title: 'Delete', tone: 'error', onPress: deleteSelection },
  ];
  const sheetProps = { eventId, guestIds, onClose: closeSheet };
  const menuProps = { subtitle: selectionName, onClose: closeSheet };

  return (
    <>
      <ActionBar
        items={BAR_ITEMS.map(({ sheetName, ...item }) => ({
          ...item,
          isDisabled: sheetName === 'seat' ? !canSeatAnyGuest : guests.length === 0,
          onPress: () => setOpenSheetName(sheetName),
        }))}
      />
      {openSheetName === 'seat' && <TablePickerSheet {...sheetProps} onMoved={onComplete} />}
      {openSheetName === 'tag' && <BulkTagSheet {...sheetProps} onDone={onComplete} />}
      {openSheetName === 'party' && (
        <BulkPartySheet
          seatingPlan={seatingPlan}
          guests={guests}
          onSubmit={applyParty}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'rsvp' && <MenuSheet {...menuProps} title="Set RSVP" items={rsvpItems} />}
      {openSheetName === 'more' && <MenuSheet {...menuProps} title="More" items={moreItems} />}
      {openSheetName === 'constraint' && (
        <AddConstraintSheet {...sheetProps} onAdded={onComplete} />
      )}
    </>
  );
}

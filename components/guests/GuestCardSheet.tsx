import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TagChip } from '@/components/tags/TagChip';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { DAY_OF_TOUCH_TARGET } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';
import { useEventPreferences } from '@/hooks/useEventPreferences';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useSeatMoves } from '@/hooks/useSeatMoves';
import { useTheme } from '@/hooks/useTheme';
import { setCheckedIn } from '@/lib/guests/guestEdits';
import {
  formatGuestName,
  formatInitials,
  formatSeatName,
  formatSeatStatus,
  formatTableName,
} from '@/lib/seating/names';
import { getGuestTable, getGuestTags } from '@/lib/seating/queries';
import type { Guest } from '@/types/seatingPlan';

import { TablePickerSheet } from './TablePickerSheet';

interface GuestCardSheetProps {
  eventId: string;
  guestId: string;
  onClose: () => void;
  /** Adds a "Show on plan" button for a seated guest. Called after `onClose`. */
  onShowOnPlan?: (guestId: string) => void;
}

/** A guest's seat, tags and notes, with the actions that the member's role allows. */
export function GuestCardSheet({
  eventId,
  guestId,
  onClose,
  onShowOnPlan,
}: GuestCardSheetProps): ReactElement | null {
  const { colors } = useTheme();
  const { canEdit } = useEvent(eventId);
  const { isDayOfMode } = useEventPreferences(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const [isMoving, setIsMoving] = useState(false);
  const guest = seatingPlan.guests[guestId];

  useEffect(() => {
    if (!guest) onClose();
  }, [guest, onClose]);
  if (!guest) return null;

  if (isMoving && canEdit) {
    return <TablePickerSheet eventId={eventId} guestIds={[guestId]} onClose={onClose} />;
  }

  const table = getGuestTable(seatingPlan, guest);
  return (
    <Sheet
      title={formatGuestName(guest)}
      subtitle={guest.party ?? undefined}
      onClose={onClose}
      footer={
        canEdit && (
          <GuestCardActions
            eventId={eventId}
            guest={guest}
            isDayOfMode={isDayOfMode}
            onMove={() => setIsMoving(true)}
            onClose={onClose}
          />
        )
      }
    >
      <Card style={[styles.seat, { backgroundColor: colors.canvas }]}>
        <Avatar initials={formatInitials(guest)} size={isDayOfMode ? 56 : 48} />
        <View style={styles.seatText}>
          <AppText variant={isDayOfMode ? 'display' : 'section'} maxFontSizeMultiplier={1.4}>
            {table ? formatTableName(table) : formatSeatStatus(guest, null)}
          </AppText>
          {guest.seatIndex !== null && (
            <AppText
              variant={isDayOfMode ? 'section' : 'body'}
              color="textSecondary"
              maxFontSizeMultiplier={1.4}
            >
              {formatSeatName(guest.seatIndex)}
            </AppText>
          )}
        </View>
        {table && onShowOnPlan && (
          <IconButton
            icon="map-pin"
            label="Show on plan"
            color="primary"
            isFloating
            size={isDayOfMode ? DAY_OF_TOUCH_TARGET : undefined}
            onPress={() => {
              onClose();
              onShowOnPlan(guestId);
            }}
          />
        )}
      </Card>
      <View style={styles.badges}>
        {guest.isCheckedIn && <Badge label="Arrived" icon="user-check" tone="success" />}
        {guest.rsvpStatus === 'attending' && <Badge label="Attending" icon="check" />}
        {guest.rsvpStatus === 'pending' && <Badge label="RSVP pending" icon="clock" />}
        {getGuestTags(seatingPlan, guestId).map((tag) => (
          <TagChip key={tag.id} tag={tag} />
        ))}
      </View>
      {guest.notes ? (
        <Field label="Notes">
          <AppText selectable>{guest.notes}</AppText>
        </Field>
      ) : null}
    </Sheet>
  );
}

interface GuestCardActionsProps {
  eventId: string;
  guest: Guest;
  isDayOfMode: boolean;
  onMove: () => void;
  onClose: () => void;
}

function GuestCardActions({
  eventId,
  guest,
  isDayOfMode,
  onMove,
  onClose,
}: GuestCardActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const { submitChange, getSeatingPlan } = usePlanEditor(eventId);
  const { unseatGuests } = useSeatMoves(eventId, { shouldAnnounce: true });
  const isSeated = guest.tableId !== null;
  const actionProps = {
    variant: 'tonal',
    size: isDayOfMode ? 'large' : 'regular',
    style: styles.action,
  } as const;

  function unseatGuest(): void {
    onClose();
    unseatGuests([guest.id]);
  }

  function editGuest(): void {
    onClose();
    navigation.navigate('GuestEdit', { eventId, guestId: guest.id });
  }

  return (
    <>
      {isDayOfMode && (
        <Button
          label={guest.isCheckedIn ? 'Undo check-in' : 'Check in'}
          icon={guest.isCheckedIn ? 'rotate-ccw' : 'user-check'}
          variant={guest.isCheckedIn ? 'secondary' : 'primary'}
          size="large"
          onPress={() =>
            submitChange(setCheckedIn(getSeatingPlan(), [guest.id], !guest.isCheckedIn))
          }
        />
      )}
      <View style={styles.actions}>
        {guest.rsvpStatus !== 'declined' && (
          <Button
            {...actionProps}
            label={isSeated ? 'Move' : 'Seat'}
            icon="move"
            onPress={onMove}
          />
        )}
        {isSeated && (
          <Button {...actionProps} label="Unseat" icon="user-minus" onPress={unseatGuest} />
        )}
        <Button {...actionProps} label="Edit" icon="edit-2" onPress={editGuest} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  seat: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  seatText: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});

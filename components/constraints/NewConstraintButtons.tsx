import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuestPickerSheet } from '@/components/guests/GuestPickerSheet';
import { Button } from '@/components/ui/Button';
import { useAddConstraint } from '@/hooks/useAddConstraint';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { formatGuestName } from '@/lib/seating/names';
import type { ConstraintType } from '@/types/seatingPlan';

import { APPEARANCE_BY_CONSTRAINT_TYPE, CONSTRAINT_TYPES } from './constraintAppearance';

interface NewConstraintButtonsProps {
  eventId: string;
  /** The constraint's first guest; when absent, the user picks both. */
  guestId?: string;
}

interface ConstraintDraft {
  type: ConstraintType;
  firstGuestId?: string;
}

/** One button per constraint type, each opening a picker for a pair of guests. */
export function NewConstraintButtons({
  eventId,
  guestId,
}: NewConstraintButtonsProps): ReactElement {
  const { guests } = useSeatingPlan(eventId);
  const addConstraint = useAddConstraint(eventId);
  const [draft, setDraft] = useState<ConstraintDraft | null>(null);
  const firstGuest = draft?.firstGuestId ? guests[draft.firstGuestId] : undefined;

  return (
    <View style={styles.buttons}>
      {CONSTRAINT_TYPES.map((type) => {
        const { title, icon } = APPEARANCE_BY_CONSTRAINT_TYPE[type];
        return (
          <Button
            key={type}
            label={title}
            icon={icon}
            variant="secondary"
            size="small"
            onPress={() => setDraft({ type, firstGuestId: guestId })}
            style={styles.button}
          />
        );
      })}
      {draft && (
        <GuestPickerSheet
          key={firstGuest?.id}
          eventId={eventId}
          title={APPEARANCE_BY_CONSTRAINT_TYPE[draft.type].title}
          subtitle={firstGuest ? `${formatGuestName(firstGuest)} and…` : 'Choose the first guest'}
          filter={(guest) => guest.id !== firstGuest?.id}
          onClose={() => setDraft(null)}
          onSelect={(selectedId) => {
            if (firstGuest) addConstraint(draft.type, [firstGuest.id, selectedId]);
            else setDraft({ ...draft, firstGuestId: selectedId });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: 10 },
});

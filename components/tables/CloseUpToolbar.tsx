import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatGuestName, formatSeatName } from '@/lib/seating/names';
import type { Guest, Tag } from '@/types/seatingPlan';

interface SelectedGuestBarProps {
  guest: Guest;
  seatIndex: number;
  tags: readonly Tag[];
  /** Absent for a viewer. */
  onUnseat?: () => void;
}

interface ShiftBarProps {
  hasGuests: boolean;
  /** Absent for a viewer. */
  onShift?: (offset: number) => void;
  /** Replaces the hint between the buttons. */
  children?: ReactNode;
}

/** The close-up's toolbar while a guest is selected. */
export function SelectedGuestBar({
  guest,
  seatIndex,
  tags,
  onUnseat,
}: SelectedGuestBarProps): ReactElement {
  const instruction = onUnseat ? 'Tap their new seat' : formatSeatName(seatIndex);
  useAnnouncement(`${formatGuestName(guest)}. ${instruction}`);
  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={onUnseat ? 1 : undefined}>
          {formatGuestName(guest)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {[instruction, ...tags.map(({ name }) => name)].join(' · ')}
        </AppText>
      </View>
      {onUnseat && <Button label="Unseat" variant="tonal" size="small" onPress={onUnseat} />}
    </View>
  );
}

function getHint(hasGuests: boolean, canEdit: boolean): string {
  if (!canEdit) return hasGuests ? 'Tap a guest for their full name and tags.' : 'Nobody here yet.';
  return hasGuests ? 'Drag or tap to change seats.' : 'Tap a seat to choose a guest.';
}

/** The close-up's toolbar while no guest is selected. */
export function ShiftBar({ hasGuests, onShift, children }: ShiftBarProps): ReactElement {
  const canShift = hasGuests && onShift !== undefined;
  return (
    <View style={styles.bar}>
      {canShift && (
        <IconButton
          icon="rotate-ccw"
          label="Shift guests anticlockwise"
          isFloating
          onPress={() => onShift(-1)}
        />
      )}
      <View style={styles.text}>
        {children ?? (
          <AppText variant="small" color="textSecondary" align="center">
            {getHint(hasGuests, onShift !== undefined)}
          </AppText>
        )}
      </View>
      {canShift && (
        <IconButton
          icon="rotate-cw"
          label="Shift guests clockwise"
          isFloating
          onPress={() => onShift(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, padding: 8, paddingTop: 0 },
  text: { flex: 1, paddingHorizontal: 8 },
});

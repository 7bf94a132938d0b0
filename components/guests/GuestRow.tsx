import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TagChipList } from '@/components/tags/TagChip';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import {
  formatGuestName,
  formatInitials,
  formatSeatName,
  formatSeatStatus,
  formatTableName,
} from '@/lib/seating/names';
import type { Guest, Table, Tag } from '@/types/seatingPlan';

interface GuestRowProps {
  guest: Guest;
  /** The result of `getGuestTable`. */
  table: Table | null;
  /** The result of `getGuestTags`. */
  tags: readonly Tag[];
  /** When defined, the row has the checkbox role. */
  isSelected?: boolean;
  onPress: (guestId: string) => void;
  onLongPress?: (guestId: string) => void;
}

const AVATAR_SIZE = 40;

/** Its accessible name reads "Ann Lind, Table 6, Seat 1, Lind family, Vegan". */
export const GuestRow = memo(function GuestRow({
  guest,
  table,
  tags,
  isSelected,
  onPress,
  onLongPress,
}: GuestRowProps): ReactElement {
  const { colors } = useTheme();
  const labelParts = [
    formatGuestName(guest),
    formatSeatStatus(guest, table),
    guest.party,
    ...tags.map((tag) => tag.name),
    guest.isCheckedIn && 'Arrived',
  ];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      feedback="fade"
      onPress={() => onPress(guest.id)}
      onLongPress={onLongPress && (() => onLongPress(guest.id))}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <LeadingMark guest={guest} isSelected={isSelected} />
      <View style={styles.details}>
        <AppText
          weight="semibold"
          color={guest.rsvpStatus === 'declined' ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {formatGuestName(guest)}
        </AppText>
        {guest.party ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {guest.party}
          </AppText>
        ) : null}
        {tags.length > 0 && <TagChipList tags={tags} />}
      </View>
      <SeatStatus guest={guest} table={table} />
    </Touchable>
  );
});

function LeadingMark({
  guest,
  isSelected,
}: Pick<GuestRowProps, 'guest' | 'isSelected'>): ReactElement {
  if (isSelected !== undefined) {
    return (
      <View style={styles.selection}>
        <SelectionMark isSelected={isSelected} />
      </View>
    );
  }
  if (guest.isCheckedIn) return <IconCircle icon="user-check" tone="success" size={AVATAR_SIZE} />;
  return <Avatar initials={formatInitials(guest)} size={AVATAR_SIZE} />;
}

function SeatStatus({ guest, table }: Pick<GuestRowProps, 'guest' | 'table'>): ReactElement {
  const { colors } = useTheme();
  if (table && guest.seatIndex !== null) {
    return (
      <View style={styles.seat}>
        <AppText
          variant="caption"
          weight="semibold"
          align="right"
          maxFontSizeMultiplier={1.4}
          numberOfLines={2}
        >
          {formatTableName(table)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.4}>
          {formatSeatName(guest.seatIndex)}
        </AppText>
      </View>
    );
  }
  if (guest.rsvpStatus === 'declined') return <Badge label="Declined" tone="error" />;
  return (
    <View style={[styles.unseated, { borderColor: colors.outline }]}>
      <AppText variant="small" weight="semibold" color="textSecondary" maxFontSizeMultiplier={1.4}>
        Unseated
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selection: { width: AVATAR_SIZE, alignItems: 'center' },
  details: { flex: 1 },
  seat: { maxWidth: '32%' },
  unseated: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.pill,
  },
});

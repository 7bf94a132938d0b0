import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_OF_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import {
  formatGuestName,
  formatSeatName,
  formatSeatStatus,
  formatTableName,
} from '@/lib/seating/names';
import type { Guest, Table } from '@/types/seatingPlan';

interface ArrivalRowProps {
  guest: Guest;
  table: Table | null;
  onPress: () => void;
  /** Absent for a viewer. */
  onToggleCheckIn?: () => void;
}

const MAX_LARGE_TEXT_LENGTH = 14;

/** A guest with their table in large type, and a check-in control. */
export function ArrivalRow({
  guest,
  table,
  onPress,
  onToggleCheckIn,
}: ArrivalRowProps): ReactElement {
  const { colors } = useTheme();
  const { isCheckedIn, seatIndex, party } = guest;
  const name = formatGuestName(guest);
  const details = compact([seatIndex !== null && formatSeatName(seatIndex), party]).join(' · ');
  const tableText = table ? formatTableName(table) : formatSeatStatus(guest, null);
  const tone = isCheckedIn ? 'success' : 'primary';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={compact([name, formatSeatStatus(guest, table), party]).join(', ')}
        feedback="fade"
        onPress={onPress}
        style={styles.summary}
      >
        <AppText variant="section" weight="semibold">
          {name}
        </AppText>
        <AppText
          variant={tableText.length > MAX_LARGE_TEXT_LENGTH ? 'sheetTitle' : 'screenTitle'}
          color={table ? 'primary' : 'warning'}
          maxFontSizeMultiplier={1.4}
        >
          {tableText}
        </AppText>
        {details ? (
          <AppText color="textSecondary" numberOfLines={1}>
            {details}
          </AppText>
        ) : null}
      </Touchable>
      {onToggleCheckIn ? (
        <Touchable
          role="checkbox"
          aria-label={`Check in ${name}`}
          aria-checked={isCheckedIn}
          onPress={onToggleCheckIn}
          style={[styles.checkIn, { backgroundColor: colors[`${tone}Container`] }]}
        >
          <Icon name={isCheckedIn ? 'check-circle' : 'circle'} size={24} color={tone} />
          <AppText variant="small" weight="bold" color={tone} maxFontSizeMultiplier={1.4}>
            {isCheckedIn ? 'Arrived' : 'Check in'}
          </AppText>
        </Touchable>
      ) : (
        isCheckedIn && <Badge label="Arrived" icon="user-check" tone="success" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  summary: { flex: 1, paddingHorizontal: 14, paddingVertical: 12 },
  checkIn: {
    alignItems: 'center',
    gap: 4,
    minWidth: DAY_OF_TOUCH_TARGET + 20,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/constants/theme';
import { formatTableName } from '@/lib/seating/names';
import { formatSeatedNames } from '@/lib/tables/tableMessages';
import type { Guest, Table } from '@/types/seatingPlan';

interface TableOptionRowProps {
  table: Table;
  seatedGuests: readonly Guest[];
  movingGuestCount: number;
  /** The number of moving guests who are not at `table` yet. */
  requiredSeatCount: number;
  /** The seating rule that the move would break. */
  warning?: string;
  onPress: () => void;
  onChooseSeat?: () => void;
}

function getAvailability(
  freeSeatCount: number,
  requiredSeatCount: number,
): { label: string; tone: Tone } {
  if (requiredSeatCount === 0) return { label: 'Here now', tone: 'primary' };
  if (freeSeatCount === 0) return { label: 'Full', tone: 'error' };
  if (freeSeatCount < requiredSeatCount) {
    return { label: `Only ${freeSeatCount} free`, tone: 'warning' };
  }
  return { label: `${freeSeatCount} free`, tone: 'success' };
}

/** A destination in the table picker: its free seats and who already sits there. */
export function TableOptionRow({
  table,
  seatedGuests,
  movingGuestCount,
  requiredSeatCount,
  warning,
  onPress,
  onChooseSeat,
}: TableOptionRowProps): ReactElement {
  const tableName = formatTableName(table);
  const availability = getAvailability(table.seatCount - seatedGuests.length, requiredSeatCount);
  const presentCount = movingGuestCount - requiredSeatCount;
  const presentLabel = presentCount > 0 && requiredSeatCount > 0 && `${presentCount} already here`;
  const labelParts = [
    tableName,
    availability.label,
    presentLabel,
    table.isReserved && 'Reserved',
    warning,
  ];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        feedback="fade"
        onPress={onPress}
        style={styles.details}
      >
        <View style={styles.title}>
          <AppText weight="semibold">{tableName}</AppText>
          <Badge {...availability} />
          {presentLabel && <Badge label={presentLabel} tone="primary" />}
          {table.isReserved && <Badge label="Reserved" tone="info" />}
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatSeatedNames(seatedGuests)}
        </AppText>
        {warning ? (
          <View style={styles.warning}>
            <Icon name="alert-triangle" size={14} color="warning" />
            <AppText variant="caption" weight="medium" color="warning" style={styles.warningText}>
              {warning}
            </AppText>
          </View>
        ) : null}
      </Touchable>
      {onChooseSeat && (
        <Chip
          label="Pick seat"
          accessibilityLabel={`Pick seat at ${tableName}`}
          onPress={onChooseSeat}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 12 },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 64,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  warningText: { flex: 1 },
});

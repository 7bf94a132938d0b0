import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TablePickerSheet } from '@/components/guests/TablePickerSheet';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import {
  describeViolation,
  getViolations,
  getViolationTables,
  summarizeViolations,
  type Violation,
} from '@/lib/constraints/violations';
import { formatShortGuestName, formatTableName } from '@/lib/seating/names';

import { APPEARANCE_BY_CONSTRAINT_TYPE } from './constraintAppearance';

interface ViolationsSheetProps {
  eventId: string;
  onShowTable: (tableId: string) => void;
  onClose: () => void;
}

const MIN_VIRTUALIZED_ROW_COUNT = 5;

export function ViolationsSheet({
  eventId,
  onShowTable,
  onClose,
}: ViolationsSheetProps): ReactElement {
  const { canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const [movingGuestIds, setMovingGuestIds] = useState<string[] | null>(null);
  const violations = getViolations(seatingPlan);

  function renderMoveChips({ type, guests }: Violation): ReactElement | ReactElement[] {
    if (type === 'differentTable') {
      return guests.map((guest) => (
        <Chip
          key={guest.id}
          icon="move"
          label={`Move ${formatShortGuestName(guest)}`}
          onPress={() => setMovingGuestIds([guest.id])}
        />
      ));
    }
    return (
      <Chip
        icon="move"
        label="Seat together"
        onPress={() => setMovingGuestIds(guests.map(({ id }) => id))}
      />
    );
  }

  function renderViolation(violation: Violation): ReactElement {
    const icon =
      violation.type === 'splitParty'
        ? 'users'
        : APPEARANCE_BY_CONSTRAINT_TYPE[violation.type].icon;
    return (
      <View key={violation.id} style={styles.row}>
        <IconCircle icon={icon} tone="warning" />
        <View style={styles.details}>
          <AppText weight="semibold">{describeViolation(violation)}</AppText>
          <View style={styles.chips}>
            {getViolationTables(seatingPlan, violation).map((table) => (
              <Chip
                key={table.id}
                icon="map-pin"
                label={formatTableName(table)}
                accessibilityLabel={`Show ${formatTableName(table)}`}
                onPress={() => onShowTable(table.id)}
              />
            ))}
            {canEdit && renderMoveChips(violation)}
          </View>
        </View>
      </View>
    );
  }

  if (movingGuestIds && canEdit) {
    return (
      <TablePickerSheet
        eventId={eventId}
        guestIds={movingGuestIds}
        onClose={() => setMovingGuestIds(null)}
      />
    );
  }

  const isVirtualized = violations.length >= MIN_VIRTUALIZED_ROW_COUNT;
  return (
    <Sheet
      title="Seating to check"
      subtitle={summarizeViolations(violations)}
      height={isVirtualized ? 'full' : 'content'}
      onClose={onClose}
    >
      {isVirtualized ? (
        <CardList items={violations} renderRow={renderViolation} />
      ) : (
        <ListGroup>{violations.map(renderViolation)}</ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: 14, paddingBottom: 8 },
  details: { flex: 1, gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

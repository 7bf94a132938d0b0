import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { Sheet } from '@/components/ui/Sheet';
import {
  describeViolation,
  getViolations,
  getViolationTables,
  summarizeViolations,
  type Violation,
} from '@/lib/constraints/violations';
import { formatTableName } from '@/lib/seating/names';
import type { SeatingPlan } from '@/types/seatingPlan';

import { APPEARANCE_BY_CONSTRAINT_TYPE } from './constraintAppearance';

interface ViolationsSheetProps {
  seatingPlan: SeatingPlan;
  onShowTable: (tableId: string) => void;
  onClose: () => void;
}

export function ViolationsSheet({
  seatingPlan,
  onShowTable,
  onClose,
}: ViolationsSheetProps): ReactElement {
  const violations = getViolations(seatingPlan);

  function renderViolation(violation: Violation): ReactElement {
    const icon =
      violation.type === 'splitParty'
        ? 'users'
        : APPEARANCE_BY_CONSTRAINT_TYPE[violation.type].icon;
    return (
      <View style={styles.row}>
        <IconCircle icon={icon} tone="warning" />
        <View style={styles.details}>
          <AppText weight="semibold">{describeViolation(violation)}</AppText>
          <View style={styles.tables}>
            {getViolationTables(seatingPlan, violation).map((table) => (
              <Chip
                key={table.id}
                icon="map-pin"
                label={formatTableName(table)}
                accessibilityLabel={`Show ${formatTableName(table)}`}
                onPress={() => onShowTable(table.id)}
              />
            ))}
          </View>
        </View>
      </View>
    );
  }

  return (
    <Sheet
      title="Seating to check"
      subtitle={summarizeViolations(violations)}
      height="full"
      onClose={onClose}
    >
      <CardList items={violations} renderRow={renderViolation} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: 14, paddingBottom: 8 },
  details: { flex: 1, gap: 2 },
  tables: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

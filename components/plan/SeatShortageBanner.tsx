import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { GUTTER, MIN_TOUCH_TARGET } from '@/constants/theme';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useTheme } from '@/hooks/useTheme';
import { getMissingSeatCount } from '@/lib/tables/bulkTables';
import { formatCount } from '@/lib/text/formatText';

/** Shown when a plan that has tables has more guests than seats. Auto-seat reports this itself. */
export function SeatShortageBanner({ state }: { state: PlanState }): ReactElement | null {
  const { colors } = useTheme();
  const { seatingPlan, counts, canEdit, autoSeat, setSheet } = state;
  const missingSeatCount = getMissingSeatCount(seatingPlan);
  if (missingSeatCount === 0 || counts.tableCount === 0 || autoSeat.isActive) return null;
  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="alert-circle" size={17} color="primary" />
      <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.4} style={styles.text}>
        {`${formatCount(missingSeatCount, 'more guest')} than seats`}
      </AppText>
      {canEdit && (
        <Button
          variant="text"
          size="small"
          label="Add tables"
          onPress={() => setSheet({ type: 'addTables' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: GUTTER,
    paddingRight: 2,
  },
  text: { flex: 1 },
});

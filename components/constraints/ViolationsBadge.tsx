import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useTheme } from '@/hooks/useTheme';
import { getViolations, summarizeViolations } from '@/lib/constraints/violations';

import { ViolationsSheet } from './ViolationsSheet';

interface ViolationsBadgeProps {
  eventId: string;
  onShowTable: (tableId: string) => void;
}

/** Counts broken constraints and split parties, and opens their list. Hidden when there are none. */
export function ViolationsBadge({
  eventId,
  onShowTable,
}: ViolationsBadgeProps): ReactElement | null {
  const { colors, floatingShadow } = useTheme();
  const seatingPlan = useSeatingPlan(eventId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const violations = getViolations(seatingPlan);
  if (isSheetOpen && violations.length === 0) setIsSheetOpen(false);
  if (violations.length === 0) return null;

  return (
    <>
      <Touchable
        aria-label={`Show ${summarizeViolations(violations)}`}
        onPress={() => setIsSheetOpen(true)}
        style={[
          styles.badge,
          { backgroundColor: colors.warningContainer, boxShadow: floatingShadow },
        ]}
      >
        <Icon name="alert-triangle" size={17} color="warning" />
        <AppText weight="bold" color="warning" maxFontSizeMultiplier={1.3}>
          {violations.length}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <ViolationsSheet
          eventId={eventId}
          onClose={() => setIsSheetOpen(false)}
          onShowTable={(tableId) => {
            setIsSheetOpen(false);
            onShowTable(tableId);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});

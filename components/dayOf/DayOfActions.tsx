import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useExporter } from '@/hooks/export/useExporter';
import { useLastExport } from '@/hooks/export/useLastExport';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { countPlanDifferences, formatDifferenceCount } from '@/lib/dayOf/planDifferences';

import { ChangesSheet } from './ChangesSheet';

/** The count of changes since the last export, and the button that sends them. */
export function DayOfActions({ eventId }: { eventId: string }): ReactElement {
  // Deferred, so that the comparison runs after the canvas has rendered an edit.
  const seatingPlan = useDeferredValue(useSeatingPlan(eventId));
  const lastExport = useLastExport(eventId);
  const { updateFormat, isExporting, sendUpdate } = useExporter(eventId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const statusLabel = useMemo(
    () =>
      lastExport
        ? formatDifferenceCount(countPlanDifferences(seatingPlan, lastExport.exportedPlan))
        : 'Nothing sent yet',
    [lastExport, seatingPlan],
  );

  const sendAction: ButtonProps = {
    label: lastExport ? 'Send update' : 'Send plan',
    icon: 'share',
    size: 'large',
    isLoading: isExporting,
    onPress: async () => {
      if (await sendUpdate(lastExport)) setIsSheetOpen(false);
    },
  };
  return (
    <View style={styles.actions}>
      <Button
        label={statusLabel}
        variant="secondary"
        size="large"
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      <Button {...sendAction} style={styles.action} />
      {isSheetOpen && (
        <ChangesSheet
          eventId={eventId}
          updateFormat={updateFormat}
          sendAction={sendAction}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 12 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});

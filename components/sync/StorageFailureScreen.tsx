import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface StorageFailureScreenProps {
  onRetry: () => void;
  /** Discards the stored data. */
  onReset: () => void;
}

/** Replaces the app while its stored data is unreadable, so that nothing overwrites that data. */
export function StorageFailureScreen({
  onRetry,
  onReset,
}: StorageFailureScreenProps): ReactElement {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        {isConfirmingReset ? (
          <EmptyState
            icon="download-cloud"
            tone="error"
            title="Download your events again?"
            message="Everything that has synced comes back. Changes that hadn’t synced from this phone will be lost."
            action={{ label: 'Download again', variant: 'destructive', onPress: onReset }}
          >
            <Button variant="text" label="Cancel" onPress={() => setIsConfirmingReset(false)} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="hard-drive"
            tone="warning"
            title="We couldn’t open your saved plans"
            message="Nothing has been changed or removed. Check that your phone has free space, then try again."
            action={{ label: 'Try again', onPress: onRetry }}
          >
            <Button
              variant="text"
              label="Start afresh"
              onPress={() => setIsConfirmingReset(true)}
            />
          </EmptyState>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 32 },
});

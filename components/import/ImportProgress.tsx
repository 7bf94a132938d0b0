import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { ImportResult } from '@/hooks/import/useImportSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useStore';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/lib/text/formatText';
import { selectQueuedChanges } from '@/store/selectors/queue';

/** Smaller imports reach the server in one or two commits. */
const MIN_LONG_IMPORT_GUEST_COUNT = 300;

/** Shows the upload progress of a long import, then closes the screen with the result toast. */
export function ImportProgress({ result }: { result: ImportResult }): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { isOnline } = useSyncStatus();
  const commitCount = useAppSelector((state) => selectQueuedChanges(state).length);
  const [initialCommitCount] = useState(commitCount);
  const isUploading =
    isOnline && commitCount > 0 && result.addedCount >= MIN_LONG_IMPORT_GUEST_COUNT;
  const guestCountText = formatCount(result.addedCount, 'guest');

  useEffect(
    () => navigation.addListener('beforeRemove', () => showToast(result.message)),
    [navigation, result.message, showToast],
  );
  useEffect(() => {
    if (!isUploading && isFocused) navigation.goBack();
  }, [isFocused, isUploading, navigation]);

  if (!isUploading) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="check"
          tone="success"
          title="All done"
          message={`${guestCountText} joined your list.`}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={<Button label="Keep planning" variant="secondary" onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="upload-cloud"
        title={`Saving ${guestCountText}`}
        message="They’re already on this phone. You can keep planning while we save them online."
      >
        <View style={styles.progress}>
          <ProgressBar
            label="Saving guests"
            value={initialCommitCount - commitCount}
            max={initialCommitCount}
            trackColor={colors.tableStroke}
          />
        </View>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 320, marginTop: 16 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportSourceTiles } from '@/components/import/ImportSourceTiles';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface NoGuestsStateProps {
  eventId: string;
  canEdit: boolean;
}

export function NoGuestsState({ eventId, canEdit }: NoGuestsStateProps): ReactElement {
  const navigation = useAppNavigation();
  if (!canEdit) {
    return (
      <EmptyState
        icon="users"
        title="No guests yet"
        message="They’ll appear here as soon as the planner adds them."
      />
    );
  }
  return (
    <View style={styles.container}>
      <EmptyState
        icon="users"
        title="Bring in your guests"
        message="Type names in one after another, or import a list you already have."
        action={{
          label: 'Type names',
          icon: 'edit-3',
          onPress: () => navigation.navigate('GuestEdit', { eventId }),
        }}
      />
      <ImportSourceTiles
        onSelect={(source) => navigation.navigate('Import', { eventId, source })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});

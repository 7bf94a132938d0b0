import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';

export function EventListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your events" style={styles.list}>
      <Skeleton height={210} radius={RADIUS.sheet} />
      <View style={styles.heading}>
        <Skeleton height={20} width={120} />
      </View>
      <Skeleton height={102} radius={RADIUS.eventCard} />
      <Skeleton height={102} radius={RADIUS.eventCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  heading: { marginTop: 12 },
});

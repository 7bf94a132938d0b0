import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADIUS } from '@/constants/theme';

const NAME_WIDTHS = ['48%', '36%', '56%', '42%', '52%', '38%'] as const;

export function GuestListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading guests" style={styles.container}>
      <Skeleton height={48} />
      <ListGroup>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={40} height={40} radius={RADIUS.pill} />
            <Skeleton width={width} height={16} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 16, paddingTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});

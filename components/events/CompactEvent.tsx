import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing/PlanThumbnail';
import { MemberRoleBadge } from '@/components/sharing/MemberRoleBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatEventDate } from '@/lib/events/eventDates';
import { getSeatingProgress } from '@/lib/events/seatingProgress';

import type { EventPreviewProps } from './EventListItem';

const THUMBNAIL_SIZE = 76;

export function CompactEvent({ event, role, summary, now }: EventPreviewProps): ReactElement {
  const { colors } = useTheme();
  const progress = summary && getSeatingProgress(summary);
  const dateText = event.date ? formatEventDate(event.date, 'short', now) : 'No date';
  return (
    <Card style={styles.card}>
      <View style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}>
        {summary && summary.tables.length > 0 ? (
          <PlanThumbnail
            tables={summary.tables}
            floorObjects={summary.floorObjects}
            size={THUMBNAIL_SIZE - 12}
          />
        ) : (
          <Icon name="grid" size={26} color="primary" />
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="bodyLarge" weight="bold" numberOfLines={2} style={styles.name}>
          {event.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {progress ? `${dateText} · ${progress.shortSeatedText}` : dateText}
        </AppText>
        <View style={styles.footer}>
          <View style={styles.progress}>
            <ProgressBar label="Guests seated" value={progress?.percentage ?? 0} max={100} />
          </View>
          <MemberRoleBadge role={role} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.eventCard,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  details: { flex: 1, gap: 2 },
  name: { paddingRight: 36 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 3 },
  progress: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing/PlanThumbnail';
import { ICON_BY_ROLE } from '@/components/sharing/MemberRoleBadge';
import { BrandBadge, BrandCard, BrandDetail, BrandText } from '@/components/ui/BrandCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { BRAND_COLORS } from '@/constants/brand';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { formatCountdown, formatEventDate } from '@/lib/events/eventDates';
import { getSeatingProgress } from '@/lib/events/seatingProgress';
import { LABEL_BY_ROLE } from '@/lib/sharing/sharingText';

import type { EventPreviewProps } from './EventListItem';

const THUMBNAIL_WIDTH_RATIO = 0.29;
const MAX_THUMBNAIL_SIZE = 160;
const MIN_WIDTH_FOR_LONG_DATE = 360;

/** The countdown card of the next event. */
export function FeaturedEvent({ event, role, summary, now }: EventPreviewProps): ReactElement {
  const textRelativeWidth = useTextRelativeWidth();
  const { name, date, venueNote } = event;
  const dateLength = textRelativeWidth < MIN_WIDTH_FOR_LONG_DATE ? 'short' : 'long';
  const progress = summary && getSeatingProgress(summary);
  return (
    <BrandCard>
      <View style={styles.badges}>
        {date && <BrandBadge icon="clock" label={formatCountdown(date, now)} />}
        <BrandBadge icon={ICON_BY_ROLE[role]} label={LABEL_BY_ROLE[role]} />
      </View>
      <View style={styles.body}>
        <View style={styles.details}>
          <BrandText
            variant="screenTitle"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {name}
          </BrandText>
          <BrandDetail
            icon="calendar"
            label={date ? formatEventDate(date, dateLength, now) : 'No date yet'}
          />
          {venueNote ? <BrandDetail icon="map-pin" label={venueNote} /> : null}
        </View>
        {summary && summary.tables.length > 0 && (
          <PlanThumbnail
            tables={summary.tables}
            floorObjects={summary.floorObjects}
            size={Math.min(textRelativeWidth * THUMBNAIL_WIDTH_RATIO, MAX_THUMBNAIL_SIZE)}
            color={BRAND_COLORS.foreground}
          />
        )}
      </View>
      <View style={styles.progress}>
        <View style={styles.counts}>
          <BrandText variant="caption" weight="bold">
            {progress?.seatedText}
          </BrandText>
          <BrandText variant="caption">{progress?.remainingText}</BrandText>
        </View>
        <ProgressBar
          label="Guests seated"
          value={progress?.percentage ?? 0}
          max={100}
          fillColor={BRAND_COLORS.foreground}
          trackColor={BRAND_COLORS.track}
        />
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingRight: 32 },
  body: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1, gap: 3 },
  name: { marginBottom: 3, fontSize: 26, lineHeight: 31 },
  progress: { gap: 6 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: 18,
  },
});

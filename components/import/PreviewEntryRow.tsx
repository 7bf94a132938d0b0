import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TagChipList } from '@/components/tags/TagChip';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { LABEL_BY_RSVP_STATUS } from '@/lib/guests/rsvp';
import type { PreviewEntry } from '@/lib/import/buildPreview';
import { describeExclusion } from '@/lib/import/previewText';
import { formatGuestName, formatTableName } from '@/lib/seating/names';

interface PreviewEntryRowProps {
  entry: PreviewEntry;
  onChange: (isIncluded: boolean) => void;
}

export function PreviewEntryRow({ entry, onChange }: PreviewEntryRowProps): ReactElement {
  const { candidate, status, exclusion, seat, tags } = entry;
  const { party, rsvpStatus, notes } = candidate;
  const isIncluded = status !== 'skipped';
  const name = formatGuestName(candidate);
  const details = [
    party,
    rsvpStatus !== 'pending' && LABEL_BY_RSVP_STATUS[rsvpStatus],
    notes,
  ].filter(Boolean);
  const warnings = exclusion ? [describeExclusion(exclusion), ...entry.warnings] : entry.warnings;
  const outcome = {
    added: seat && formatTableName(seat.table),
    skipped: 'Skipped',
    overLimit: 'Left out',
  }[status];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      aria-label={[name, ...warnings, ...details, ...tags.map((tag) => tag.name), outcome]
        .filter(Boolean)
        .join(', ')}
      feedback="fade"
      onPress={() => onChange(!isIncluded)}
      style={styles.row}
    >
      <SelectionMark isSelected={isIncluded} />
      <View style={styles.text}>
        <AppText weight="semibold" color={status === 'added' ? 'text' : 'textSecondary'}>
          {name}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
        {warnings.length > 0 && (
          <AppText variant="caption" weight="medium" color="warning">
            {warnings.join('\n')}
          </AppText>
        )}
        {tags.length > 0 && <TagChipList tags={tags} />}
      </View>
      {status === 'overLimit' ? (
        <Badge label="Left out" tone="warning" icon="lock" />
      ) : (
        <AppText
          variant="caption"
          weight="semibold"
          color={isIncluded ? 'text' : 'textSecondary'}
          align="right"
          style={styles.outcome}
        >
          {outcome}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  text: { flex: 1, gap: 2 },
  outcome: { maxWidth: '30%' },
});

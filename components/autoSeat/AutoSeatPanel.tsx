import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { AutoSeat } from '@/hooks/useAutoSeat';
import { useBackButton } from '@/hooks/useBackButton';
import { useTheme } from '@/hooks/useTheme';

interface AutoSeatPanelProps {
  autoSeat: AutoSeat;
  onAddTables: () => void;
}

/** The progress or result of auto-seat, with its Cancel, Try again and Apply buttons. */
export function AutoSeatPanel({ autoSeat, onAddTables }: AutoSeatPanelProps): ReactElement {
  const { floatingShadow } = useTheme();
  const { summary, progress, startAutoSeat, applyAutoSeat, cancelAutoSeat } = autoSeat;
  const isSolving = progress !== null;
  const warningText = summary?.warnings.join('\n');
  useAnnouncement(summary ? `${summary.title}\n${warningText}` : undefined);
  useBackButton(useIsFocused(), cancelAutoSeat);

  return (
    <Card style={[styles.panel, { boxShadow: floatingShadow }]}>
      <View style={styles.heading}>
        <IconCircle
          icon={warningText ? 'alert-triangle' : 'creation-outline'}
          tone={warningText ? 'warning' : 'primary'}
          size={40}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyLarge" weight="bold" maxFontSizeMultiplier={1.4}>
            {summary?.title ?? 'Finding seats…'}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {warningText ||
              (summary ? 'Tap a table to see who’s there.' : 'Nothing has changed yet.')}
          </AppText>
        </View>
      </View>
      {isSolving && (
        <ProgressBar label="Finding seats" value={Math.round(progress * 100)} max={100} />
      )}
      {summary && summary.leftOverCount > 0 && (
        <Button
          label="Add tables"
          icon="plus"
          variant="secondary"
          size="small"
          onPress={onAddTables}
        />
      )}
      <View style={styles.buttons}>
        <Button label="Cancel" variant="text" size="small" onPress={cancelAutoSeat} />
        <Button
          label="Try again"
          variant="tonal"
          size="small"
          isDisabled={isSolving}
          onPress={startAutoSeat}
          style={styles.wideButton}
        />
        <Button
          label="Apply"
          size="small"
          isDisabled={isSolving || !summary?.seatedCount}
          onPress={applyAutoSeat}
          style={styles.wideButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: 12, borderRadius: RADIUS.sheet },
  heading: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  wideButton: { flexGrow: 1 },
});

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, MIN_TOUCH_TARGET } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useStore';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/lib/text/formatText';

import { FailedChangesSheet } from './FailedChangesSheet';

interface BannerRowProps {
  icon: IconName;
  tone: 'warning' | 'error';
  message: string;
  onPress?: () => void;
}

function BannerRow({ icon, tone, message, onPress }: BannerRowProps): ReactElement {
  const { colors } = useTheme();
  // Spans the window on a tablet too, where the screen's content is a narrower column.
  const { width } = useSafeAreaFrame();
  const rowStyle = [styles.row, { width, backgroundColor: colors[`${tone}Container`] }];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <AppText
        variant="caption"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={message}
      feedback="fade"
      onPress={onPress}
      style={[rowStyle, styles.pressableRow]}
    >
      {content}
      <Icon name="chevron-right" size={16} color={tone} />
    </Touchable>
  ) : (
    <View role="status" style={rowStyle}>
      {content}
    </View>
  );
}

/** Shows a missing connection, failed changes and a failed storage write; otherwise nothing. */
export function SyncBanner(): ReactElement {
  const { isOnline, unsentCount, failedCount } = useSyncStatus();
  const isServerUnreachable = useAppSelector((state) => state.session.isServerUnreachable);
  const hasStorageWriteFailed = useAppSelector((state) => state.session.hasStorageWriteFailed);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && failedCount === 0) setIsSheetOpen(false);

  const problem = isOnline ? 'Can’t reach Sitwell.' : 'You’re offline.';
  const isDisconnected = !isOnline || (isServerUnreachable && unsentCount > 0);
  useAnnouncement(useIsFocused() && isDisconnected ? problem : undefined);
  const changes = unsentCount > 0 ? formatCount(unsentCount, 'change') : 'Changes';
  return (
    <>
      {isDisconnected && (
        <BannerRow
          icon="cloud-off"
          tone="warning"
          message={`${problem} ${changes} will sync later.`}
        />
      )}
      {hasStorageWriteFailed && (
        <BannerRow
          icon="hard-drive"
          tone="error"
          message="Can’t save on this phone. Free up some space, and keep Sitwell open until it syncs."
        />
      )}
      {failedCount > 0 && (
        <BannerRow
          icon="alert-circle"
          tone="error"
          message={`${formatCount(failedCount, 'change')} couldn’t be saved. Review`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <FailedChangesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  pressableRow: { minHeight: MIN_TOUCH_TARGET },
  message: { flexShrink: 1 },
});

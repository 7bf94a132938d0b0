import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { GUTTER, RADIUS } from '@/constants/theme';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useAppSelector } from '@/hooks/useStore';
import { selectEvent } from '@/store/selectors/events';

interface EventGateProps {
  eventId: string;
  children: ReactNode;
  /** Set when `children` are a whole screen: the other states then get a screen with this title. */
  title?: string;
}

const SKELETON_HEIGHTS = [48, 180, 64, 64, 64];
const SLOW_LOAD_THRESHOLD_MS = 12_000;

function LoadingState(): ReactElement {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.loading}>
      {isSlow && (
        <Notice
          icon="wifi"
          title="This is taking longer than usual"
          message="Check your connection. The event opens as soon as it arrives."
        />
      )}
      <View accessible role="progressbar" aria-label="Loading the event" style={styles.skeletons}>
        {SKELETON_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} radius={RADIUS.card} />
        ))}
      </View>
    </View>
  );
}

/** Opens the event, and renders `children` once its plan is on the device. */
export function EventGate({ eventId, children, title }: EventGateProps): ReactNode {
  const status = useOpenEvent(eventId);
  const eventName = useAppSelector((state) => selectEvent(state, eventId)?.name);
  if (status === 'ready') return children;
  const content =
    status === 'loading' ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="This event isn’t on your phone yet"
        message="Connect to the internet to open it once. After that it works offline too."
      />
    );
  if (title === undefined) return content;
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={eventName} />
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, gap: 12, padding: GUTTER, overflow: 'hidden' },
  skeletons: { gap: 12 },
});

import { sumBy } from 'es-toolkit';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountPlanSection } from '@/components/settings/AccountPlanSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { StatisticTile } from '@/components/settings/StatisticTile';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { GUTTER } from '@/constants/theme';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEventList } from '@/hooks/useEventList';
import { useEventSummaries } from '@/hooks/useEventSummaries';
import { useSession } from '@/hooks/useSession';
import type { SeatingEvent } from '@/types/event';

export function SettingsScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const { profile } = useSession();
  const { events } = useEventList();
  const summaryByEventId = useEventSummaries();
  const signOut = useSignOut();
  if (!profile) return null;

  const getGuestCount = ({ id }: SeatingEvent): number => summaryByEventId[id]?.guestCount ?? 0;
  const guestCount = sumBy(events, getGuestCount);
  const seatedCount = sumBy(events, ({ id }) => summaryByEventId[id]?.seatedCount ?? 0);
  const ownedEvents = events.filter(({ ownerId }) => ownerId === profile.id);

  return (
    <ScrollScreen
      header={
        <>
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            Settings
          </AppText>
          <SyncBanner />
        </>
      }
    >
      <ProfileCard profile={profile} />
      <View style={styles.statistics}>
        <StatisticTile
          icon="calendar"
          tone="primary"
          value={events.length}
          label={events.length === 1 ? 'Event' : 'Events'}
        />
        <StatisticTile
          icon="users"
          tone="info"
          value={guestCount}
          label={guestCount === 1 ? 'Guest' : 'Guests'}
        />
        <StatisticTile
          icon="sofa-single-outline"
          tone="success"
          value={seatedCount}
          label="Seated"
        />
      </View>
      <AccountPlanSection
        accountPlan={profile.plan}
        ownedGuestCounts={ownedEvents.map(getGuestCount)}
      />
      <ListGroup>
        <ListRow
          icon="help-circle"
          title="Help"
          subtitle="Gestures on the plan"
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon="log-out" title="Sign out" trailing={null} onPress={signOut} />
        <ListRow
          icon="trash-2"
          tone="error"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        Sitwell version {Constants.expoConfig?.version}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER + 4, paddingTop: 14, paddingBottom: 8 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

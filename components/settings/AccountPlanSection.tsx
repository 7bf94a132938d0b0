import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { FREE_EVENT_LIMIT, FREE_GUEST_LIMIT, MAX_GUEST_COUNT } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/lib/text/formatText';
import type { AccountPlan } from '@/types/account';

import { UsageMeter } from './UsageMeter';

interface AccountPlanSectionProps {
  accountPlan: AccountPlan;
  /** One entry per event that the user owns. */
  ownedGuestCounts: readonly number[];
}

export function AccountPlanSection({
  accountPlan,
  ownedGuestCounts,
}: AccountPlanSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { entitlements } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const restore = useAsyncAction(async () => {
    const isPro = (await entitlements.restore()) === 'pro';
    showToast(isPro ? 'Pro is restored.' : 'Nothing to restore. We found no Pro purchase.');
  }, showError);

  if (accountPlan === 'pro') {
    return (
      <ListGroup>
        <ListRow
          icon="star"
          title="Sitwell Pro"
          subtitle={`Unlimited events, with up to ${formatCount(MAX_GUEST_COUNT, 'guest')} each`}
          trailing={<Badge label="Active" icon="check" tone="success" />}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup>
      <View style={styles.usage}>
        <AppText role="heading" variant="bodyLarge" weight="bold">
          Free plan
        </AppText>
        <UsageMeter
          label="Your own events"
          value={ownedGuestCounts.length}
          limit={FREE_EVENT_LIMIT}
        />
        <UsageMeter
          label={
            ownedGuestCounts.length > 1 ? 'Guests in your largest event' : 'Guests in your event'
          }
          value={Math.max(0, ...ownedGuestCounts)}
          limit={FREE_GUEST_LIMIT}
        />
      </View>
      <ListRow
        icon="star"
        title="Upgrade to Pro"
        subtitle="More events and room for everyone"
        onPress={() => navigation.navigate('Upgrade')}
      />
      <ListRow
        icon="refresh-ccw"
        title="Restore purchase"
        trailing={restore.isPending ? <ActivityIndicator size={18} /> : null}
        onPress={restore.runAction}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  usage: { gap: 10, padding: 14, paddingBottom: 16 },
});

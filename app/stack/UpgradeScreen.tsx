import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BrandBadge, BrandCard, BrandText } from '@/components/ui/BrandCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TierComparison } from '@/components/upgrade/TierComparison';
import { UpgradeNotice } from '@/components/upgrade/UpgradeNotice';
import { MAX_GUEST_COUNT, MAX_TABLE_COUNT } from '@/constants/limits';
import { useUpgrade } from '@/hooks/account/useUpgrade';
import { useSession } from '@/hooks/useSession';
import { getErrorMessage } from '@/lib/errors';
import { formatCount } from '@/lib/text/formatText';
import type { StackScreenProps } from '@/types/navigation';

export function UpgradeScreen({ navigation }: StackScreenProps<'Upgrade'>): ReactElement {
  const { profile } = useSession();
  const { action, isRunning, outcome, error, runAction } = useUpgrade();

  if (profile?.plan === 'pro') {
    return (
      <ScrollScreen
        header={<ScreenHeader title="Sitwell Pro" />}
        footer={<Button label="Keep planning" onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="check"
          tone="success"
          title="You’re on Pro"
          message={`Plan as many events as you like, each with up to ${formatCount(MAX_GUEST_COUNT, 'guest')} and ${formatCount(MAX_TABLE_COUNT, 'table')}.`}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Upgrade"
          actions={
            <Button
              label="Restore"
              accessibilityLabel="Restore purchase"
              variant="text"
              size="small"
              isLoading={isRunning && action === 'restore'}
              onPress={() => runAction('restore')}
            />
          }
        />
      }
      footer={
        <>
          {outcome && <UpgradeNotice outcome={outcome} />}
          {error && (
            <Notice
              tone="error"
              title={
                action === 'purchase'
                  ? 'The purchase didn’t go through'
                  : 'We couldn’t check your purchases'
              }
              message={getErrorMessage(error)}
            />
          )}
          {outcome === 'pending' ? (
            <Button label="Keep planning" onPress={navigation.goBack} />
          ) : (
            <Button
              label="Upgrade to Pro"
              isLoading={isRunning && action === 'purchase'}
              onPress={() => runAction('purchase')}
            />
          )}
        </>
      }
    >
      <BrandCard>
        <BrandBadge icon="star" label="Sitwell Pro" />
        <BrandText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
          Room for everyone.
        </BrandText>
        <BrandText>Seat your whole guest list, and plan as many events as you like.</BrandText>
      </BrandCard>
      <TierComparison />
      <AppText variant="caption" color="textSecondary" align="center">
        Only an event’s owner needs Pro. The people you invite plan with you for free.
      </AppText>
    </ScrollScreen>
  );
}

import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventListSkeleton } from '@/components/events/EventListSkeleton';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage, ServiceError } from '@/lib/errors';

const PROFILE_TIMEOUT_MS = 20_000;

/** Shown between sign-in and the profile's arrival. It has the server create a missing profile. */
export function ProfileLoader(): ReactElement {
  const { auth } = useServices();
  const signOut = useSignOut();
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    if (error) return;
    auth.ensureProfile().catch(setError);
    const timer = setTimeout(() => {
      setError(new ServiceError('unreachable', `No profile arrived in ${PROFILE_TIMEOUT_MS} ms`));
    }, PROFILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [auth, error]);

  return (
    <ScrollScreen>
      {error ? (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="We couldn’t load your account"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: () => setError(null) }}
        >
          <Button label="Sign out" variant="text" onPress={signOut} />
        </EmptyState>
      ) : (
        <>
          <View style={styles.header}>
            <BrandMark size={44} />
            <AppText role="status" variant="bodyLarge" color="textSecondary" style={styles.status}>
              Getting your account ready…
            </AppText>
          </View>
          <EventListSkeleton />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 8, marginBottom: 4 },
  status: { flex: 1 },
});

import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { getErrorCode, getErrorMessage } from '@/lib/errors';
import type { SignInProvider } from '@/services/interfaces/socialSignIn';

import { ProviderButton } from './ProviderButton';

const PROVIDER_NAMES: Record<SignInProvider, string> = { google: 'Google', apple: 'Apple' };

/** The Google and Apple buttons. Cancelling is silent, and a failure offers a retry. */
export function ProviderSignIn(): ReactElement {
  const { auth, socialSignIn } = useServices();
  const { colors } = useTheme();
  const [activeProvider, setActiveProvider] = useState<SignInProvider>('google');
  const signIn = useAsyncAction(async (provider: SignInProvider) => {
    setActiveProvider(provider);
    const credential = await socialSignIn.requestCredential(provider);
    if (credential) await auth.signInWithProvider(credential);
  });

  // Every sign-out mounts this component, so the next user never inherits a Google session.
  useEffect(() => {
    socialSignIn.clearSession().catch((error: unknown) => {
      console.warn('socialSignIn.clearSession failed', error);
    });
  }, [socialSignIn]);

  const ruleStyle = [styles.rule, { backgroundColor: colors.tableStroke }];
  return (
    <View style={styles.providers}>
      <View aria-hidden style={styles.separator}>
        <View style={ruleStyle} />
        <AppText variant="caption" color="textSecondary">
          or
        </AppText>
        <View style={ruleStyle} />
      </View>
      {signIn.error && (
        <Notice
          tone="error"
          title={`We couldn’t sign you in with ${PROVIDER_NAMES[activeProvider]}`}
          message={
            getErrorCode(signIn.error) === 'unknown'
              ? 'Try again, or get a code by email.'
              : getErrorMessage(signIn.error)
          }
          action={{ label: 'Try again', onPress: () => signIn.runAction(activeProvider) }}
        />
      )}
      {socialSignIn.providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={signIn.isPending && provider === activeProvider}
          onPress={() => signIn.runAction(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  providers: { gap: 10 },
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 6 },
  rule: { flex: 1, height: 1 },
});

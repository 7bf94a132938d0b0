import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ProviderSignIn } from '@/components/auth/ProviderSignIn';
import { SignInIntro } from '@/components/auth/SignInIntro';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { type ErrorCode, getErrorCode, getErrorMessage } from '@/lib/errors';
import { signInSchema } from '@/schemas/account';
import type { StackScreenProps } from '@/types/navigation';

const RATE_LIMIT_CODES: ErrorCode[] = ['rate-limited', 'daily-limit'];

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useAsyncAction(async (email: string) => {
    await auth.requestSignInCode(email);
    navigation.navigate('VerifyCode', { email });
  });
  const requestCode = handleSubmit(({ email }) => codeRequest.runAction(email));
  const enterExistingCode = handleSubmit(({ email }) =>
    navigation.navigate('VerifyCode', { email }),
  );

  const isRateLimited = RATE_LIMIT_CODES.includes(getErrorCode(codeRequest.error));

  return (
    <ScrollScreen contentStyle={styles.content}>
      <SignInIntro />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
      />
      {codeRequest.error && (
        <Notice
          tone="error"
          title="We couldn’t send a code"
          message={getErrorMessage(codeRequest.error)}
          action={
            isRateLimited
              ? { label: 'I already have a code', onPress: enterExistingCode }
              : undefined
          }
        />
      )}
      <Button
        label={codeRequest.error && !isRateLimited ? 'Try again' : 'Email me a code'}
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      <ProviderSignIn />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: 24,
  },
});

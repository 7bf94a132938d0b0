import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AuthStep } from '@/components/auth/AuthStep';
import { CodeInput } from '@/components/auth/CodeInput';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_RESEND_DELAY_SECONDS,
} from '@/constants/signIn';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCountdown } from '@/hooks/useCountdown';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { extractSignInCode, findSignInCode } from '@/lib/account/signInCode';
import { type ErrorCode, getErrorCode, getErrorMessage } from '@/lib/errors';
import { formatCount } from '@/lib/text/formatText';
import type { StackScreenProps } from '@/types/navigation';

type NextStep = 'enterCode' | 'resendCode' | 'retry';

const NEXT_STEP_BY_ERROR_CODE: Partial<Record<ErrorCode, NextStep>> = {
  'code-incorrect': 'enterCode',
  'code-expired': 'resendCode',
  'code-locked': 'resendCode',
};

function getNextStep(error: Error | null): NextStep {
  return error ? (NEXT_STEP_BY_ERROR_CODE[getErrorCode(error)] ?? 'retry') : 'enterCode';
}

export function VerifyCodeScreen({
  navigation,
  route,
}: StackScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const { auth, links } = useServices();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_RESEND_DELAY_SECONDS);
  const showError = useErrorToast();

  const verification = useAsyncAction(
    (completeCode: string) => auth.signInWithCode(email, completeCode),
    (error) => {
      if (getNextStep(error) !== 'retry') setCode('');
    },
  );
  const resend = useAsyncAction(async () => {
    await auth.requestSignInCode(email);
    verification.clearError();
    setCode('');
    restartCountdown();
    showToast('A new code is on its way.');
  }, showError);
  const nextStep = getNextStep(verification.error);

  function changeCode(text: string): void {
    const nextCode = extractSignInCode(text);
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verification.runAction(nextCode);
  }

  const paste = useAsyncAction(async () => {
    const pastedCode = findSignInCode(await links.readClipboardText());
    if (pastedCode) changeCode(pastedCode);
    else showToast('Copy the code from the email first.');
  }, showError);

  return (
    <AuthStep
      icon="mail"
      title="Check your email"
      message={
        <>
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
          <AppText variant="bodyLarge" weight="semibold">
            {email}
          </AppText>
          {'\n'}It works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
        </>
      }
      backLabel="Back"
      onBack={navigation.goBack}
    >
      <Field error={verification.error ? getErrorMessage(verification.error) : undefined}>
        <CodeInput value={code} onChangeText={changeCode} hasError={verification.error !== null} />
      </Field>
      {(verification.isPending || nextStep === 'retry') && (
        <Button
          label={verification.isPending ? 'Checking your code…' : 'Try again'}
          isLoading={verification.isPending}
          onPress={() => verification.runAction(code)}
        />
      )}
      {!verification.isPending && nextStep === 'enterCode' && (
        <Button label="Paste code" icon="clipboard" variant="secondary" onPress={paste.runAction} />
      )}
      {remainingSeconds > 0 ? (
        <AppText color="textSecondary" align="center" style={styles.countdown}>
          You can send a new code in {formatCount(remainingSeconds, 'second')}
        </AppText>
      ) : (
        <Button
          label="Send a new code"
          variant={nextStep === 'resendCode' ? 'primary' : 'text'}
          isLoading={resend.isPending}
          onPress={resend.runAction}
        />
      )}
    </AuthStep>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 15, fontSize: 14, fontVariant: ['tabular-nums'] },
});

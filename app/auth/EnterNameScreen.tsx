import type { ReactElement } from 'react';

import { AuthStep } from '@/components/auth/AuthStep';
import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { ProfileLoader } from '@/components/auth/ProfileLoader';
import { Button } from '@/components/ui/Button';
import { useDisplayNameForm } from '@/hooks/account/useDisplayNameForm';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useSession } from '@/hooks/useSession';

export function EnterNameScreen(): ReactElement {
  const { profile } = useSession();
  const signOut = useSignOut();
  const { control, submitForm } = useDisplayNameForm('');
  if (!profile) return <ProfileLoader />;
  return (
    <AuthStep
      icon="user"
      title="What’s your name?"
      message="The people you plan with will see it. You can change it later in Settings."
      backLabel="Use another account"
      onBack={signOut}
      footer={<Button label="Continue" onPress={submitForm} />}
    >
      <DisplayNameField control={control} onSubmit={submitForm} />
    </AuthStep>
  );
}

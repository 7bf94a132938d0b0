import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/errors';
import { INVITE_LINK_NOTE } from '@/lib/sharing/sharingText';
import { sendInviteFormSchema, type SendInviteFormValues } from '@/schemas/invite';
import type { SeatingEvent } from '@/types/event';
import type { SentInvite } from '@/types/invite';

import { RoleOptions } from './RoleOptions';
import { SentInviteSheet } from './SentInviteSheet';

interface SendInviteSheetProps {
  event: SeatingEvent;
  onClose: () => void;
}

export function SendInviteSheet({ event, onClose }: SendInviteSheetProps): ReactElement {
  const { sharing } = useServices();
  const [result, setResult] = useState<(SentInvite & { email: string }) | null>(null);
  const { control, formState, handleSubmit, setError } = useForm<SendInviteFormValues>({
    resolver: zodResolver(sendInviteFormSchema),
    defaultValues: { email: '', role: 'collaborator' },
  });
  const { runAction, isPending } = useAsyncAction(
    async ({ email, role }: SendInviteFormValues) =>
      setResult({ email, ...(await sharing.sendInvite(event.id, email, role)) }),
    (error) => setError('email', { message: getErrorMessage(error) }),
  );
  const submitForm = handleSubmit((values) => runAction(values));

  if (result) return <SentInviteSheet {...result} eventName={event.name} onClose={onClose} />;
  return (
    <Sheet
      title="Invite someone"
      hasUnsavedChanges={formState.dirtyFields.email}
      onClose={onClose}
      footer={<Button label="Send invite" icon="send" isLoading={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleOptions selectedRole={field.value} onSelect={field.onChange} />}
      />
      <AppText variant="caption" color="textSecondary">
        {INVITE_LINK_NOTE}
      </AppText>
    </Sheet>
  );
}

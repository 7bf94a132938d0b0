import { zodResolver } from '@hookform/resolvers/zod';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { OwnedEventRow } from '@/components/settings/OwnedEventRow';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useEventActions } from '@/hooks/useEventActions';
import { useEventList } from '@/hooks/useEventList';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/lib/errors';
import { accountDeletionSchema, DELETION_CONFIRMATION_TEXT } from '@/schemas/account';

export function DeleteAccountScreen(): ReactElement {
  const { auth, socialSignIn } = useServices();
  const { userId, profile } = useSession();
  const { events } = useEventList();
  const { leaveEvents } = useEventActions();
  const { signOutAndWipe } = useAccountActions();
  const showToast = useToast();
  const [ownedEvents, sharedEvents] = partition(events, ({ ownerId }) => ownerId === userId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { confirmation: '' },
  });

  const deletion = useAsyncAction(async () => {
    // Revoking Apple's tokens requires a new authorization code.
    const needsAppleCode =
      socialSignIn.providers.includes('apple') && (await auth.isLinkedToApple());
    const credential = needsAppleCode ? await socialSignIn.requestCredential('apple') : null;
    if (needsAppleCode && !credential) return;
    await leaveEvents(
      events.map(({ id }) => id),
      () => auth.deleteAccount(credential?.authorizationCode ?? null),
    );
    await signOutAndWipe();
    showToast('Your account has been deleted.');
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Delete account" subtitle={profile?.email} />}
      footer={
        <>
          {deletion.error && (
            <Notice
              tone="error"
              title="We couldn’t finish deleting your account"
              message={getErrorMessage(deletion.error)}
            />
          )}
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={handleSubmit(() => deletion.runAction())}
          />
        </>
      }
    >
      <Notice
        title="This can’t be undone"
        message={`Your account and every event you own will be erased, from Sitwell and from this phone.${profile?.plan === 'pro' ? ' You’ll also lose Pro.' : ''}`}
      />
      {ownedEvents.length > 0 && (
        <ListGroup title="Events that will be deleted">
          {ownedEvents.map((event) => (
            <OwnedEventRow key={event.id} event={event} />
          ))}
        </ListGroup>
      )}
      {sharedEvents.length > 0 && (
        <ListGroup title="Events you’ll leave">
          {sharedEvents.map(({ id, name }) => (
            <ListRow key={id} icon="log-out" title={name} subtitle="Stays with its owner" />
          ))}
        </ListGroup>
      )}
      <FormTextField
        control={control}
        name="confirmation"
        label={`Type ${DELETION_CONFIRMATION_TEXT} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ScrollScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServices } from '@/hooks/useServices';
import { pasteInviteFormSchema } from '@/schemas/invite';

export function PasteInviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { links } = useServices();
  const navigation = useAppNavigation();
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(pasteInviteFormSchema),
    defaultValues: { link: '' },
  });

  const openInvite = handleSubmit(({ link: token }) => {
    onClose();
    navigation.navigate('Invite', { token });
  });

  async function pasteLink(): Promise<void> {
    const text = await links.readClipboardText().catch(() => '');
    if (!text) {
      setError('link', { message: 'There’s nothing to paste. Copy the invite link first.' });
      return;
    }
    setValue('link', text);
    await openInvite();
  }

  return (
    <Sheet
      title="Join with a link"
      onClose={onClose}
      footer={<Button label="View invite" onPress={openInvite} />}
    >
      <FormTextField
        control={control}
        name="link"
        label="Invite link"
        hint="Copy it from the email or message you were sent."
        icon="link"
        placeholder="https://…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => openInvite()}
        trailing={<Button label="Paste" variant="text" size="small" onPress={pasteLink} />}
      />
    </Sheet>
  );
}

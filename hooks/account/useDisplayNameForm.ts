import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { useAccountActions } from '@/hooks/useAccountActions';
import { displayNameSchema } from '@/schemas/account';

interface DisplayNameForm {
  control: Control<{ displayName: string }>;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

/** Validates and saves the user's name. */
export function useDisplayNameForm(initialName: string, onSaved?: () => void): DisplayNameForm {
  const { saveDisplayName } = useAccountActions();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameSchema),
    defaultValues: { displayName: initialName },
  });
  const submitForm = handleSubmit(({ displayName }) => {
    saveDisplayName(displayName);
    onSaved?.();
  });
  return { control, isDirty: formState.isDirty, submitForm };
}

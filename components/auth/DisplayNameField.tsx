import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  onSubmit: () => void;
}

export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Your name"
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { customLabelSchema } from '@/schemas/floorObject';

interface CustomLabelSheetProps {
  onSubmit: (label: string) => void;
  onClose: () => void;
}

/** Asks for the text of a new custom label. */
export function CustomLabelSheet({ onSubmit, onClose }: CustomLabelSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(customLabelSchema),
    defaultValues: { label: '' },
  });
  const submitLabel = handleSubmit(({ label }) => onSubmit(label));
  return (
    <Sheet
      title="Your own label"
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Add label" onPress={submitLabel} />}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label="Name"
        placeholder="Cake, gifts, photo booth…"
        maxLength={MAX_LENGTH.floorObjectLabel}
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={() => submitLabel()}
      />
    </Sheet>
  );
}

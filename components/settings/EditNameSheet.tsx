import type { ReactElement } from 'react';

import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDisplayNameForm } from '@/hooks/account/useDisplayNameForm';

interface EditNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function EditNameSheet({ displayName, onClose }: EditNameSheetProps): ReactElement {
  const { control, isDirty, submitForm } = useDisplayNameForm(displayName, onClose);
  return (
    <Sheet
      title="Edit your name"
      subtitle="The people you plan with will see it."
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <DisplayNameField control={control} onSubmit={submitForm} />
    </Sheet>
  );
}

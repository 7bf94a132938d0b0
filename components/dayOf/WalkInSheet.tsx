import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { DAY_OF_TOUCH_TARGET } from '@/constants/theme';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { addWalkIn } from '@/lib/dayOf/arrivals';
import { collapseWhitespace } from '@/lib/text/formatText';
import { walkInSchema } from '@/schemas/walkIn';

interface WalkInSheetProps {
  eventId: string;
  /** Its first word fills the first name, and the rest the last name. */
  initialName: string;
  onAdded: (guestId: string) => void;
  onClose: () => void;
}

export function WalkInSheet({
  eventId,
  initialName,
  onAdded,
  onClose,
}: WalkInSheetProps): ReactElement {
  const { submitChange, createId } = usePlanEditor(eventId);
  const [firstName = '', ...lastNames] = collapseWhitespace(initialName).split(' ');
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(walkInSchema),
    defaultValues: { firstName, lastName: lastNames.join(' ') },
  });

  const submitForm = handleSubmit((name) => {
    const guestId = createId();
    if (submitChange(addWalkIn(guestId, name))) onAdded(guestId);
  });

  const fieldProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
    style: styles.input,
  } as const;
  return (
    <Sheet
      title="Add a walk-in"
      subtitle="They’re checked in straight away."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Add and choose a table"
          size="large"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        {...fieldProps}
        name="firstName"
        label="First name"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormTextField
        {...fieldProps}
        name="lastName"
        label="Last name"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: DAY_OF_TOUCH_TARGET, fontSize: 19 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { useConfirmation } from '@/hooks/useConfirmation';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import {
  createTag,
  deleteTag,
  findTagByName,
  getNextTagColour,
  updateTag,
} from '@/lib/tags/tagEdits';
import { formatCount } from '@/lib/text/formatText';
import { tagSchema } from '@/schemas/tag';
import type { Tag } from '@/types/seatingPlan';

import { TagColourField } from './TagColourField';

interface TagSheetProps {
  eventId: string;
  /** Creates a tag when absent. */
  tag?: Tag;
  /** The number of guests who have `tag`. */
  guestCount?: number;
  onClose: () => void;
}

/** Creates, renames, recolours or deletes a tag. */
export function TagSheet({ eventId, tag, guestCount = 0, onClose }: TagSheetProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const { getSeatingPlan, createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(tagSchema),
    defaultValues: {
      name: tag?.name ?? '',
      colour: tag?.colour ?? getNextTagColour(Object.values(seatingPlan.tags)),
    },
  });
  const { isDirty, dirtyFields } = formState;
  const { value: colour, onChange: setColour } = useController({ control, name: 'colour' }).field;
  const usageText = formatCount(guestCount, 'guest');

  const saveTag = handleSubmit((fields) => {
    const duplicate = dirtyFields.name && findTagByName(seatingPlan, fields.name);
    if (duplicate && duplicate.id !== tag?.id) {
      return setError('name', { message: `You already have a tag called ${duplicate.name}.` });
    }
    const changedFields = pickBy(fields, (_value, name) => Boolean(dirtyFields[name]));
    const change = tag
      ? updateTag(seatingPlan, tag.id, changedFields)
      : createTag(seatingPlan, createId(), fields);
    if (submitWithUndo(change, `${fields.name} ${tag ? 'saved' : 'added'}`)) onClose();
  });

  async function confirmAndDelete({ id, name }: Tag): Promise<void> {
    const isConfirmed =
      guestCount === 0 ||
      (await requestConfirmation({
        title: `Delete ${name}?`,
        message: `The tag comes off ${usageText}. They stay on your list.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed && submitWithUndo(deleteTag(getSeatingPlan(), id), `${name} deleted`))
      onClose();
  }

  return (
    <Sheet
      title={tag ? 'Edit tag' : 'New tag'}
      subtitle={tag && usageText}
      hasUnsavedChanges={isDirty}
      actions={
        tag && (
          <IconButton
            icon="trash-2"
            label="Delete tag"
            color="error"
            onPress={() => confirmAndDelete(tag)}
          />
        )
      }
      footer={<Button label="Save" onPress={saveTag} />}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Vegan, Child, Speaks French…"
        maxLength={MAX_LENGTH.tagName}
        autoFocus={!tag}
        enterKeyHint="done"
        onSubmitEditing={() => saveTag()}
        leading={
          <View style={styles.dot}>
            <ColorDot color={colour} size={14} />
          </View>
        }
      />
      <TagColourField colour={colour} onChange={setColour} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dot: { marginLeft: 14, marginRight: -4 },
});

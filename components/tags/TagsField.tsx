import { union, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/guests/ChipLayouts';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { getSortedTags } from '@/lib/seating/queries';
import { createTag, findTagByName } from '@/lib/tags/tagEdits';

import { NewTagField } from './NewTagField';

interface TagsFieldProps {
  eventId: string;
  tagIds: string[];
  /** `tagIds` is sorted, so that toggling a tag twice restores an equal array. */
  onChange: (tagIds: string[]) => void;
}

/** Chooses among the event's tags. A new tag is added to the event at once. */
export function TagsField({ eventId, tagIds, onChange }: TagsFieldProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const { submitChange, createId } = usePlanEditor(eventId);
  const [isCreating, setIsCreating] = useState(false);

  function addTag(name: string): void {
    const existingTag = findTagByName(seatingPlan, name);
    const tagId = existingTag?.id ?? createId();
    if (!existingTag && !submitChange(createTag(seatingPlan, tagId, { name }))) return;
    onChange(union(tagIds, [tagId]).sort());
    setIsCreating(false);
  }

  return (
    <Field label="Tags">
      <ChipGroup>
        {getSortedTags(seatingPlan).map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            dotColor={tag.colour}
            isSelected={tagIds.includes(tag.id)}
            onPress={() => onChange(xor(tagIds, [tag.id]).sort())}
          />
        ))}
        <Chip
          label={isCreating ? 'Cancel' : 'New tag'}
          icon={isCreating ? 'x' : 'plus'}
          onPress={() => setIsCreating(!isCreating)}
        />
      </ChipGroup>
      {isCreating && <NewTagField seatingPlan={seatingPlan} autoFocus onSubmit={addTag} />}
    </Field>
  );
}

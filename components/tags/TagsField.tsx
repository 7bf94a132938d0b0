import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipLayouts';
import { Field } from '@/components/ui/Field';
import { useResolveTagIds } from '@/hooks/guests/useResolveTagIds';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { getSortedTags } from '@/lib/seating/queries';
import type { GuestFormInput, GuestFormOutput } from '@/schemas/guest';

import { NewTagField } from './NewTagField';

interface TagsFieldProps {
  eventId: string;
  control: Control<GuestFormInput, unknown, GuestFormOutput>;
}

/** Chooses a guest's tags. `tagIds` stays sorted, so toggling a tag twice leaves the form clean. */
export function TagsField({ eventId, control }: TagsFieldProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const resolveTagIds = useResolveTagIds(eventId);
  const { value: tagIds, onChange: setTagIds } = useController({ control, name: 'tagIds' }).field;
  const { value: typedName, onChange: setTypedName } = useController({
    control,
    name: 'newTagName',
  }).field;
  const [isCreating, setIsCreating] = useState(false);

  function addTag(newTagName: string): void {
    setTagIds(resolveTagIds({ tagIds, newTagName }));
    setIsCreating(false);
  }

  function toggleNewTagField(): void {
    setTypedName('');
    setIsCreating(!isCreating);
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
            onPress={() => setTagIds(xor(tagIds, [tag.id]).sort())}
          />
        ))}
        <Chip
          label={isCreating ? 'Cancel' : 'New tag'}
          icon={isCreating ? 'x' : 'plus'}
          onPress={toggleNewTagField}
        />
      </ChipGroup>
      {isCreating && (
        <NewTagField
          seatingPlan={seatingPlan}
          value={typedName}
          autoFocus
          onChangeText={setTypedName}
          onSubmit={addTag}
        />
      )}
    </Field>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/guests/ChipLayouts';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_LENGTH } from '@/constants/limits';
import { getTagSuggestions } from '@/lib/tags/tagSuggestions';
import { foldText } from '@/lib/text/compareText';
import { tagNameSchema } from '@/schemas/tag';
import type { SeatingPlan } from '@/types/seatingPlan';

interface NewTagFieldProps {
  seatingPlan: SeatingPlan;
  autoFocus?: boolean;
  /** `name` is valid, and may be the name of an existing tag. */
  onSubmit: (name: string) => void;
}

/** A field for a new tag's name, with one-tap suggestions that narrow while typing. */
export function NewTagField({ seatingPlan, autoFocus, onSubmit }: NewTagFieldProps): ReactElement {
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(tagNameSchema),
    defaultValues: { name: '' },
  });
  const query = foldText(useWatch({ control, name: 'name' }).trim());
  const suggestions = getTagSuggestions(seatingPlan)
    .flatMap(({ names }) => names)
    .filter((name) => foldText(name).includes(query));

  function submitName(name: string): void {
    resetField('name');
    onSubmit(name);
  }

  const submitTypedName = handleSubmit(({ name }) => submitName(name));
  return (
    <View style={styles.container}>
      <FormTextField
        control={control}
        name="name"
        label="New tag"
        isLabelHidden
        icon="tag"
        placeholder="New tag"
        maxLength={MAX_LENGTH.tagName}
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={() => submitTypedName()}
        trailing={
          <Button
            label="Add"
            accessibilityLabel="Add tag"
            variant="text"
            size="small"
            onPress={submitTypedName}
          />
        }
      />
      <ChipRow>
        {suggestions.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            accessibilityLabel={`Add tag ${name}`}
            onPress={() => submitName(name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});

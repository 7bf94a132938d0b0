import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipLayouts';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTH } from '@/constants/limits';
import { getTagSuggestions } from '@/lib/tags/tagSuggestions';
import { foldText } from '@/lib/text/compareText';
import { tagSchema } from '@/schemas/tag';
import type { SeatingPlan } from '@/types/seatingPlan';

interface NewTagFieldProps {
  seatingPlan: SeatingPlan;
  value: string;
  autoFocus?: boolean;
  onChangeText: (value: string) => void;
  /** Called after the field is cleared. `name` is valid, and may be that of an existing tag. */
  onSubmit: (name: string) => void;
}

/** A field for a new tag's name, with one-tap suggestions that narrow while typing. */
export function NewTagField({
  seatingPlan,
  onSubmit,
  ...inputProps
}: NewTagFieldProps): ReactElement {
  const typedName = tagSchema.shape.name.safeParse(inputProps.value).data ?? '';
  const suggestions = getTagSuggestions(seatingPlan)
    .flatMap(({ names }) => names)
    .filter((name) => foldText(name).includes(foldText(typedName)));

  function submitName(name: string): void {
    inputProps.onChangeText('');
    if (name !== '') onSubmit(name);
  }

  return (
    <View style={styles.container}>
      <TextField
        {...inputProps}
        label="New tag"
        isLabelHidden
        icon="tag"
        placeholder="New tag"
        maxLength={MAX_LENGTH.tagName}
        enterKeyHint="done"
        onSubmitEditing={() => submitName(typedName)}
        trailing={
          <Button
            label="Add"
            accessibilityLabel="Add tag"
            variant="text"
            size="small"
            isDisabled={typedName === ''}
            onPress={() => submitName(typedName)}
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

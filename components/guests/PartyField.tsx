import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipLayouts';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTH } from '@/constants/limits';
import { type PartyHints, suggestParties } from '@/lib/guests/parties';
import type { SeatingPlan } from '@/types/seatingPlan';

interface PartyFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  seatingPlan: SeatingPlan;
  hints: PartyHints;
  /** Called by the return key, which keeps the keyboard open. */
  onSubmit: () => void;
}

/** A party's name, typed or chosen from the existing ones. */
export function PartyField<Input extends FieldValues, Output>({
  control,
  name,
  seatingPlan,
  hints,
  onSubmit,
}: PartyFieldProps<Input, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const suggestions = suggestParties(seatingPlan, value, hints);
  return (
    <View style={styles.container}>
      <TextField
        label="Party"
        placeholder="Family or group"
        value={value}
        error={fieldState.error?.message}
        maxLength={MAX_LENGTH.party}
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((party) => (
            <Chip
              key={party}
              label={party}
              isSelected={party === value}
              onPress={() => onChange(party === value ? '' : party)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});

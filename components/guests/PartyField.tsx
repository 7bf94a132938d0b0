import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_LENGTH } from '@/constants/limits';

import { ChipRow } from './ChipLayouts';

interface PartyFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (party: string) => void;
  suggestions: readonly string[];
}

/** A party's name, typed or chosen from the existing ones. */
export function PartyField({ suggestions, ...textFieldProps }: PartyFieldProps): ReactElement {
  const { value, onChangeText } = textFieldProps;
  return (
    <View style={styles.container}>
      <TextField
        label="Party"
        placeholder="Family or group"
        maxLength={MAX_LENGTH.party}
        autoCorrect={false}
        enterKeyHint="done"
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((party) => (
            <Chip
              key={party}
              label={party}
              isSelected={party === value}
              onPress={() => onChangeText(party === value ? '' : party)}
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

import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

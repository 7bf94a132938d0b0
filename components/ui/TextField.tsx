import {
  type ReactElement,
  type ReactNode,
  type Ref,
  startTransition,
  useOptimistic,
  useState,
} from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { FONT_FAMILY, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  /** Also the accessible name. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  leading,
  trailing,
  containerStyle,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A Sheet's portal delivers `value` one commit late. In between, TextInput would restore the old
  // text natively, which moves the cursor and interrupts the keyboard's composition.
  const [displayedValue, setDisplayedValue] = useOptimistic(value);
  const outlineColor = isFocused ? colors.primary : colors.outline;
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      style={containerStyle}
    >
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : outlineColor },
        ]}
      >
        {leading}
        {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          value={displayedValue}
          onChangeText={(text) => {
            startTransition(() => setDisplayedValue(text));
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.input },
  icon: { marginLeft: 14, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 10,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});

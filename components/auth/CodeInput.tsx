import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SIGN_IN_CODE_LENGTH } from '@/constants/signIn';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CodeInputProps {
  value: string;
  /** Receives the raw text, which after a paste can hold more than the code. */
  onChangeText: (text: string) => void;
  hasError: boolean;
}

/** One box per digit under a single invisible input, so that paste and autofill fill them all. */
export function CodeInput({ value, onChangeText, hasError }: CodeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(SIGN_IN_CODE_LENGTH).map((index) => {
          const isActive = isFocused && index === value.length;
          const outlineColor = isActive ? colors.primary : colors.outline;
          return (
            <View
              key={index}
              style={[
                styles.box,
                {
                  backgroundColor: colors.surface,
                  borderColor: hasError ? colors.error : outlineColor,
                  borderWidth: isActive ? 2 : 1,
                },
              ]}
            >
              <AppText variant="screenTitle" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: RADIUS.input,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});

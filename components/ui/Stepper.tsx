import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { FONT_FAMILY } from '@/constants/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface StepperProps {
  label: string;
  value: number;
  /** Receives only integers in `min`..`max`. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  /** Makes the buttons wrap around between `max` and `min`. */
  isCyclic?: boolean;
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An integer input with decrement and increment buttons. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit = '',
  isCyclic = false,
  isLabelHidden,
  style,
}: StepperProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const isOutOfRange = Boolean(draft) && clamp(Number(draft), min, max) !== Number(draft);

  function changeDraft(text: string): void {
    const digits = text.replace(/\D/g, '');
    setDraft(digits);
    if (digits !== '') onChange(clamp(Number(digits), min, max));
  }

  function addDelta(delta: number): void {
    setDraft(null);
    const period = max - min + 1;
    onChange(
      isCyclic ? min + ((value - min + delta + period) % period) : clamp(value + delta, min, max),
    );
  }

  return (
    <TextField
      label={label}
      isLabelHidden={isLabelHidden}
      value={draft ?? `${value}${unit}`}
      error={isOutOfRange ? `Choose ${min} to ${max}.` : undefined}
      onChangeText={changeDraft}
      onBlur={() => setDraft(null)}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      containerStyle={style}
      style={styles.input}
      leading={
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          color="primary"
          isDisabled={!isCyclic && value <= min}
          onPress={() => addDelta(-step)}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          color="primary"
          isDisabled={!isCyclic && value >= max}
          onPress={() => addDelta(step)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontFamily: FONT_FAMILY.bold, textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.tableStroke }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
            >
              <AppText
                weight="semibold"
                align="center"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: RADIUS.input,
  },
});

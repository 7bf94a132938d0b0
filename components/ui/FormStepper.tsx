import type { ComponentProps, ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Stepper } from './Stepper';

interface FormStepperProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof Stepper>,
  'value' | 'onChange'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, number>;
}

/** Fits both buttons and a four-character value. */
export const STEPPER_WIDTH = 138;

/** A Stepper bound to the react-hook-form field `name`. */
export function FormStepper<Values extends FieldValues>({
  control,
  name,
  ...stepperProps
}: FormStepperProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <Stepper {...stepperProps} value={field.value} onChange={field.onChange} />
      )}
    />
  );
}

/** A FormStepper with its label beside it. */
export function FormStepperRow<Values extends FieldValues>(
  props: FormStepperProps<Values>,
): ReactElement {
  return (
    <View style={styles.row}>
      <AppText weight="medium" style={styles.label}>
        {props.label}
      </AppText>
      <FormStepper {...props} isLabelHidden style={styles.stepper} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  stepper: { width: STEPPER_WIDTH },
});

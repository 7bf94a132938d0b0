import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { formatCalendarDay, formatFullDate } from '@/lib/events/eventDates';

interface DateFieldProps {
  /** A calendar day as `yyyy-MM-dd`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** An optional date, chosen with the system's picker. */
export function DateField({ value, onChange }: DateFieldProps): ReactElement {
  const { datePicker } = useServices();
  const { colors } = useTheme();
  /** The day selected in the calendar sheet; null while the sheet is closed. */
  const [draftValue, setDraftValue] = useState<string | null>(null);
  const valueText = value ? formatFullDate(value) : 'Choose a date';

  const picker = useAsyncAction(async () => {
    Keyboard.dismiss();
    const initialValue = value ?? formatCalendarDay(new Date());
    if (datePicker.presentation === 'inline') setDraftValue(initialValue);
    else onChange((await datePicker.pickDate(initialValue)) ?? value);
  });

  function acceptDraft(): void {
    onChange(draftValue);
    setDraftValue(null);
  }

  return (
    <Field
      label="Date (optional)"
      error={picker.error ? 'The calendar didn’t open. Please try again.' : undefined}
    >
      <View
        style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <Touchable
          aria-label={`Date, ${valueText}`}
          feedback="fade"
          onPress={() => picker.runAction()}
          style={styles.value}
        >
          <Icon name="calendar" color="textSecondary" />
          <AppText variant="bodyLarge" color={value ? 'text' : 'textSecondary'} style={styles.text}>
            {valueText}
          </AppText>
        </Touchable>
        {value && (
          <IconButton
            icon="x"
            label="Remove date"
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {datePicker.presentation === 'inline' && draftValue && (
        <Sheet
          title="Event date"
          subtitle={formatFullDate(draftValue)}
          onClose={() => setDraftValue(null)}
          footer={<Button label="Use this date" onPress={acceptDraft} />}
        >
          <View style={styles.calendar}>
            <datePicker.Calendar
              value={draftValue}
              onChange={setDraftValue}
              accentColor={colors.primary}
            />
          </View>
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.input },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 46,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
  calendar: { alignItems: 'center' },
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { formatCalendarDay } from '@/lib/events/eventDates';
import type { CalendarProps, DatePickerService } from '@/services/interfaces/datePicker';

function InlineCalendar({ value, onChange, accentColor }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(value)}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatCalendarDay(date))}
    />
  );
}

function pickDate(initialValue: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(initialValue),
      onValueChange: (_event, date) => resolve(formatCalendarDay(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createDatePickerService(): DatePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', pickDate }
    : { presentation: 'inline', Calendar: InlineCalendar };
}

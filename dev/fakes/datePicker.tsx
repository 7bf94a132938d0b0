import {
  addDays,
  addMonths,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { formatCalendarDay, formatFullDate } from '@/lib/events/eventDates';
import type { CalendarProps, DatePickerService } from '@/services/interfaces/datePicker';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;

function MonthCalendar({ value, onChange, accentColor }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const dates = range(COLUMN_COUNT * ROW_COUNT).map((index) => addDays(startOfWeek(month), index));

  function renderDate(date: Date): ReactElement {
    const day = formatCalendarDay(date);
    if (!isSameMonth(date, month)) return <View key={day} style={styles.cell} />;
    return (
      <Touchable
        key={day}
        aria-label={formatFullDate(day)}
        onPress={() => onChange(day)}
        style={styles.cell}
      >
        <View style={[styles.day, day === value && { backgroundColor: accentColor }]}>
          <AppText weight="medium" color={day === value ? 'onPrimary' : 'text'}>
            {date.getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <AppText variant="section" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.row}>
        {dates.slice(0, COLUMN_COUNT).map((date) => (
          <View key={date.getDay()} style={styles.cell}>
            <AppText variant="small" color="textSecondary">
              {format(date, 'EEE')}
            </AppText>
          </View>
        ))}
        {dates.map(renderDate)}
      </View>
    </View>
  );
}

/** A month grid for the browser preview, where the native picker renders nothing. */
export function createFakeDatePicker(): DatePickerService {
  return { presentation: 'inline', Calendar: MonthCalendar };
}

const styles = StyleSheet.create({
  calendar: { width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  month: { flex: 1 },
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: 19 },
});

/** Event dates are `yyyy-MM-dd` calendar days. `parseISO` reads them in the device's time zone. */
import { differenceInCalendarDays, format, isSameYear, parseISO } from 'date-fns';

import { formatCount } from '@/lib/text/formatText';

const PATTERN_BY_LENGTH = { short: 'MMM d', long: 'EEEE, MMMM d' };

/** Returns the local calendar day of `date` as `yyyy-MM-dd`. */
export function formatCalendarDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns "Jun 12" or "Saturday, June 12", with the year when it differs from that of `now`. */
export function formatEventDate(day: string, length: 'short' | 'long', now: Date): string {
  const date = parseISO(day);
  const pattern = PATTERN_BY_LENGTH[length];
  return format(date, isSameYear(date, now) ? pattern : `${pattern}, yyyy`);
}

/** Returns "Saturday, June 12, 2027". */
export function formatFullDate(day: string): string {
  return format(parseISO(day), `${PATTERN_BY_LENGTH.long}, yyyy`);
}

/** Returns "Today", "Tomorrow", "In 23 days" or "2 days ago". */
export function formatCountdown(day: string, now: Date): string {
  const dayCount = differenceInCalendarDays(parseISO(day), now);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} ago`;
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${formatCount(dayCount, 'day')}`;
}

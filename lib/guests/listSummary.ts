import type { SeatingCounts } from '@/lib/seating/queries';
import { formatCount, formatNumber } from '@/lib/text/formatText';

import type { FilterResult } from './filterGuests';

/** Returns "84 guests · 3 declined" or, for a narrowed list, "6 of 84 guests · Vegan". */
export function formatListSummary(
  { guestCount, declinedCount }: SeatingCounts,
  { guests, options }: FilterResult,
): string {
  const total = formatCount(guestCount, 'guest');
  const filterLabels = options.filter((option) => option.isSelected).map(({ label }) => label);
  if (guests.length < guestCount || filterLabels.length > 0) {
    return [`${formatNumber(guests.length)} of ${total}`, ...filterLabels].join(' · ');
  }
  return declinedCount > 0 ? `${total} · ${formatNumber(declinedCount)} declined` : total;
}

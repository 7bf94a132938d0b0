import type { SeatingCounts } from '@/lib/seating/queries';
import { formatNumber } from '@/lib/text/formatText';

interface SeatingProgress {
  /** Seated guests among those who have not declined, in 0..100. */
  percentage: number;
  /** "72 of 84 seated". The total includes declined guests. */
  seatedText: string;
  /** "72/84 seated". */
  shortSeatedText: string;
  /** "9 to go · 3 declined". */
  remainingText: string;
}

const NO_GUESTS_TEXT = 'No guests yet';

export function getSeatingProgress({
  guestCount,
  seatedCount,
  declinedCount,
}: Pick<SeatingCounts, 'guestCount' | 'seatedCount' | 'declinedCount'>): SeatingProgress {
  const expectedCount = Math.max(guestCount - declinedCount, seatedCount);
  const unseatedCount = expectedCount - seatedCount;
  const formatSeatedText = (separator: string): string =>
    guestCount === 0
      ? NO_GUESTS_TEXT
      : `${formatNumber(seatedCount)}${separator}${formatNumber(guestCount)} seated`;
  return {
    percentage: expectedCount === 0 ? 0 : Math.floor((seatedCount / expectedCount) * 100),
    seatedText: formatSeatedText(' of '),
    shortSeatedText: formatSeatedText('/'),
    remainingText: [
      unseatedCount > 0 && `${formatNumber(unseatedCount)} to go`,
      unseatedCount === 0 && seatedCount > 0 && 'All set',
      declinedCount > 0 && `${formatNumber(declinedCount)} declined`,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

import { getSeatingProgress } from '@/lib/events/seatingProgress';
import type { SeatingCounts } from '@/lib/seating/queries';
import { formatNumber } from '@/lib/text/formatText';

interface SaveState {
  canEdit: boolean;
  isOnline: boolean;
  unsentCount: number;
  failedCount: number;
}

function formatSaveState({ canEdit, isOnline, unsentCount, failedCount }: SaveState): string {
  if (!canEdit) return 'View only';
  if (failedCount > 0) return 'Not saved';
  if (unsentCount === 0) return 'Saved';
  return isOnline ? 'Saving…' : 'Will sync';
}

/** Returns "72 of 84 seated · 3 declined · Saved". */
export function formatSeatingStatus(counts: SeatingCounts, saveState: SaveState): string {
  const { declinedCount } = counts;
  const declinedText = declinedCount > 0 ? ` · ${formatNumber(declinedCount)} declined` : '';
  return `${getSeatingProgress(counts).seatedText}${declinedText} · ${formatSaveState(saveState)}`;
}

/** Returns "12 unseated" or "All seated". */
export function formatUnseatedCount({ unseatedCount }: SeatingCounts): string {
  return unseatedCount === 0 ? 'All seated' : `${formatNumber(unseatedCount)} unseated`;
}

import { buildPreview } from '@/lib/import/buildPreview';
import type { GuestCandidate } from '@/lib/import/candidates';
import { decodeFile } from '@/lib/import/decodeFile';
import { catchImportError, ImportError, type ImportErrorCode } from '@/lib/import/importError';
import { readBatch } from '@/lib/import/readBatch';
import { readSheet } from '@/lib/import/readSheet';
import { suggestMapping } from '@/lib/import/suggestMapping';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';

type ReportedGuest = Pick<
  GuestCandidate,
  'firstName' | 'lastName' | 'party' | 'tags' | 'rsvpStatus' | 'tableLabel' | 'notes'
>;

export type GuestFileReport =
  { guests: ReportedGuest[]; skippedCount: number } | { errorCode: ImportErrorCode };

/** Returns the result of importing `bytes` into an empty event with the suggested mapping. */
export function describeGuestFile(bytes: Uint8Array, encoding?: string): GuestFileReport {
  const sheet = catchImportError(() => readSheet(decodeFile(bytes, encoding)));
  if (sheet instanceof ImportError) return { errorCode: sheet.refusal.code };

  const preview = buildPreview(readBatch(sheet, suggestMapping(sheet)), EMPTY_SEATING_PLAN);
  const guests = preview.addedEntries.map(({ candidate, seat }) => {
    const { firstName, lastName, party, tags, rsvpStatus, notes } = candidate;
    const tableLabel = seat?.table.label ?? null;
    return { firstName, lastName, party, tags, rsvpStatus, tableLabel, notes };
  });
  return { guests, skippedCount: preview.skippedCount };
}

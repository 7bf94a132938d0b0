/** The form that every source is converted to before the preview. */
import { uniqBy } from 'es-toolkit';

import { MAX_LENGTH } from '@/constants/limits';
import type { GuestDetails } from '@/lib/guests/guestEdits';
import { buildEqualityKey } from '@/lib/text/compareText';
import { formatNumber, truncateText } from '@/lib/text/formatText';
import type { GuestSource } from '@/types/seatingPlan';

export interface GuestCandidate extends GuestDetails {
  /** Unique within its batch. */
  id: string;
  /** Null for a contact. */
  rowNumber: number | null;
  sourceRef: string | null;
  /** The candidate that an unnamed plus-one accompanies. */
  hostId: string | null;
  tags: string[];
  tableLabel: string | null;
  seatIndex: number | null;
  /** What was shortened or not understood, in users' words. */
  warnings: string[];
}

export type SkipReason = 'blank' | 'noFirstName' | 'total' | 'heading' | 'noHost';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The row's first non-empty cells. */
  text: string;
}

export interface ImportBatch {
  source: GuestSource;
  candidates: GuestCandidate[];
  skippedRows: SkippedRow[];
  /** What is left out of the whole batch, in users' words. */
  omissions: string[];
}

type CandidateFields = Partial<GuestCandidate> & Pick<GuestCandidate, 'id' | 'firstName'>;

/** Returns a candidate whose text fits `MAX_LENGTH`, with a warning for each truncation. */
export function buildCandidate(fields: CandidateFields): GuestCandidate {
  const { tags = [], rowNumber = null, hostId = null, seatIndex = null } = fields;
  const warnings = [...(fields.warnings ?? [])];

  function fitText(text: string | null | undefined, maxLength: number, label: string): string {
    if (!text || text.length <= maxLength) return text ?? '';
    warnings.push(`${label} shortened to ${formatNumber(maxLength)} characters.`);
    return truncateText(text, maxLength);
  }

  // A truncated tag can hide an allergy, so its full text is also stored in the notes.
  const longTags = tags.filter((tag) => tag.length > MAX_LENGTH.tagName);
  const notes = [fields.notes, ...longTags].filter(Boolean).join('\n');
  const fittedTags = tags.map((tag) =>
    fitText(tag, MAX_LENGTH.tagName, 'Long tag copied to notes and'),
  );

  return {
    id: fields.id,
    rowNumber,
    hostId,
    seatIndex,
    sourceRef: fields.sourceRef ? truncateText(fields.sourceRef, MAX_LENGTH.sourceRef) : null,
    firstName: fitText(fields.firstName.normalize(), MAX_LENGTH.firstName, 'First name'),
    lastName: fitText(fields.lastName?.normalize(), MAX_LENGTH.lastName, 'Last name') || null,
    party: fitText(fields.party, MAX_LENGTH.party, 'Party') || null,
    notes: fitText(notes, MAX_LENGTH.notes, 'Notes') || null,
    tableLabel: fitText(fields.tableLabel, MAX_LENGTH.tableLabel, 'Table name') || null,
    rsvpStatus: fields.rsvpStatus ?? 'pending',
    tags: fittedTags.length > 1 ? uniqBy(fittedTags, buildEqualityKey) : fittedTags,
    warnings: [...new Set(warnings)],
  };
}

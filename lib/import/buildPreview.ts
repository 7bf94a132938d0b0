/** Decides what an import does to a plan. Every source goes through it. */
import { partition } from 'es-toolkit';

import { formatPlusOneName, getNameKey, isUnnamedPlusOne } from '@/lib/guests/nameKey';
import type { GuestSource, SeatingPlan } from '@/types/seatingPlan';

import { assignImportSeats, type ImportSeat, type ImportTable } from './assignImportSeats';
import type { GuestCandidate, ImportBatch, SkippedRow } from './candidates';
import { createTagResolver, type ImportTag } from './resolveTags';

/** Why a candidate is skipped unless the user keeps it. */
export type Exclusion =
  | { type: 'inEvent' }
  | { type: 'inBatch'; original: GuestCandidate }
  | { type: 'hostSkipped'; host: GuestCandidate };

export interface PreviewEntry {
  candidate: GuestCandidate;
  status: 'added' | 'skipped' | 'overLimit';
  exclusion: Exclusion | null;
  seat: ImportSeat | null;
  tags: ImportTag[];
  warnings: string[];
}

export interface ImportPreview {
  source: GuestSource;
  /** In source order. */
  entries: PreviewEntry[];
  addedEntries: PreviewEntry[];
  skippedRows: SkippedRow[];
  omissions: string[];
  newTables: ImportTable[];
  newTags: ImportTag[];
  /** Skipped rows and skipped candidates. */
  skippedCount: number;
  overLimitCount: number;
}

export interface PreviewOptions {
  /** The user's choices, which override the default of skipping duplicates. */
  isIncludedById?: Readonly<Record<string, boolean>>;
  /** How many more guests the event can hold. */
  remainingCount?: number;
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

function findExclusions(
  candidates: readonly GuestCandidate[],
  { guests }: SeatingPlan,
  isIncludedById: Readonly<Record<string, boolean>>,
): Map<GuestCandidate, Exclusion> {
  const countByNameKey = new Map<string, number>();
  for (const guest of Object.values(guests)) incrementCount(countByNameKey, getNameKey(guest));

  const exclusions = new Map<GuestCandidate, Exclusion>();
  const originalsByKey = new Map<string, GuestCandidate>();
  const [plusOnes, namedCandidates] = partition(candidates, isUnnamedPlusOne);
  for (const candidate of namedCandidates) {
    const key = getNameKey(candidate);
    const original = originalsByKey.get(key);
    if (countByNameKey.has(key)) exclusions.set(candidate, { type: 'inEvent' });
    else if (original) exclusions.set(candidate, { type: 'inBatch', original });
    else originalsByKey.set(key, candidate);
  }

  // A plus-one is not compared by name. It is skipped with its host, unless that host is a
  // duplicate who gains a plus-one; otherwise a second import of a file would add each one again.
  const skippedHosts = namedCandidates.filter(
    (host) => !(isIncludedById[host.id] ?? !exclusions.has(host)),
  );
  const hostsById = new Map(skippedHosts.map((host) => [host.id, host]));
  const hostsByPlusOneKey = new Map(
    skippedHosts.map((host) => [
      getNameKey({ firstName: formatPlusOneName(host.firstName), lastName: host.lastName }),
      host,
    ]),
  );
  const plusOneCountByHost = new Map<GuestCandidate, number>();
  for (const plusOne of plusOnes) {
    const key = getNameKey(plusOne);
    const host =
      plusOne.hostId === null ? hostsByPlusOneKey.get(key) : hostsById.get(plusOne.hostId);
    const isPresent =
      host && incrementCount(plusOneCountByHost, host) <= (countByNameKey.get(key) ?? 0);
    if (host && (isPresent || !exclusions.has(host)))
      exclusions.set(plusOne, { type: 'hostSkipped', host });
    else incrementCount(countByNameKey, key);
  }
  return exclusions;
}

export function buildPreview(
  { source, candidates, skippedRows, omissions }: ImportBatch,
  seatingPlan: SeatingPlan,
  { isIncludedById = {}, remainingCount = Infinity }: PreviewOptions = {},
): ImportPreview {
  const exclusions = findExclusions(candidates, seatingPlan, isIncludedById);
  const includedCandidates = candidates.filter(
    (candidate) => isIncludedById[candidate.id] ?? !exclusions.has(candidate),
  );
  const statuses = new Map<GuestCandidate, PreviewEntry['status']>(
    includedCandidates.map((candidate, index) => [
      candidate,
      index < remainingCount ? 'added' : 'overLimit',
    ]),
  );
  const seating = assignImportSeats(seatingPlan, includedCandidates.slice(0, remainingCount));
  const { resolveTag, newTags } = createTagResolver(seatingPlan);

  const entries = candidates.map((candidate): PreviewEntry => {
    const status = statuses.get(candidate) ?? 'skipped';
    const seatWarning = seating.warnings.get(candidate);
    return {
      candidate,
      status,
      exclusion: exclusions.get(candidate) ?? null,
      seat: seating.seats.get(candidate) ?? null,
      tags: status === 'added' ? candidate.tags.map((name) => resolveTag(name)) : [],
      warnings: seatWarning ? [...candidate.warnings, seatWarning] : candidate.warnings,
    };
  });
  const addedEntries = entries.filter(({ status }) => status === 'added');
  return {
    source,
    entries,
    addedEntries,
    skippedRows,
    omissions,
    newTables: seating.newTables,
    newTags,
    skippedCount: skippedRows.length + candidates.length - includedCandidates.length,
    overLimitCount: includedCandidates.length - addedEntries.length,
  };
}

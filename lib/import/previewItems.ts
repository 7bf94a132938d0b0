/** Arranges a preview as the items of one sectioned list. */
import { groupBy } from 'es-toolkit';

import type { ImportPreview, PreviewEntry } from './buildPreview';
import type { SkippedRow } from './candidates';

const SECTIONS = ['duplicates', 'skippedRows', 'warnings', 'guests'] as const;

export type PreviewSection = (typeof SECTIONS)[number];

type RowContent = { type: 'entry'; entry: PreviewEntry } | { type: 'skippedRow'; row: SkippedRow };

export type PreviewItem = { key: string } & (
  | { type: 'header'; section: PreviewSection; rowCount: number; entries: PreviewEntry[] }
  | (RowContent & { isFirst: boolean; isLast: boolean })
);

export function buildPreviewItems({ entries, skippedRows }: ImportPreview): PreviewItem[] {
  const duplicateIds = new Set(
    entries
      .filter(({ exclusion }) => exclusion && exclusion.type !== 'hostSkipped')
      .map(({ candidate }) => candidate.id),
  );
  const entriesBySection: Partial<Record<PreviewSection, PreviewEntry[]>> = groupBy(
    entries,
    ({ candidate, warnings }) => {
      if (duplicateIds.has(candidate.hostId ?? candidate.id)) return 'duplicates';
      return warnings.length > 0 ? 'warnings' : 'guests';
    },
  );

  return SECTIONS.flatMap((section): PreviewItem[] => {
    const sectionEntries = entriesBySection[section] ?? [];
    const rows: (RowContent & { key: string })[] =
      section === 'skippedRows'
        ? skippedRows.map((row, index) => ({ type: 'skippedRow', key: `row-${index}`, row }))
        : sectionEntries.map((entry) => ({
            type: 'entry',
            key: `entry-${entry.candidate.id}`,
            entry,
          }));
    if (rows.length === 0) return [];
    return [
      { type: 'header', key: section, section, rowCount: rows.length, entries: sectionEntries },
      ...rows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}

/** The preview's wording. */
import { formatTableName } from '@/lib/seating/names';
import { formatCount, formatList, formatNumber } from '@/lib/text/formatText';

import type { Exclusion, ImportPreview } from './buildPreview';
import type { SkipReason } from './candidates';

export const TEXT_BY_SKIP_REASON: Record<SkipReason, string> = {
  blank: 'Blank row',
  noFirstName: 'No first name',
  total: 'A totals row',
  heading: 'A heading, not a guest',
  noHost: 'A plus-one without a named guest',
};

export function describeExclusion(exclusion: Exclusion): string {
  switch (exclusion.type) {
    case 'inEvent':
      return 'Already on your list';
    case 'inBatch': {
      const { rowNumber } = exclusion.original;
      return `Same name as ${rowNumber === null ? 'another contact' : `row ${formatNumber(rowNumber)}`}`;
    }
    case 'hostSkipped':
      return `Comes with ${exclusion.host.firstName}, who is skipped`;
  }
}

/** Returns "3 names are already on your list", or null without duplicates. */
export function describeDuplicates({ entries }: ImportPreview): string | null {
  const countEntries = (type: Exclusion['type']): number =>
    entries.filter(({ exclusion }) => exclusion?.type === type).length;
  const [existingCount, repeatedCount] = [countEntries('inEvent'), countEntries('inBatch')];
  const parts = [
    existingCount > 0
      ? `${formatCount(existingCount, 'name is', 'names are')} already on your list`
      : '',
    repeatedCount > 0 ? `${formatCount(repeatedCount, 'name is', 'names are')} repeated` : '',
  ];
  return formatList(parts.filter(Boolean)) || null;
}

/** Returns one line for the tables and one for the tags that the import creates. */
export function describeAdditions({ newTables, newTags }: ImportPreview): string[] {
  const namesByNoun = {
    'new table': newTables.map(formatTableName),
    'new tag': newTags.map(({ name }) => name),
  };
  return Object.entries(namesByNoun)
    .filter(([, names]) => names.length > 0)
    .map(([noun, names]) => `${formatCount(names.length, noun)}: ${formatList(names)}`);
}

/** Returns "42 added, 3 skipped". */
export function describeResult(
  { addedEntries, skippedCount, overLimitCount }: ImportPreview,
  isFreeLimit: boolean,
): string {
  const limitName = isFreeLimit ? 'free' : 'guest';
  return [
    `${formatNumber(addedEntries.length)} added`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
    overLimitCount > 0 && `${formatNumber(overLimitCount)} left out by the ${limitName} limit`,
  ]
    .filter(Boolean)
    .join(', ');
}

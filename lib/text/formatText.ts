const numberFormat = new Intl.NumberFormat('en-US');

/** Returns `value` with thousands separators. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 guest" or "2,000 guests". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "Ann", "Ann and Bo" or, beyond `maxItemCount`, "Ann, Bo, Celia and 2 more". */
export function formatList(items: readonly string[], maxItemCount = 3): string {
  const parts =
    items.length > maxItemCount
      ? [...items.slice(0, maxItemCount), `${formatNumber(items.length - maxItemCount)} more`]
      : items;
  if (parts.length < 2) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Returns `text` trimmed, with each run of whitespace replaced by one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Shortens `text` to `maxLength` code units with an ellipsis, never splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

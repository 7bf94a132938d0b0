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

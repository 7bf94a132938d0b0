import { formatInitials } from '@/lib/seating/names';

function splitWords(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** Returns "Maya" for "Maya van Lind". */
export function getGivenName(displayName: string): string {
  return splitWords(displayName)[0] ?? '';
}

/** Returns "ML" for "Maya van Lind". */
export function getNameInitials(displayName: string): string {
  const [firstName = '', ...otherWords] = splitWords(displayName);
  return formatInitials({ firstName, lastName: otherWords.at(-1) ?? null });
}

import { getInitial } from '@/lib/seating/names';

function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

/** Returns "Maya" for "Maya van Lind". */
export function getGivenName(displayName: string): string {
  return splitName(displayName)[0] ?? '';
}

/** Returns "ML" for "Maya van Lind". */
export function getNameInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = splitName(displayName);
  return getInitial(firstWord) + getInitial(otherWords.at(-1) ?? '');
}

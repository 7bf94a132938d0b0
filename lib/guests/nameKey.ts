import { MAX_LENGTH } from '@/constants/limits';
import { memoizeByRecord } from '@/lib/seating/memoizeByRecord';
import { formatGuestName, type GuestName } from '@/lib/seating/names';
import { buildEqualityKey } from '@/lib/text/compareText';
import { truncateText } from '@/lib/text/formatText';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

const PLUS_ONE_PREFIX = 'Guest of ';

/** Returns the first name of an unnamed plus-one: "Guest of Ann". */
export function formatPlusOneName(hostFirstName: string): string {
  return truncateText(PLUS_ONE_PREFIX + hostFirstName, MAX_LENGTH.firstName);
}

/** An unnamed plus-one is never a duplicate. */
export function isUnnamedPlusOne({ firstName }: GuestName): boolean {
  return firstName.startsWith(PLUS_ONE_PREFIX);
}

/**
 * Returns a key that is equal for duplicates: the same first and last name, ignoring case, extra
 * spaces and Unicode normalization form. Accents count.
 */
export function getNameKey(name: GuestName): string {
  return buildEqualityKey(formatGuestName(name));
}

const getCachedNameKey = memoizeByRecord(getNameKey);

/** Returns a guest other than `ignoredGuestId` who has the same name as `name`, or null. */
export function findDuplicateGuest(
  { guests }: SeatingPlan,
  name: GuestName,
  ignoredGuestId?: string,
): Guest | null {
  if (name.firstName.trim() === '' || isUnnamedPlusOne(name)) return null;
  const nameKey = getNameKey(name);
  return (
    Object.values(guests).find(
      (guest) => guest.id !== ignoredGuestId && getCachedNameKey(guest) === nameKey,
    ) ?? null
  );
}

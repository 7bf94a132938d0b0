import { MAX_LENGTH } from '@/constants/limits';
import { formatPlusOneName } from '@/lib/guests/nameKey';
import { formatGuestName } from '@/lib/seating/names';
import { truncateText } from '@/lib/text/formatText';

import { buildCandidate, type GuestCandidate } from './candidates';
import type { SheetRow } from './parseRows';
import type { Household } from './readHousehold';
import type { RowDetails } from './rowReader';
import { isHouseholdName, type PersonName, UNNAMED_PERSON } from './splitName';

/** A sheet row that holds at least one person. */
export interface GuestRow {
  id: number;
  row: SheetRow;
  household: Household;
  details: RowDetails;
}

function hasNamedPerson({ household }: GuestRow): boolean {
  return Boolean(household.people[0]?.firstName);
}

/** Returns "Ann & Bo Lind" for a couple, "Ann Lind" for one name, else "… & family" or "… & party". */
function formatPartyName(people: readonly PersonName[]): string {
  const [first, second, ...others] = people.filter(({ firstName }) => firstName !== '');
  if (!first) return '';
  if (!second) return formatGuestName(first);
  if (others.length > 0) {
    const isFamily = [second, ...others].some(({ lastName }) => lastName === first.lastName);
    return `${formatGuestName(first)} & ${isFamily ? 'family' : 'party'}`;
  }
  const start = first.lastName === second.lastName ? first.firstName : formatGuestName(first);
  return `${start} & ${formatGuestName(second)}`;
}

/**
 * Returns the row that names the host of each row: itself or, for a row such as "Guest", the nearest
 * earlier row of its party. Companions without a party get one that is named after the host.
 */
export function linkHostRows(guestRows: readonly GuestRow[]): Map<GuestRow, GuestRow> {
  const namedRows = guestRows.filter(hasNamedPerson);
  const hostRowByParty = new Map(namedRows.reverse().map((row) => [row.details.party, row]));
  const hostRows = new Map<GuestRow, GuestRow>();
  hostRowByParty.delete(null);

  for (const guestRow of guestRows) {
    const { details, household } = guestRow;
    if (hasNamedPerson(guestRow)) hostRowByParty.set(details.party, guestRow).set(null, guestRow);
    const hostRow = hostRowByParty.get(details.party);
    if (!hostRow) continue;
    hostRows.set(guestRow, hostRow);
    if (hostRow !== guestRow || household.people.length > 1) {
      hostRow.details.party ??= truncateText(
        formatPartyName(hostRow.household.people),
        MAX_LENGTH.party,
      );
      details.party = hostRow.details.party;
    }
  }
  return hostRows;
}

export function buildRowCandidates(guestRow: GuestRow, hostRow: GuestRow): GuestCandidate[] {
  const { id, row, household, details } = guestRow;
  const host = hostRow.household.people[0] ?? UNNAMED_PERSON;
  const remarks = household.remarks.filter(Boolean);
  const warnings = [
    ...household.warnings,
    ...details.warnings,
    ...remarks.map((remark) => `“${remark}” is kept in the notes.`),
  ];
  if (household.people.length === 1 && !host.lastName && isHouseholdName(host.firstName)) {
    warnings.push('This looks like a household, and is added as one guest.');
  }
  const { party, rsvpStatus, tableLabel, tags, partnerTags } = details;
  if (household.people.length === 1 && partnerTags?.length) {
    warnings.push(`“${partnerTags.join(', ')}” is left out, since this row has no partner.`);
  }
  const notes = [details.notes, ...remarks].filter(Boolean).join('\n');

  return household.people.map(({ firstName, lastName }, index) =>
    buildCandidate({
      party,
      rsvpStatus,
      tableLabel,
      id: `${id}.${index}`,
      rowNumber: row.rowNumber,
      firstName: firstName || formatPlusOneName(host.firstName),
      lastName: firstName ? lastName : host.lastName,
      hostId: firstName ? null : `${hostRow.id}.0`,
      tags: partnerTags === null ? tags : ([tags, partnerTags][index] ?? []),
      seatIndex: index === 0 ? details.seatIndex : null,
      notes,
      warnings,
    }),
  );
}

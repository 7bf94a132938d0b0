/** Reads everyone on one row: the guest, partner, children and plus-ones. */
import { remove } from 'es-toolkit';

import { isPlaceholder, isYes, parseCount } from './cellValues';
import { type NameCell, parseNameCell, parseNameParts } from './parseNames';
import type { SheetRow } from './parseRows';
import type { RowReader } from './rowReader';
import { isUnnamedGuest, type PersonName, UNNAMED_PERSON } from './splitName';
import { buildTermKey } from './vocabulary/terms';
import { VALUE_TERMS } from './vocabulary/values';

export interface Household extends NameCell {
  warnings: string[];
}

export interface HouseholdOptions {
  hasTwoLastNames: boolean;
  hasCompanionColumns: boolean;
  /** Parties whose size counts people who have rows of their own. */
  fullyListedParties: ReadonlySet<string>;
}

interface CompanionCell extends NameCell {
  /** The number of companions that a yes or a number announces. */
  announcedCount: number;
}

const MAX_UNNAMED_COUNT = 30;
const NO_COMPANIONS: CompanionCell = { people: [], remarks: [], announcedCount: 0 };

function readPrimaryNames(row: SheetRow, reader: RowReader, hasTwoLastNames: boolean): NameCell {
  const firstName = reader.getCell(row, 'firstName');
  const lastName = reader.getCells(row, 'lastName').join(' ').trim();
  if (firstName !== '') {
    if (reader.isLiteral) return { people: [{ firstName, lastName, title: '' }], remarks: [] };
    return /^plus$/i.test(firstName) && isUnnamedGuest(`${firstName} ${lastName}`)
      ? { people: [UNNAMED_PERSON], remarks: [] }
      : parseNameParts(firstName, lastName, hasTwoLastNames);
  }

  const reversedName = reader.getCell(row, 'reversedName');
  const name = reversedName || reader.getCell(row, 'fullName');
  if (lastName !== '' && ` ${name}`.endsWith(` ${lastName}`)) {
    return parseNameParts(name.slice(0, -lastName.length), lastName, hasTwoLastNames);
  }
  const order = reversedName ? 'lastFirst' : 'firstLast';
  const { people, remarks } = parseNameCell(name, { order, hasTwoLastNames });
  return { people: people.map(restoreTitle), remarks };
}

/** Keeps "Mrs. Lind" whole, since the word after the title may be a first or a last name. */
function restoreTitle(person: PersonName): PersonName {
  const { firstName, lastName, title } = person;
  return title && firstName && !lastName
    ? { firstName: title, lastName: firstName, title: '' }
    : person;
}

function parseCompanionCell(
  cell: string,
  lastName: string | undefined,
  hasTwoLastNames: boolean,
): CompanionCell {
  if (cell === '') return NO_COMPANIONS;
  const count = parseCount(cell) ?? (isYes(cell) || isUnnamedGuest(cell) ? 1 : null);
  if (count !== null) return { ...NO_COMPANIONS, announcedCount: count };
  // "Nada" is a placeholder on its own and a first name beside a last name.
  if (!lastName && isPlaceholder(cell)) return NO_COMPANIONS;
  if (lastName !== undefined) {
    return { ...parseNameParts(cell, lastName, hasTwoLastNames), announcedCount: 0 };
  }

  // "Yes - Bo Lind", "No, just me"
  const [, answer = '', detail = ''] = /^(\S+?) ?(?:[,:(]| [-–]) ?(.*?)\)?$/.exec(cell) ?? [];
  const { no, alone } = VALUE_TERMS;
  if (no.equals(buildTermKey(answer)) || alone.occursIn(buildTermKey(cell))) return NO_COMPANIONS;
  if (isYes(answer) && detail === detail.toLowerCase()) {
    return { people: [], remarks: [cell], announcedCount: 1 };
  }
  const names = (isYes(answer) ? detail : cell).replace(/[;\n]|,(?! ?[JS]r\b)/g, ' & ');
  return { ...parseNameCell(names, { order: 'firstLast', hasTwoLastNames }), announcedCount: 0 };
}

/** Returns the people on `row`, starting with the first named one; none without a first name. */
export function readHousehold(
  row: SheetRow,
  reader: RowReader,
  { hasTwoLastNames, hasCompanionColumns, fullyListedParties }: HouseholdOptions,
): Household {
  const { people: primaryPeople, remarks } = readPrimaryNames(row, reader, hasTwoLastNames);
  const warnings: string[] = [];
  const host = primaryPeople.find(({ firstName }) => firstName !== '');
  if (!host) return { people: primaryPeople, remarks, warnings };
  const people = [host, ...primaryPeople.filter((person) => person !== host)];
  if (!hasCompanionColumns) return { people, remarks, warnings };

  function addUnnamed(count: number): void {
    if (count > MAX_UNNAMED_COUNT) {
      warnings.push(`${count} unnamed guests is too many for one row, so they aren’t added.`);
    } else if (count > 0) {
      people.push(...Array<PersonName>(count).fill(UNNAMED_PERSON));
    }
  }

  /** Adds the people that `cells` name, and returns the number that they announce. */
  function addNamed(
    cells: string[],
    lastNames: (string | undefined)[],
    defaultLastName: string,
  ): number {
    let announcedCount = 0;
    cells.forEach((cell, index) => {
      const companions = parseCompanionCell(cell, lastNames[index], hasTwoLastNames);
      for (const person of companions.people) {
        people.push({ ...person, lastName: person.lastName || defaultLastName });
      }
      remarks.push(...companions.remarks);
      announcedCount += companions.announcedCount;
    });
    return announcedCount;
  }

  function readCount(field: 'adultCount' | 'partySize'): number {
    const cell = reader.getCell(row, field);
    if (cell === '') return 0;
    const count = parseCount(cell);
    if (count === null && !isPlaceholder(cell)) {
      warnings.push(`“${cell}” isn’t a number of guests, so nobody is added for it.`);
    }
    return count ?? 0;
  }

  const { getCells, getPairedCells } = reader;
  const primaryCount = people.filter(({ firstName }) => firstName !== '').length;
  const partnerCount = addNamed(
    getCells(row, 'partnerName'),
    getPairedCells(row, 'partnerName', 'partnerLastName'),
    host.lastName,
  );
  const plusOneStartIndex = people.length;
  const plusOneCounts = getCells(row, 'plusOne').map((cell) => addNamed([cell], [], ''));
  // A reply form's list of attendees repeats the respondent.
  remove(
    people,
    ({ firstName, lastName }, index) =>
      index >= plusOneStartIndex &&
      firstName === host.firstName &&
      [host.lastName, ''].includes(lastName),
  );
  // "Plus one? Yes" beside "Plus one name: Bo" announces the person that the other column names.
  const adultCount = primaryCount + Math.max(partnerCount, ...plusOneCounts);
  addUnnamed(Math.max(adultCount, readCount('adultCount')) - people.length);

  const countWithoutChildren = people.length;
  const childCount = addNamed(
    getCells(row, 'childName'),
    getPairedCells(row, 'childName', 'childLastName'),
    host.lastName,
  );
  const partySize = fullyListedParties.has(reader.getCell(row, 'party'))
    ? 0
    : readCount('partySize');
  addUnnamed(Math.max(countWithoutChildren + childCount, partySize) - people.length);

  return { people, remarks, warnings };
}

import fc from 'fast-check';

import { MAX_LENGTH } from '@/constants/limits';
import { applyChange } from '@/lib/changes/applyChange';
import { invertChange } from '@/lib/changes/invertChange';
import { formatGuestName } from '@/lib/seating/names';
import { getSeatingCounts } from '@/lib/seating/queries';
import { buildGuest, buildSeatingPlan, buildTable, buildTag } from '@/tests/support/builders';
import { buildCsvImportChange, previewCsv } from '@/tests/support/importFiles';

import type { ImportPreview } from './buildPreview';
import { catchImportError, ImportError } from './importError';
import { readBatch } from './readBatch';
import { readSheet } from './readSheet';
import { suggestMapping } from './suggestMapping';

const emptyPlan = buildSeatingPlan();
const planWithAnn = buildSeatingPlan({ guests: [buildGuest()] });

function importCsv(text: string, seatingPlan = emptyPlan) {
  return applyChange(seatingPlan, buildCsvImportChange(text, seatingPlan));
}

function getAddedNames({ addedEntries }: ImportPreview) {
  return addedEntries.map(({ candidate }) => formatGuestName(candidate));
}

describe('duplicates', () => {
  it('skips a name that the event has, ignoring case and spaces', () => {
    expect(getAddedNames(previewCsv('Name\nANN  lind\nBo Lind', planWithAnn))).toEqual(['Bo Lind']);
  });

  it.each(['Name\nAnn Lind +2', 'First name,Last name\nAnn,Lind\nGuest of Ann,Lind'])(
    'adds nobody when %j is imported again',
    (text) => {
      expect(getAddedNames(previewCsv(text, importCsv(text)))).toEqual([]);
    },
  );

  it('adds the new plus-one of an existing guest', () => {
    expect(getAddedNames(previewCsv('Name\nAnn Lind +1', planWithAnn))).toEqual([
      'Guest of Ann Lind',
    ]);
  });

  it('adds the plus-one of a duplicate that is kept', () => {
    const preview = previewCsv('Name\nAnn Lind +1\nAnn Lind +1', emptyPlan, {
      isIncludedById: { '1.0': true },
    });

    expect(preview.addedEntries).toHaveLength(4);
  });
});

describe('a plus-one column', () => {
  it.each(['Sem Jansen', 'Sin Yee'])('adds %s, whose first name is also a negation', (name) => {
    expect(getAddedNames(previewCsv(`Name,Plus one\nAnn Lind,${name}`))).toEqual([
      'Ann Lind',
      name,
    ]);
  });

  it.each(['Sem acompanhante', 'Sin pareja', 'keine Begleitung'])(
    'adds nobody for %j',
    (answer) => {
      expect(getAddedNames(previewCsv(`Name,Plus one\nAnn Lind,${answer}`))).toEqual(['Ann Lind']);
    },
  );
});

describe('guest limit', () => {
  it('does not count skipped duplicates against the limit', () => {
    const preview = previewCsv('Name\nAnn Lind\nBo Lind\nCy Lind', planWithAnn, {
      remainingCount: 1,
    });

    expect(preview.entries.map(({ status }) => status)).toEqual(['skipped', 'added', 'overLimit']);
  });

  it('creates no table or tag for a guest who is left out', () => {
    const preview = previewCsv('Name,Meal,Table\nAnn Lind,,\nBo Lind,Fish,2', emptyPlan, {
      remainingCount: 1,
    });

    expect(preview).toMatchObject({ newTables: [], newTags: [], overLimitCount: 1 });
  });
});

describe('warnings', () => {
  it.each([
    [`Name\n${'A'.repeat(70)}a Lind`, 'First name shortened'],
    ['Name,Diet\nAnn Lind,Severe allergy to shellfish and peanuts', 'copied to notes'],
    ['Name,RSVP\nAnn Lind,Ask her mum\nBo Lind,Yes', '“Ask her mum” isn’t clear'],
    ['Name,RSVP,Table\nAnn Lind,No,3', 'not seated at Table 3'],
    ['Name,Party size\nAnn Lind,500', 'too many for one row'],
    ['Name\nThe Lind Family', 'looks like a household'],
  ])('explains what changed in %j', (text, expectedWarning) => {
    expect(previewCsv(text).entries[0]?.warnings).toEqual([
      expect.stringContaining(expectedWarning),
    ]);
  });

  it('shortens a 30,000-character cell of prose instead of splitting it into names', () => {
    const { entries } = previewCsv(`Name\n"${'Ana y '.repeat(5000)}Luis, Eva"`);

    expect(entries).toMatchObject([
      { warnings: [expect.stringContaining('First name shortened')] },
    ]);
  });

  it('lists the columns, title rows and honorifics that are not imported', () => {
    expect(previewCsv('Harbor Gala\nName,Email\nDr. Ann Lind,ann@example.com').omissions).toEqual([
      'Skipped columns: Email',
      'Text above the list: “Harbor Gala”',
      'Titles in names: Dr.',
    ]);
  });
});

describe('the resulting Change', () => {
  it('fills the free seats of an existing table and leaves the rest unseated', () => {
    const table = buildTable({ seatCount: 2 });
    const seatingPlan = buildSeatingPlan({
      tables: [table],
      guests: [buildGuest({ tableId: table.id, seatIndex: 0 })],
    });

    const { guests } = importCsv('Name,Table\nBo Lind,Table 1\nCy Lind,1', seatingPlan);

    expect(Object.values(guests).map(({ seatIndex }) => seatIndex)).toEqual([0, 1, null]);
  });

  it('sizes a new table for its guests, up to 30 seats', () => {
    const result = importCsv('Name,Party size,Table\nAnn Lind,20,1\nBo Marsh,12,1');

    expect(getSeatingCounts(result)).toMatchObject({
      seatCount: 30,
      seatedCount: 30,
      unseatedCount: 2,
    });
  });

  it('assigns requested seats before the others', () => {
    const { guests } = importCsv('Name,Table,Seat\nAnn Lind,1,\nBo Lind,1,1');

    expect(Object.values(guests).map(({ seatIndex }) => seatIndex)).toEqual([1, 0]);
  });

  it('reuses an existing tag, ignoring case', () => {
    const tag = buildTag();

    const { guestTags } = importCsv(
      'Name,Diet\nAnn Lind,VEGAN; vegan',
      buildSeatingPlan({ tags: [tag] }),
    );

    expect(Object.values(guestTags)).toMatchObject([{ tagId: tag.id }]);
  });

  it('gives two households with one last name separate parties', () => {
    const { guests } = importCsv('Name\nAnn & Bo Lind\n"Cy Lind\nDi Lind"');

    expect(new Set(Object.values(guests).map(({ party }) => party))).toEqual(
      new Set(['Ann & Bo Lind', 'Cy & Di Lind']),
    );
  });

  it('is reverted by its inverse', () => {
    const change = buildCsvImportChange('Name,Meal,Table\nAnn Lind,Fish,1');

    expect(applyChange(applyChange(emptyPlan, change), invertChange(change))).toEqual(emptyPlan);
  });
});

it('reports every row of arbitrary input as a validly named guest or as skipped', () => {
  const token = fc.constantFrom(
    ...'Ann|Lind|Mr.|Guest|Jr.|van|y|&|+1|(|)|2|family|Total|-|😀| | | |,|,|\n'.split('|'),
  );
  const header = fc.constantFrom(
    '',
    'Name,Plus one,Table',
    'First name,Last name,Kids',
    '"Last, first",Partner',
  );
  fc.assert(
    fc.property(header, fc.array(token, { maxLength: 60, size: 'max' }), (headerLine, tokens) => {
      const sheet = catchImportError(() => readSheet(`${headerLine}\n${tokens.join('')}`));
      fc.pre(!(sheet instanceof ImportError));

      const { candidates, skippedRows } = readBatch(sheet, suggestMapping(sheet));

      const validCandidates = candidates.filter(
        ({ firstName }) => firstName.trim() && firstName.length <= MAX_LENGTH.firstName,
      );
      expect(validCandidates).toEqual(candidates);
      expect([...candidates, ...skippedRows].map(({ rowNumber }) => rowNumber)).toEqual(
        expect.arrayContaining(sheet.rows.map(({ rowNumber }) => rowNumber)),
      );
    }),
    { numRuns: 1000 },
  );
});

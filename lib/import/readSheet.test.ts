import { buildNameCsv } from '@/tests/support/importFiles';

import { type GuestSheet, readPastedSheet, readSheet, setHasHeader } from './readSheet';

const EXPECTED_CELLS = [
  ['Ann', 'Lind'],
  ['Bo', 'Marsh'],
];

function getCells({ rows }: GuestSheet) {
  return rows.map(({ cells }) => cells);
}

describe('readSheet', () => {
  it.each([
    ['semicolons', 'First name;Last name\nAnn;Lind\nBo;Marsh'],
    ['tabs', 'First name\tLast name\nAnn\tLind\nBo\tMarsh'],
    ['mixed line endings', 'First name,Last name\rAnn,Lind\r\nBo,Marsh\n'],
    ['a sep= line', 'sep=;\r\nFirst name;Last name\r\nAnn;Lind\r\nBo;Marsh'],
    ['spaces after delimiters', 'First name, Last name\nAnn, "Lind"\nBo, Marsh'],
    ['a title with another delimiter', 'June 12, Orangery, 5 pm\nVorname;Name\nAnn;Lind\nBo;Marsh'],
    ['no header', 'Ann,Lind\nBo,Marsh'],
    ['a title and no header', 'Harbor evening,\n\nAnn,Lind\nBo,Marsh'],
    ['a code fence', '```csv\nAnn,Lind\nBo,Marsh\n```'],
  ])('reads the same rows with %s', (_description, text) => {
    expect(getCells(readSheet(text))).toEqual(EXPECTED_CELLS);
  });

  it('keeps unquoted commas inside a single column', () => {
    expect(getCells(readSheet('Name\nLind, Ann\nMarsh, Bo'))).toEqual([
      ['Lind, Ann'],
      ['Marsh, Bo'],
    ]);
  });

  it.each(['Nonna,', 'Christian,Ames', 'Ana,Mesa', 'Della,Street', 'James,Last'])(
    'keeps the first guest %j of a sheet without a header',
    (line) => {
      expect(readSheet(`${line}\nAnn,Lind\nBo,Marsh`).rows).toHaveLength(3);
    },
  );

  it('accepts 2,000 rows followed by blank ones', () => {
    expect(readSheet(buildNameCsv(2000) + '\n,'.repeat(500)).rows).toHaveLength(2000);
  });

  it('ignores the empty columns that Excel writes for a row formatted to its end', () => {
    const text = buildNameCsv(2).replace(/$/gm, ','.repeat(16_382));

    expect(readSheet(text).columns.length).toBe(2);
  });

  it('refuses 2,001 rows', () => {
    expect(() => readSheet(buildNameCsv(2001))).toThrow('more than 2,000 rows');
  });

  it('refuses a header without rows', () => {
    expect(() => readSheet('First name,Last name\n')).toThrow('code empty');
  });

  it('names the row of an unclosed quote', () => {
    expect(() => readSheet('Name,Notes\nAnn Lind,"aisle\nBo Marsh,')).toThrow('Row 2');
  });
});

describe('readPastedSheet', () => {
  it.each(['- Ann Lind\n- Bo Marsh', '1. Ann Lind\n2) Bo Marsh', 'Ann Lind, Bo Marsh'])(
    'reads %j as two names',
    (text) => {
      expect(getCells(readPastedSheet(text))).toEqual([['Ann Lind'], ['Bo Marsh']]);
    },
  );
});

describe('setHasHeader', () => {
  it('removes an unrecognized header from the rows', () => {
    const sheet = readSheet('Etunimi,Sukunimi\nAnn,Lind\nBo,Marsh');

    expect(getCells(setHasHeader(sheet, true))).toEqual(EXPECTED_CELLS);
  });
});

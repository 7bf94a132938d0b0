import { decodeFile, listEncodingOptions } from './decodeFile';
import { MAX_FILE_BYTES } from './importError';

function toBytes(binaryText: string) {
  return Uint8Array.from(Buffer.from(binaryText, 'latin1'));
}

it.each([
  ['an .xls workbook', '\xd0\xcf\x11\xe0\xa1\xb1', 'Excel or Numbers'],
  ['a PDF', '%PDF-1.7', 'not-csv'],
  ['an image', '\x89PNG\r\n\x1a\n\0\0', 'not-csv'],
  ['more than 2 MB', 'a'.repeat(MAX_FILE_BYTES + 1), 'too-large'],
  ['Windows-1252 without a chosen encoding', 'Ren\xe9e', 'unknown-encoding'],
])('refuses %s', (_description, content, expectedMessage) => {
  expect(() => decodeFile(toBytes(content))).toThrow(expectedMessage);
});

it.each([
  ['Western', 'Ren\xe9e', 'Renée'],
  ['Central European', '\xa3ucja', 'Łucja'],
  ['Cyrillic', '\xc0\xed\xed\xe0', 'Анна'],
  ['Mac', 'Ren\x8ee', 'Renée'],
])('offers %s with a sample name', (label, name, sample) => {
  expect(listEncodingOptions(toBytes(`Name\nAnn\n${name}`))).toContainEqual(
    expect.objectContaining({ label, sample }),
  );
});

it('offers no encoding for a damaged file with a byte order mark', () => {
  expect(listEncodingOptions(toBytes('\xef\xbb\xbfRen\xe9e'))).toEqual([]);
});

it('starts each sample with a name that distinguishes the encodings', () => {
  const options = listEncodingOptions(toBytes('Name\nJ\xf3zef\nG\xf3ra\nKr\xf3l\n\xa3ucja'));

  expect(new Set(options.map(({ sample }) => sample)).size).toBe(4);
});

import { isNameOrderUncertain } from './nameOrder';
import { readSheet } from './readSheet';
import { suggestMapping } from './suggestMapping';

function isUncertain(text: string) {
  const sheet = readSheet(text);
  return isNameOrderUncertain(sheet, suggestMapping(sheet));
}

it('is uncertain without a header or common first names', () => {
  expect(isUncertain('Okafor,Tobi\nKeoghane,Oriel')).toBe(true);
});

it.each([
  ['a header', 'Last name,First name\nOkafor,Tobi\nKeoghane,Oriel'],
  ['common first names in the first column', 'Ann,Lind\nPeter,Marsh'],
  ['common first names in the second column', 'Lind,Ann\nMarsh,Peter'],
  ['one column of full names', 'Tobi Okafor\nOriel Keoghane'],
])('is certain with %s', (_description, text) => {
  expect(isUncertain(text)).toBe(false);
});

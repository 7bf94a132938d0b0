import { collapseWhitespace, formatCount, formatList, truncateText } from './formatText';

it.each([
  [0, '0 guests'],
  [1, '1 guest'],
  [2000, '2,000 guests'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'guest')).toBe(expected);
});

it.each([
  [[], ''],
  [['Ann'], 'Ann'],
  [['Ann', 'Bo'], 'Ann and Bo'],
  [['Ann', 'Bo', 'Celia'], 'Ann, Bo and Celia'],
  [['Ann', 'Bo', 'Celia', 'Dev', 'Elio'], 'Ann, Bo, Celia and 2 more'],
])('formatList formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it('collapseWhitespace trims and replaces runs of whitespace', () => {
  expect(collapseWhitespace(' Ann\u00a0 \tLind\n')).toBe('Ann Lind');
});

describe('truncateText', () => {
  it('keeps text of exactly maxLength', () => {
    expect(truncateText('Celia', 5)).toBe('Celia');
  });

  it('counts the ellipsis in maxLength', () => {
    expect(truncateText('Cecilia', 5)).toBe('Ceci…');
  });

  it('does not split a surrogate pair', () => {
    expect(truncateText('Ann🎉🎉', 5)).toBe('Ann…');
  });
});

import { buildEqualityKey, buildSortKey, foldText, sortByKey } from './compareText';

describe('foldText', () => {
  it.each([
    ['ZOË', 'zoe'],
    ['Jose\u0301', 'jose'],
    ['Łukasz Strauß', 'lukasz strauss'],
    ['O’Neil', "o'neil"],
    ['Мария', 'мария'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe('buildEqualityKey', () => {
  it('ignores case, extra spaces and normalization form', () => {
    expect(buildEqualityKey('  JOSE\u0301   Ruiz ')).toBe(buildEqualityKey('josé ruiz'));
  });

  it('distinguishes accents', () => {
    expect(buildEqualityKey('José')).not.toBe(buildEqualityKey('Jose'));
  });
});

describe('sortByKey', () => {
  it('orders numbers by value with buildSortKey', () => {
    expect(sortByKey(['B 10', '10', 'b 2', '2'], buildSortKey)).toEqual(['2', '10', 'b 2', 'B 10']);
  });

  it('keeps the order of items with equal keys', () => {
    expect(sortByKey(['é', 'E', 'a', 'e'], buildSortKey)).toEqual(['a', 'é', 'E', 'e']);
  });
});

import { wrapText } from './wrapText';

describe('wrapText', () => {
  it('breaks at spaces and after hyphens', () => {
    expect(wrapText('Anna Lind-Weber', 4)).toEqual(['Anna', 'Lind-', 'Weber']);
  });

  it('keeps a word whole up to maxWordWidth', () => {
    expect(wrapText('Emi Nakamura', 3, 9)).toEqual(['Emi', 'Nakamura']);
  });

  it('keeps combining marks and joined emoji whole when it breaks a word', () => {
    expect(wrapText('e\u0301👩‍👧e\u0301', 0.7)).toEqual(['e\u0301', '👩‍👧', 'e\u0301']);
  });

  it('returns no lines for empty text', () => {
    expect(wrapText('', 4)).toEqual([]);
  });
});

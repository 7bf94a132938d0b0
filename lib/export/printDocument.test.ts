import { getDefaultPaperSize } from './printDocument';

describe('getDefaultPaperSize', () => {
  it.each([
    ['US', 'letter'],
    ['MX', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('maps regionCode %j to %s', (regionCode, expectedSize) => {
    expect(getDefaultPaperSize(regionCode)).toBe(expectedSize);
  });
});

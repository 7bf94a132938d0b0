import { buildFileBaseName } from './fileName';

describe('buildFileBaseName', () => {
  it.each([
    ['Maya & Jonas', 'Maya & Jonas - Place cards'],
    ['../Gala: 12/6 #1?', 'Gala 12 6 1 - Place cards'],
    ['王家の結婚式', '王家の結婚式 - Place cards'],
    ['🎉', 'Place cards'],
  ])('converts %j to %j', (eventName, expectedName) => {
    expect(buildFileBaseName(eventName, 'Place cards')).toBe(expectedName);
  });

  it('keeps a multibyte name within the 255-byte file name limit', () => {
    const baseName = buildFileBaseName('𠮷'.repeat(80), 'Catering summary (update)');

    expect(Buffer.byteLength(`${baseName}.pdf`)).toBeLessThanOrEqual(255);
  });
});

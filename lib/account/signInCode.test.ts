import { extractSignInCode } from './signInCode';

describe('extractSignInCode', () => {
  it.each([
    ['a partial code', '042', '042'],
    ['a code with a separator', '042 917', '042917'],
    ['a code after another number', 'It works for 10 minutes: 042917.', '042917'],
    ['too many digits', '04291788', '042917'],
    ['text without digits', 'hello', ''],
  ])('handles %s', (_description, text, expectedCode) => {
    expect(extractSignInCode(text)).toBe(expectedCode);
  });
});

import { getGivenName, getNameInitials } from './accountNames';

it('returns the first word as the given name', () => {
  expect(getGivenName(' Maya van Lind')).toBe('Maya');
});

it.each([
  ['Maya van Lind', 'ML'],
  ['élodie', 'É'],
  ['王小明', '王'],
])('abbreviates %s as %s', (displayName, expectedInitials) => {
  expect(getNameInitials(displayName)).toBe(expectedInitials);
});

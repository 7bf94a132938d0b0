import { formatInviteExpiry } from './inviteExpiry';

it.each([
  ['2027-06-01T12:00', 'Expired'],
  ['2027-06-01T23:59', 'Expires today'],
  ['2027-06-02T00:01', 'Expires tomorrow'],
  ['2027-06-15T12:00', 'Expires in 14 days'],
])('formats an expiry at %s as "%s" at noon on June 1', (localTime, expectedText) => {
  const invite = { expiresAt: new Date(localTime).getTime() };

  expect(formatInviteExpiry(invite, new Date('2027-06-01T12:00'))).toBe(expectedText);
});

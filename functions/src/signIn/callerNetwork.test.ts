import { getCallerNetwork } from './callerNetwork';

it('ignores the X-Forwarded-For entries that the client supplied', () => {
  expect(getCallerNetwork('192.0.2.1, 192.0.2.2,203.0.113.7', '10.0.0.1')).toBe('203.0.113.7');
});

it('uses socketAddress when no proxy set the header', () => {
  expect(getCallerNetwork(undefined, '127.0.0.1')).toBe('127.0.0.1');
});

it.each([
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
  ['2001:db8:1:2::1', '2001:db8:1:2::/64'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0::/64'],
  ['::1', '0:0:0:0::/64'],
])('reduces the IPv6 address %s to the prefix %s', (address, expectedPrefix) => {
  expect(getCallerNetwork(address)).toBe(expectedPrefix);
});

it('keeps an IPv4-mapped address whole', () => {
  expect(getCallerNetwork('::ffff:203.0.113.7')).toBe('::ffff:203.0.113.7');
});

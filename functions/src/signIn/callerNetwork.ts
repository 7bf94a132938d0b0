import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => (part ? part.split(':') : []));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT);
  return `${groups.join(':')}::/64`;
}

/**
 * Returns the caller's IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber
 * controls a whole prefix. Google's front end appends the peer's address to `forwardedFor`; the
 * entries before it come from the client.
 */
export function getCallerNetwork(forwardedFor: string | undefined, socketAddress = ''): string {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? socketAddress;
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}

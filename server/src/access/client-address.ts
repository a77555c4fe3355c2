import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

/** Counts back through our own proxies only, since a client can write the rest of the header itself. */
export function readClientAddress({ headers, socket }: IncomingMessage, proxyHops: number): string {
  const forwarded =
    proxyHops > 0 ? headers['x-forwarded-for']?.toString().split(',').at(-proxyHops) : undefined;
  return normalizeClientAddress(forwarded?.trim() ?? socket.remoteAddress ?? '');
}

/** Reduces an IPv6 `address` to its /64 prefix, because one client can use every address under that prefix. */
export function normalizeClientAddress(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) return address;

  const parsedAddress = ipaddr.IPv6.parse(address);
  if (parsedAddress.isIPv4MappedAddress()) return parsedAddress.toIPv4Address().toString();
  if (parsedAddress.range() === 'loopback') return address;
  return new ipaddr.IPv6(parsedAddress.parts.fill(0, IPV6_PREFIX_GROUP_COUNT)).toString();
}

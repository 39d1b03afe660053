// What kind of network address a caller has.
import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];

function parse(address: string) {
  // URLs put IPv6 in brackets, and some proxies add the caller's port.
  const bare = address.replace(/^\[(.*)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');
  return ipaddr.isValid(bare) ? ipaddr.process(bare) : undefined;
}

export const isLoopback = (address: string) => parse(address)?.range() === 'loopback';

export const isPrivate = (address: string) =>
  PRIVATE_RANGES.includes(parse(address)?.range() ?? '');

/** What per-address limits count by. One IPv6 subscriber has a whole /64 to choose from. */
export function subscriberOf(address: string): string {
  const parsed = parse(address);
  if (parsed instanceof ipaddr.IPv6) return parsed.parts.slice(0, 4).join(':');
  return parsed?.toString() ?? 'unknown';
}

import { isIPv6 } from 'node:net';

const LOOPBACK = /^(?:127\.|::1$)/;

/** The operator's own computer under --local, which has no limit of its own. */
export const THIS_COMPUTER = 'local';

/** Who is calling, as far as an address can say. One IPv6 customer may hold a whole /48. */
export function networkOf(ip, isLocal) {
  const address = ip.replace(/^::ffff:(?=\d+\.)/i, '');
  if (isLocal && LOOPBACK.test(address)) return THIS_COMPUTER;
  if (!isIPv6(address)) return address;
  const [head, tail] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = tail ? Array(8 - head.length - tail.length).fill('0') : [];
  const groups = [...head, ...zeros, ...(tail ?? [])].slice(0, 3);
  return `${groups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/48`;
}

import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/**
 * @param {string} ip
 * @returns {string} An IPv4 address, or the /64 prefix of an IPv6 one, because an IPv6 subscriber
 *   can use any address with that prefix.
 */
export function getSubscriberAddress(ip) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head, tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, PREFIX_GROUP_COUNT).join(':');
}

import ipaddr from 'ipaddr.js';

/** Some proxies add the visitor's port, which differs with each connection. */
const WITH_PORT = /^\[?([\d.]+|(?<=\[)[^\]]+)\]?:\d+$/;

/** One IPv4 address, or the /64 that one IPv6 subscriber has to choose from. */
export function networkOf(ip = ''): string {
  if (!ip.includes(':')) return ip;
  const address = ip.replace(WITH_PORT, '$1');
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

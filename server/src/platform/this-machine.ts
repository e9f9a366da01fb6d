import { isIPv6 } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';

const interfaces = () => Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);

/** Takes a host as a URL writes it, with an IPv6 address in brackets. */
export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(host);

export const isEveryAddress = (host: string) => /^(0\.0\.0\.0|::|\[::\])$/.test(host);

/** Read afresh each time, since a laptop changes networks. */
export function isThisMachine(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const host = new URL(url).hostname;
  if (isLoopback(host) || isEveryAddress(host)) return true;
  const name = hostname().toLowerCase();
  const addresses = interfaces().map(({ address, family }) => (family === 'IPv6' ? `[${address}]` : address));
  return [name, `${name}.local`, ...addresses].includes(host);
}

export function lanAddresses(): string[] {
  return interfaces().flatMap(({ address, family, internal }) =>
    family === 'IPv4' && !internal ? [address] : [],
  );
}

/** The address to open on this machine for a server that listens on `host`. */
export function urlOf(host: string, port: number): string {
  const reachable = isEveryAddress(host) ? '127.0.0.1' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}

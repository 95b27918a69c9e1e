import ipaddr from 'ipaddr.js';

// VPNs such as Tailscale use the carrier-grade NAT range, 100.64.0.0/10.
const LOCAL_IP_RANGES = ['loopback', 'private', 'carrierGradeNat', 'uniqueLocal'];
const LOCAL_NAME_PATTERN = /^[^.]+$|\.(local|localhost|localdomain|lan|internal|home\.arpa)\.?$/;

/** Returns the ipaddr.js name of the range of an IP address, or undefined for a DNS name. */
export function getIpRange(hostname: string): string | undefined {
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address) ? ipaddr.process(address).range() : undefined;
}

/** Whether traffic to `hostname` stays on the device, its private network or its VPN. */
export function isLocalHostname(hostname: string): boolean {
  const ipRange = getIpRange(hostname);
  return ipRange ? LOCAL_IP_RANGES.includes(ipRange) : LOCAL_NAME_PATTERN.test(hostname);
}

export function isLoopbackHostname(hostname: string): boolean {
  return hostname === 'localhost' || getIpRange(hostname) === 'loopback';
}

/** Returns the host name, with the port unless it is the scheme's default. */
export function getHost(url: string): string {
  return new URL(url).host;
}

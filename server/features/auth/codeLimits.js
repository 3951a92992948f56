import ipaddr from 'ipaddr.js';
import { HOUR } from '../../platform/rateLimits.js';

const IPV6_SITE_BYTES = 7;

export const TO_DESTINATION_FROM_NETWORK = { code: 'too_many_codes', points: 5, seconds: HOUR };
export const TO_DESTINATION = { code: 'too_many_codes_in_all', points: 30, seconds: HOUR };
// These two leave room for a thousand people on one Wi-Fi, with resends and slips of the finger.
export const FROM_NETWORK = { code: 'too_many_codes_from_network', points: 3000, seconds: HOUR };
export const WRONG_FROM_NETWORK = { code: 'too_many_wrong_codes', points: 2000, seconds: HOUR };

/** One IPv6 customer holds a whole /56, so its addresses count as one. */
export function networkOf({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_SITE_BYTES).join('.');
}

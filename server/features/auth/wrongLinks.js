import { HOUR } from '../../platform/rateLimits.js';
import { networkOf } from './codeLimits.js';

const WRONG_LINKS = { code: 'too_many_wrong_links', points: 2000, seconds: HOUR };

/**
 * Gives what `lookUp` finds for a link's token. Only wrong links are counted and refused, so one person's guesses
 * never shut out a school that shares their Wi-Fi. It is the tokens' length that makes guessing hopeless.
 */
export async function countIfWrong({ db, rateLimits, req }, lookUp) {
  const link = await lookUp;
  if (!link) await rateLimits.spend(db, WRONG_LINKS, networkOf(req));
  return link;
}

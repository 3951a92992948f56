import { laneFor } from './jobs.js';
import { DAY } from './rateLimits.js';
import { Refusal } from './refusal.js';
import { Undeliverable } from './undeliverable.js';

const HOST = 'host';

const daily = (code, points) => ({ code, points, seconds: DAY });

/** The caps that a message may draw on, in order. */
function capsFor(config, { communityId, lane }) {
  if (!communityId) return [daily('sms_codes', config.SMS_CODES_PER_DAY)];
  const isUrgent = ['email', 'sms'].some((channel) => lane === laneFor({ urgent: true, channel }));
  return [
    daily('sms_community', config.SMS_PER_COMMUNITY_PER_DAY),
    ...(isUrgent ? [daily('sms_reserve', config.SMS_URGENT_RESERVE)] : []),
  ];
}

/** Counts one SMS against its daily cap. Gives the function that takes it back. */
export async function countSms({ config, db, rateLimits }, message) {
  const owner = message.communityId ?? HOST;
  for (const cap of capsFor(config, message)) {
    try {
      await db.transaction((tx) => rateLimits.spend(tx, cap, owner));
      return () => rateLimits.refund(db, cap, owner);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  throw new Undeliverable('sms_cap');
}

/** Refuses with 429 once the day's SMS for sign-in codes are used up. It counts nothing itself. */
export async function requireSmsLeftForCodes({ config, rateLimits }, tx) {
  const [cap] = capsFor(config, {});
  await rateLimits.spend(tx, cap, HOST);
  await rateLimits.refund(tx, cap, HOST);
}

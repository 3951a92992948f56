import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { DAY } from '../rateLimits.js';
import { Refusal } from '../refusal.js';
import { Undeliverable } from './failures.js';

const HOST = 'host';

const daily = (code, points) => ({ code, points, seconds: DAY });

/** The caps that a message may draw on, in order. */
function capsFor(config, urgency) {
  if (urgency === 'codes') return [daily('sms_codes', config.SMS_CODES_PER_DAY)];
  return [
    daily('sms_community', config.SMS_PER_COMMUNITY_PER_DAY),
    ...(urgency === 'urgent' ? [daily('sms_reserve', config.SMS_URGENT_RESERVE)] : []),
  ];
}

/** Counts one SMS against its daily cap. Gives the function that takes it back. */
async function countSms({ config, db, rateLimits }, owner, urgency) {
  for (const cap of capsFor(config, urgency)) {
    try {
      await db.transaction((tx) => rateLimits.spend(tx, cap, owner));
      return () => rateLimits.refund(db, cap, owner);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  throw new Undeliverable('sms_cap');
}

/** Keeps a transport for SMS to the host's countries and daily caps. */
export const withinSmsCaps = (services, transport) => ({
  ...transport,
  async send(message, attempt) {
    if (!services.config.SMS_COUNTRIES.includes(parsePhoneNumberFromString(message.to)?.country))
      throw new Undeliverable('sms_country');
    const uncount = await countSms(services, message.communityId ?? HOST, attempt.urgency);
    try {
      await transport.send(message, attempt);
    } catch (error) {
      // Otherwise the retries during an outage would use up the day's cap.
      await uncount();
      throw error;
    }
  },
});

/** Refuses with 429 once the day's SMS for sign-in codes are used up. It counts nothing itself. */
export async function requireSmsLeftForCodes({ config, rateLimits }, tx) {
  const [cap] = capsFor(config, 'codes');
  await rateLimits.spend(tx, cap, HOST);
  await rateLimits.refund(tx, cap, HOST);
}

import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { plainDigits } from '../../domain/text.js';
import { Refusal } from './refusal.js';

const LONGEST_ADDRESS = 254;
const TAKES_SMS = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?e\+?\d+$/;
const NUMBER_LIKE = /^[-+().\d]+$/;

/** For a destination in its stored form. */
export const channelOf = (destination) => (destination.includes('@') ? 'email' : 'sms');

function readAddress(address, typed) {
  // Closing the gap in "Maria maria@example.com" would make a stranger's address.
  const isTwoWords = /\w\s+\w/.test(typed.normalize('NFKC'));
  // The HTML rule admits old carrier addresses such as taro..x.@example.jp.
  const isAddress = z.regexes.html5Email.test(address) && /@.+\.[a-z][^.]+$/.test(address);
  return isAddress && !isTwoWords
    ? { channel: 'email', destination: address }
    : { problem: 'not_an_address' };
}

function readNumber(digits, { config: { SMS_COUNTRIES }, messenger }) {
  if (!messenger.offersPhone) return { problem: 'phones_not_offered' };
  const number = parsePhoneNumberFromString(digits, SMS_COUNTRIES[0]);
  if (!number?.isValid()) return { problem: 'not_a_number' };
  if (!SMS_COUNTRIES.includes(number.country)) return { problem: 'country_not_served' };
  if (!TAKES_SMS.includes(number.getType())) return { problem: 'landline' };
  return { channel: 'sms', destination: number.number };
}

/**
 * Reads an e-mail address or a mobile number as people type it. Gives `{channel, destination}` in the one
 * form that is stored and compared, or `{problem}`, worded by `errors.PROBLEM`.
 */
export function readDestination(text, services) {
  // Phones wrap a number copied from the address book in invisible direction marks.
  const typed = text.replace(/\p{Cf}/gu, '');
  const plain = plainDigits(typed).replaceAll('。', '.');
  if (plain === '') return { problem: 'no_destination' };
  if (plain.length > LONGEST_ADDRESS) return { problem: 'not_an_address' };
  if (SCIENTIFIC_NOTATION.test(plain)) return { problem: 'rounded_number' };
  return NUMBER_LIKE.test(plain) ? readNumber(plain, services) : readAddress(plain, typed);
}

export function requireDestination(text, services) {
  const read = readDestination(text, services);
  if (read.problem) throw new Refusal(400, read.problem);
  return read;
}

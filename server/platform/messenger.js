import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createMail } from './mail.js';
import { createSms } from './sms.js';
import { countSms } from './smsCaps.js';
import { Undeliverable } from './undeliverable.js';

// Both are well inside the minute after which another process would send the message again.
const PATIENCE_MS = { mail: 40_000, sms: 15_000 };

const terminal = {
  send: async ({ to, subject, text }) => console.log(`\n── To ${to} ──\n${subject ?? ''}\n${text}\n`),
};

/** Sends `{to, subject, text, lane, communityId}` to an e-mail address or a phone number. */
export function createMessenger(services, patienceMs = PATIENCE_MS) {
  const { config } = services;
  const mail = config.SMTP_URL && createMail(config);
  const sms = config.SMS_WEBHOOK_URL && createSms(config);
  const offersPhone = Boolean(sms) || !mail;
  const underWay = new Set();

  async function handOver(gateway, message, timeoutMs) {
    const attempt = new AbortController();
    const timer = setTimeout(() => attempt.abort(), timeoutMs);
    underWay.add(attempt);
    try {
      await (gateway ?? terminal).send(message, attempt.signal);
    } finally {
      clearTimeout(timer);
      underWay.delete(attempt);
    }
  }

  async function sendSms(message) {
    if (!offersPhone) throw new Undeliverable('sms_not_offered');
    if (!config.SMS_COUNTRIES.includes(parsePhoneNumberFromString(message.to)?.country))
      throw new Undeliverable('sms_country');
    const uncount = await countSms(services, message);
    try {
      await handOver(sms, message, patienceMs.sms);
    } catch (error) {
      // Otherwise the retries during an outage would use up the day's cap.
      await uncount();
      throw error;
    }
  }

  return {
    printsMail: !mail,
    offersPhone,
    /** Throws `Undeliverable` when retrying is useless, and anything else when it may help. */
    send: (message) =>
      message.to.includes('@') ? handOver(mail, message, patienceMs.mail) : sendSms(message),
    close() {
      underWay.forEach((attempt) => attempt.abort());
      mail?.close();
    },
  };
}

/** For a job: gives null once handed over, or the reason for giving up. It throws to have the job retried. */
export async function tryToSend(messenger, message, { lane, isLastTry }) {
  try {
    await messenger.send({ ...message, lane });
    return null;
  } catch (error) {
    if (error instanceof Undeliverable) return error.reason;
    if (isLastTry) return 'gateway_down';
    throw error;
  }
}

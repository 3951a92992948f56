import nodemailer from 'nodemailer';
import { Undeliverable } from './undeliverable.js';

// A host overrides these in SMTP_URL's query. A server that is slow to accept a message gets longer,
// since cutting it off there may send the message twice.
const POOL = { pool: true, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

// Sign-in required, relaying denied, or the day's quota used: the host can mend these while we retry.
const HOST_FAULT = /^53[045]|\b5\.4\.5\b|\brelay(ing)? (access )?(denied|not)|unable to relay/i;

function lastingReason({ command, response, responseCode }) {
  if (!(responseCode >= 500) || HOST_FAULT.test(response)) return null;
  return { 'RCPT TO': 'address_refused', DATA: 'message_refused' }[command];
}

export function createMail({ SMTP_URL, MAIL_FROM = 'no-reply@localhost' }) {
  const url = new URL(SMTP_URL);
  url.search = new URLSearchParams({ ...POOL, ...Object.fromEntries(url.searchParams) });
  // One pool for each job lane, so that bulk mail cannot take the connections that codes need.
  const pools = new Map();

  return {
    async send({ to, subject, text, lane }, signal) {
      if (!pools.has(lane)) pools.set(lane, nodemailer.createTransport(url.href));
      try {
        await pools.get(lane).sendMail({
          from: MAIL_FROM,
          // Given as an object, an address is never read as a list.
          to: { address: to },
          subject,
          text,
          // Keeps out-of-office replies away.
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal,
        });
      } catch (error) {
        const reason = lastingReason(error);
        throw reason ? new Undeliverable(reason) : error;
      }
    },
    close: () => pools.forEach((pool) => pool.close()),
  };
}

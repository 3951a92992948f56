import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser/index.js';
import { isOnAnotherMachine } from '../config.js';
import { readMailError } from './mailReplies.js';

const CONNECTIONS_A_LANE = 5;
const MAIL_LANES = 3;

// A host overrides these in SMTP_URL's query. A server that is slow to accept a message gets longer,
// since cutting it off there may send the message twice.
const DEFAULTS = {
  maxConnections: CONNECTIONS_A_LANE * MAIL_LANES,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
  idleTimeout: 15_000,
};

/** SMTP_URL with the options that we connect with. */
export function mailServerUrl(SMTP_URL) {
  const url = new URL(SMTP_URL);
  const hasPassword = url.password || url.searchParams.has('auth.pass');
  url.search = new URLSearchParams({
    ...DEFAULTS,
    ...Object.fromEntries(url.searchParams),
    // The queue does the retrying, and paces it.
    ...{ pool: true, maxRequeues: 0 },
    ...(hasPassword && isOnAnotherMachine(SMTP_URL) && { requireTLS: true }),
  });
  return url.href;
}

export const senderOf = ({ MAIL_FROM }) => MAIL_FROM ?? 'no-reply@localhost';

// Mail programs decode whatever looks like `=?charset?…?=`. An unseen joiner keeps that as it was typed.
const asHeaderText = (text) => text.replace(/[\r\n]+/g, ' ').replaceAll('=?', '=\u2060?');

export function createMail(config) {
  const pool = nodemailer.createTransport(mailServerUrl(config.SMTP_URL));
  const [sender] = addressparser(senderOf(config));
  const chosen = Number(new URL(config.SMTP_URL).searchParams.get('maxConnections'));

  return {
    connections: chosen || DEFAULTS.maxConnections,
    connectionsALane: chosen || CONNECTIONS_A_LANE,
    patienceMs: 40_000,
    async send({ to, fromName, subject, text, headers }, { signal }) {
      try {
        await pool.sendMail({
          from: fromName ? { name: asHeaderText(fromName), address: sender.address } : sender,
          // Given as an object, an address is never read as a list.
          to: { address: to },
          subject: subject && asHeaderText(subject),
          text,
          // Keeps out-of-office replies away.
          headers: { 'Auto-Submitted': 'auto-generated', ...headers },
          signal,
        });
      } catch (error) {
        throw readMailError(error, to);
      }
    },
    close: () => pool.close(),
  };
}

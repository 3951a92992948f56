import { MESSAGE_LANES } from '../lanes.js';
import { Undeliverable } from './failures.js';
import { createGateway } from './gateway.js';
import { createMail } from './mail.js';
import { createSms } from './sms.js';
import { withinSmsCaps } from './smsCaps.js';
import { createWorker } from './worker.js';

/** A transport that needs no other machine. */
export const localTransport = (send) => ({ connections: 30, connectionsALane: 10, patienceMs: 1000, send });

const terminal = localTransport(async ({ to, subject, text }) =>
  console.log(`\n── To ${to} ──\n${subject ?? ''}\n${text}\n`),
);
const noSms = localTransport(() => Promise.reject(new Undeliverable('sms_not_offered')));

/**
 * Sends what is queued. `kinds` maps each kind of message to:
 * - `compose(services, payloads)`, which gives a message `{to, fromName, subject, text, headers}` for each, just
 *   before it is sent, and mints any token in it. One without `to` is dropped.
 * - `settle(services, tx, results)`, optional, which stores what became of each `{payload, message, outcome,
 *   failure}`. The outcome is `sent`, `failed` or `dropped`.
 * - `dropsSettled`, true if `compose` drops a payload that has been settled. `settle` then runs outside any
 *   transaction, which is faster.
 * - `stillOwed(db, payloads)`, optional, which leaves out those that `compose` would drop.
 */
export function createMessenger(services, kinds) {
  const { config } = services;
  const printsMail = !config.SMTP_URL;
  const printsSms = printsMail && !config.SMS_WEBHOOK_URL;
  const offersPhone = printsSms || Boolean(config.SMS_WEBHOOK_URL);
  const gateways = new Map();

  const hostTransports = () => ({
    email: printsMail ? terminal : createMail(config),
    sms: offersPhone ? withinSmsCaps(services, printsSms ? terminal : createSms(config)) : noSms,
  });

  return {
    kinds,
    printsMail,
    printsSms,
    offersPhone,
    /** Gives `[lane, worker]` for each lane of messages. */
    createWorkers(transports = hostTransports()) {
      for (const [channel, transport] of Object.entries(transports))
        gateways.set(channel, createGateway(services, channel, transport));
      return MESSAGE_LANES.map((lane) => [
        lane.name,
        createWorker(services, lane, gateways.get(lane.channel), kinds),
      ]);
    },
    close: () => gateways.forEach((gateway) => gateway.close()),
  };
}

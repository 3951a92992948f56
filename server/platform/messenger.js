import { createMail } from './mail.js';
import { createSms } from './sms.js';

/** A message that no retry will deliver. `reason` is worded by `undeliverable.REASON` in the catalogue. */
export class Undeliverable extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

const terminal = {
  send: async ({ to, subject, text }) => console.log(`\n── To ${to} ──\n${subject ?? ''}\n${text}\n`),
};

/** Sends one message to an e-mail address or a phone number. */
export function createMessenger({ config }) {
  const mail = config.SMTP_URL && createMail(config);
  const sms = config.SMS_WEBHOOK_URL && createSms(config);
  return {
    printsMail: !mail,
    offersPhone: Boolean(sms) || !mail,
    send: (message) => ((message.to.includes('@') ? mail : sms) || terminal).send(message),
    close: () => mail?.close(),
  };
}

import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import parseAddresses from 'nodemailer/lib/addressparser';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { GatewayFault } from './failures.js';
import { mailServerUrl, senderOf } from './mail.js';
import { readMailError } from './mailReplies.js';
import { translator } from '../translate.js';

// A server may take mail for its own domain and still refuse to pass on any other.
const OUTSIDER = 'postmaster@example.com';

/** Goes as far as a message's first line, and hangs up there, so nothing is delivered. */
function offerEnvelope(options, envelope) {
  const connection = new SMTPConnection(options);
  return new Promise((resolve, reject) => {
    connection.on('error', reject).on('end', () => reject(new Error('The mail server hung up.')));
    async function offer() {
      await promisify(connection.connect).call(connection);
      if (options.auth && connection.allowsAuth)
        await promisify(connection.login).call(connection, options.auth);
      await promisify(connection.send).call(connection, envelope, new Readable({ read: () => resolve() }));
    }
    offer().catch(reject);
  }).finally(() => connection.close());
}

export async function checkMail(config) {
  if (!config.SMTP_URL) return "SMTP_URL is unset, so mail is printed in the server's terminal";
  const options = parseConnectionUrl(mailServerUrl(config.SMTP_URL));
  const [{ address: from }] = parseAddresses(senderOf(config));
  const refusals = [];
  for (const to of [OUTSIDER, from]) {
    try {
      await offerEnvelope(options, { from, to });
      return `${new URL(config.SMTP_URL).host} accepts mail from ${from} to ${to} (none was sent)`;
    } catch (error) {
      const failure = readMailError(error, to);
      if (failure instanceof GatewayFault)
        throw new Error(`${translator('en')(`sending.faults.${failure.reason}`)} (${error.message})`);
      refusals.push(`${to}: ${error.response ?? error.message}`);
    }
  }
  throw new Error(`The mail server took neither recipient that was tried (${refusals.join('; ')})`);
}

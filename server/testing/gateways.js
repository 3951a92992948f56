import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './wait.js';

/**
 * A local mail server and SMS gateway that keep what they are sent. Set `intercept` to an async function
 * of the message: it may hang, or return the SMTP or HTTP status to refuse with. Set `reply` to a
 * function of an SMTP step (`connect`, `login`, `sender`, `recipient`) and its address, to refuse with a whole reply.
 */
export async function startGateways() {
  const messages = [];
  const taken = new Set();

  async function receive(message) {
    const refusal = await gateways.intercept?.(message);
    if (!refusal) messages.push(message);
    return refusal;
  }

  async function receiveMail(stream, { envelope }) {
    const { subject, text, headers } = await simpleParser(stream);
    const to = envelope.rcptTo.map(({ address }) => address).join();
    const responseCode = await receive({ to, subject, text, headers });
    if (responseCode) throw Object.assign(new Error('Refused'), { responseCode });
  }

  function check(step, address) {
    const [, code, words] = gateways.reply?.(step, address)?.match(/(\d+) (.*)/) ?? [];
    return code && Object.assign(new Error(words), { responseCode: Number(code) });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    onConnect: (_session, done) => done(check('connect')),
    onAuth: ({ username }, _session, done) => done(check('login'), { user: username }),
    onMailFrom: ({ address }, _session, done) => done(check('sender', address)),
    onRcptTo: ({ address }, _session, done) => done(check('recipient', address)),
    disableReverseLookup: true,
    lenientAddressParsing: true,
    closeTimeout: 1,
    onData: callbackify(receiveMail),
  });
  // Tests kill senders in mid-message.
  smtp.on('error', () => {});
  const webhook = createServer(async (req, res) =>
    res.writeHead((await receive(await json(req))) || 204).end(),
  );
  await Promise.all([smtp, webhook].map((server) => once(server.listen(0, '127.0.0.1'), 'listening')));

  const gateways = {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'renraku@example.jp',
      SMS_WEBHOOK_URL: `http://127.0.0.1:${webhook.address().port}`,
    },
    messages,
    intercept: null,
    reply: null,
    countConnections: () => smtp.connections.size,
    /** Waits for the oldest message to this address that no earlier call has taken. */
    async next(to, timeoutMs) {
      const message = await eventually(
        () => messages.find((each) => each.to === to && !taken.has(each)),
        timeoutMs,
      );
      taken.add(message);
      return message;
    },
    async close() {
      webhook.close().closeAllConnections();
      await new Promise((resolve) => smtp.close(resolve));
    },
  };
  return gateways;
}

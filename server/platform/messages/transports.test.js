import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, afterEach, test } from 'node:test';
import { checkMail } from './mailCheck.js';
import { startGateways } from '../../testing/gateways.js';
import { readConfig } from '../config.js';
import { GatewayFault, PutOff } from './failures.js';
import { createMail } from './mail.js';
import { createSms } from './sms.js';

const gateways = await startGateways();
const mail = createMail(gateways.env);
after(() => Promise.all([mail.close(), gateways.close()]));
afterEach(() => (gateways.intercept = gateways.reply = null));

const ADDRESS = 'hanako@example.jp';
const NUMBER = '+819012345678';

const outcomeOf = (transport, message, signal = new AbortController().signal) =>
  transport.send({ subject: '件名', text: '本文', ...message }, { signal }).then(
    () => 'sent',
    (error) =>
      error instanceof PutOff ? 'put off' : `${error instanceof GatewayFault ? 'host: ' : ''}${error.reason}`,
  );

const refuseAt = (step, reply) => (gateways.reply = (each) => (each === step ? reply : undefined));

test("only a reply about the recipient is final; the rest are the host's to mend", async () => {
  for (const [step, reply, expected, to = ADDRESS] of [
    ['connect', '421 4.3.2 Shutting down', 'host: refusing'],
    ['recipient', '550 5.1.1 User unknown in relay recipient table', 'address_refused'],
    ['recipient', '550 Unknown user hanako@example.jp', 'address_refused'],
    [
      'recipient',
      '550 5.1.1 <sender@quota.example>: no such user',
      'address_refused',
      'sender@quota.example',
    ],
    ['recipient', '552 5.2.2 Mailbox over quota', 'address_refused'],
    ['recipient', '450 4.2.0 Greylisted', 'put off'],
    ['recipient', '450 4.1.2 Recipient address rejected: Domain not found', 'put off'],
    ['recipient', '553 5.7.1 Sender address rejected: not owned by user', 'host: sender'],
    ['recipient', '504 5.5.2 Helo command rejected: need fully-qualified hostname', 'host: relay'],
    ['recipient', '554 Sending quota exceeded', 'host: quota'],
    ['recipient', '550 5.4.5 Daily user sending limit exceeded', 'host: quota'],
    ['recipient', '550 Quota exceeded', 'host: quota'],
    ['recipient', '554 5.7.1 Relay access denied', 'host: relay'],
    ['recipient', '550 Relaying not allowed', 'host: relay'],
    ['recipient', '550 Your IP address is on a blacklist', 'host: relay'],
    ['recipient', '530 5.7.0 Authentication required', 'host: login'],
    ['recipient', '550 5.7.1 Rejected by policy', 'host: refusing'],
    ['sender', '550 5.1.0 No such user', 'host: sender'],
  ]) {
    refuseAt(step, reply);
    assert.equal(await outcomeOf(mail, { to }), expected, reply);
  }
});

test('the doctor tries a sender and a recipient, and delivers nothing', async () => {
  const sentBefore = gateways.messages.length;
  assert.match(await checkMail(gateways.env), /accepts mail from renraku@example.jp to \S+@/);
  for (const [step, reply, cause] of [
    ['recipient', '553 5.7.1 Sender address rejected', /sender address.+553/],
    ['recipient', '554 Sending quota exceeded', /limit.+554/],
    ['recipient', '550 5.1.1 User unknown', /neither recipient/],
    ['sender', '550 Not yours', /sender address/],
  ]) {
    refuseAt(step, reply);
    await assert.rejects(checkMail(gateways.env), cause);
  }
  assert.equal(gateways.messages.length, sentBefore);
});

test('no password goes in clear to another machine, whatever the options say', async () => {
  const steps = [];
  gateways.reply = (step) => void steps.push(step);
  // This reaches the test's own server, by a name that is not a loopback one.
  const remote = gateways.env.SMTP_URL.replace('127.0.0.1', 'pta:secret@0.0.0.0');
  for (const query of ['', '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true']) {
    const config = { ...gateways.env, SMTP_URL: remote + query };
    const transport = createMail(config);
    assert.equal(await outcomeOf(transport, { to: ADDRESS }).finally(transport.close), 'host: insecure');
    await assert.rejects(checkMail(config), /TLS/);
  }
  assert.deepEqual([...new Set(steps)], ['connect']);
  assert.throws(
    () =>
      readConfig({ PUBLIC_URL: 'https://example.jp', SMS_WEBHOOK_URL: 'http://pta:secret@relay.example.jp' }),
    /SMS_WEBHOOK_URL must start with https/,
  );
});

test('an old carrier address is quoted as SMTP asks, and a subject cannot add headers', async () => {
  await outcomeOf(mail, {
    to: 'taro..x.@example.jp',
    subject: 'Hello\r\nBcc: other@example.jp\r\n\r\nInjected',
  });
  const { to, headers, text } = gateways.messages.at(-1);
  assert.deepEqual([to, headers.has('bcc'), text.trim()], ['"taro..x."@example.jp', false, '本文']);
  assert.deepEqual(headers.get('content-type'), { value: 'text/plain', params: { charset: 'utf-8' } });
});

test("the SMS relay's status says whether the number or the host is at fault", async () => {
  for (const [status, expected] of [
    [500, 'host: refusing'],
    [302, 'host: refusing'],
    [401, 'host: login'],
    [429, 'host: quota'],
    [400, 'number_refused'],
    [undefined, 'sent'],
  ]) {
    gateways.intercept = () => status;
    assert.equal(await outcomeOf(createSms(gateways.env), { to: NUMBER }), expected);
  }
});

test('a gateway that never answers is cut off, as a fault of the host', async () => {
  for (const [transport, to] of [
    [mail, ADDRESS],
    [createSms(gateways.env), NUMBER],
  ]) {
    const attempt = new AbortController();
    gateways.intercept = () => new Promise(() => attempt.abort());
    assert.equal(await outcomeOf(transport, { to }, attempt.signal), 'host: unreachable');
  }
});

test("credentials in the SMS relay's address are sent as basic authentication", async (t) => {
  const webhook = createServer((req, res) => res.end()).listen(0, '127.0.0.1');
  t.after(() => webhook.close());
  await once(webhook, 'listening');
  const sms = createSms({ SMS_WEBHOOK_URL: `http://pta:p%40ss@127.0.0.1:${webhook.address().port}/sms?v=2` });
  const [[request]] = await Promise.all([once(webhook, 'request'), outcomeOf(sms, { to: NUMBER })]);
  assert.deepEqual([request.url, request.headers.authorization], ['/sms?v=2', `Basic ${btoa('pta:p@ss')}`]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, afterEach, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { assertRefused, startTestServer } from '../testing/index.js';
import { createMail } from './mail.js';
import { createMessenger, tryToSend } from './messenger.js';
import { createSms } from './sms.js';

const server = await startTestServer({
  SMS_CODES_PER_DAY: '1',
  SMS_PER_COMMUNITY_PER_DAY: '2',
  SMS_URGENT_RESERVE: '1',
});
const { gateways, services } = server;
after(server.close);
afterEach(() => (gateways.intercept = null));

const NUMBER = '+819012345678';

/** Gives `sent`, `retry`, or the reason for giving up. */
const outcomeOf = ({ lane = 'bulk', ...message }, messenger = services.messenger) =>
  tryToSend(messenger, { to: NUMBER, subject: '件名', text: '本文', ...message }, { lane }).then(
    (reason) => reason ?? 'sent',
    () => 'retry',
  );

test('SMS caps are kept apart for codes and for each community, with a reserve for urgent posts', async () => {
  const communityId = randomUUID();
  const burst = await Promise.all([1, 2, 3, 4].map(() => outcomeOf({ communityId })));
  assert.deepEqual(burst.sort(), ['sent', 'sent', 'sms_cap', 'sms_cap']);
  for (const expected of ['sent', 'sms_cap'])
    assert.equal(await outcomeOf({ communityId, lane: 'urgent_sms' }), expected);
  assert.equal(await outcomeOf({ communityId: randomUUID() }), 'sent');
  assert.equal(await outcomeOf({ communityId, to: 'hanako@example.jp' }), 'sent');

  const askForCode = (destination) => server.stranger.post('/api/auth/code', { destination });
  assert.equal((await askForCode('080-1111-2222')).status, 204);
  await gateways.next('+818011112222');
  assert.equal(await outcomeOf({ lane: 'codes' }), 'sms_cap');
  assertRefused(await askForCode(NUMBER), 429, 'sms_codes');
  assert.equal((await askForCode('taro@example.jp')).status, 204);
  await gateways.next('taro@example.jp');
});

test('tries that the gateway did not take use none of the cap', async () => {
  const communityId = randomUUID();
  for (const [status, expected] of [
    [500, 'retry'],
    [401, 'retry'],
    [429, 'retry'],
    [400, 'number_refused'],
    [undefined, 'sent'],
  ]) {
    gateways.intercept = () => status;
    assert.equal(await outcomeOf({ communityId }), expected);
  }
});

test("no SMS goes outside the host's countries, or counts as sent without a gateway", async () => {
  assert.equal(await outcomeOf({ to: '+12025550123' }), 'sms_country');
  const mailOnly = createMessenger({
    ...services,
    config: { ...services.config, SMS_WEBHOOK_URL: undefined },
  });
  assert.equal(await outcomeOf({}, mailOnly), 'sms_not_offered');
});

test('a gateway that never answers is cut off, to be tried again', async (t) => {
  const impatient = createMessenger(services, { mail: 200, sms: 200 });
  t.after(impatient.close);
  gateways.intercept = () => new Promise(() => {});
  for (const to of [NUMBER, 'hanako@example.jp'])
    assert.equal(await outcomeOf({ to, communityId: randomUUID() }, impatient), 'retry');
});

test('an old carrier address is quoted as SMTP asks, and a subject cannot add headers', async () => {
  await outcomeOf({ to: 'taro..x.@example.jp', subject: 'Hello\r\nBcc: other@example.jp\r\n\r\nInjected' });
  const { to, headers, text } = gateways.messages.at(-1);
  assert.deepEqual([to, headers.has('bcc'), text.trim()], ['"taro..x."@example.jp', false, '本文']);
  assert.deepEqual(headers.get('content-type'), { value: 'text/plain', params: { charset: 'utf-8' } });
});

test("an unknown recipient is given up, but a fault in the host's set-up is retried", async (t) => {
  let refusal;
  const refuseAt = (step) => (_address, _session, done) =>
    done(refusal.step === step ? Object.assign(new Error(refusal.words), refusal) : null);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: refuseAt('sender'),
    onRcptTo: refuseAt('recipient'),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mail = createMail({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  t.after(() => [mail, smtp].forEach((each) => each.close()));

  for (const [step, responseCode, words, expected] of [
    ['recipient', 550, '5.1.1 User unknown in relay recipient table', 'address_refused'],
    ['recipient', 450, '4.2.0 Greylisted', 'retry'],
    ['recipient', 554, '5.7.1 Relay access denied', 'retry'],
    ['recipient', 550, '5.4.5 Daily sending quota exceeded', 'retry'],
    ['sender', 553, '5.7.1 Sender not owned by user', 'retry'],
  ]) {
    refusal = { step, responseCode, words };
    assert.equal(await outcomeOf({ to: 'hanako@example.jp' }, mail), expected, words);
  }
});

test("credentials in the SMS gateway's address are sent as basic authentication", async (t) => {
  const webhook = createServer((req, res) => res.end()).listen(0, '127.0.0.1');
  t.after(() => webhook.close());
  await once(webhook, 'listening');
  const sms = createSms({ SMS_WEBHOOK_URL: `http://pta:p%40ss@127.0.0.1:${webhook.address().port}/sms?v=2` });
  const [[request]] = await Promise.all([once(webhook, 'request'), sms.send({ to: NUMBER, text: '本文' })]);
  assert.deepEqual([request.url, request.headers.authorization], ['/sms?v=2', `Basic ${btoa('pta:p@ss')}`]);
});

import { Undeliverable } from './undeliverable.js';

// Other refusals, such as 401 or 404, are about the host's set-up, which can be mended while we retry.
const REFUSED_FOR_GOOD = [400, 410, 422];

export function createSms({ SMS_WEBHOOK_URL }) {
  const { origin, pathname, search, username, password } = new URL(SMS_WEBHOOK_URL);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = {
    'Content-Type': 'application/json',
    // fetch turns down an address that holds credentials.
    ...((username || password) && { Authorization: `Basic ${credentials}` }),
  };
  return {
    async send({ to, text }, signal) {
      const reply = await fetch(origin + pathname + search, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal,
      });
      await reply.body?.cancel();
      if (REFUSED_FOR_GOOD.includes(reply.status)) throw new Undeliverable('number_refused');
      if (!reply.ok) throw Object.assign(new Error('The SMS gateway refused.'), { code: reply.status });
    },
  };
}

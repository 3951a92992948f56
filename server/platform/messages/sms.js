import { GatewayFault, Undeliverable } from './failures.js';

const CONNECTIONS_A_LANE = 10;
// By the relay's contract these are about the number. Any other refusal is about the host's set-up.
const NUMBER_REFUSED = [400, 410, 422];
const FAULTS = { 401: 'login', 402: 'quota', 403: 'login', 429: 'quota' };

function readStatus(status) {
  if (NUMBER_REFUSED.includes(status)) return new Undeliverable('number_refused');
  const cause = Object.assign(new Error(`The SMS relay answered ${status}.`), { code: status });
  return new GatewayFault(FAULTS[status] ?? 'refusing', cause, {
    isCrowded: status === 429,
    isDoubtful: status >= 500,
  });
}

export function createSms({ SMS_WEBHOOK_URL }) {
  const { origin, pathname, search, username, password } = new URL(SMS_WEBHOOK_URL);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = {
    'Content-Type': 'application/json',
    // fetch turns down an address that holds credentials.
    ...((username || password) && { Authorization: `Basic ${credentials}` }),
  };
  return {
    connections: CONNECTIONS_A_LANE * 3,
    connectionsALane: CONNECTIONS_A_LANE,
    patienceMs: 15_000,
    async send({ to, text }, { signal }) {
      const reply = await fetch(origin + pathname + search, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        redirect: 'manual',
        signal,
      }).catch((error) => {
        const { aborted } = signal;
        throw new GatewayFault('unreachable', error.cause ?? error, {
          isDoubtful: aborted,
          mayHaveArrived: aborted,
        });
      });
      await reply.body?.cancel();
      if (!reply.ok) throw readStatus(reply.status);
    },
  };
}

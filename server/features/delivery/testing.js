import { hurryQueue, queueEmptied, queueTried } from '../../testing/queue.js';

export const refuseForNow = ({ to }) => (to.includes('@') ? 451 : 503);

/** Ways to see what a test server sent. */
export function watchDeliveries({ db, gateways, services }) {
  async function messagesTo(person) {
    await queueEmptied(db);
    return gateways.messages.filter(({ to }) => to === (person.email ?? person.phone));
  }
  async function pushesTo(person) {
    await queueEmptied(db);
    return services.push.sends.flatMap((send) =>
      send.audience.filter((id) => id === person.userId).map(() => send),
    );
  }
  return {
    messagesTo,
    pushesTo,
    /** How many messages and how many pushes each person has had. */
    timesTold: (...people) =>
      Promise.all(
        people.map(async (person) => [(await messagesTo(person)).length, (await pushesTo(person)).length]),
      ),
    /** Runs the steps in turn while the gateways turn everything away, then lets the queue through. */
    async duringOutage(first, ...later) {
      gateways.intercept = refuseForNow;
      const result = await first();
      await queueTried(db);
      for (const step of later) {
        await step(result);
        await queueTried(db);
      }
      gateways.intercept = null;
      await hurryQueue(db);
      return result;
    },
  };
}

/** Each recipient's name, with why their message failed or else its state. */
export async function statesOf(admin, post, filters = {}) {
  const { items } = await admin.ok.get(`C/posts/${post.id}/recipients?${new URLSearchParams(filters)}`);
  return Object.fromEntries(items.map((person) => [person.displayName, person.failure ?? person.state]));
}

/** Adds members in one statement. `address` is SQL that makes the nth person's `column`. */
export const addCrowd = (
  db,
  communityId,
  size,
  column = 'email',
  address = `gen_random_uuid() || '@example.jp'`,
) =>
  db.run(
    `WITH crowd AS (INSERT INTO users (${column}) SELECT ${address} FROM generate_series(1, $2) n RETURNING id)
     INSERT INTO memberships (community_id, user_id) SELECT $1, id FROM crowd`,
    [communityId, size],
  );

/** Keeps the matching messages waiting for the gateway's answer, until `release`. */
export function hang(gateways, matches = () => true) {
  const hanging = { count: 0 };
  const released = new Promise((resolve) => (hanging.release = resolve));
  gateways.intercept = (message) => (matches(message) && ++hanging.count ? released : undefined);
  return hanging;
}

/** Gives the server other settings for the length of one test. */
export async function restartWith(t, server, settings) {
  const { config } = server.services;
  const before = { ...config };
  t.after(() => server.restart(async () => Object.assign(config, before)));
  await server.restart(async () => Object.assign(config, settings));
}

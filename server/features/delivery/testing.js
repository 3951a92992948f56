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

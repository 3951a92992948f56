import { channelOf } from '../destination.js';
import { groupBy } from '../grouping.js';
import { laneFor } from '../lanes.js';
import { queueWithinAllowance } from './allowance.js';

/**
 * Queues a community's message of this `kind` for each `{id, destination, communityId}`. Its payload is
 * `{id, communityId, ...details}`, so no address rests in the queue.
 * `confirmed`: each address is that of an account which chose this community. Any other uses its allowance.
 * `canWait`, for a reminder: it goes after everyone's first messages.
 */
export async function queueMessages(services, tx, kind, recipients, options = {}) {
  const { urgent, confirmed, canWait, details } = options;
  if (recipients.some(({ communityId }) => !communityId)) throw new Error(`${kind} names no community.`);
  for (const line of groupBy(recipients, (each) => each.communityId + channelOf(each.destination)).values()) {
    const lane = laneFor(urgent ? 'urgent' : 'bulk', channelOf(line[0].destination));
    const payloads = line.map(({ id, communityId }) => ({ id, communityId, confirmed, canWait, ...details }));
    await queueWithinAllowance(services, tx, lane, kind, payloads);
  }
}

/** Queues a message that its recipient has just asked for, ahead of all others. */
export const queueCode = ({ jobs }, tx, kind, destination, payload) =>
  jobs.enqueue(tx, laneFor('codes', channelOf(destination)).name, kind, [payload]);

/** Makes a kind's `compose` of `composeOne(services, payload)`, for messages that go to few people at a time. */
export const oneByOne = (composeOne) => async (services, payloads) => {
  const messages = [];
  for (const payload of payloads) messages.push(await composeOne(services, payload));
  return messages;
};

import { channelOf } from './destination.js';
import { laneFor } from './jobs.js';

/** Queues a job `{id, ...details}` for each `{id, destination}`, in its channel's lane. No address rests there. */
export async function queueMessages({ jobs }, tx, kind, recipients, { urgent, details } = {}) {
  for (const channel of ['email', 'sms']) {
    const payloads = recipients
      .filter(({ destination }) => channelOf(destination) === channel)
      .map(({ id }) => ({ id, ...details }));
    await jobs.enqueue(tx, laneFor({ urgent, channel }), kind, payloads);
  }
}

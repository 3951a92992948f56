import { releaseHeld } from '../platform/messages/allowance.js';
import { findCommunity } from './findCommunity.js';

/** Lifts a community's sending allowance, and queues what was held. */
export const trustCommunity = (services, idOrName) =>
  services.db.transaction(async (tx) => {
    const { id, name } = await findCommunity(tx, idOrName);
    await tx.run('UPDATE communities SET trusted = true WHERE id = $1', [id]);
    return { name, released: await releaseHeld(services, tx, id) };
  });

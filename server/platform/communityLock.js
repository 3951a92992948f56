import { readMember, requireStanding } from './access.js';
import { prepared } from './database/queries.js';

const LOCK = prepared('SELECT pg_advisory_xact_lock(hashtextextended($1::uuid::text, 0))');

/** Holds a community's people, groups and posts still until the transaction ends. Take it before row locks. */
export const lockCommunity = (tx, communityId) => tx.run(LOCK, [communityId]);

/** Locks the community and gives the caller as they are now: they may have been demoted while they waited. */
export async function lockAs(tx, member, access) {
  await tx.send(LOCK, [member.communityId]);
  return requireStanding(await readMember(tx, member.id), access);
}

const lockedAs = (access) => (work) => (context) =>
  context.db.transaction(async (tx) =>
    work({ ...context, member: await lockAs(tx, context.member, access) }, tx),
  );

/** Each makes a route's handler of `work(context, tx)`, run in a transaction in which the caller keeps that standing. */
export const [asMember, asLeader, asAdmin] = ['member', 'leader', 'admin'].map(lockedAs);

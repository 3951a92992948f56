import { isOnAnotherMachine } from '../config.js';
import { groupBy } from '../grouping.js';
import { MESSAGE_LANES } from '../lanes.js';

// Anyone may register a community, so until the host trusts one it sends no SMS, and little mail to strangers.
const MAILS_A_DAY = { eachCommunity: 20, inAll: 200 };

const A_DAY_AGO = `now() - interval '24 hours'`;
const URGENT_LANES = MESSAGE_LANES.filter(({ urgency }) => urgency === 'urgent').map(({ name }) => name);

export const isPublicHost = (config) => isOnAnotherMachine(config.PUBLIC_URL);

const isTrusted = async ({ config }, db, communityId) =>
  !isPublicHost(config) || db.value('SELECT trusted FROM communities WHERE id = $1', [communityId]);

const lockAllowances = (tx) => tx.run(`SELECT pg_advisory_xact_lock(hashtext('sending allowance'))`);

/** For a community being registered. Where there is an allowlist, only those on it can register. */
export async function trustIfEntitled({ config }, tx, communityId) {
  // Of two that are registered at once, only one is the first.
  await tx.run(`SELECT pg_advisory_xact_lock(hashtext('first community'))`);
  await tx.run(
    'UPDATE communities SET trusted = true WHERE id = $1 AND ($2 OR NOT EXISTS (SELECT FROM communities WHERE id <> $1))',
    [communityId, Boolean(config.REGISTRATION_ALLOWLIST)],
  );
}

const countMailsLeft = (db, communityId) =>
  db.value(
    `SELECT greatest(0, least($2 - count(*) FILTER (WHERE community_id = $1), $3 - count(*)))
     FROM allowance_uses WHERE used_at > ${A_DAY_AGO}`,
    [communityId, MAILS_A_DAY.eachCommunity, MAILS_A_DAY.inAll],
  );

/** Gives as many of the first `mails` as the community may send now, and counts them. */
async function spendAllowance(tx, communityId, mails) {
  if (mails.length === 0) return [];
  await lockAllowances(tx);
  const allowed = mails.slice(0, await countMailsLeft(tx, communityId));
  await tx.run('INSERT INTO allowance_uses (community_id) SELECT $1 FROM generate_series(1, $2)', [
    communityId,
    allowed.length,
  ]);
  return allowed;
}

/** Queues payloads of one community, and holds those that it may not send yet. */
export async function queueWithinAllowance(services, tx, lane, kind, payloads) {
  const { jobs, log } = services;
  const [{ communityId, confirmed }] = payloads;
  const isFree = !communityId || (confirmed && lane.channel === 'email');
  if (isFree || (await isTrusted(services, tx, communityId)))
    return jobs.enqueue(tx, lane.name, kind, payloads);

  const allowed = await spendAllowance(tx, communityId, lane.channel === 'email' ? payloads : []);
  await jobs.enqueue(tx, lane.name, kind, allowed);
  const held = payloads.slice(allowed.length);
  if (held.length === 0) return;
  await tx.run(
    `INSERT INTO held_messages (community_id, lane, channel, kind, payload)
     SELECT $1, $2, $3, $4, jsonb_array_elements($5) ON CONFLICT DO NOTHING`,
    [communityId, lane.name, lane.channel, kind, JSON.stringify(held)],
  );
  tx.afterCommit(() =>
    log.warn(
      { communityId, held: held.length },
      `messages are held; to send them, run: ccn trust ${communityId}`,
    ),
  );
}

/** A community's held messages in the order that they will go, each marked `isOwed` unless it has lost its purpose. */
async function readHeld({ messenger }, db, communityId) {
  const held = await db.rows(
    `SELECT id, lane, channel, kind, payload FROM held_messages WHERE community_id = $1
     ORDER BY lane = ANY($2) DESC, id`,
    [communityId, URGENT_LANES],
  );
  for (const [kind, messages] of groupBy(held, (message) => message.kind)) {
    const payloads = messages.map(({ payload }) => payload);
    const owed = new Set((await messenger.kinds[kind].stillOwed?.(db, payloads)) ?? payloads);
    for (const message of messages) message.isOwed = owed.has(message.payload);
  }
  return held;
}

/** Queues what the community may send now of its held messages, and gives how many. */
export async function releaseHeld(services, tx, communityId) {
  await lockAllowances(tx);
  const held = await readHeld(services, tx, communityId);
  const owed = held.filter(({ isOwed }) => isOwed);
  const released = (await isTrusted(services, tx, communityId))
    ? owed
    : await spendAllowance(
        tx,
        communityId,
        owed.filter(({ channel }) => channel === 'email'),
      );
  const ended = [...released, ...held.filter(({ isOwed }) => !isOwed)];
  await tx.run('DELETE FROM held_messages WHERE id = ANY($1)', [ended.map(({ id }) => id)]);
  for (const line of groupBy(released, ({ lane, kind }) => `${lane} ${kind}`).values())
    await services.jobs.enqueue(
      tx,
      line[0].lane,
      line[0].kind,
      line.map(({ payload }) => payload),
    );
  return released.length;
}

/** A periodic task. The community whose messages have waited longest is served first. */
export async function releaseDueMessages(services) {
  const { db } = services;
  await db.run(`DELETE FROM allowance_uses WHERE used_at <= ${A_DAY_AGO}`);
  const waiting = await db.rows(
    `SELECT c.id, EXISTS (SELECT FROM held_messages WHERE community_id = c.id AND channel = 'email') AS holds_mail
     FROM communities c WHERE c.deleted_at IS NULL AND EXISTS (SELECT FROM held_messages WHERE community_id = c.id)
     ORDER BY (SELECT min(id) FROM held_messages WHERE community_id = c.id)`,
  );
  for (const { id, holdsMail } of waiting) {
    if ((await isTrusted(services, db, id)) || (holdsMail && (await countMailsLeft(db, id)) > 0))
      await db.transaction((tx) => releaseHeld(services, tx, id));
  }
}

/** Null for a community that sends freely, or else `{mailsADay, mailsLeft, held: {email, sms}}`. */
export async function readAllowance(services, communityId) {
  const { db } = services;
  if (await isTrusted(services, db, communityId)) return null;
  const owed = (await readHeld(services, db, communityId)).filter(({ isOwed }) => isOwed);
  const email = owed.filter(({ channel }) => channel === 'email').length;
  return {
    mailsADay: MAILS_A_DAY.eachCommunity,
    mailsLeft: await countMailsLeft(db, communityId),
    held: { email, sms: owed.length - email },
  };
}

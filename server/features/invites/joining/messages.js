import { ACTIVE_MEMBERSHIPS } from '../../../platform/access.js';
import { oneByOne, queueMessages } from '../../../platform/messages/queue.js';
import { translator } from '../../../platform/translate.js';
import { linkTo } from '../links.js';

const RECIPIENTS = `SELECT m.id, m.role, m.community_id, c.name, u.language, coalesce(u.email, u.phone) AS destination
  FROM ${ACTIVE_MEMBERSHIPS} JOIN users u ON u.id = m.user_id WHERE m.id = ANY($1)`;

export const countWaiting = (db, communityId) =>
  db.value(`SELECT count(*) FROM join_requests WHERE community_id = $1 AND status = 'waiting'`, [
    communityId,
  ]);

export const queueForMembers = async (services, tx, kind, membershipIds) =>
  queueMessages(services, tx, kind, await tx.rows(RECIPIENTS, [membershipIds]), { confirmed: true });

const DECLINED = `SELECT r.id, r.community_id, c.name, u.language, coalesce(u.email, u.phone) AS destination
  FROM join_requests r JOIN communities c ON c.id = r.community_id JOIN users u ON u.id = r.user_id
  WHERE r.id = ANY($1) AND r.status = 'declined'`;

export const queueDeclines = async (services, tx, requestIds) =>
  queueMessages(services, tx, 'sendDecline', await tx.rows(DECLINED, [requestIds]), { confirmed: true });

function wordMessage(
  { config },
  { communityId, name, language, destination },
  { wording, path = '', count },
) {
  const t = translator(language);
  const values = { community: name, url: linkTo(config, `c/${communityId}${path}`), count };
  return {
    to: destination,
    subject: t(`inviteMessage.${wording}Subject`, values),
    text: t(`inviteMessage.${wording}`, values),
    communityId,
  };
}

async function composeApproval(services, { id }) {
  const recipient = await services.db.one(RECIPIENTS, [[id]]);
  return recipient && wordMessage(services, recipient, { wording: 'approved' });
}

/** Someone who has dismissed the decline or asked again has seen it already. */
async function composeDecline(services, { id }) {
  const recipient = await services.db.one(DECLINED, [[id]]);
  return recipient && wordMessage(services, recipient, { wording: 'declined' });
}

async function composeWaitingCount(services, { id }) {
  const recipient = await services.db.one(RECIPIENTS, [[id]]);
  if (recipient?.role !== 'admin') return null;
  const count = await countWaiting(services.db, recipient.communityId);
  return count > 0
    ? wordMessage(services, recipient, { wording: 'waiting', path: '/join-requests', count })
    : null;
}

export const sendApproval = { compose: oneByOne(composeApproval) };
export const sendDecline = { compose: oneByOne(composeDecline) };
export const sendWaitingCount = { compose: oneByOne(composeWaitingCount) };

/** Tells administrators of requests left for half an hour, but not within six hours of one that still waits. */
export const announceWaitingRequests = (services) =>
  services.db.transaction(async (tx) => {
    if (!(await tx.value(`SELECT pg_try_advisory_xact_lock(hashtext('announceWaitingRequests'))`))) return;
    const adminIds = await tx.column(
      `WITH announced AS (
         UPDATE join_requests SET announced_at = now() WHERE id IN (
           SELECT id FROM join_requests WHERE status = 'waiting' AND announced_at IS NULL AND community_id IN (
             SELECT community_id FROM join_requests WHERE status = 'waiting' GROUP BY community_id
             HAVING bool_or(announced_at IS NULL AND created_at < now() - interval '30 minutes')
               AND bool_and(announced_at IS NULL OR announced_at < now() - interval '6 hours'))
           FOR UPDATE SKIP LOCKED)
         RETURNING community_id)
       SELECT id FROM memberships WHERE role = 'admin' AND community_id IN (SELECT community_id FROM announced)`,
    );
    await queueForMembers(services, tx, 'sendWaitingCount', adminIds);
  });

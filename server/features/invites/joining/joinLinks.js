import { pageByInstant } from '../../../platform/paging.js';
import { found } from '../../../platform/refusal.js';
import { mintToken } from '../../../platform/secrets.js';
import { logAction } from '../../members/actionLog.js';
import { asAdmin } from '../../../platform/communityLock.js';
import { requireLiveGroups } from '../../members/groups.js';
import { FRESH_EXPIRY, linkTo } from '../links.js';
import { signalInvites } from '../sending.js';

/** Joins as `l`, with its group as `g`. A link ends when its group is archived. */
const LINKS = 'join_links l LEFT JOIN groups g ON g.id = l.group_id';

const SELECT_LINKS = `SELECT l.id, l.community_id, l.group_id, g.name AS group_name, l.token, l.created_at,
  l.expires_at, l.expires_at <= now() AS expired FROM ${LINKS} WHERE g.archived_at IS NULL AND l.revoked_at IS NULL`;

const withUrl = (config, { token, ...link }) => ({ ...link, url: linkTo(config, `join/${token}`) });

export async function readLink({ config, member }, db, linkId) {
  const link = await db.one(`${SELECT_LINKS} AND l.community_id = $1 AND l.id = $2`, [
    member.communityId,
    linkId,
  ]);
  return withUrl(config, found(link));
}

export const listLinks = ({ config, db, member, query }) =>
  pageByInstant(query, 'createdAt', async (page) => {
    const links = await db.rows(
      `${SELECT_LINKS} AND l.community_id = $4 AND ($1::timestamptz IS NULL OR (l.created_at, l.id) < ($1, $2))
       ORDER BY l.created_at DESC, l.id DESC LIMIT $3`,
      [...page, member.communityId],
    );
    return links.map((link) => withUrl(config, link));
  });

/** Other administrators hear of it, so that none prints a code that has just been revoked. */
async function record(context, tx, action) {
  await logAction(tx, context.member, action);
  await signalInvites(context, tx, context.member.communityId, []);
}

async function extend(context, tx, linkId) {
  await tx.run(`UPDATE join_links SET expires_at = ${FRESH_EXPIRY} WHERE id = $1`, [linkId]);
  await record(context, tx, 'join_link_extended');
}

async function revoke(context, tx, linkId) {
  await tx.run('UPDATE join_links SET revoked_at = now() WHERE id = $1', [linkId]);
  await record(context, tx, 'join_link_revoked');
}

/** The community and each group have one link. It is given again, and extended if expired, so printed sheets live. */
export const createLink = asAdmin(async (context, tx) => {
  const { member, body } = context;
  const { communityId } = member;
  await requireLiveGroups(tx, communityId, body.groupId ? [body.groupId] : []);
  const held = await tx.one(
    `${SELECT_LINKS} AND l.community_id = $1 AND l.group_id IS NOT DISTINCT FROM $2`,
    [communityId, body.groupId],
  );
  if (held && !(body.replace && held.expired)) {
    if (held.expired) await extend(context, tx, held.id);
    return readLink(context, tx, held.id);
  }
  if (held) await revoke(context, tx, held.id);
  const linkId = await tx.value(
    `INSERT INTO join_links (community_id, group_id, token, expires_at) VALUES ($1, $2, $3, ${FRESH_EXPIRY}) RETURNING id`,
    [communityId, body.groupId, mintToken()],
  );
  await record(context, tx, 'join_link_created');
  return readLink(context, tx, linkId);
});

export const extendLink = asAdmin(async (context, tx) => {
  const { id } = await readLink(context, tx, context.params.joinLinkId);
  await extend(context, tx, id);
  return readLink(context, tx, id);
});

export const revokeLink = asAdmin(async (context, tx) => {
  const { id } = await readLink(context, tx, context.params.joinLinkId);
  await revoke(context, tx, id);
});

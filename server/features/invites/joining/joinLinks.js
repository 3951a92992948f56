import { pageByInstant } from '../../../platform/paging.js';
import { found } from '../../../platform/refusal.js';
import { mintToken } from '../../../platform/secrets.js';
import { logAction } from '../../members/actionLog.js';
import { asAdmin } from '../../../platform/communityLock.js';
import { requireLiveGroups } from '../../members/groups.js';
import { FRESH_EXPIRY, linkTo } from '../links.js';

/** Joins as `l`, with its group as `g`. A link ends when its group is archived. */
export const LINKS = 'join_links l LEFT JOIN groups g ON g.id = l.group_id';

const SELECT_LINKS = `SELECT l.id, l.community_id, l.group_id, g.name AS group_name, l.token, l.created_at,
  l.expires_at, l.expires_at <= now() AS expired FROM ${LINKS} WHERE g.archived_at IS NULL`;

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

/** The community and each group have one link. A live one is given again; an expired one is replaced. */
export const createLink = asAdmin(async (context, tx) => {
  const { member, body } = context;
  await requireLiveGroups(tx, member.communityId, body.groupId ? [body.groupId] : []);
  const target = [member.communityId, body.groupId];
  const sameTarget = 'community_id = $1 AND group_id IS NOT DISTINCT FROM $2';
  await tx.run(`DELETE FROM join_links WHERE ${sameTarget} AND expires_at <= now()`, target);
  const created = await tx.run(
    `INSERT INTO join_links (community_id, group_id, token, expires_at) VALUES ($1, $2, $3, ${FRESH_EXPIRY})
       ON CONFLICT DO NOTHING`,
    [...target, mintToken()],
  );
  if (created) await logAction(tx, member, 'join_link_created');
  return readLink(context, tx, await tx.value(`SELECT id FROM join_links WHERE ${sameTarget}`, target));
});

export const extendLink = asAdmin(async (context, tx) => {
  const { id } = await readLink(context, tx, context.params.joinLinkId);
  await tx.run(`UPDATE join_links SET expires_at = ${FRESH_EXPIRY} WHERE id = $1`, [id]);
  await logAction(tx, context.member, 'join_link_extended');
  return readLink(context, tx, id);
});

export const revokeLink = asAdmin(async (context, tx) => {
  const { id } = await readLink(context, tx, context.params.joinLinkId);
  await tx.run('DELETE FROM join_links WHERE id = $1', [id]);
  await logAction(tx, context.member, 'join_link_revoked');
});

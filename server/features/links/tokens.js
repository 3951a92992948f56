import { prepared } from '../../platform/database/queries.js';
import { digest, mintToken } from '../../platform/secrets.js';
import { linkTo } from '../invites/links.js';

// 128 bits, and no more, since the link must leave room in an SMS.
const TOKEN_BYTES = 16;
const LIFETIME = `interval '30 days'`;
const PURGED_AT_ONCE = 2000;

const MINT = prepared(`
  INSERT INTO post_links (token_hash, community_id, post_id, membership_id, destination_hash)
  SELECT * FROM unnest($1::text[], $2::uuid[], $3::uuid[], $4::uuid[], $5::text[])`);

/** Gives `{url, unsubscribeUrl}` for each `{communityId, postId, membershipId, destination}`, in one statement. */
export async function mintLinks({ config, db }, recipients) {
  if (recipients.length === 0) return [];
  const tokens = recipients.map(() => mintToken(TOKEN_BYTES));
  await db.run(MINT, [
    tokens.map((token) => digest(token)),
    ...['communityId', 'postId', 'membershipId'].map((key) => recipients.map((each) => each[key])),
    recipients.map(({ destination }) => digest(destination)),
  ]);
  return tokens.map((token) => ({
    url: linkTo(config, `r/${token}`),
    unsubscribeUrl: `${config.PUBLIC_URL}/r/${token}/unsubscribe`,
  }));
}

// Reckoned when it is asked, so that a link follows a deadline that is put back.
const IS_UNEXPIRED = `greatest(l.sent_at, p.deadline) > now() - ${LIFETIME}`;

const FIND_LINKS = prepared(`
  SELECT link.* FROM json_array_elements_text($1) WITH ORDINALITY AS asked (token_hash, place)
  LEFT JOIN LATERAL (
    SELECT l.community_id, l.post_id, l.membership_id, l.destination_hash, u.email, u.phone, u.language,
      (SELECT name FROM communities WHERE id = l.community_id AND deleted_at IS NULL) AS community_name
    FROM post_links l,
      LATERAL (SELECT deadline FROM posts WHERE id = l.post_id OFFSET 0) p,
      LATERAL (SELECT * FROM users WHERE id = (SELECT user_id FROM memberships WHERE id = l.membership_id) OFFSET 0) u
    WHERE l.token_hash = asked.token_hash AND ${IS_UNEXPIRED} AND (
      SELECT targeted FROM member_posts WHERE post_id = l.post_id AND membership_id = l.membership_id)
    LIMIT 1
  ) link ON true ORDER BY place`);

/** A live link as `{communityId, communityName, postId, membershipId, destination, language}`, or nothing. */
export async function findLink(db, token) {
  const { email, phone, destinationHash, ...link } = await db.batched('links', digest(token), (hashes) =>
    db.rows(FIND_LINKS, [JSON.stringify(hashes)]),
  );
  const destination = [email, phone].find((each) => each && digest(each) === destinationHash);
  return destination && link.communityName ? { ...link, destination } : undefined;
}

export async function forgetExpiredLinks({ db, signal }) {
  const some = `
    DELETE FROM post_links WHERE token_hash = ANY(ARRAY(
      SELECT token_hash FROM post_links l JOIN posts p ON p.id = l.post_id
      WHERE NOT ${IS_UNEXPIRED} OR p.retracted_at IS NOT NULL LIMIT ${PURGED_AT_ONCE}))`;
  while (!signal?.aborted && (await db.longWork(() => db.run(some))) === PURGED_AT_ONCE);
}

export const linkHooks = {
  /** A browser that was trusted with an answer may be on the lost phone too. */
  async accessRevoked(services, tx, { userId }) {
    const membershipIds = await tx.column('SELECT id FROM memberships WHERE user_id = $1', [userId]);
    await tx.run('DELETE FROM post_links WHERE membership_id = ANY($1)', [membershipIds]);
    await tx.run(
      `UPDATE responses SET browser_hash = NULL
       WHERE browser_hash IS NOT NULL AND (saved_by = ANY($1) OR saved_by IS NULL AND membership_id = ANY($1))`,
      [membershipIds],
    );
  },
  /** Deleted, and not merely refused, so that coming back revives no link. */
  membershipsChanged: (services, tx, { membershipIds }) =>
    tx.run(
      `DELETE FROM post_links l WHERE membership_id = ANY($1) AND NOT EXISTS (
         SELECT FROM post_audience(l.post_id) WHERE membership_id = l.membership_id OFFSET 0)`,
      [membershipIds],
    ),
};

import { id } from '../../domain/fields.js';
import { LIMITS } from '../../domain/limits.js';
import { hasStanding } from '../../domain/policy.js';
import { prepared } from './database/queries.js';
import { Refusal } from './refusal.js';
import { digest, mintToken } from './secrets.js';

export const sessionIsLive = (session) =>
  `${session}.last_used_at > now() - interval '${LIMITS.sessionIdleDays} days'`;

/** Joins as `m` and `c`: the memberships that give access, with their communities. */
export const ACTIVE_MEMBERSHIPS = `(memberships m JOIN communities c
  ON c.id = m.community_id AND m.status = 'active' AND c.deleted_at IS NULL)`;

const MEMBER_COLUMNS = `m.id, m.community_id, m.role = 'admin' AS is_admin, m.household_id, c.time_zone,
  ARRAY(SELECT group_id FROM group_leaders WHERE membership_id = m.id) AS leads_group_ids`;

const READ_MEMBER = prepared(`SELECT ${MEMBER_COLUMNS} FROM ${ACTIVE_MEMBERSHIPS} WHERE m.id = $1`);

/** An active member as `domain/policy.js` takes them, or nothing. */
export const readMember = (db, membershipId) => db.one(READ_MEMBER, [membershipId]);

const READ_MEMBERS = prepared(`
  SELECT member.* FROM json_array_elements_text($1) asked (id), LATERAL (
    SELECT ${MEMBER_COLUMNS}, m.display_name AS name FROM ${ACTIVE_MEMBERSHIPS} WHERE m.id = asked.id::uuid LIMIT 1
  ) member`);

/** Those of these who are active members, each also with their `name`. */
export const readMembers = (db, membershipIds) => db.rows(READ_MEMBERS, [JSON.stringify(membershipIds)]);

export function requireStanding(member, access) {
  if (!member?.id) throw new Refusal(403, 'not_member');
  if (!hasStanding(member, access)) throw new Refusal(403, 'admin_only');
  return member;
}

// The membership is found before its status is tested. Otherwise, just after an import, the planner walks an index
// of all the community's active members for every request.
const FIND_CALLERS = prepared(`
  SELECT caller.* FROM json_array_elements($1) WITH ORDINALITY AS asked (claim, place)
  LEFT JOIN LATERAL (
    SELECT s.id AS session_id, s.user_id, s.last_used_at < now() - interval '10 minutes' AS needs_renewal,
      ${MEMBER_COLUMNS}
    FROM sessions s
    LEFT JOIN LATERAL (
      SELECT * FROM memberships WHERE user_id = s.user_id AND community_id = (claim->>1)::uuid LIMIT 1
    ) m ON m.status = 'active' AND (SELECT deleted_at IS NULL FROM communities WHERE id = m.community_id)
    LEFT JOIN communities c ON c.id = m.community_id
    WHERE s.token_hash = claim->>0 AND ${sessionIsLive('s')} LIMIT 1
  ) caller ON true ORDER BY place`);

const findCaller = (db, tokenHash, communityId) =>
  db.batched('callers', [tokenHash, communityId], (claims) =>
    db.rows(FIND_CALLERS, [JSON.stringify(claims)]),
  );

/** Gives the new session's token; only its hash is stored. */
export async function openSession(db, userId) {
  const token = mintToken();
  await db.run('INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [userId, digest(token)]);
  return token;
}

const READ_ABSENCE = `
  SELECT CASE m.status WHEN 'active' THEN CASE WHEN c.deleted_at IS NOT NULL THEN 'deleted' END ELSE m.removal_reason END
  FROM memberships m JOIN communities c ON c.id = m.community_id WHERE m.user_id = $1 AND m.community_id = $2`;

/** Tells a former member why: `deleted`, `graduated`, `left` or `removed`. Anyone else learns nothing. */
async function refuseNonMember(db, userId, communityId) {
  const reason = (await db.value(READ_ABSENCE, [userId, id.safeParse(communityId).data])) ?? undefined;
  throw Object.assign(new Refusal(403, 'not_member', { context: reason }), { reason });
}

export const bearerTokenOf = (req) => req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];

/**
 * The one check of session, membership and standing. `access` is `user`, `member`, `leader` or `admin`.
 * A download link knows its session by `tokenHash`.
 */
export async function authorize(db, { token, tokenHash, access, communityId }) {
  const hash = tokenHash ?? (typeof token === 'string' && digest(token));
  const { sessionId, userId, needsRenewal, ...member } =
    hash && (await findCaller(db, hash, communityId ? id.safeParse(communityId).data : null));
  if (!sessionId) throw new Refusal(401, 'not_signed_in');
  if (needsRenewal) await db.run('UPDATE sessions SET last_used_at = now() WHERE id = $1', [sessionId]);

  const session = { id: sessionId, userId };
  if (access === 'user') return { session };
  if (!member.id) await refuseNonMember(db, userId, communityId);
  return { session, member: requireStanding(member, access) };
}

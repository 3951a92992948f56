import { NO_GROUP } from '../../../domain/groups.js';
import { INVITE_STATUSES, OPEN_STATUSES } from '../../../domain/invites.js';
import { namePattern, numberPart } from '../../../domain/nameSearch.js';
import { comparisonKey } from '../../../domain/text.js';
import { pageByInstant } from '../../platform/paging.js';
import { liveGroupsAmong } from '../members/membership.js';
import { awaitsNewcomer } from './pending.js';

// These read the row of `invites` named `i`.

export const STATUS = `CASE WHEN i.accepted_by IS NOT NULL THEN 'accepted'
  WHEN i.undeliverable_reason IS NOT NULL THEN 'undeliverable'
  WHEN i.expires_at <= now() THEN 'expired' ELSE 'pending' END`;

const IS_BY_EMAIL = `i.destination LIKE '%@%'`;
const IS_SENDING = '(i.queued AND i.accepted_by IS NULL AND i.expires_at > now())';

export const IS_WORTH_RESENDING = `NOT ${IS_SENDING} AND ${awaitsNewcomer('i')}`;

/** A listed member's invitation shows the groups that they are in already, too. */
export const invitedGroups = (column) =>
  liveGroupsAmong(
    `SELECT group_id FROM invite_groups WHERE invite_id = i.id
     UNION SELECT group_id FROM membership_groups WHERE membership_id = i.membership_id`,
    column,
  );

export const invitedName = (column) =>
  `coalesce((SELECT nullif(${column}, '') FROM memberships WHERE id = i.membership_id), i.${column})`;

export const INVITE_COLUMNS = `i.id, i.community_id, i.destination, i.role, i.membership_id, i.created_at, i.expires_at,
  ${invitedName('display_name')} AS display_name,
  CASE WHEN ${IS_BY_EMAIL} THEN 'email' ELSE 'sms' END AS channel,
  ${invitedGroups('id')} AS group_ids, ${invitedGroups('name')} AS group_names`;

const ADMIN_COLUMNS = `${INVITE_COLUMNS}, ${STATUS} AS status, ${IS_SENDING} AS sending, i.undeliverable_reason`;

export const readInvite = (db, inviteId) =>
  db.one(
    `SELECT ${ADMIN_COLUMNS}, NOT (${awaitsNewcomer('i')}) AS already_member FROM invites i WHERE i.id = $1`,
    [inviteId],
  );

export const listInvites = ({ db, member, query: { status, search, groupId, ...query } }) =>
  pageByInstant(query, 'createdAt', (page) =>
    db.rows(
      `SELECT ${ADMIN_COLUMNS} FROM invites i
       WHERE i.community_id = $4 AND ($1::timestamptz IS NULL OR (i.created_at, i.id) < ($1, $2))
         AND ($5::text IS NULL OR ${STATUS} = $5)
         AND (${invitedName('name_key')} ~ $6 OR strpos(i.destination, CASE WHEN ${IS_BY_EMAIL} THEN $7 ELSE $8 END) > 0)
         AND ($9::text IS NULL OR $9 = ANY(coalesce(nullif(${invitedGroups('id')}::text[], '{}'), '{${NO_GROUP}}')))
       ORDER BY i.created_at DESC, i.id DESC LIMIT $3`,
      [
        ...page,
        member.communityId,
        status,
        namePattern(search),
        comparisonKey(search),
        numberPart(search),
        groupId,
      ],
    ),
  );

export async function summariseInvites({ db, member }) {
  // The batch under way is everything queued since the oldest message that is still unsent.
  const rows = await db.rows(
    `SELECT ${STATUS} AS status, count(*) AS total, count(*) FILTER (WHERE ${IS_SENDING}) AS sending,
       count(*) FILTER (WHERE ${IS_WORTH_RESENDING}) AS resendable,
       count(*) FILTER (WHERE i.queued_at >= (
         SELECT min(queued_at) FROM invites i WHERE community_id = $1 AND ${IS_SENDING})) AS batch
     FROM invites i WHERE i.community_id = $1 GROUP BY 1`,
    [member.communityId],
  );
  const sum = (column) => rows.reduce((total, row) => total + row[column], 0);
  const byStatus = (statuses, column) =>
    Object.fromEntries(
      statuses.map((status) => [status, rows.find((row) => row.status === status)?.[column] ?? 0]),
    );
  return {
    counts: byStatus(INVITE_STATUSES, 'total'),
    resendable: byStatus(OPEN_STATUSES, 'resendable'),
    sending: sum('sending'),
    batchSize: sum('batch'),
  };
}

import { z } from 'zod';
import { LOG_KINDS } from '../../../domain/actionLog.js';
import { pageQuery } from '../../../domain/fields.js';
import { searchText } from '../../../domain/members.js';
import { namePattern } from '../../../domain/nameSearch.js';
import { pageOf, readCursor } from '../../platform/paging.js';

const GROUP_CHANGES = `('groups_changed', 'groups_chosen', 'groups_given')`;
const OWN_ACTIONS = `('groups_chosen', 'groups_given', 'joined_as_member', 'joined_as_admin', 'member_left',
  'invite_declined')`;
const ARRIVALS_AND_DEPARTURES = `('joined_as_member', 'joined_as_admin', 'member_left', 'member_removed',
  'member_listed', 'member_erased', 'invite_declined')`;

const KIND_CONDITIONS = {
  all: 'true',
  admin: `l.action NOT IN ${OWN_ACTIONS}`,
  groups: `l.action IN ${GROUP_CHANGES}`,
  roll: `l.action IN ${ARRIVALS_AND_DEPARTURES}`,
};

const IS_NOT_ERASED = `(user_id IS NOT NULL OR status <> 'removed' OR name_key <> '')`;

const NAMED = '(SELECT id FROM memberships WHERE community_id = $1 AND name_key ~ $3)';

async function listActions({ db, member, query }) {
  const rows = await db.rows(
    `SELECT l.id::text, l.action, l.details, l.created_at, l.actor_id, l.subject_id,
       (SELECT display_name FROM memberships WHERE id = l.actor_id AND ${IS_NOT_ERASED}) AS actor_name,
       (SELECT display_name FROM memberships WHERE id = l.subject_id AND ${IS_NOT_ERASED}) AS subject_name
     FROM action_log l
     WHERE l.community_id = $1 AND ($2::bigint IS NULL OR l.id < $2) AND ${KIND_CONDITIONS[query.kind]}
       AND ($3 = '' OR l.actor_id IN ${NAMED} OR l.subject_id IN ${NAMED})
     ORDER BY l.id DESC LIMIT $4`,
    [member.communityId, readCursor(query.cursor, z.int()), namePattern(query.search), query.limit + 1],
  );
  return pageOf(rows, query.limit, (entry) => Number(entry.id));
}

export const logRoutes = [
  {
    method: 'get',
    path: '/log',
    access: 'admin',
    summary: "List administrators' actions and group changes, newest first",
    query: pageQuery.extend({ kind: z.enum(LOG_KINDS).default('all'), search: searchText }),
    handle: listActions,
  },
];

import { NO_GROUP } from '../../../domain/groups.js';
import { pageByName } from '../../platform/paging.js';
import { invitedGroups } from '../invites/list.js';
import { AWAITED_IN_AUDIENCE } from '../invites/pending.js';

const INVITEES = `
  SELECT i.id, i.name_key, i.display_name, ${invitedGroups('name')} AS group_names, 'invited' AS state,
    CASE WHEN i.destination LIKE '%@%' THEN i.destination END AS email,
    CASE WHEN i.destination NOT LIKE '%@%' THEN i.destination END AS phone
  FROM invites i, LATERAL (SELECT array_agg(group_id) AS ids FROM invite_groups WHERE invite_id = i.id) placed
  WHERE ${AWAITED_IN_AUDIENCE}
    AND ($4::text IS NULL OR $4 = ANY(coalesce(placed.ids::text[], '{${NO_GROUP}}')))
    AND ($5::text IS NULL OR (i.name_key, i.id) > ($5, $6::uuid))
  ORDER BY i.name_key, i.id LIMIT $7`;

/** Those whom a post would have reached had they accepted their invitation, in the form of its recipients. */
export const listInvitees = (db, { communityId, audienceAll, audienceGroupIds }, query) =>
  pageByName(query, (page) =>
    db.rows(INVITEES, [communityId, audienceAll, audienceGroupIds, query.groupId, ...page]),
  );

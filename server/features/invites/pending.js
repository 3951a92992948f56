import { prepared } from '../../platform/database/queries.js';

const memberHolds = (column, invite) => `EXISTS (
  SELECT 1 FROM users holder JOIN memberships held ON held.user_id = holder.id
  WHERE holder.${column} = ${invite}.destination AND held.community_id = ${invite}.community_id
    AND held.status = 'active')`;

/** The invite is unused, and its address belongs to no current member. */
export const awaitsNewcomer = (invite) =>
  `${invite}.accepted_by IS NULL AND NOT ${memberHolds('email', invite)} AND NOT ${memberHolds('phone', invite)}`;

/** Bare invite `i` awaits a newcomer to community $1, in the audience of everyone ($2) or of the groups in $3. */
export const AWAITED_IN_AUDIENCE = `i.community_id = $1 AND i.membership_id IS NULL AND ${awaitsNewcomer('i')}
  AND ($2 OR EXISTS (SELECT 1 FROM invite_groups WHERE invite_id = i.id AND group_id = ANY($3)))`;

const COUNT_INVITEES = prepared(`SELECT count(*) FROM invites i WHERE ${AWAITED_IN_AUDIENCE}`);

/** People of this audience who were invited without being listed and have not joined, whether or not their link still works. */
export const countInvitees = (db, { communityId, audienceAll, audienceGroupIds }) =>
  db.value(COUNT_INVITEES, [communityId, audienceAll, audienceGroupIds]);

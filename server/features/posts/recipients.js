import { MIN_ANONYMOUS_AUDIENCE } from '../../../domain/posts.js';
import { pageByName } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { countInvitees } from '../invites/pending.js';
import { liveGroups } from '../members/membership.js';
import { isInAudience } from './audience.js';

const RECIPIENTS = `memberships m
  WHERE m.community_id = $1 AND m.status = 'active' AND ${isInAudience('m.id', '$2', '$3')}`;

const valuesOf = (audience) => [audience.communityId, audience.audienceAll, audience.audienceGroupIds];

const countRecipients = (db, audience) => db.value(`SELECT count(*) FROM ${RECIPIENTS}`, valuesOf(audience));

// Archived groups pass, since a post that is being corrected may have gone to one.
async function requireOwnGroups(db, { communityId, audienceGroupIds }) {
  const own = await db.value('SELECT count(*) FROM groups WHERE community_id = $1 AND id = ANY($2)', [
    communityId,
    audienceGroupIds,
  ]);
  if (own < audienceGroupIds.length) throw new Refusal(400, 'unknown_group');
}

export async function previewRecipients(db, audience, query) {
  await requireOwnGroups(db, audience);
  const [people, recipients, invitees] = await Promise.all([
    pageByName(query, (page) =>
      db.rows(
        `SELECT m.id, m.name_key, m.display_name, ${liveGroups('m', 'id')} AS group_ids FROM ${RECIPIENTS}
           AND ($4::text IS NULL OR (m.name_key, m.id) > ($4, $5))
         ORDER BY m.name_key, m.id LIMIT $6`,
        [...valuesOf(audience), ...page],
      ),
    ),
    countRecipients(db, audience),
    countInvitees(db, audience),
  ]);
  return { recipients, invitees, ...people };
}

export const hasTooFewVoters = async (db, post) =>
  post.anonymous && !post.audienceAll && (await countRecipients(db, post)) < MIN_ANONYMOUS_AUDIENCE;

export async function requireEnoughVoters(db, post) {
  if (await hasTooFewVoters(db, post))
    throw new Refusal(400, 'too_few_voters', { min: MIN_ANONYMOUS_AUDIENCE });
}

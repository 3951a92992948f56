import { z } from 'zod';
import { id, text } from '../../../domain/fields.js';
import { MIN_ANONYMOUS_AUDIENCE } from '../../../domain/posts.js';
import { pageOf, readCursor } from '../../platform/paging.js';
import { Refusal } from '../../platform/refusal.js';
import { countInvitees } from '../invites/pending.js';
import { liveGroups } from '../members/membership.js';

// The audience of a post that is not saved yet.
const RECIPIENTS = `memberships m WHERE m.community_id = $1 AND m.status = 'active'
  AND ($2 OR m.id IN (SELECT membership_id FROM membership_groups WHERE group_id = ANY($3)))`;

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

const sortKey = z.tuple([text(1000), id]);

export async function previewRecipients(db, audience, { cursor, limit }) {
  const [afterName, afterId] = readCursor(cursor, sortKey) ?? [];
  await requireOwnGroups(db, audience);
  const [rows, recipients, invitees] = await Promise.all([
    db.rows(
      `SELECT m.id, m.name_key, m.display_name, ${liveGroups('m', 'id')} AS group_ids FROM ${RECIPIENTS}
         AND ($4::text IS NULL OR (m.name_key, m.id) > ($4, $5))
       ORDER BY m.name_key, m.id LIMIT $6`,
      [...valuesOf(audience), afterName, afterId, limit + 1],
    ),
    countRecipients(db, audience),
    countInvitees(db, audience),
  ]);
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.nameKey, row.id]);
  return { recipients, invitees, items: items.map(({ nameKey, ...person }) => person), nextCursor };
}

export const hasTooFewVoters = async (db, post) =>
  post.anonymous && !post.audienceAll && (await countRecipients(db, post)) < MIN_ANONYMOUS_AUDIENCE;

export async function requireEnoughVoters(db, post) {
  if (await hasTooFewVoters(db, post))
    throw new Refusal(400, 'too_few_voters', { min: MIN_ANONYMOUS_AUDIENCE });
}

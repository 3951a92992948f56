import { countInvitees } from '../invites/pending.js';
import { isOut, isTargeted } from '../posts/audience.js';
import { AUDIENCE_COLUMNS } from './countedPost.js';
import { answersChanged, audienceChanged } from './liveTally.js';
import { liveRoll, liveRollGroups } from './roll.js';

const growAnonymousAudiences = (tx, postIds, membershipIds = null) =>
  tx.run(
    `INSERT INTO anonymous_audiences (community_id, post_id, membership_id)
     SELECT p.community_id, p.id, m.id FROM posts p JOIN memberships m ON ${isTargeted('p', 'm')}
     WHERE p.id = ANY($1) AND ${isOut('p')} AND ($2::uuid[] IS NULL OR m.id = ANY($2))
     ON CONFLICT DO NOTHING`,
    [postIds, membershipIds],
  );

const freePlaces = (tx, postIds, membershipIds) =>
  tx.column(
    `DELETE FROM responses r USING memberships m
     WHERE r.post_id = ANY($1) AND r.membership_id = m.id AND m.id = ANY($2) AND m.status = 'removed'
     RETURNING r.post_id`,
    [postIds, membershipIds],
  );

const idsOf = (posts) => posts.map(({ id }) => id);

export const hooks = {
  // An audience is first recorded just before it can change, which keeps publishing quick.
  async membershipsWillChange(services, tx, { communityId }) {
    const unrecorded = await tx.column(
      `SELECT id FROM posts p WHERE community_id = $1 AND status = 'open' AND type = 'vote' AND anonymous
         AND NOT EXISTS (SELECT 1 FROM anonymous_audiences WHERE post_id = p.id)`,
      [communityId],
    );
    if (unrecorded.length > 0) await growAnonymousAudiences(tx, unrecorded);
  },

  async postEdited({ realtime }, tx, { post }) {
    if (post.anonymous) await growAnonymousAudiences(tx, [post.id]);
    if (post.type !== 'announcement') tx.afterCommit(() => audienceChanged(realtime, [post.id]));
  },

  async membershipsChanged({ realtime }, tx, { communityId, membershipIds }) {
    const open = await tx.rows(
      `SELECT p.id, p.type, p.anonymous FROM posts p
       WHERE p.community_id = $1 AND p.status = 'open' AND p.type <> 'announcement' AND ${isOut('p')}`,
      [communityId],
    );
    const anonymous = open.filter((post) => post.anonymous);
    if (anonymous.length > 0) await growAnonymousAudiences(tx, idsOf(anonymous), membershipIds);
    const recruiting = open.filter((post) => post.type === 'recruitment');
    const freed = recruiting.length > 0 ? await freePlaces(tx, idsOf(recruiting), membershipIds) : [];
    tx.afterCommit(() => {
      audienceChanged(realtime, idsOf(open));
      answersChanged(realtime, freed);
    });
  },

  async postsClosed(services, tx, { postIds }) {
    await tx.run(
      `INSERT INTO frozen_rolls (
         community_id, post_id, membership_id, display_name, name_key, group_ids, group_names, role, joined_at)
       SELECT p.community_id, p.id, roll.* FROM posts p, LATERAL (${liveRoll('p')}) roll WHERE p.id = ANY($1)`,
      [postIds],
    );
    await tx.run('DELETE FROM anonymous_audiences WHERE post_id = ANY($1)', [postIds]);
    const posts = await tx.rows(`SELECT p.id, ${AUDIENCE_COLUMNS} FROM posts p WHERE p.id = ANY($1)`, [
      postIds,
    ]);
    for (const post of posts) {
      await tx.run(
        `INSERT INTO frozen_results (community_id, post_id, invited, groups)
         SELECT p.community_id, p.id, $2, ${liveRollGroups('p')} FROM posts p WHERE p.id = $1`,
        [post.id, await countInvitees(tx, post)],
      );
    }
  },

  async accountWillBeDeleted(services, tx, { membershipIds }) {
    await tx.run('UPDATE responses SET comment = NULL WHERE membership_id = ANY($1)', [membershipIds]);
    await tx.run(`UPDATE frozen_rolls SET display_name = '', name_key = '' WHERE membership_id = ANY($1)`, [
      membershipIds,
    ]);
  },
};

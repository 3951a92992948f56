import { eraseNames, freeze } from './frozen.js';
import { audienceChanged } from './liveTally.js';

// An anonymous vote counts everyone whom it ever asked. Were people to drop out unless they had voted, moving
// someone would show whether they had. They are recorded just before each change, which keeps publishing quick.
const RECORD_ANONYMOUS_AUDIENCE = `
  INSERT INTO anonymous_audiences (community_id, post_id, respondent_id)
  SELECT $1, $2, respondent_id FROM post_respondents($2)
  WHERE (respondent_id IN (SELECT respondent_id FROM anonymous_audiences WHERE post_id = $2)) IS FALSE`;

const MOVE_IN_ANONYMOUS_AUDIENCES = `
  UPDATE anonymous_audiences asked SET respondent_id = $3 WHERE post_id = ANY($1) AND respondent_id = $2
    AND (SELECT true FROM anonymous_audiences WHERE post_id = asked.post_id AND respondent_id = $3) IS NULL`;

const postsTakingAnswers = (tx, communityId) =>
  tx.rows(
    `SELECT id, anonymous FROM posts
     WHERE community_id = $1 AND status = 'open' AND type <> 'announcement' AND is_out(published_at, retracted_at)`,
    [communityId],
  );

export const hooks = {
  async membershipsWillChange(services, tx, { communityId }) {
    for (const { id, anonymous } of await postsTakingAnswers(tx, communityId))
      if (anonymous) await tx.run(RECORD_ANONYMOUS_AUDIENCE, [communityId, id]);
  },

  async membershipsChanged({ realtime }, tx, { communityId }) {
    const postIds = (await postsTakingAnswers(tx, communityId)).map(({ id }) => id);
    tx.afterCommit(() => audienceChanged(realtime, postIds));
  },

  // A child who is added again is counted once. Of two who were both asked, both stay.
  async entriesWillMerge(services, tx, { communityId, kind, merges }) {
    if (kind !== 'child') return;
    const postIds = (await postsTakingAnswers(tx, communityId)).map(({ id }) => id);
    for (const { fromId, intoId } of merges)
      await tx.run(MOVE_IN_ANONYMOUS_AUDIENCES, [postIds, fromId, intoId]);
  },

  postEdited({ realtime }, tx, { post }) {
    if (post.type !== 'announcement') tx.afterCommit(() => audienceChanged(realtime, [post.id]));
  },

  async postsClosed({ realtime }, tx, { postIds }) {
    for (const postId of postIds) await freeze(tx, postId);
    const unsealed = await tx.column('SELECT id FROM posts WHERE id = ANY($1) AND anonymous', [postIds]);
    tx.afterCommit(() => audienceChanged(realtime, unsealed));
  },

  peopleWillBeErased: (services, tx, { communityId, membershipIds, childIds, householdIds }) =>
    eraseNames(tx, communityId, [...membershipIds, ...childIds, ...householdIds]),
};

import { readPost } from '../posts/read.js';
import { answersChanged } from '../results/liveTally.js';
import { keepChildsBallots, moveChildsBallots, withholdNewBallots } from './childBallots.js';
import { moveBallotTies, tieAdultsToBallots } from './householdBallots.js';
import { tellOfAnswers, withdraw } from './save.js';

// How responses follow the directory. A closed post's stay with the entries that it counted.

/** Whoever has left a recruitment's audience gives up their place. */
async function freePlaces(services, tx, { communityId }) {
  const freed = await tx.rows(
    `SELECT r.post_id, r.respondent_id AS id, r.revision, false AS has_account, coalesce(r.household_id,
       (SELECT household_id FROM children WHERE id = r.child_id),
       (SELECT household_id FROM memberships WHERE id = r.membership_id)) AS household_id
     FROM responses r JOIN posts p ON p.id = r.post_id
     WHERE p.community_id = $1 AND p.type = 'recruitment' AND is_open(p.status, p.deadline)
       AND is_out(p.published_at, p.retracted_at)
       AND (SELECT true FROM post_respondents(r.post_id) WHERE respondent_id = r.respondent_id LIMIT 1) IS NULL`,
    [communityId],
  );
  for (const postId of new Set(freed.map((place) => place.postId))) {
    const respondents = freed.filter((place) => place.postId === postId);
    await withdraw(tx, { id: postId, communityId }, respondents);
    await tellOfAnswers(services, tx, await readPost(tx, postId), respondents);
  }
}

// Of two entries' responses, their own outranks an entered one, and then the later the earlier. It keeps the
// earlier turn. Two secret ballots both stay: dropping one would show in the turnout that both had voted.
const KEEP_ONE_RESPONSE = `
  WITH dropped AS (
    DELETE FROM responses WHERE (post_id, respondent_id) IN (
      SELECT r.post_id, (array_agg(r.respondent_id ORDER BY r.via <> 'entered', r.updated_at))[1]
      FROM responses r JOIN posts p ON p.id = r.post_id AND p.status = 'open' AND NOT p.anonymous
      WHERE r.membership_id IN ($1, $2) OR r.household_id IN ($1, $2) OR r.child_id IN ($1, $2)
      GROUP BY r.post_id HAVING count(*) = 2)
    RETURNING post_id, respondent_id, arrival, created_at)
  UPDATE responses kept
  SET arrival = least(kept.arrival, dropped.arrival), created_at = least(kept.created_at, dropped.created_at)
  FROM dropped
  WHERE kept.post_id = dropped.post_id AND kept.respondent_id = CASE dropped.respondent_id WHEN $1 THEN $2 ELSE $1 END
  RETURNING kept.post_id`;

async function followMerges({ realtime }, tx, { communityId, kind, merges }) {
  for (const { fromId, intoId } of merges) {
    if (kind === 'household') await moveBallotTies(tx, { fromId, intoId });
    if (kind === 'child') await moveChildsBallots(tx, communityId, { fromId, intoId });
    const postIds = await tx.column(KEEP_ONE_RESPONSE, [fromId, intoId]);
    tx.afterCommit(() => answersChanged(realtime, postIds));
    await tx.run(
      `UPDATE responses r SET membership_id = CASE WHEN membership_id = $1 THEN $2::uuid END,
         household_id = CASE WHEN household_id = $1 THEN $2::uuid END,
         child_id = CASE WHEN child_id = $1 THEN $2::uuid END
       WHERE (membership_id = $1 OR household_id = $1 OR child_id = $1)
         AND (SELECT status FROM posts WHERE id = r.post_id) = 'open'
         AND (SELECT true FROM responses WHERE post_id = r.post_id AND respondent_id = $2) IS NULL`,
      [fromId, intoId],
    );
  }
}

/** Choices and numbers stay, so that counts hold. Words go, from closed posts too. */
const eraseWords = (services, tx, { membershipIds, childIds, householdIds }) =>
  tx.run(
    `UPDATE responses SET comment = NULL, revision = revision + 1, written = (
       SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(written) WHERE jsonb_typeof(value) = 'number')
     WHERE membership_id = ANY($1) OR child_id = ANY($2) OR household_id = ANY($3)
       OR saved_by = ANY($1) AND via <> 'entered'`,
    [membershipIds, childIds, householdIds],
  );

export const hooks = {
  membershipsWillChange: tieAdultsToBallots,
  membershipsChanged: freePlaces,
  ownChildWillChange: keepChildsBallots,
  ownChildChanged: withholdNewBallots,
  entriesWillMerge: followMerges,
  peopleWillBeErased: eraseWords,
};

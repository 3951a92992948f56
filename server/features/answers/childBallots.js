// Nobody can give themselves a ballot. Adults keep their own children in the directory, so during a vote by child
// such a change may keep a ballot and never makes one. `post_respondents` does the rest.

const OPEN_VOTES = `
  SELECT id FROM posts
  WHERE community_id = $1 AND status = 'open' AND type = 'vote' AND answer_per = 'child'
    AND is_out(published_at, retracted_at)`;

const record = (tx, { communityId, childId, isNew = false }, hasBallot) =>
  tx.run(
    `INSERT INTO child_ballots (community_id, post_id, child_id, has_ballot)
     SELECT $1, vote.id, $2, $3 FROM (${OPEN_VOTES}) vote
     WHERE $4 OR (SELECT true FROM post_respondents(vote.id) WHERE respondent_id = $2 LIMIT 1)
     ON CONFLICT DO NOTHING`,
    [communityId, childId, hasBallot, isNew],
  );

export const keepChildsBallots = (services, tx, change) => record(tx, change, true);

export const withholdNewBallots = (services, tx, change) => record(tx, change, false);

const MOVE_BALLOTS = `
  INSERT INTO child_ballots (community_id, post_id, child_id, has_ballot)
  SELECT $1, vote.id, unnest(ARRAY[$2, $3]::uuid[]), unnest(ARRAY[false, true]) FROM (${OPEN_VOTES}) vote
  WHERE (SELECT has_ballot FROM child_ballots WHERE post_id = vote.id AND child_id = $2)
    OR (SELECT true FROM post_respondents(vote.id) WHERE respondent_id = $2 LIMIT 1)
  ON CONFLICT (post_id, child_id) DO UPDATE SET has_ballot = excluded.has_ballot`;

/** A child who is merged into another, or is added again, hands their ballots over. */
export const moveChildsBallots = (tx, communityId, { fromId, intoId }) =>
  tx.run(MOVE_BALLOTS, [communityId, fromId, intoId]);

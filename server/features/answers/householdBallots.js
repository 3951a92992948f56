// Splitting a household during a vote must not give it a second ballot. So, just before each change to the directory,
// adults are tied to the household that has voted for them; `post_respondents` does the rest. In an anonymous vote
// every household asked counts as having voted, since what a split does would otherwise show whether it had.

const OPEN_VOTES = `
  SELECT id, anonymous FROM posts
  WHERE community_id = $1 AND status = 'open' AND type = 'vote' AND answer_per = 'household'
    AND is_out(published_at, retracted_at)`;

const tieAdultsOf = (households) => `
  INSERT INTO ballot_households (community_id, post_id, membership_id, household_id)
  SELECT $1, $2, id, household_id FROM memberships
  WHERE community_id = $1 AND status = 'active' AND (household_id IN (${households})) IS TRUE
    AND (id IN (SELECT membership_id FROM ballot_households WHERE post_id = $2)) IS FALSE`;

const OF_THOSE_ASKED = tieAdultsOf('SELECT respondent_id FROM post_respondents($2)');
const OF_THOSE_WHO_VOTED = tieAdultsOf('SELECT respondent_id FROM responses WHERE post_id = $2');

export async function tieAdultsToBallots(services, tx, { communityId }) {
  for (const { id, anonymous } of await tx.rows(OPEN_VOTES, [communityId]))
    await tx.run(anonymous ? OF_THOSE_ASKED : OF_THOSE_WHO_VOTED, [communityId, id]);
}

/** A ballot moves with a household that is merged into another, and so do the ties to it. */
export const moveBallotTies = (tx, { fromId, intoId }) =>
  tx.run('UPDATE ballot_households SET household_id = $2 WHERE household_id = $1', [fromId, intoId]);

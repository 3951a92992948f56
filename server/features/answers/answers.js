import { responseInput } from '../../../domain/responseInput.js';
import { prepared } from '../../platform/database/queries.js';
import { found, Refusal } from '../../platform/refusal.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { canSee, isOut, isTargeted } from '../posts/audience.js';
import { answersChanged } from '../results/liveTally.js';

const REFUSAL_STATUS = {
  not_member: 403,
  not_found: 404,
  takes_no_answers: 400,
  post_not_out: 409,
  answers_closed: 409,
  outside_audience: 403,
  unknown_option: 400,
  choose_one: 400,
  choose_some: 400,
  full: 409,
};

// Each write is one statement, on $1 community, $2 post and $3 membership. Sharing the lock of `lockCommunity`
// queues it behind a close, edit or removal; the row locks then make it read what that change wrote.
const verdict = (furtherChecks = '') => `verdict AS (
  SELECT p.anonymous, CASE
    WHEN m.status <> 'active' THEN 'not_member'
    WHEN NOT ${canSee('p', 'm')} THEN 'not_found'
    WHEN p.type = 'announcement' THEN 'takes_no_answers'
    WHEN NOT ${isOut('p')} THEN 'post_not_out'
    WHEN p.status = 'closed' OR p.deadline <= clock_timestamp() THEN 'answers_closed'
    ${furtherChecks}
  END AS obstacle
  FROM pg_advisory_xact_lock_shared(hashtextextended($1::uuid::text, 0)), posts p, memberships m
  WHERE p.community_id = $1 AND p.id = $2 AND m.id = $3
  FOR SHARE OF p, m)`;

const RESPONSE_COLUMNS = 'id, post_id, membership_id, option_ids, comment, created_at, updated_at';

const SAVE = prepared(`
  WITH ${verdict(`
    WHEN NOT ${isTargeted('p', 'm')} THEN 'outside_audience'
    WHEN NOT jsonb_path_query_array(p.options, '$[*].id') @> to_jsonb($4::uuid[]) THEN 'unknown_option'
    WHEN p.type <> 'recruitment' AND p.questions->0->>'kind' = 'single' AND cardinality($4) <> 1 THEN 'choose_one'
    WHEN p.type <> 'recruitment' AND cardinality($4) = 0 THEN 'choose_some'
    WHEN p.capacity IS NULL THEN NULL
    WHEN p.capacity <= (SELECT count(*) FROM responses WHERE post_id = $2)
      AND NOT EXISTS (SELECT 1 FROM responses WHERE post_id = $2 AND membership_id = $3) THEN 'full'
    WHEN NOT $6 THEN 'needs_turn'`)},
  saved AS (
    INSERT INTO responses (community_id, post_id, membership_id, option_ids, comment)
    SELECT $1, $2, $3, $4, CASE WHEN NOT anonymous THEN $5 END FROM verdict WHERE obstacle IS NULL
    ON CONFLICT (post_id, respondent_id) DO UPDATE
    SET option_ids = excluded.option_ids, comment = excluded.comment, updated_at = excluded.updated_at
    RETURNING ${RESPONSE_COLUMNS}),
  marked_read AS (
    INSERT INTO post_reads (community_id, post_id, membership_id) SELECT $1, $2, $3 FROM saved
    ON CONFLICT DO NOTHING)
  SELECT obstacle, saved.* FROM verdict LEFT JOIN saved ON true`);

const WITHDRAW = prepared(`
  WITH ${verdict()},
  withdrawn AS (
    DELETE FROM responses USING verdict WHERE obstacle IS NULL AND post_id = $2 AND membership_id = $3
    RETURNING ${RESPONSE_COLUMNS})
  SELECT obstacle, withdrawn.* FROM verdict LEFT JOIN withdrawn ON true`);

function accepted(outcome) {
  const { obstacle, ...response } = found(outcome);
  if (obstacle) throw new Refusal(REFUSAL_STATUS[obstacle], obstacle);
  return response;
}

async function saveResponse(db, member, postId, { optionIds, comment }) {
  const values = [member.communityId, postId, member.id, optionIds, comment?.trim() ? comment : null];
  const outcome = await db.one(SAVE, [...values, false]);
  if (outcome?.obstacle !== 'needs_turn') return accepted(outcome);
  // Where places are limited, applicants take turns, so that each counts all those before.
  return db.transaction(async (tx) => {
    await lockCommunity(tx, member.communityId);
    return accepted(await tx.one(SAVE, [...values, true]));
  });
}

export const answerRoutes = [
  {
    method: 'put',
    path: '/posts/:postId/response',
    access: 'member',
    summary: "Give or change the caller's answer",
    body: responseInput,
    async handle({ db, realtime, member, params: { postId }, body }) {
      const response = await saveResponse(db, member, postId, body);
      answersChanged(realtime, [postId]);
      return response;
    },
  },
  {
    method: 'delete',
    path: '/posts/:postId/response',
    access: 'member',
    summary: "Withdraw the caller's answer, and give it back; 204 if there was none",
    async handle({ db, realtime, member, params: { postId } }) {
      const response = accepted(await db.one(WITHDRAW, [member.communityId, postId, member.id]));
      if (!response.id) return undefined;
      answersChanged(realtime, [postId]);
      return response;
    },
  },
];

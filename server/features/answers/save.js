import { presentResponse } from '../../../domain/answering.js';
import { distinct } from '../../../domain/distinct.js';
import { readMembers } from '../../platform/access.js';
import { lockCommunity } from '../../platform/communityLock.js';
import { prepared } from '../../platform/database/queries.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { Refusal } from '../../platform/refusal.js';
import { logAction } from '../members/actionLog.js';
import { hasTooFewVotersLeft } from '../posts/audience.js';
import { readPost, readSightings, readViewerStates } from '../posts/read.js';
import { answersChanged } from '../results/liveTally.js';
import { decide, respondentIdOf } from './decide.js';

const byKey = (rows, key) => new Map(rows.map((row) => [row[key], row]));

const RESPONDENTS = prepared(`
  SELECT who.* FROM json_array_elements_text($2) asked (id), LATERAL (
    SELECT id, household_id, name, has_account, group_ids, response, coalesce(
      (SELECT revision FROM withdrawn_responses WHERE post_id = $1 AND respondent_id = id), 0) AS withdrawn_revision
    FROM respondents_with_responses($1) WHERE id = asked.id::uuid LIMIT 1) who`);

async function load(tx, postId, requests) {
  const memberIds = distinct(requests.map(({ memberId }) => memberId));
  const members = byKey(await readMembers(tx, memberIds), 'id');
  const sightings = byKey(await readSightings(tx, postId, memberIds), 'membershipId');
  if (sightings.size === 0) return { members, sightings };
  const post = await readPost(tx, postId);
  if (post.anonymous) post.hasTooFewVoters = await hasTooFewVotersLeft(tx, post);
  const respondentIds = requests
    .filter(({ memberId }) => members.has(memberId))
    .flatMap(({ memberId, entries }) =>
      entries.map((entry) => respondentIdOf(post, members.get(memberId), entry)),
    );
  const respondents = await tx.rows(RESPONDENTS, [postId, JSON.stringify(distinct(respondentIds))]);
  return { post, members, sightings, respondents: byKey(respondents, 'id') };
}

const SAVE_RESPONSES = prepared(`
  INSERT INTO responses (id, community_id, post_id, membership_id, household_id, child_id,
    option_ids, written, comment, via, browser_hash, saved_by, revision, created_at, updated_at)
  SELECT id, $1, $2, CASE WHEN $3 = 'member' THEN "respondentId" END,
    CASE WHEN $3 = 'household' THEN "respondentId" END, CASE WHEN $3 = 'child' THEN "respondentId" END,
    "optionIds", written, comment, via, "browserHash", ("savedBy"->>'id')::uuid, revision, "createdAt", "updatedAt"
  FROM json_to_recordset($4) AS given (id uuid, "respondentId" uuid, "optionIds" uuid[], written jsonb, comment text,
    via text, "browserHash" text, "savedBy" json, revision integer, "createdAt" timestamptz, "updatedAt" timestamptz)
  ON CONFLICT (post_id, respondent_id) DO UPDATE
  SET (option_ids, written, comment, via, browser_hash, saved_by, revision, updated_at) = (excluded.option_ids,
    excluded.written, excluded.comment, excluded.via, excluded.browser_hash, excluded.saved_by, excluded.revision, excluded.updated_at)`);

const MARK_READ = prepared(`
  INSERT INTO post_reads AS mark (community_id, post_id, membership_id)
  SELECT $1, $2, id::uuid FROM json_array_elements_text($3) AS answered (id)
  ON CONFLICT (post_id, membership_id) DO UPDATE SET entered_by = NULL WHERE mark.entered_by IS NOT NULL`);

// Whoever is answered for has heard of the post. For a household or child, that is its adults without an account.
// The mark passes to whoever corrects the entry, so that taking the entry back still finds it.
const ENTER_READ_MARKS = `
  INSERT INTO post_reads AS mark (community_id, post_id, membership_id, entered_by)
  SELECT $1, $2, membership_id, $5 FROM post_audience($2)
  WHERE household_id = $4 AND CASE WHEN $6 = 'member' THEN membership_id = $3 ELSE NOT has_account END
  ON CONFLICT (post_id, membership_id) DO UPDATE SET entered_by = $5 WHERE mark.entered_by = $7`;

// An entry for the wrong person must not take them off the list of those to telephone.
const REMOVE_READ_MARKS = `
  DELETE FROM post_reads WHERE post_id = $1 AND entered_by = $4
    AND membership_id = ANY(ARRAY(SELECT id FROM memberships WHERE household_id = $3 AND ($5 <> 'member' OR id = $2)))
    AND NOT EXISTS (
      SELECT FROM responses WHERE post_id = $1 AND respondent_id = ANY(ARRAY(SELECT id FROM children WHERE household_id = $3)))`;

/** The log names only members, so a household or child goes by one of its adults. */
async function recordEntry(tx, post, { member, respondent, before, after }) {
  const { id, householdId } = respondent;
  const { id: postId, communityId, answerPer } = post;
  const earlierId = before?.savedBy?.id;
  if (after)
    await tx.run(ENTER_READ_MARKS, [communityId, postId, id, householdId, member.id, answerPer, earlierId]);
  else if (before.via === 'entered')
    await tx.run(REMOVE_READ_MARKS, [postId, id, householdId, earlierId, answerPer]);
  const subjectId = await tx.value(
    `SELECT id FROM memberships WHERE household_id = $1 AND status = 'active' ORDER BY id <> $2, listing_order LIMIT 1`,
    [householdId, id],
  );
  const removal = before?.via === 'entered' ? 'answer_entry_removed' : 'place_released';
  const action = `${after ? 'answer_entered' : removal}${answerPer === 'member' ? '' : '_household'}`;
  await logAction(tx, member, action, { title: post.title, subjectId });
}

const WITHDRAW = `
  WITH withdrawn AS (SELECT * FROM json_to_recordset($3) AS given (id uuid, revision integer)),
    deleted AS (DELETE FROM responses WHERE post_id = $2 AND respondent_id = ANY(ARRAY(SELECT id FROM withdrawn)))
  INSERT INTO withdrawn_responses (community_id, post_id, respondent_id, revision)
  SELECT $1, $2, id, max(revision) FROM withdrawn GROUP BY id
  ON CONFLICT (post_id, respondent_id) DO UPDATE SET revision = excluded.revision`;

/** Deletes the responses of these respondents, each `{id, revision}`, and keeps the revisions. */
export const withdraw = (tx, post, withdrawn) =>
  tx.run(WITHDRAW, [post.communityId, post.id, JSON.stringify(withdrawn)]);

async function write(tx, post, steps) {
  const withdrawn = steps
    .filter(({ after }) => !after)
    .map(({ respondent, before }) => ({ id: respondent.id, revision: before.revision }));
  if (withdrawn.length > 0) await withdraw(tx, post, withdrawn);
  const responses = distinct(steps.map(({ respondent }) => respondent))
    .filter(({ response }) => response)
    .map(({ id, response }) => ({ ...response, respondentId: id }));
  if (responses.length > 0)
    await tx.run(SAVE_RESPONSES, [post.communityId, post.id, post.answerPer, JSON.stringify(responses)]);
  for (const step of steps) if (!step.isOwn) await recordEntry(tx, post, step);
}

const ADULTS_WITH_ACCOUNTS = prepared(`
  SELECT adult.id FROM json_array_elements_text($1) asked (household_id), LATERAL (
    SELECT id FROM memberships
    WHERE household_id = asked.household_id::uuid AND status = 'active' AND user_id IS NOT NULL OFFSET 0) adult`);

/** Those whose own view of the post follows these respondents' answers. Nobody hears of a housemate's own. */
async function findConcerned(tx, post, respondents) {
  const alone = respondents.filter(({ hasAccount }) => hasAccount);
  const householdIds = respondents
    .filter(({ hasAccount }) => !hasAccount)
    .map(({ householdId }) => householdId);
  const isPersonal = post.answerPer === 'member' && post.type === 'vote';
  const adultIds =
    householdIds.length > 0 && !isPersonal
      ? await tx.column(ADULTS_WITH_ACCOUNTS, [JSON.stringify(distinct(householdIds))])
      : [];
  return distinct([...alone.map(({ id }) => id), ...adultIds]);
}

/**
 * After the commit, tells the tally and the devices of everyone concerned that these respondents' answers changed.
 * Gives the viewer's state of each of them and of `callerIds`, by membership id.
 */
export async function tellOfAnswers({ realtime }, tx, post, respondents, callerIds = []) {
  const concernedIds = await findConcerned(tx, post, respondents);
  const states = await readViewerStates(tx, post, distinct([...concernedIds, ...callerIds]));
  const events = concernedIds
    .filter((id) => states.has(id))
    .map((id) => ({
      targets: [rooms.member(id)],
      event: 'post:answer',
      payload: { communityId: post.communityId, postId: post.id, ...states.get(id) },
    }));
  if (respondents.length > 0)
    tx.afterCommit(() => {
      answersChanged(realtime, [post.id]);
      realtime.emitEach(events);
    });
  return states;
}

const replyOf = (post, respondent, response) => ({
  id: response.id,
  postId: post.id,
  respondentId: respondent.id,
  membershipId: post.answerPer === 'member' ? respondent.id : null,
  createdAt: new Date(response.createdAt).toISOString(),
  ...presentResponse(post, response),
});

function stepsOrRefusal(state, request) {
  try {
    return decide(state, request);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

async function saveTogether(services, tx, { communityId, postId }, requests) {
  await lockCommunity(tx, communityId);
  const state = await load(tx, postId, requests);
  const outcomes = requests.map((request) => stepsOrRefusal(state, request));
  const accepted = outcomes.filter(Array.isArray).flat();
  if (accepted.length === 0) return outcomes;

  const { post } = state;
  const steps = accepted.filter(({ isRepeat }) => !isRepeat);
  await write(tx, post, steps);
  const readerIds = distinct(
    accepted.filter(({ isOwn, after }) => isOwn && after).map(({ member }) => member.id),
  );
  if (readerIds.length > 0) await tx.run(MARK_READ, [communityId, postId, JSON.stringify(readerIds)]);
  const changed = distinct(steps.map(({ respondent }) => respondent));
  const callerIds = accepted.map(({ member }) => member.id);
  const states = await tellOfAnswers(services, tx, post, changed, callerIds);
  return outcomes.map((outcome) =>
    outcome instanceof Refusal
      ? outcome
      : {
          items: outcome
            .filter(({ before, after }) => after ?? before)
            .map(({ respondent, before, after }) => replyOf(post, respondent, after ?? before)),
          viewer: states.get(outcome[0].member.id),
        },
  );
}

/**
 * Gives, changes or withdraws responses as `decide` allows, and gives `{items, viewer}`: the responses, and the
 * member's own state of the post. Requests for one post that arrive together are decided in order under one lock
 * and share one commit, which is what lets a whole community answer at once.
 */
export const saveResponses = (services, { id: memberId, communityId }, postId, request) =>
  services.db.batched(
    `answers ${communityId} ${postId}`,
    { ...request, memberId },
    (requests) =>
      services.db.transaction((tx) => saveTogether(services, tx, { communityId, postId }, requests)),
    { atOnce: 1 },
  );

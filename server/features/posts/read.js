import { presentRespondent } from '../../../domain/answering.js';
import { memoize } from '../../../domain/memoize.js';
import { capacityAtHome, hasStanding, maySeeChosenPeople, postPowers } from '../../../domain/policy.js';
import { slotsOf, soleChoiceOf } from '../../../domain/questions.js';
import { camelCase, prepared } from '../../platform/database/queries.js';
import { found } from '../../platform/refusal.js';

const POSTS = prepared(`
  SELECT id, to_json(post)::text AS json FROM (
  SELECT p.id, p.community_id, p.revision, p.type, p.title, p.body, p.language, p.audience_all, p.to_chosen_people,
    to_json(ARRAY(SELECT group_id FROM post_groups WHERE post_id = p.id AND NOT p.audience_all ORDER BY 1))
      AS audience_group_ids,
    to_json(ARRAY(SELECT membership_id FROM post_members WHERE post_id = p.id AND p.to_chosen_people ORDER BY 1))
      AS audience_member_ids,
    p.questions, p.answer_per, p.quorum, p.anonymous, p.capacity, p.deadline,
    CASE WHEN is_open(p.status, p.deadline) OR p.published_at IS NULL THEN 'open' ELSE 'closed' END AS status,
    p.urgent, p.pinned, p.by_leader, p.leaders_help, p.counts_shown, p.remind_before_deadline, p.event,
    p.author_id, (SELECT display_name FROM memberships WHERE id = p.author_id) AS author_name,
    p.created_at, p.published_at, p.scheduled_for, p.held_because, p.edited_at,
    to_json(ARRAY(
      SELECT (SELECT json_build_object('id', id, 'name', name, 'mimeType', mime_type, 'sizeBytes', size_bytes)
        FROM stored_files WHERE id = file_id)
      FROM post_attachments WHERE post_id = p.id ORDER BY position)) AS attachments,
    CASE WHEN p.type = 'recruitment' THEN (SELECT count(*) FROM responses WHERE post_id = p.id) END AS responders,
    CASE WHEN p.type = 'recruitment' AND p.questions <> '[]' THEN (
      SELECT json_object_agg(slot_id, count) FROM (
        SELECT slot_id, count(*) FROM responses, unnest(option_ids) slot_id WHERE post_id = p.id GROUP BY 1) slots)
    END AS taken
  FROM json_array_elements_text($1) asked (id), LATERAL (SELECT * FROM posts WHERE id = asked.id::uuid OFFSET 0) p) post`);

const takesAnswers = (post) => post.type !== 'announcement';

const INSTANTS = ['deadline', 'createdAt', 'publishedAt', 'scheduledFor', 'editedAt'];

function postFrom({ json }) {
  const row = Object.fromEntries(
    Object.entries(JSON.parse(json)).map(([name, value]) => [camelCase(name), value]),
  );
  const choice = soleChoiceOf(row.questions);
  const slots = slotsOf(row);
  for (const name of INSTANTS) row[name] &&= new Date(row[name]).toISOString();
  return Object.assign(row, {
    options: choice?.options.map(({ id, label }) => ({ id, label })) ?? [],
    multiSelect: choice?.kind === 'multiple',
    taken: slots.length > 0 ? Object.fromEntries(slots.map(({ id }) => [id, row.taken?.[id] ?? 0])) : null,
  });
}

/** Posts with nothing about any viewer, and no check of who asks. They name their chosen people. */
export const readPosts = async (db, postIds) =>
  (await db.rows(POSTS, [JSON.stringify(postIds)])).map(postFrom);

export const readPost = async (db, postId) => (await readPosts(db, [postId]))[0];

const SIGHTINGS = prepared(`
  SELECT seen.* FROM json_array_elements_text($2) asked (id), LATERAL (
    SELECT post_id, membership_id, household_id, type, targeted, unread, unanswered FROM member_posts
    WHERE post_id = $1 AND membership_id = asked.id::uuid OFFSET 0) seen`);

/** A sighting is a row of `member_posts`: how a post stands with a member who can see it. */
export const readSightings = (db, postId, membershipIds) =>
  db.rows(SIGHTINGS, [postId, JSON.stringify(membershipIds)]);

const HOUSEHOLD_RESPONDENTS = prepared(`
  SELECT (
    SELECT json_agg(json_build_object('id', id, 'householdId', household_id, 'name', name,
      'hasAccount', has_account, 'response', response) ORDER BY sort_key, id)
    FROM respondents_with_responses(asked.post_id) WHERE household_id = asked.household_id)
  FROM ROWS FROM (json_to_recordset($1) AS (post_id uuid, household_id uuid))
    WITH ORDINALITY AS asked (post_id, household_id, place)
  ORDER BY place`);

/** Gives each sighting its `respondents`: those of the viewer's household whom the post asks. */
async function addRespondents(db, sightings) {
  const asking = sightings.filter(({ targeted }) => targeted);
  if (asking.length === 0) return;
  const pairs = asking.map(({ postId, householdId }) => ({ post_id: postId, household_id: householdId }));
  const lists = await db.column(HOUSEHOLD_RESPONDENTS, [JSON.stringify(pairs)]);
  asking.forEach((sighting, place) => (sighting.respondents = lists[place]));
}

const OWN_RESPONSES = prepared(`
  SELECT (
    SELECT json_build_object('optionIds', option_ids, 'comment', comment) FROM responses
    WHERE post_id = asked.post_id AND respondent_id = asked.membership_id)
  FROM ROWS FROM (json_to_recordset($1) AS (post_id uuid, membership_id uuid))
    WITH ORDINALITY AS asked (post_id, membership_id, place)
  ORDER BY place`);

/** An administrator still sees a post after leaving its audience, and the answer they gave still counts. */
async function addEarlierResponses(db, sightings) {
  const outside = sightings.filter(({ targeted }) => !targeted);
  if (outside.length === 0) return;
  const pairs = outside.map(({ postId, membershipId }) => ({ post_id: postId, membership_id: membershipId }));
  const responses = await db.column(OWN_RESPONSES, [JSON.stringify(pairs)]);
  outside.forEach((sighting, place) => (sighting.earlierResponse = responses[place]));
}

/** The part of a post that follows a viewer's own reading and answering. */
function viewerStateOf(post, sighting) {
  const { membershipId, householdId, targeted, unread, unanswered, respondents, earlierResponse } = sighting;
  if (!respondents) return { unread, unanswered, myResponse: earlierResponse ?? null, respondents: [] };
  const member = { id: membershipId, householdId };
  const { type, answerPer, anonymous, questions } = post;
  const seen = { type, answerPer, anonymous, questions, targeted };
  const theirs = respondents
    .filter((respondent) => capacityAtHome(member, seen, respondent))
    .map((respondent) => presentRespondent(member, seen, respondent));
  const mine = theirs.find(({ id }) => id === membershipId || id === householdId)?.response;
  const myResponse = mine ? { optionIds: mine.optionIds, comment: mine.comment } : null;
  return { unread, unanswered, myResponse, respondents: theirs };
}

/** The viewer's state for each of these members who can see the post, by membership id. */
export async function readViewerStates(db, post, membershipIds) {
  const sightings = await readSightings(db, post.id, membershipIds);
  if (takesAnswers(post)) await addRespondents(db, sightings);
  return new Map(sightings.map((sighting) => [sighting.membershipId, viewerStateOf(post, sighting)]));
}

function presenterOf(post) {
  const { audienceMemberIds, ...shared } = post;
  const present = (member, sighting) => ({
    shared,
    own: Object.assign(viewerStateOf(post, sighting), {
      targeted: sighting.targeted,
      can: postPowers(member, post),
      audienceMemberIds: maySeeChosenPeople(member) ? audienceMemberIds : [],
    }),
  });
  // To members with no powers, an announcement differs only in whether they have read it.
  const presentAlike = memoize(present, (_, { targeted, unread }) => (targeted ? unread : 'outside'));
  return (member, sighting) =>
    (post.type === 'announcement' && !hasStanding(member, 'leader') ? presentAlike : present)(
      member,
      sighting,
    );
}

const MOST_PRESENTERS_KEPT = 300;
const lastPresenters = new Map();

/** A post is read for every request, but parsed and encoded again only when what was read has changed. */
function presenterFor(row) {
  if (lastPresenters.get(row.id)?.json !== row.json) {
    if (lastPresenters.size >= MOST_PRESENTERS_KEPT) lastPresenters.clear();
    const post = postFrom(row);
    lastPresenters.set(row.id, { json: row.json, post, present: presenterOf(post) });
  }
  return lastPresenters.get(row.id);
}

/**
 * For each sighting, the two parts of its post as replies give it: `shared`, one object for all its viewers,
 * and `own`. `members` maps each viewer's id to the member.
 */
export async function presentInParts(db, members, sightings) {
  if (sightings.length === 0) return [];
  const rows = await db.rows(POSTS, [JSON.stringify([...new Set(sightings.map(({ postId }) => postId))])]);
  const presenters = new Map(rows.map((row) => [row.id, presenterFor(row)]));
  const ofQuestions = sightings.filter(({ postId }) => takesAnswers(presenters.get(postId).post));
  await addRespondents(db, ofQuestions);
  await addEarlierResponses(db, ofQuestions);
  return sightings.map((sighting) =>
    presenters.get(sighting.postId).present(members.get(sighting.membershipId), sighting),
  );
}

export async function presentPosts(db, member, sightings) {
  const parts = await presentInParts(db, new Map([[member.id, member]]), sightings);
  return parts.map(({ shared, own }) => structuredClone({ ...shared, ...own }));
}

/** The post as this member sees it, or a 404. */
export async function findPost(db, member, postId) {
  const sightings = await readSightings(db, postId, [member.id]);
  const [post] = await presentPosts(db, member, sightings);
  return found(post);
}

import { presentRespondent } from '../../../domain/answering.js';
import { capacityAtHome, maySeeChosenPeople, postPowers } from '../../../domain/policy.js';
import { slotsOf, soleChoiceOf } from '../../../domain/questions.js';
import { camelCase, prepared } from '../../platform/database/queries.js';
import { groupBy } from '../../platform/grouping.js';
import { found } from '../../platform/refusal.js';

/** For each key in $1, the JSON of the post for which `condition` holds. */
const postsWhere = (condition) =>
  prepared(`
  SELECT key, to_json(post)::text AS json FROM json_array_elements_text($1) asked (key), LATERAL (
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
  FROM posts p WHERE ${condition} OFFSET 0) post`);

const POSTS_BY_ID = postsWhere('id = key::uuid');
export const POSTS_BY_POSITION = postsWhere('community_id = $2 AND feed_position = key::bigint');

const INSTANTS = ['deadline', 'createdAt', 'publishedAt', 'scheduledFor', 'editedAt'];

export function postFrom({ json }) {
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
  (await db.rows(POSTS_BY_ID, [JSON.stringify(postIds)])).map(postFrom);

export const readPost = async (db, postId) => (await readPosts(db, [postId]))[0];

const SIGHTINGS = prepared(`
  SELECT seen.* FROM json_array_elements_text($2) asked (id), LATERAL (
    SELECT post_id, membership_id, household_id, targeted, unread, unanswered FROM member_posts
    WHERE post_id = $1 AND membership_id = asked.id::uuid OFFSET 0) seen`);

/** A sighting is a row of `member_posts`: how a post stands with a member who can see it. */
export const readSightings = (db, postId, membershipIds) =>
  db.rows(SIGHTINGS, [postId, JSON.stringify(membershipIds)]);

// For each post, a list of `[id, name, hasAccount, response]` for each of its households.
const HOUSEHOLD_RESPONDENTS = prepared(`
  SELECT to_json(ARRAY(
    SELECT to_json(ARRAY(
      SELECT json_build_array(id, name, has_account, shown_response) FROM respondents_with_responses(asked.post_id)
      WHERE kind = asked.answer_per AND household_id = home ORDER BY sort_key, id))
    FROM unnest(asked.household_ids) WITH ORDINALITY AS homes (home, home_place) ORDER BY home_place))
  FROM ROWS FROM (json_to_recordset($1) AS (post_id uuid, answer_per text, household_ids uuid[]))
    WITH ORDINALITY AS asked (post_id, answer_per, household_ids, place)
  ORDER BY place`);

/** Gives each sighting its `respondents`: those of the viewer's household whom the post asks. */
async function addRespondents(db, sightings) {
  if (sightings.length === 0) return;
  const byPost = [...groupBy(sightings, ({ post }) => post)];
  const asked = byPost.map(([post, viewers]) => ({
    post_id: post.id,
    answer_per: post.answerPer,
    household_ids: viewers.map(({ householdId }) => householdId),
  }));
  const lists = await db.column(HOUSEHOLD_RESPONDENTS, [JSON.stringify(asked)]);
  byPost.forEach(([, viewers], postPlace) =>
    viewers.forEach((viewer, place) => {
      const { householdId } = viewer;
      viewer.respondents = lists[postPlace][place].map(([id, name, hasAccount, response]) => ({
        id,
        householdId,
        name,
        hasAccount,
        response,
      }));
    }),
  );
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
  if (sightings.length === 0) return;
  const pairs = sightings.map(({ post, membershipId }) => ({
    post_id: post.id,
    membership_id: membershipId,
  }));
  const responses = await db.column(OWN_RESPONSES, [JSON.stringify(pairs)]);
  sightings.forEach((sighting, place) => (sighting.earlierResponse = responses[place]));
}

/** Reads what `answersIn` needs, for sightings that have their `post`. */
export async function addAnswers(db, sightings) {
  const ofQuestions = sightings.filter(({ post }) => post.type !== 'announcement');
  const byTargeted = groupBy(ofQuestions, ({ targeted }) => targeted);
  await addRespondents(db, byTargeted.get(true) ?? []);
  await addEarlierResponses(db, byTargeted.get(false) ?? []);
}

/** The part of a post that no two viewers share. */
export function answersIn({ post, membershipId, householdId, targeted, respondents, earlierResponse }) {
  if (!respondents) return { myResponse: earlierResponse ?? null, respondents: [] };
  const member = { id: membershipId, householdId };
  const { type, answerPer, anonymous, questions } = post;
  const seen = { type, answerPer, anonymous, questions, targeted };
  const theirs = respondents
    .filter((respondent) => capacityAtHome(member, seen, respondent))
    .map((respondent) => presentRespondent(member, seen, respondent));
  const mine = theirs.find(({ id }) => id === membershipId || id === householdId)?.response;
  const myResponse = mine ? { optionIds: mine.optionIds, comment: mine.comment } : null;
  return { myResponse, respondents: theirs };
}

/** The rest of what differs between viewers. */
export const standingIn = ({ post, targeted, unread, unanswered }, member) => ({
  targeted,
  unread,
  unanswered,
  can: postPowers(member, post),
  audienceMemberIds: maySeeChosenPeople(member) ? post.audienceMemberIds : [],
});

/** How the post stands with each of these members who can see it, by membership id. */
export async function readViewerStates(db, post, membershipIds) {
  const sightings = await readSightings(db, post.id, membershipIds);
  for (const sighting of sightings) sighting.post = post;
  await addAnswers(
    db,
    sightings.filter(({ targeted }) => targeted),
  );
  return new Map(
    sightings.map((sighting) => {
      const { membershipId, unread, unanswered } = sighting;
      return [membershipId, { unread, unanswered, ...answersIn(sighting) }];
    }),
  );
}

/** For each sighting, its post as replies give it. `members` maps each viewer's id to the member. */
export async function presentPosts(db, members, sightings) {
  if (sightings.length === 0) return [];
  const posts = await readPosts(db, [...new Set(sightings.map(({ postId }) => postId))]);
  for (const sighting of sightings) sighting.post = posts.find(({ id }) => id === sighting.postId);
  await addAnswers(db, sightings);
  return sightings.map((sighting) => ({
    ...sighting.post,
    ...standingIn(sighting, members.get(sighting.membershipId)),
    ...answersIn(sighting),
  }));
}

/** The post as this member sees it, or a 404. */
export async function findPost(db, member, postId) {
  const sightings = await readSightings(db, postId, [member.id]);
  const [post] = await presentPosts(db, new Map([[member.id, member]]), sightings);
  return found(post);
}

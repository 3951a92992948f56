import { withoutPowers } from '../../../domain/policy.js';
import { responsesInput } from '../../../domain/responseInput.js';
import { readMembers } from '../../platform/access.js';
import { found } from '../../platform/refusal.js';
import { validate } from '../../platform/validate.js';
import { presentPosts, readSightings } from '../posts/read.js';
import { markRead } from '../posts/readMarks.js';
import { saveResponses } from './save.js';

/** `{member, post}` for each of these members whom the post is addressed to. A whole audience opens it at once. */
async function readForAudience(db, postId, membershipIds) {
  const members = new Map(
    (await readMembers(db, membershipIds)).map((member) => [member.id, withoutPowers(member)]),
  );
  const sightings = (await readSightings(db, postId, [...members.keys()])).filter(({ targeted }) => targeted);
  const presented = await presentPosts(db, members, sightings);
  const posts = new Map(presented.map((post, place) => [sightings[place].membershipId, post]));
  return membershipIds.map((id) => posts.has(id) && { member: members.get(id), post: posts.get(id) });
}

/** The post without the responses that another browser, or the app, gave: those are only `answered`. */
async function asBrowserSees(db, post, browserHash) {
  const answeredIds = post.respondents.filter(({ response }) => response).map(({ id }) => id);
  const givenIds =
    browserHash && answeredIds.length > 0
      ? await db.column(
          'SELECT respondent_id FROM responses WHERE post_id = $1 AND respondent_id = ANY($2) AND browser_hash = $3',
          [post.id, answeredIds, browserHash],
        )
      : [];
  const respondents = post.respondents.map((each) =>
    givenIds.includes(each.id) ? each : { ...each, response: null },
  );
  return { ...post, respondents, myResponse: null };
}

/**
 * One post as its personal link opens it in one browser: for a member of its audience, with none of a leader's or
 * administrator's powers. Opening changes nothing, and gives a 404 once the member has lost access.
 */
export async function openThroughLink(services, { membershipId, postId, browserHash }) {
  const { db } = services;
  const { member, post } = found(
    await db.batched(`link ${postId}`, membershipId, (ids) => readForAudience(db, postId, ids)),
  );
  const save = (request) => saveResponses(services, member, postId, { ...request, via: 'link', browserHash });
  return {
    member,
    post: await asBrowserSees(db, post, browserHash),
    markRead: () => markRead(services, member, postId),
    /** Takes `[{respondentId, answers, comment}]`, and saves them all or refuses in `t`'s language. */
    async answer(responses, t) {
      const entries = validate(responsesInput, { responses }, t).responses;
      return save({ entries, isSeveral: entries.length > 1, t });
    },
    withdraw: (respondentId, revision) => save({ entries: [{ respondentId, revision }], isWithdrawal: true }),
  };
}

import { withoutPowers } from '../../../domain/policy.js';
import { responsesInput } from '../../../domain/responseInput.js';
import { readMember } from '../../platform/access.js';
import { found } from '../../platform/refusal.js';
import { validate } from '../../platform/validate.js';
import { findPost } from '../posts/read.js';
import { markRead } from '../posts/readMarks.js';
import { saveResponses } from './save.js';

/**
 * One post as its personal link opens it: for a member of its audience, with none of a leader's or
 * administrator's powers. Opening changes nothing, and gives a 404 once the member has lost access.
 */
export async function openThroughLink(services, { membershipId, postId }) {
  const member = withoutPowers(found(await readMember(services.db, membershipId)));
  const post = await findPost(services.db, member, postId);
  found(post.targeted);
  const save = (request) => saveResponses(services, member, postId, { ...request, via: 'link' });
  return {
    member,
    post,
    markRead: () => markRead(services, member, postId),
    /** Takes `[{respondentId, answers, comment}]`, and saves them all or refuses in `t`'s language. */
    async answer(responses, t) {
      const entries = validate(responsesInput, { responses }, t).responses;
      return save({ entries, isSeveral: entries.length > 1, t });
    },
    withdraw: (respondentId) => save({ entries: [{ respondentId }], isWithdrawal: true }),
  };
}

// Who may do what. A `member` is `{id, isAdmin, householdId, leadsGroupIds}`, and can see the post in question.

const isLeader = (member) => member.leadsGroupIds.length > 0;

/** What the member may do in the community at large: the profile's `can`. */
export const communityPowers = (member) => ({
  post: member.isAdmin || isLeader(member),
  postToAnyone: member.isAdmin,
  exportPeriod: member.isAdmin,
  manageDirectory: member.isAdmin,
  manageCommunity: member.isAdmin,
  manageFiles: member.isAdmin,
  moderateChat: member.isAdmin,
  reviewNotices: member.isAdmin,
  keepAccounts: member.isAdmin,
});

/** Whether the member has the standing that a route's `access` asks for. */
export const hasStanding = (member, access) =>
  access === 'member' || member.isAdmin || (access === 'leader' && isLeader(member));

/** Whether the member may send a post with this audience and anonymity. */
export const mayAddress = (member, { audienceAll, audienceGroupIds, audienceMemberIds, anonymous }) =>
  member.isAdmin ||
  (!audienceAll &&
    !anonymous &&
    !audienceMemberIds?.length &&
    audienceGroupIds.length > 0 &&
    audienceGroupIds.every((groupId) => member.leadsGroupIds.includes(groupId)));

/** What the member may do with a post: its `can`. `followUp` covers readers, reminders, results and files. */
export function postPowers(member, post) {
  const followUp = member.isAdmin || (post.leadersHelp && isLeader(member));
  return {
    manage: member.isAdmin || (post.byLeader && mayAddress(member, post)),
    followUp,
    enterAnswers: followUp && !post.anonymous,
    releasePlaces: member.isAdmin,
    showCounts: member.isAdmin,
  };
}

/** The groups to whose people every count, list, file and event is cut, or null for no cut. */
export const scopeOf = (member) => (member.isAdmin ? null : member.leadsGroupIds);

export const maySeeContacts = (member, { leadersSeeContacts }) =>
  member.isAdmin || (leadersSeeContacts && isLeader(member));

/**
 * In what capacity the member may answer for a respondent `{id, householdId, groupIds, hasAccount}`:
 * `own`, `entered`, or null for none.
 */
export function capacityToAnswer(member, post, respondent) {
  const isOfHousehold = respondent.householdId === member.householdId;
  if (post.answerPer === 'member' ? respondent.id === member.id : isOfHousehold) return 'own';
  if (isOfHousehold && !respondent.hasAccount && post.type !== 'vote') return 'entered';
  const scope = scopeOf(member);
  const isInScope = !scope || respondent.groupIds.some((groupId) => scope.includes(groupId));
  return postPowers(member, post).enterAnswers && isInScope ? 'entered' : null;
}

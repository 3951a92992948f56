// Who may do what. A `member` is `{id, isAdmin, householdId, leadsGroupIds}`, and can see the post in question.

const isLeader = (member) => member.leadsGroupIds.length > 0;

const leads = (member) => (groupId) => member.leadsGroupIds.includes(groupId);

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

/** The same person with none of a leader's or administrator's powers, as a personal link admits them. */
export const withoutPowers = (member) => ({ ...member, isAdmin: false, leadsGroupIds: [] });

/** Whether the member may send a post with this audience and anonymity. */
export const mayAddress = (member, post) =>
  member.isAdmin ||
  (!post.audienceAll &&
    !post.anonymous &&
    !post.toChosenPeople &&
    !post.audienceMemberIds?.length &&
    post.audienceGroupIds.length > 0 &&
    post.audienceGroupIds.every(leads(member)));

const leadsPartOfAudience = (member, post) =>
  isLeader(member) && (post.audienceAll || post.audienceGroupIds.some(leads(member)));

/** What the member may do with a post: its `can`. `followUp` covers readers, reminders, results and files. */
export function postPowers(member, post) {
  const followUp = member.isAdmin || (post.leadersHelp && leadsPartOfAudience(member, post));
  return {
    manage: member.isAdmin || (post.byLeader && mayAddress(member, post)),
    followUp,
    enterAnswers: followUp && !post.anonymous,
    releasePlaces: member.isAdmin,
    showCounts: member.isAdmin,
  };
}

/** The people whom a post was addressed to by name must not learn of each other. */
export const maySeeChosenPeople = (member) => member.isAdmin;

/** The groups to whose people every count, list, file and event is cut, or null for no cut. */
export const scopeOf = (member) => (member.isAdmin ? null : member.leadsGroupIds);

export const maySeeContacts = (member, { leadersSeeContacts }) =>
  member.isAdmin || (leadersSeeContacts && isLeader(member));

export const mayDeleteMessage = (member, message) =>
  message.senderMembershipId === member.id || communityPowers(member).moderateChat;

// In the rest, `post.targeted` says whether the post is addressed to the member.

const sharesHousehold = (member, post, person) => post.targeted && person.householdId === member.householdId;

const mayEnterFor = (member, post, person) =>
  postPowers(member, post).enterAnswers && (member.isAdmin || person.groupIds.some(leads(member)));

/** In what capacity the member may answer for a respondent of their own household, by kinship alone. */
export function capacityAtHome(member, post, respondent) {
  if (!sharesHousehold(member, post, respondent)) return null;
  if (post.answerPer !== 'member' || respondent.id === member.id) return 'own';
  return !respondent.hasAccount && post.type !== 'vote' ? 'entered' : null;
}

/**
 * In what capacity the member may answer for a respondent `{id, householdId, groupIds, hasAccount}`:
 * `own`, `entered`, or null for none.
 */
export const capacityToAnswer = (member, post, respondent) =>
  capacityAtHome(member, post, respondent) ?? (mayEnterFor(member, post, respondent) ? 'entered' : null);

/** Whether the member may record that another, `{householdId, groupIds, hasAccount}`, has read the post. */
export const mayMarkReadFor = (member, post, reader) =>
  mayEnterFor(member, post, reader) ||
  (sharesHousehold(member, post, reader) && !reader.hasAccount && post.type !== 'vote');

// Who gets, sees and is counted by a post, on plain objects. It shares nothing with the server's SQL or policy.
//
// A household is `{adults, children}`, a child `{groups, household}`, and a person `{active, hasAccount, role,
// ownGroups, leads, household}`. A post is `{state, toAll, groups, chosen, byLeader, leadersHelp, answerPer, answers}`.

const overlap = (some, others) => some.some((each) => others.includes(each));
const activeAdultsOf = (household) => household.adults.filter(({ active }) => active);

/** Of a person, household or child. Someone who has left keeps those that they had then. */
export function groupsOf(entry) {
  if (entry.adults) return activeAdultsOf(entry).flatMap(groupsOf);
  return entry.groups ?? [...entry.ownGroups, ...entry.household.children.flatMap(groupsOf)];
}

const isAddressed = (post, person) =>
  person.active && (post.toAll || post.chosen.includes(person) || overlap(post.groups, groupsOf(person)));

export const isSentTo = (post, person) =>
  post.state === 'out' && person.hasAccount && isAddressed(post, person);

const leadsAllOf = (post, person) =>
  post.byLeader && post.chosen.length === 0 && post.groups.every((group) => person.leads.includes(group));

export function sees(post, person) {
  if (!person.active || post.state === 'retracted') return false;
  return (
    person.role === 'admin' || (post.state === 'out' ? isSentTo(post, person) : leadsAllOf(post, person))
  );
}

export const followsUp = (post, person) =>
  sees(post, person) &&
  (person.role === 'admin' ||
    (post.leadersHelp && person.leads.length > 0 && (post.toAll || overlap(post.groups, person.leads))));

/** Those of one household whom the post asks now. */
export function askedIn(post, household) {
  const addressed = household.adults.filter((adult) => isAddressed(post, adult));
  if (post.answerPer === 'member' || addressed.length === 0) return addressed;
  if (post.answerPer === 'household') return [household];
  const asksAll = post.toAll || overlap(post.chosen, addressed);
  return household.children.filter((child) => asksAll || overlap(post.groups, child.groups));
}

/** Those whose answers are the person's own to give. */
export const ownRespondents = (post, person) =>
  isSentTo(post, person)
    ? askedIn(post, person.household).filter((each) => post.answerPer !== 'member' || each === person)
    : [];

/** Those whom the post counts, as this follower sees them. */
export const countedFor = (post, households, follower) =>
  [
    ...new Set([...households.flatMap((household) => askedIn(post, household)), ...post.answers.keys()]),
  ].filter((respondent) => follower.role === 'admin' || overlap(groupsOf(respondent), follower.leads));

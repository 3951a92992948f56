import { helpOptionIds } from '../../../domain/tally.js';
import { Refusal } from '../../platform/refusal.js';
import { splitGroupsOf } from '../results/countedPost.js';
import { readRespondents } from '../results/everyRespondent.js';
import { describeRespondents } from '../results/lists.js';

// The rest are in the list of non-responders, narrowed to the group.
const MOST_UNHEARD_NAMED = 30;

/** Respondents under each of their groups, in roster order. A last group with a null id holds those in none. */
function underGroups(post, respondents) {
  const groups = new Map(splitGroupsOf(post).map((group) => [group.id, { ...group, respondents: [] }]));
  const others = { id: null, name: null, respondents: [] };
  for (const respondent of respondents) {
    const held = respondent.groupIds.flatMap((id) => groups.get(id) ?? []);
    for (const group of held.length > 0 ? held : [others]) group.respondents.push(respondent);
  }
  return [...groups.values(), others].filter((group) => group.respondents.length > 0);
}

const readInRosterOrder = (tx, post, options) =>
  readRespondents(tx, post, { order: 'roster', groups: [], ...options });

/** Who needs help and who is not yet heard from. Someone in two groups is under both, and once in the totals. */
export async function readSafety(tx, post) {
  if (post.type !== 'safety') throw new Refusal(400, 'not_a_safety_check');
  const helpIds = helpOptionIds(post);
  const needingHelp = (people) =>
    people.filter(({ optionIds }) => optionIds?.some((id) => helpIds.includes(id)));
  const unheard = (people) => people.filter(({ optionIds }) => !optionIds);
  const figuresOf = (people) => ({
    audienceSize: people.length,
    responders: people.length - unheard(people).length,
    needHelp: needingHelp(people).length,
    notHeard: unheard(people).length,
  });

  const everyone = await readInRosterOrder(tx, post);
  const groups = underGroups(post, everyone).map(({ respondents, ...group }) => ({
    ...group,
    ...figuresOf(respondents),
    needingHelp: needingHelp(respondents),
    unheard: unheard(respondents).slice(0, MOST_UNHEARD_NAMED),
  }));
  const named = groups.flatMap((group) => [...group.needingHelp, ...group.unheard].map(({ id }) => id));
  const described = await describeRespondents(tx, post, [...new Set(named)]);
  const itemOf = ({ id }) => ({ id, ...described.get(id).person, response: described.get(id).response });
  return {
    ...figuresOf(everyone),
    groups: groups.map((group) => ({
      ...group,
      needingHelp: group.needingHelp.map(itemOf),
      unheard: group.unheard.map(itemOf),
    })),
  };
}

/** Those whom only paper reaches: everyone without an account, since an open invitation brings no posts. */
export async function readCirculation(tx, post) {
  const onPaper = (await readInRosterOrder(tx, post, { withDetails: true, withReads: true })).filter(
    ({ reach }) => reach && reach !== 'account',
  );
  const itemOf = (respondent) => ({
    id: respondent.id,
    displayName: respondent.displayName,
    reading: respondent.reading,
    classNumber: respondent.classNumber,
    householdId: respondent.householdId,
    // A member's household may go by someone outside a leader's groups, and its number is the directory's.
    householdName: post.scope && post.answerPer === 'member' ? '' : respondent.householdName,
    householdNumber: post.scope ? '' : respondent.householdNumber,
    reach: respondent.reach,
    read: respondent.readAt !== null,
    answered: respondent.optionIds !== null,
  });
  return {
    total: onPaper.length,
    groups: underGroups(post, onPaper).map(({ respondents, ...group }) => ({
      ...group,
      people: respondents.map(itemOf),
    })),
  };
}

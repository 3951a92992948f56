import fc from 'fast-check';
import { POST_TYPES, QUESTION_TYPES } from '../../domain/posts.js';
import { inHours, postOf } from '../features/posts/testing.js';
import { askedIn, groupsOf, isSentTo, ownRespondents, sees } from './audienceModel.js';
import { newNumber } from './destinations.js';
import { formWith } from './uploads.js';

// Random communities and what happens in them, played on a server and on `audienceModel.js` side by side.

const GROUPS = ['A', 'B', 'C', 'D'];
const groups = fc.subarray(GROUPS, { maxLength: 2 });
const role = fc.constantFrom('member', 'member', 'member', 'admin');
const pick = fc.nat(50);
const picks = fc.array(pick, { maxLength: 2 });
const oneIn = (chances) => fc.nat(chances - 1).map((drawn) => drawn === 1);
const step = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), pick, ...fields }),
});

const adult = fc.record({
  groups,
  role,
  leads: fc.subarray(GROUPS, { maxLength: 1 }),
  reach: fc.constantFrom('email', 'email', 'email', 'number', 'paper'),
});

const household = fc.record({
  adults: fc.array(adult, { minLength: 1, maxLength: 2 }),
  children: fc.array(groups, { maxLength: 2 }),
});

export const stories = fc.record({
  households: fc.array(household, { minLength: 4, maxLength: 5 }),
  steps: fc.array(
    fc.oneof(
      step(9, 'publish', {
        groups,
        picks,
        type: fc.constantFrom(...POST_TYPES),
        answerPer: fc.constantFrom('member', 'household', 'child'),
        leadersHelp: fc.constantFrom(true, true, false),
        byLeader: oneIn(4),
        scheduled: oneIn(4),
      }),
      step(9, 'answer'),
      step(3, 'move', { groups }),
      step(2, 'moveChild', { groups }),
      step(2, 'setLeading', { groups }),
      step(2, 'addGroups', { groups }),
      step(2, 'addPeople', { picks }),
      step(1, 'setRole', { role }),
      ...['remove', 'notifyAgain', 'sendScheduled', 'retract'].map((name) => step(1, name)),
    ),
    { minLength: 22, maxLength: 26 },
  ),
});

/** Seeds a story's households, after the administrator's own. Gives `{admin, groupIds, households, people, posts}`. */
export async function settle(server, story) {
  const {
    admin,
    groups: groupIds,
    addMember,
    addListed,
    addChild,
  } = await server.addCommunity({ groups: GROUPS });
  const households = [];
  const addHousehold = async ({ householdId: id }) => {
    const name = `家${households.length}番`;
    await server.db.run('UPDATE households SET name = $2 WHERE id = $1', [id, name]);
    return households[households.push({ id, name, adults: [], children: [] }) - 1];
  };
  const house = (home, person, standing) =>
    home.adults.push(Object.assign(person, { active: true, household: home, ...standing }));

  house(await addHousehold(admin), admin, { hasAccount: true, role: 'admin', ownGroups: [], leads: [] });
  for (const [number, { adults, children }] of story.households.entries()) {
    let home;
    for (const [place, { groups, reach, ...powers }] of adults.entries()) {
      const hasAccount = reach !== 'paper';
      const { role, leads } = hasAccount ? powers : { role: 'member', leads: [] };
      const fields = { name: `人${number}の${place}`, groups, householdId: home?.id };
      const phone = reach === 'number' ? newNumber() : null;
      const person = await (hasAccount ? addMember({ ...fields, role, leads, phone }) : addListed(fields));
      home ??= await addHousehold(person);
      house(home, person, { hasAccount, role, leads, ownGroups: [...groups, ...leads] });
    }
    for (const [place, groups] of children.entries()) {
      const child = await addChild({ householdId: home.id, name: `子${number}の${place}`, groups });
      home.children.push({ ...child, groups, household: home });
    }
  }
  return { admin, groupIds, households, people: households.flatMap(({ adults }) => adults), posts: [] };
}

/** Each step acts on the server and on the model. One that sends a post gives it, with whom it notifies. */
export function stepsOn({ admin, groupIds, households, people, posts }) {
  const idsOf = (names) => names.map((name) => groupIds[name]);
  const choose = (list, act) => (step) => {
    const choices = list();
    return choices.length > 0 ? act(choices[step.pick % choices.length], step) : undefined;
  };
  const present = () => people.filter(({ active }) => active);
  const picked = (picks) => [...new Set(picks.map((pick) => present()[pick % present().length]))];
  const onPerson = (act, fits = () => true) =>
    choose(() => present().filter((person) => person !== admin && fits(person)), act);
  const onAccount = (act) => onPerson(act, ({ hasAccount }) => hasAccount);
  const onPost = (act, state = 'out') => choose(() => posts.filter((post) => post.state === state), act);
  const audienceOf = (post) => people.filter((person) => isSentTo(post, person));
  const edit = (post, fields) => admin.ok.patch(`C/posts/${post.id}`, fields);
  const editPerson = (person, fields) => admin.ok.patch(`C/members/${person.id}`, fields);
  const endLeadingOfLeftGroups = () =>
    present().forEach(
      (person) => (person.leads = person.leads.filter((led) => groupsOf(person).includes(led))),
    );

  function goOut(post) {
    post.state = 'out';
    if (isSentTo(post, post.author)) post.readers.add(post.author);
    return { post, notified: audienceOf(post), arrivedFor: people.filter((person) => sees(post, person)) };
  }

  let comments = 0;
  const answerable = () =>
    posts
      .filter(({ type }) => QUESTION_TYPES.includes(type))
      .flatMap((post) =>
        people.flatMap((person) =>
          ownRespondents(post, person).map((respondent) => ({ post, person, respondent })),
        ),
      );

  return {
    async publish({ pick, picks, type, scheduled, ...wished }) {
      const leaders = present().filter(
        ({ role, leads }) => wished.byLeader && role !== 'admin' && leads.length > 0,
      );
      const leader = leaders[pick % leaders.length];
      const [author, groups, chosen] = leader
        ? [leader, leader.leads, []]
        : [admin, wished.groups, picked(picks)];
      const toAll = groups.length + chosen.length === 0;
      const post = {
        ...{ type, author, groups, chosen, toAll, title: `秘密${posts.length}号`, state: 'scheduled' },
        byLeader: Boolean(leader),
        leadersHelp: Boolean(leader) || (wished.leadersHelp && (toAll || groups.length > 0)),
        answerPer: type === 'announcement' ? 'member' : wished.answerPer,
        answers: new Map(),
        readers: new Set(),
      };
      // A post for each child is refused where there is none.
      if (
        post.answerPer === 'child' &&
        (scheduled || !households.some((home) => askedIn(post, home).length > 0))
      )
        post.answerPer = 'household';
      const { title, answerPer, leadersHelp } = post;
      post.fileId = (
        await author.ok.post('C/attachments', formWith('%PDF-1.4', { name: `${title}.pdf` }))
      ).id;
      const { id, options } = await author.ok.post(
        'C/posts',
        postOf({
          ...{ type, title, answerPer, leadersHelp },
          attachmentIds: [post.fileId],
          audienceAll: toAll,
          audienceGroupIds: idsOf(groups),
          audienceMemberIds: chosen.map(({ id }) => id),
          scheduledFor: scheduled ? inHours(1) : null,
        }),
      );
      posts.push(Object.assign(post, { id, optionId: options[0]?.id }));
      return scheduled ? undefined : goOut(post);
    },
    sendScheduled: onPost(async (post) => {
      await edit(post, { scheduledFor: null });
      return goOut(post);
    }, 'scheduled'),
    answer: choose(answerable, async ({ post, person, respondent }) => {
      const comment = `答${(comments += 1)}番`;
      await person.ok.put(`C/posts/${post.id}/responses/${respondent.id}`, {
        optionIds: [post.optionId],
        comment,
      });
      post.answers.set(respondent, comment);
      post.readers.add(person);
    }),
    addGroups: onPost(async (post, { groups }) => {
      if (post.toAll) return undefined;
      const before = audienceOf(post);
      post.groups = [...post.groups, ...groups];
      await edit(post, { audienceGroupIds: idsOf(post.groups) });
      const isNewTo = (person) => !before.includes(person) && !person.told.includes(post.title);
      return { post, notified: audienceOf(post).filter(isNewTo) };
    }),
    addPeople: onPost(async (post, { picks }) => {
      if (post.toAll) return undefined;
      const added = picked(picks).filter((person) => !post.chosen.includes(person));
      post.chosen = [...post.chosen, ...added];
      await edit(post, { audienceMemberIds: post.chosen.map(({ id }) => id) });
      return {
        post,
        notified: added.filter(({ hasAccount, told }) => hasAccount && !told.includes(post.title)),
      };
    }),
    notifyAgain: onPost(async (post) => {
      await edit(post, { body: `訂正${(comments += 1)}`, notifyAgain: true });
      for (const person of audienceOf(post)) if (person !== admin) post.readers.delete(person);
      return { post, notified: audienceOf(post) };
    }),
    retract: onPost(async (post) => {
      post.state = 'retracted';
      await admin.ok.delete(`C/posts/${post.id}`);
    }),
    move: onPerson(async (person, { groups }) => {
      const held = groupsOf(person);
      person.ownGroups = groups.filter((group) => person.ownGroups.includes(group) || !held.includes(group));
      endLeadingOfLeftGroups();
      await editPerson(person, { groupIds: idsOf(groups) });
    }),
    moveChild: choose(
      () => [...new Set(present().flatMap(({ household }) => household.children))],
      async (child, { groups }) => {
        child.groups = groups;
        endLeadingOfLeftGroups();
        await admin.ok.patch(`C/children/${child.id}`, { groupIds: idsOf(groups) });
      },
    ),
    setLeading: onAccount(async (person, { groups }) => {
      person.ownGroups.push(...groups.filter((group) => !groupsOf(person).includes(group)));
      person.leads = groups;
      await editPerson(person, { leadsGroupIds: idsOf(groups) });
    }),
    setRole: onAccount(async (person, { role }) => {
      person.role = role;
      await editPerson(person, { role });
    }),
    remove: onPerson(async (person) => {
      Object.assign(person, { active: false, groups: groupsOf(person) });
      await admin.ok.delete(`C/members/${person.id}`);
    }),
  };
}

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../testing/index.js';
import { postOf } from '../posts/testing.js';
import { fillIn, question, recordsOf } from '../results/testing.js';
import { sheetsOf } from './testing.js';

const server = await startTestServer();
after(server.close);

const SEED = 20270401;
const GROUPS = ['A', 'B', 'C'];
const [DAYS, MEALS] = [
  ['月', '火'],
  ['朝', '昼', '夜'],
];
const QUESTIONS = [
  { ...question('日', 'single', ...DAYS), required: true },
  question('食事', 'multiple', ...MEALS),
  question('人数', 'number'),
  question('連絡', 'text'),
];

const someGroups = fc.subarray(GROUPS, { maxLength: 2 });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const anyAnswer = fc.tuple(
  fc.constantFrom(...DAYS),
  fc.subarray(MEALS),
  maybe(fc.nat(9)),
  maybe(fc.constantFrom('卵', '1-2', '"遅れ",\nます')),
);
const stepOf = (does, fields) => fc.record({ does: fc.constant(does), who: fc.nat(), ...fields });
const anyStory = fc.record({
  answerPer: fc.constantFrom('member', 'household', 'child'),
  aimedAt: someGroups,
  households: fc.array(
    fc.record({
      adults: fc.array(fc.record({ hasAccount: fc.boolean(), groups: someGroups }), {
        minLength: 1,
        maxLength: 2,
      }),
      children: fc.array(someGroups, { maxLength: 2 }),
    }),
    { minLength: 2, maxLength: 4 },
  ),
  steps: fc.array(
    fc.oneof(
      { weight: 9, arbitrary: stepOf('answer', { values: anyAnswer }) },
      { weight: 1, arbitrary: stepOf('withdraw') },
      { weight: 2, arbitrary: stepOf('moveAdult', { groups: someGroups }) },
      { weight: 2, arbitrary: stepOf('moveChild', { groups: someGroups }) },
      { weight: 1, arbitrary: stepOf('removeAdult') },
      { weight: 1, arbitrary: stepOf('close') },
    ),
    { minLength: 6, maxLength: 14 },
  ),
});

/** The directory as plain objects, beside the real one. The first household has a child in every group. */
async function addDirectory(households) {
  const { admin, groups, addMember, addListed, addChild } = await server.addCommunity({ groups: GROUPS });
  const adults = [{ ...admin, groups: [], hasAccount: true }];
  const children = [];
  for (const [place, household] of households.entries()) {
    let householdId;
    for (const { hasAccount, groups: held } of household.adults) {
      const adult = await (hasAccount ? addMember : addListed)({
        name: `親${adults.length}`,
        groups: held,
        householdId,
      });
      adults.push({ ...adult, groups: held, hasAccount });
      ({ householdId } = adult);
    }
    for (const held of place === 0 ? [GROUPS] : household.children)
      children.push({
        ...(await addChild({ name: `子${children.length}`, groups: held, householdId })),
        groups: held,
      });
  }
  return { admin, idsOf: (names) => names.map((name) => groups[name]), adults, children };
}

/** Whom the post counts, as `{id, name, groups, isAsked, answer}`: those whom it asks, and any who have answered. */
function respondentsIn({ adults, children }, { answerPer, aimedAt }, answers) {
  const living = (entries, householdId) =>
    entries.filter((each) => each.householdId === householdId && !each.isGone);
  const groupsOfAdult = (adult) =>
    [adult, ...(adult.isGone ? [] : living(children, adult.householdId))].flatMap(({ groups }) => groups);
  const entries = {
    member: adults.map((adult) => ({ ...adult, groups: groupsOfAdult(adult) })),
    household: [...new Set(adults.map(({ householdId }) => householdId))].map((id) => ({
      id,
      householdId: id,
      name: (living(adults, id)[0] ?? adults.find(({ householdId }) => householdId === id)).name,
      groups: living(adults, id).flatMap(groupsOfAdult),
      isGone: living(adults, id).length === 0,
    })),
    child: children,
  }[answerPer];
  return entries
    .map((entry) => ({
      ...entry,
      groups: GROUPS.filter((name) => entry.groups.includes(name)),
      isAsked: !entry.isGone && (aimedAt.length === 0 || aimedAt.some((name) => entry.groups.includes(name))),
      answer: answers.get(entry.id),
    }))
    .filter(({ isAsked, answer }) => isAsked || answer);
}

/** Plays a story through the routes, and gives the post with the respondents that the model expects. */
async function play(story) {
  const directory = await addDirectory(story.households);
  const { admin, idsOf, adults, children } = directory;
  const { answerPer, aimedAt } = story;
  const audienceGroupIds = aimedAt.length > 0 ? idsOf(aimedAt) : undefined;
  const post = await admin.ok.post(
    'C/posts',
    postOf({ type: 'survey', options: undefined, questions: QUESTIONS, answerPer, audienceGroupIds }),
  );
  const answers = new Map();
  const counted = () => respondentsIn(directory, story, answers);
  let frozen;

  // Someone of their own answers where there is one, and else the administrator does, unless they once answered.
  function answererOf({ id, householdId }) {
    const isOwn = (adult) => (answerPer === 'member' ? adult.id === id : adult.householdId === householdId);
    const asked = respondentsIn(directory, { answerPer: 'member', aimedAt }, new Map());
    const own = asked.find((adult) => adult.hasAccount && isOwn(adult));
    return own ?? (answers.get(id)?.isOwn ? null : admin);
  }
  const asked = () => (frozen ? [] : counted().filter((each) => each.isAsked && answererOf(each)));
  const presentOf = (entries) => entries.filter(({ id, isGone }) => !isGone && id !== admin.id);
  const move =
    (path) =>
    async (entry, { groups }) => {
      await admin.ok.patch(`C/${path}/${entry.id}`, { groupIds: idsOf(groups) });
      entry.groups = groups;
    };
  // An adult's own tick for a group that a child gives them is not kept, so those who have children stay put.
  const childless = () =>
    presentOf(adults).filter((adult) => !children.some((child) => child.householdId === adult.householdId));

  const STEPS = {
    answer: [
      asked,
      async (respondent, { values }) => {
        const answerer = answererOf(respondent);
        await fillIn(answerer, post, respondent.id, values);
        answers.set(respondent.id, { values, isOwn: answerer !== admin });
      },
    ],
    withdraw: [
      () => asked().filter(({ answer }) => answer),
      async (respondent) => {
        await answererOf(respondent).ok.delete(`C/posts/${post.id}/responses/${respondent.id}`);
        answers.delete(respondent.id);
      },
    ],
    moveAdult: [childless, move('members')],
    moveChild: [() => presentOf(children), move('children')],
    removeAdult: [
      () => presentOf(adults),
      async (adult) => {
        await admin.ok.delete(`C/members/${adult.id}`);
        // Whoever leaves stays under the groups that they had.
        const { groups } = respondentsIn(directory, { answerPer: 'member', aimedAt: [] }, answers).find(
          ({ id }) => id === adult.id,
        );
        Object.assign(adult, { isGone: true, groups });
        const isAtHome = ({ householdId }) => householdId === adult.householdId;
        if (presentOf(adults).some(isAtHome)) return;
        for (const child of children.filter(isAtHome)) child.isGone = true;
      },
    ],
    close: [
      () => (frozen ? [] : [post]),
      async () => {
        await admin.ok.post(`C/posts/${post.id}/close`);
        frozen = counted();
      },
    ],
  };
  for (const step of story.steps) {
    const [candidatesOf, act] = STEPS[step.does];
    const candidates = candidatesOf();
    if (candidates.length > 0) await act(candidates[step.who % candidates.length], step);
  }
  return { admin, post, respondents: frozen ?? counted() };
}

/** The audience, the responders, each option's count and the sum. */
function figuresOf(respondents) {
  const given = respondents.flatMap(({ answer }) => (answer ? [answer.values] : []));
  return [
    respondents.length,
    given.length,
    ...DAYS.map((day) => given.filter(([chosen]) => chosen === day).length),
    ...MEALS.map((meal) => given.filter(([, chosen]) => chosen.includes(meal)).length),
    given.reduce((sum, [, , number = 0]) => sum + number, 0),
  ];
}

function rowOf({ name, groups, answer }) {
  const [day, meals = [], number, text] = answer?.values ?? ['Not answered'];
  return [name, groups.join('; '), day, meals.join('; '), number, text];
}

const sortedLines = (rows) => rows.map((row) => row.slice(0, 6).join('|')).sort();

test('the tally, the summary, the CSV and the workbook agree with a simple model', () =>
  fc.assert(
    fc.asyncProperty(anyStory, async (story) => {
      const { admin, post, respondents } = await play(story);
      const fileOf = async (ending) => (await admin.get(`C/posts/${post.id}/results.${ending}`)).bytes;

      const { audienceSize, responders, questions } = await admin.ok.get(`C/posts/${post.id}/tally`);
      const counts = questions.flatMap(({ options }) => options.map(({ count }) => count));
      assert.deepEqual([audienceSize, responders, ...counts, questions[2].sum], figuresOf(respondents));

      const split = story.aimedAt.length > 0 ? story.aimedAt : GROUPS;
      const others = respondents.filter(({ groups }) => !groups.some((name) => split.includes(name)));
      const parts = [
        ...split.map((name) => [name, respondents.filter(({ groups }) => groups.includes(name))]),
        ...(others.length > 0
          ? [[story.aimedAt.length > 0 ? 'No longer in these groups' : 'No group', others]]
          : []),
      ];
      const [, ...summary] = recordsOf(await fileOf('csv?table=summary'));
      assert.deepEqual(
        summary.map(([name, ...cells]) => [
          name,
          ...[...cells.slice(0, 2), ...cells.slice(4, 10)].map(Number),
        ]),
        [['Total', respondents], ...parts].map(([name, some]) => [name, ...figuresOf(some)]),
      );

      const [, ...answered] = recordsOf(await fileOf('csv'));
      assert.deepEqual(
        sortedLines(answered),
        sortedLines(respondents.filter(({ answer }) => answer).map(rowOf)),
      );
      const [, ...everyone] = recordsOf(await fileOf('csv?table=everyone&order=roster'));
      assert.deepEqual(sortedLines(everyone), sortedLines(respondents.map(rowOf)));

      const sheets = await sheetsOf(
        await fileOf('xlsx?table=everyone&sheetPerGroup=true&optionColumns=true'),
      );
      for (const [name, some] of parts.filter(([, { length }]) => length > 0)) {
        // A sheet of households also names their children, which forms.test.js checks.
        const [header, ...lines] = sheets.get(name);
        const rows = lines.map((line) => line.filter((_, place) => header[place] !== 'Children'));
        const total = rows.pop();
        assert.deepEqual(sortedLines(rows.slice(0, -1)), sortedLines(some.map(rowOf)));
        const headCounts = total[0].match(/\d+/g).slice(0, 2).map(Number);
        assert.deepEqual([...headCounts, ...total.slice(-5), total[4]], figuresOf(some));
      }
    }),
    { seed: SEED, numRuns: 24, endOnFailure: true },
  ));

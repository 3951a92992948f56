import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { newNumber } from '../../testing/destinations.js';
import { startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { formWith } from '../../testing/uploads.js';
import { inHours, postOf, titlesFor } from '../posts/testing.js';
import { watchDeliveries } from './testing.js';

const server = await startTestServer();
after(server.close);
const { messagesTo, pushesTo } = watchDeliveries(server);

// The model is the visibility rule on plain objects. It shares nothing with the server's SQL.
const isFor = (post, person) =>
  person.active &&
  post.state === 'out' &&
  (post.groups.length === 0 || post.groups.some((group) => person.groups.includes(group)));
const sees = (post, person) =>
  isFor(post, person) || (person.active && person.role === 'admin' && post.state !== 'retracted');

const GROUPS = ['A', 'B', 'C', 'D'];
const groups = fc.subarray(GROUPS, { maxLength: 2 });
const role = fc.constantFrom('member', 'member', 'admin');
const pick = fc.nat(20);
const oneIn = (chances) => fc.nat(chances - 1).map((roll) => roll === 1);
const step = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const stories = fc.record({
  people: fc.array(fc.record({ groups, role, hasOnlyNumber: oneIn(4) }), { minLength: 4, maxLength: 6 }),
  steps: fc.array(
    fc.oneof(
      step(7, 'publish', {
        groups,
        type: fc.constantFrom('announcement', 'survey', 'vote', 'recruitment', 'safety'),
        scheduled: oneIn(4),
      }),
      step(3, 'move', { pick, groups }),
      step(2, 'addGroups', { pick, groups }),
      step(1, 'setRole', { pick, role }),
      step(1, 'remove', { pick }),
      step(1, 'notifyAgain', { pick }),
      step(1, 'sendScheduled', { pick }),
      step(1, 'retract', { pick }),
    ),
    { minLength: 12, maxLength: 16 },
  ),
});

/** Each step acts on the server and on the model. One that concerns a post gives it, with whom it notifies. */
function stepsOn({ admin, groups: groupIds }, people, posts) {
  const idsOf = (names) => names.map((name) => groupIds[name]);
  const choose = (list, act) => (step) => {
    const choices = list();
    return choices.length > 0 ? act(choices[step.pick % choices.length], step) : undefined;
  };
  const onPerson = (act) => choose(() => people.filter(({ active, id }) => active && id !== admin.id), act);
  const onPost = (act, state = 'out') => choose(() => posts.filter((post) => post.state === state), act);
  const audienceOf = (post) => people.filter((person) => isFor(post, person));

  function goOut(post) {
    post.state = 'out';
    for (const person of people) if (sees(post, person)) person.arrivals.push(post.title);
    return { post, notified: audienceOf(post) };
  }

  return {
    async publish({ groups, type, scheduled }) {
      const title = `秘密${posts.length}号`;
      const file = await admin.ok.post(
        'C/attachments',
        formWith(Buffer.from('%PDF-1.4'), { name: `${title}.pdf`, type: 'application/pdf' }),
      );
      const { id } = await admin.ok.post(
        'C/posts',
        postOf({
          type,
          title,
          attachmentIds: [file.id],
          audienceGroupIds: groups.length > 0 ? idsOf(groups) : undefined,
          scheduledFor: scheduled ? inHours(1) : null,
        }),
      );
      const post = { id, title, type, groups, fileId: file.id, state: 'scheduled' };
      posts.push(post);
      return scheduled ? { post } : goOut(post);
    },
    sendScheduled: onPost(async (post) => {
      await admin.ok.patch(`C/posts/${post.id}`, { scheduledFor: null });
      return goOut(post);
    }, 'scheduled'),
    addGroups: onPost(async (post, { groups }) => {
      if (post.groups.length === 0) return undefined;
      const before = audienceOf(post);
      post.groups = [...post.groups, ...groups];
      await admin.ok.patch(`C/posts/${post.id}`, { audienceGroupIds: idsOf(post.groups) });
      const isNewTo = (person) => !before.includes(person) && !person.told.includes(post.title);
      return { post, notified: audienceOf(post).filter(isNewTo) };
    }),
    notifyAgain: onPost(async (post) => {
      post.corrections = (post.corrections ?? 0) + 1;
      await admin.ok.patch(`C/posts/${post.id}`, { body: `訂正${post.corrections}`, notifyAgain: true });
      return { post, notified: audienceOf(post) };
    }),
    retract: onPost(async (post) => {
      for (const person of people) if (sees(post, person)) person.mayHearOf.add(post);
      post.state = 'retracted';
      await admin.ok.delete(`C/posts/${post.id}`);
    }),
    move: onPerson(async (person, { groups }) => {
      person.groups = groups;
      await admin.ok.patch(`C/members/${person.id}`, { groupIds: idsOf(groups) });
    }),
    setRole: onPerson(async (person, { role }) => {
      person.role = role;
      await admin.ok.patch(`C/members/${person.id}`, { role });
      // Administrators hear the tallies of earlier posts too.
      if (role === 'admin') posts.forEach((post) => person.mayHearOf.add(post));
    }),
    remove: onPerson(async (person) => {
      person.active = false;
      await admin.ok.delete(`C/members/${person.id}`);
    }),
  };
}

const assertSame = (actual, expected, what) =>
  assert.deepEqual([...actual].sort(), [...expected].sort(), what);
const titleIn = (text) => text.match(/秘密\d+号/)[0];

async function checkWhatWasSent(person, posts) {
  const { socket, told } = person;
  await socket.settle();
  assertSame(
    (await messagesTo(person)).map(({ text }) => titleIn(text)),
    told,
    'mail and SMS',
  );
  assertSame(
    (await pushesTo(person)).map(({ body }) => titleIn(body)),
    told,
    'push',
  );
  assertSame(
    socket.payloads('notification:show').map(({ body }) => titleIn(body)),
    told,
    'notifications',
  );
  assertSame(
    socket.payloads('post:new').map(({ title }) => title),
    person.arrivals,
    'post:new',
  );
  const heard = JSON.stringify(socket.heard);
  for (const post of posts.filter((each) => !person.mayHearOf.has(each)))
    assert.ok(!heard.includes(post.id) && !heard.includes(post.title), 'other socket events');
}

async function checkWhatIsShown(person, posts) {
  for (const post of posts) {
    const hidden = person.active ? 404 : 403;
    for (const path of [`C/posts/${post.id}`, `C/attachments/${post.fileId}`])
      assert.equal((await person.get(path)).status, sees(post, person) ? 200 : hidden, path);
  }
  const titles = (matches) =>
    posts.filter((post) => post.state === 'out' && matches(post)).map(({ title }) => title);
  const unread = titles((post) => isFor(post, person) && !person.isAuthor);
  const { items } = await person.ok.get('/api/communities');
  assert.deepEqual(
    items.map(({ unreadCount }) => unreadCount),
    person.active ? [unread.length] : [],
  );
  if (!person.active) return assert.equal((await person.get('C/posts')).status, 403);

  const needsAnswer = (post) => ['survey', 'vote', 'safety'].includes(post.type);
  for (const [filter, expected] of [
    [{}, titles((post) => sees(post, person))],
    [{ search: '秘密' }, titles((post) => sees(post, person))],
    [{ type: 'survey' }, titles((post) => sees(post, person) && post.type === 'survey')],
    [{ unread: true }, unread],
    [{ unanswered: true }, titles((post) => isFor(post, person) && needsAnswer(post))],
  ])
    assertSame(await titlesFor(person, filter), expected, `feed ${JSON.stringify(filter)}`);
}

async function checkCounts(admin, post, people) {
  const audience = people.filter((person) => isFor(post, person)).map(({ id }) => id);
  const { items } = await admin.ok.get(`C/posts/${post.id}/recipients`);
  assertSame(
    items.map(({ id }) => id),
    audience,
    'follow-up list',
  );
  for (const part of ['reach', 'tally'])
    assert.equal((await admin.ok.get(`C/posts/${post.id}/${part}`)).audienceSize, audience.length, part);
}

async function play(story) {
  const community = await server.addCommunity({ groups: GROUPS });
  const people = [{ ...community.admin, role: 'admin', groups: [], isAuthor: true }];
  for (const { hasOnlyNumber, ...standing } of story.people)
    people.push({
      ...(await community.addMember({ ...standing, phone: hasOnlyNumber ? newNumber() : null })),
      ...standing,
    });
  for (const person of people)
    Object.assign(person, {
      active: true,
      told: [],
      arrivals: [],
      mayHearOf: new Set(),
      socket: await person.connect(),
    });

  const posts = [];
  const steps = stepsOn(community, people, posts);
  for (const step of story.steps) {
    const { post, notified = [] } = (await steps[step.name](step)) ?? {};
    for (const person of notified) person.told.push(post.title);
    for (const person of people) if (post && sees(post, person)) person.mayHearOf.add(post);
    await queueEmptied(server.db);
  }

  await Promise.all([
    ...people.flatMap((person) => [checkWhatWasSent(person, posts), checkWhatIsShown(person, posts)]),
    ...posts.filter(({ state }) => state === 'out').map((post) => checkCounts(community.admin, post, people)),
  ]);
  for (const { socket } of people) socket.close();
}

test('feed, detail, search, counts, attachments, sockets, push and mail agree with the visibility rule', () =>
  fc.assert(fc.asyncProperty(stories, play), { seed: 20_270_401, numRuns: 10, endOnFailure: true }));

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { QUESTION_TYPES } from '../../../domain/posts.js';
import { countedFor, followsUp, isSentTo, ownRespondents, sees } from '../../testing/audienceModel.js';
import { settle, stepsOn, stories } from '../../testing/audienceStories.js';
import { startTestServer } from '../../testing/index.js';
import { queueEmptied } from '../../testing/queue.js';
import { titlesFor } from '../posts/testing.js';
import { recordsOf } from '../results/testing.js';
import { watchDeliveries } from './testing.js';

const server = await startTestServer();
after(server.close);
const { messagesTo, pushesTo } = watchDeliveries(server);

const assertSame = (actual, expected, what) =>
  assert.deepEqual([...actual].sort(), [...expected].sort(), what);
const titleIn = (text) => text.match(/秘密\d+号/)[0];
const commentsIn = (text) => text.match(/答\d+番/g) ?? [];

/** What the stories came to, so that a change of seed cannot quietly leave a case out. */
const met = new Set();

/** Adds what the person may know now to all that they could ever have been told. */
function noteWhatTheyMayKnow(person, posts) {
  const { mayKnow } = person;
  if (person.role === 'admin') person.wasAdmin = true;
  for (const post of posts.filter((each) => sees(each, person))) {
    mayKnow.add(post).add(post.author);
    if (followsUp(post, person)) mayKnow.add(`tally ${post.id}`);
    for (const respondent of ownRespondents(post, person)) mayKnow.add(post.answers.get(respondent));
  }
}

function assertNothingOfOthers(text, person, { people, households }, what) {
  const { mayKnow, household } = person;
  const strangers = [...people, ...households.flatMap(({ children }) => children)].filter(
    (other) => other.household !== household && !mayKnow.has(other),
  );
  const secrets = [
    ...strangers.flatMap(({ id, name }) => [id, name]),
    ...people.flatMap((other) => (other === person ? [] : (other.email ?? other.phone ?? []))),
    ...commentsIn(text).filter((comment) => !mayKnow.has(comment)),
  ];
  assertSame(
    secrets.filter((secret) => text.includes(secret)),
    [],
    what,
  );
}

async function checkWhatWasSent(person, world) {
  const { socket, told, mayKnow } = person;
  await socket.settle();
  const mail = (await messagesTo(person)).map(({ text }) => text);
  const notices = {
    'mail and SMS': mail,
    push: (await pushesTo(person)).map(({ body }) => body),
    notifications: socket.payloads('notification:show').map(({ body }) => body),
  };
  for (const [channel, texts] of Object.entries(notices)) assertSame(texts.map(titleIn), told, channel);
  assertNothingOfOthers(mail.join(), person, world, 'mail and SMS');
  assertSame(
    socket.payloads('post:new').map(({ title }) => title),
    person.arrivals,
    'post:new',
  );

  const heard = JSON.stringify(socket.heard);
  for (const post of world.posts.filter((each) => !mayKnow.has(each)))
    assert.ok(!heard.includes(post.id) && !heard.includes(post.title), 'other socket events');
  if (person.wasAdmin) return;
  assertNothingOfOthers(heard, person, world, 'socket events');
  for (const { postId, scope } of socket.payloads('tally:update').filter((tally) => 'audienceSize' in tally))
    assert.ok(scope && mayKnow.has(`tally ${postId}`), 'tally:update');
}

async function checkWhatIsShown(person, world) {
  const { posts } = world;
  const shown = [];
  for (const post of posts) {
    const hidden = person.active ? 404 : 403;
    for (const path of [`C/posts/${post.id}`, `C/attachments/${post.fileId}`]) {
      const { status, bytes } = await person.get(path);
      assert.equal(status, sees(post, person) ? 200 : hidden, path);
      shown.push(bytes);
    }
  }
  const titles = (matches) =>
    posts.filter((post) => post.state === 'out' && matches(post)).map(({ title }) => title);
  const unread = titles((post) => isSentTo(post, person) && !post.readers.has(person));
  const { items } = await person.ok.get('/api/communities');
  assert.deepEqual(
    items.map(({ unreadCount }) => unreadCount),
    person.active ? [unread.length] : [],
  );
  if (!person.active) return assert.equal((await person.get('C/posts')).status, 403);

  shown.push((await person.get('C/posts')).bytes);
  if (!person.wasAdmin) assertNothingOfOthers(shown.join(), person, world, 'posts and feed');
  const needsAnswer = (post) =>
    QUESTION_TYPES.includes(post.type) && ownRespondents(post, person).some((own) => !post.answers.has(own));
  for (const [filter, expected] of [
    [{}, titles((post) => sees(post, person))],
    [{ search: '秘密' }, titles((post) => sees(post, person))],
    [{ type: 'survey' }, titles((post) => sees(post, person) && post.type === 'survey')],
    [{ unread: true }, unread],
    [{ unanswered: true }, titles(needsAnswer)],
  ])
    assertSame(await titlesFor(person, filter), expected, `feed ${JSON.stringify(filter)}`);
}

async function checkResults(person, post, { admin, households }) {
  const at = (view) => `C/posts/${post.id}/${view}`;
  const file = at(`results.csv?table=${post.type === 'announcement' ? 'reads' : 'everyone'}`);
  if (!followsUp(post, person)) {
    for (const path of [at('tally'), file])
      assert.equal((await person.get(path)).status, sees(post, person) ? 403 : 404, path);
    return;
  }
  const counted = countedFor(post, households, person);
  const comments = counted.flatMap((respondent) => post.answers.get(respondent) ?? []);
  const { audienceSize, responders } = await person.ok.get(at('tally'));
  assert.deepEqual([audienceSize, responders], [counted.length, comments.length], 'tally');
  assert.equal((await person.ok.get(at('reach'))).audienceSize, counted.length, 'reach');
  const { bytes } = await person.get(file);
  const lists = {
    'follow-up list': (await person.ok.get(at('recipients'))).items.map(({ displayName }) => displayName),
    file: recordsOf(bytes)
      .slice(1)
      .map(([name]) => name),
  };
  const names = counted.map(({ name }) => name);
  for (const [what, listed] of Object.entries(lists)) assertSame(listed, names, what);
  assertSame(commentsIn(String(bytes)), comments, 'comments in the file');

  if (comments.length < countedFor(post, households, admin).filter((each) => post.answers.has(each)).length)
    met.add('an answer kept from a leader');
  if (person !== admin) met.add(`a leader's share by ${post.answerPer}`);
  if (post.byLeader) met.add("a leader's post");
  if (post.chosen.length > 1) met.add('several chosen people');
}

async function play(story) {
  const world = await settle(server, story);
  const { admin, people, posts } = world;
  for (const person of people) Object.assign(person, { told: [], arrivals: [], mayKnow: new Set() });
  const accounts = people.filter(({ hasAccount }) => hasAccount);
  for (const person of accounts) person.socket = await person.connect();

  const steps = stepsOn(world);
  for (const person of accounts) noteWhatTheyMayKnow(person, posts);
  for (const step of story.steps) {
    const { post, notified = [], arrivedFor = [] } = (await steps[step.name](step)) ?? {};
    for (const person of notified) person.told.push(post.title);
    for (const person of arrivedFor) person.arrivals.push(post.title);
    for (const person of accounts) noteWhatTheyMayKnow(person, posts);
    if (post) await queueEmptied(server.db);
  }

  await Promise.all(
    accounts.flatMap((person) => [checkWhatWasSent(person, world), checkWhatIsShown(person, world)]),
  );
  const leaders = accounts.filter(
    ({ active, role, leads }) => active && role !== 'admin' && leads.length > 0,
  );
  for (const post of posts.filter(({ state }) => state === 'out'))
    await Promise.all([admin, ...leaders].map((person) => checkResults(person, post, world)));
  for (const { socket } of accounts) socket.close();
}

test('feed, search, attachments, sockets, push, mail, tallies and files agree with a plain model', async () => {
  const seed = Number(process.env.FUZZ_SEED ?? 20_270_401);
  await fc.assert(fc.asyncProperty(stories, play), { seed, numRuns: 6, endOnFailure: true, unbiased: true });
  assertSame(met, [
    "a leader's post",
    "a leader's share by child",
    "a leader's share by household",
    "a leader's share by member",
    'an answer kept from a leader',
    'several chosen people',
  ]);
});

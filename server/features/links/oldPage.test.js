import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../testing/index.js';
import { addSchool, choice } from '../posts/testing.js';
import { createVisitor, filledIn, personalTokenIn } from './testing.js';

// A page may lie open for days, while its post, the household or their answers change.

const server = await startTestServer();
after(server.close);

const optionalText = (label) => ({ label, kind: 'text', required: false });

/** A form to class A, in which 青木 has two children, with the page that their mail leads to. */
async function openForm(questions, fields) {
  const school = await addSchool(server);
  const { admin, inA, A, addChild, publish } = school;
  const childOf = (name) => addChild({ householdId: inA.householdId, name, groups: ['A'] });
  const [taro, jiro] = [await childOf('太郎'), await childOf('次郎')];
  const post = await publish({
    type: 'survey',
    options: undefined,
    questions,
    audienceGroupIds: [A],
    ...fields,
  });
  const path = `/r/${personalTokenIn((await server.gateways.next(inA.email)).text)}`;
  const saved = async () =>
    (await admin.ok.get(`C/posts/${post.id}/responses`)).items.map(({ displayName, answers }) => [
      displayName,
      ...answers.flatMap(({ text }) => text ?? []),
    ]);
  return { ...school, taro, jiro, post, path, saved, page: await createVisitor(server.url).open(path) };
}

test('an answer to a question that has been reworded is refused, and its words come back', async () => {
  const attendance = choice('出欠', '出席', '欠席');
  const { admin, inA, post, path, page, saved } = await openForm([attendance, optionalText('アレルギー')]);
  const reworded = await admin.ok.patch(`C/posts/${post.id}`, {
    questions: [attendance, optionalText('食物アレルギー')],
  });
  const typed = filledIn(post, inA, '出席', '<b>そば</b>');

  const refused = await page.submit(typed);
  assert.deepEqual([refused.status, await saved()], [400, []]);
  assert.match(
    refused.words,
    /questions may have changed.*copy it from here\. <b>そば<\/b> .*食物アレルギー/,
  );
  assert.doesNotMatch(refused.source, /<b>/);
  assert.match(refused.source, new RegExp(`value="${post.questions[0].options[0].id}"\\s+checked`));
  const marked = await createVisitor(server.url).post(`${path}/read`, filledIn(post, inA, [], 'そば'));
  assert.match(marked.words, /copy it from here\. そば /);

  assert.equal((await refused.submit(filledIn(reworded, inA, '出席', 'そば'))).status, 200);
  assert.deepEqual(await saved(), [['青木', 'そば']]);
});

test('a form is not said to be sent when one of its children is no longer asked', async () => {
  const { admin, B, taro, jiro, post, page, saved } = await openForm([optionalText('連絡')], {
    answerPer: 'child',
  });
  await admin.ok.patch(`C/children/${jiro.id}`, { groupIds: [B] });
  const refused = await page.submit([...filledIn(post, taro, '早退'), ...filledIn(post, jiro, '遅刻')]);
  assert.deepEqual([refused.status, await saved()], [400, []]);
  assert.match(refused.words, /copy it from here\. 遅刻 .*早退/);
  assert.equal((await page.submit(filledIn(post, taro, '早退'))).status, 200);
});

test('a part that an older page left blank does not touch the answer given since', async () => {
  const { taro, jiro, post, page, saved } = await openForm([optionalText('連絡')], { answerPer: 'child' });
  await page.submit(filledIn(post, taro, '早退'));
  const sent = await page.submit(filledIn(post, jiro, '遅刻'));
  assert.equal(sent.status, 200);
  assert.deepEqual(await saved(), [
    ['太郎', '早退'],
    ['次郎', '遅刻'],
  ]);

  // A page that showed the answer does empty it.
  await sent.submit(filledIn(post, jiro, '遅刻'));
  assert.deepEqual(await saved(), [['太郎'], ['次郎', '遅刻']]);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
import { eventually } from '../../testing/wait.js';
import { tokenIn } from '../invites/testing.js';
import { addSchool, choose, fillIn } from '../results/testing.js';

const server = await startTestServer();
after(server.close);

const answersTo = async ({ read }, post) =>
  (await read(post, 'responses')).items.map(({ respondentId, optionIds }) => [
    respondentId,
    post.options.find(({ id }) => id === optionIds[0]).label,
  ]);

test('an entered answer follows a merge, and gives way to the person’s own', async () => {
  const school = await addSchool(server);
  const { admin, inA, addListed, publish, figures } = school;
  const listed = await addListed();
  const [entered, both] = [await publish({ type: 'survey' }), await publish({ type: 'survey' })];
  await choose(inA, both, '反対');
  for (const post of [entered, both]) await fillIn(admin, post, listed.id, ['賛成']);
  await admin.ok.post(`C/members/${listed.id}/merge`, { fromId: inA.id });
  assert.deepEqual(await answersTo(school, entered), [[inA.id, '賛成']]);
  assert.deepEqual(await answersTo(school, both), [[inA.id, '反対']]);
  assert.equal(await figures(both), '1/3: 0 1');
  assert.equal((await inA.ok.get(`C/posts/${entered.id}`)).unanswered, false);
});

test('two entries that both applied keep the earlier turn, and the audience hears of the free place', async () => {
  const { admin, inA, inB, addListed, publish, read } = await addSchool(server);
  const listed = await addListed();
  const post = await publish({ type: 'recruitment', capacity: 3 });
  const socket = await inB.connect();
  await fillIn(admin, post, listed.id, []);
  for (const person of [inB, inA]) await fillIn(person, post, person.id, []);
  await socket.waitFor('tally:update', ({ responders }) => responders === 3);
  await admin.ok.post(`C/members/${listed.id}/merge`, { fromId: inA.id });
  const { items } = await read(post, 'responses');
  assert.deepEqual(
    items.map(({ respondentId, turn }) => [respondentId, turn]),
    [
      [inA.id, 1],
      [inB.id, 2],
    ],
  );
  await eventually(() => socket.payloads('tally:update').at(-1).responders === 2);
});

test('answers follow joined households and merged children', async () => {
  const school = await addSchool(server);
  const { admin, inA, inB, addChild, publish } = school;
  const kept = await addChild({ householdId: inA.householdId, name: '青木 陽' });
  const twice = await addChild({ householdId: inB.householdId, name: '青木 はる' });
  const perHousehold = await publish({ type: 'survey', answerPer: 'household' });
  const perChild = await publish({ type: 'survey', answerPer: 'child' });
  await choose(inB, perHousehold, '反対');
  await fillIn(inB, perChild, twice.id, ['賛成']);
  await admin.ok.post(`C/households/${inA.householdId}/merge`, { fromId: inB.householdId });
  await admin.ok.post(`C/children/${kept.id}/merge`, { fromId: twice.id });
  assert.deepEqual(await answersTo(school, perHousehold), [[inA.householdId, '反対']]);
  assert.deepEqual(await answersTo(school, perChild), [[kept.id, '賛成']]);
});

test('answers carry on when an invitation is accepted, and when an applicant is attached', async () => {
  const school = await addSchool(server);
  const { id: communityId, admin, addListed, publish, figures } = school;
  const [invitee, applicant] = [await server.addUser(), await server.addUser()];
  const [invited, onPaper] = [await addListed({ invited: true, email: invitee.email }), await addListed()];
  const post = await publish({ type: 'survey' });
  await fillIn(admin, post, invited.id, ['賛成']);
  await fillIn(admin, post, onPaper.id, ['反対']);

  await invitee.ok.post('/api/invites/accept', { inviteId: invited.inviteId });
  const token = tokenIn((await admin.ok.post('C/join-links', {})).url);
  await applicant.ok.post('/api/join-requests', { token, displayName: 'こばやし' });
  const [{ id }] = (await admin.ok.get('C/join-requests')).items;
  await admin.ok.post('C/join-requests/approve', { requestIds: [id], attach: { [id]: onPaper.id } });

  assert.equal(await figures(post), '2/5: 1 1');
  for (const [place, person] of [invitee, applicant].entries()) {
    const { items } = await person.ok.get(`/api/communities/${communityId}/posts/${post.id}/respondents`);
    assert.deepEqual(items[0].response.optionIds, [post.options[place].id]);
  }
});

/** A vote by household, in a school of three households where `inA` has a partner. */
async function openVote(anonymous) {
  const school = await addSchool(server);
  const partner = await school.addMember({ householdId: school.inA.householdId });
  const post = await school.publish({ type: 'vote', answerPer: 'household', anonymous });
  const move = (adult, householdId) => school.admin.ok.patch(`C/members/${adult.id}`, { householdId });
  return { ...school, partner, post, move };
}

test('a household that has voted gets no second ballot by a split, and one that has not gets two', async () => {
  const voted = await openVote(false);
  await choose(voted.inA, voted.post, '賛成');
  await voted.admin.ok.post('C/households', { membershipIds: [voted.partner.id] });
  assertRefused(await choose(voted.partner, voted.post, '賛成'), 409, 'ballot_with_former_household');
  assert.equal((await voted.partner.ok.get(`C/posts/${voted.post.id}`)).unanswered, false);
  assert.equal(await voted.figures(voted.post), '1/3: 1 0');
  const later = await voted.publish({ type: 'vote', answerPer: 'household' });
  assert.equal((await choose(voted.partner, later, '賛成')).status, 200);
  await voted.close(voted.post);
  assert.equal(await voted.figures(voted.post), '1/3: 1 0');

  const { inA, partner, post, move, figures } = await openVote(false);
  await move(partner, null);
  for (const adult of [inA, partner]) await choose(adult, post, '賛成');
  assert.equal(await figures(post), '2/4: 2 0');
});

test('in an anonymous vote a split goes the same way whether or not the household has voted', async () => {
  for (const hasVoted of [true, false]) {
    const { inA, partner, post, move, read, addListed } = await openVote(true);
    if (hasVoted) await choose(inA, post, '賛成');
    // Nor does a move into a household on paper, which had no ballot, make one.
    for (const householdId of [null, (await addListed()).householdId]) {
      await move(partner, householdId);
      assertRefused(await choose(partner, post, '賛成'), 409, 'ballot_with_former_household');
      const { responders, audienceSize } = await read(post, 'tally');
      assert.deepEqual([responders, audienceSize], [Number(hasVoted), 3]);
    }
    assert.equal((await choose(inA, post, '反対')).status, 200);
  }
});

test('a household keeps its ballot when it moves whole, or is put together again', async () => {
  const { admin, inA, partner, post, move, figures } = await openVote(false);
  await choose(inA, post, '賛成');
  await move(partner, null);
  const reunited = await admin.ok.post('C/households', { membershipIds: [inA.id, partner.id] });
  assert.equal(reunited.members.length, 2);
  assert.equal((await choose(partner, post, '反対')).status, 200);
  assert.equal(await figures(post), '1/3: 0 1');
});

test('what someone else entered for a housemate on paper can be replaced, but not read', async () => {
  const { admin, inA, addListed, publish, read } = await addSchool(server);
  const paper = await addListed({ householdId: inA.householdId });
  const post = await publish({ type: 'survey' });
  const socket = await inA.connect();
  const path = `C/posts/${post.id}/responses/${paper.id}`;
  await fillIn(admin, post, paper.id, ['反対'], '家族には内緒');
  const { respondents } = await socket.waitFor('post:answer');
  const hidden = {
    id: paper.id,
    name: paper.name,
    own: false,
    answered: true,
    response: null,
    hiddenRevision: 1,
  };
  const fromFeed = (await inA.ok.get('C/posts')).items[0].respondents;
  const listed = (await inA.ok.get(`C/posts/${post.id}/respondents`)).items;
  for (const shown of [respondents, fromFeed, listed])
    assert.deepEqual(
      shown.find(({ own }) => !own),
      hidden,
    );

  const optionIds = [post.options[1].id];
  assertRefused(await inA.delete(path), 409, 'entered_by_other');
  assertRefused(await inA.put(path, { optionIds, revision: 0 }), 409, 'stale');
  const replaced = await inA.ok.put(path, { optionIds, revision: 1 });
  assert.deepEqual([replaced.comment, replaced.savedBy.id], [null, inA.id]);
  assert.equal((await read(post, 'responses')).items[0].savedBy.id, inA.id);
  await inA.ok.delete(path);
});

test('a child who is removed and added again has one ballot', async () => {
  const { inA, publish, figures } = await addSchool(server);
  const first = await inA.ok.post('C/children', { name: '青木 蓮' });
  const post = await publish({ type: 'vote', answerPer: 'child' });
  await fillIn(inA, post, first.id, ['賛成']);
  await inA.ok.delete(`C/children/${first.id}`);
  const again = await inA.ok.post('C/children', { name: '青木　蓮' });
  await fillIn(inA, post, again.id, ['反対']);
  assert.equal(await figures(post), '1/1: 0 1');
});

/** An open vote by child to group A, in which three households have a child each. `inA` has one in B too. */
async function openChildVote(anonymous) {
  const school = await addSchool(server);
  const { inA, addMember, addChild, A } = school;
  const [child] = await Promise.all(
    [inA, await addMember(), await addMember()].map(({ householdId }) =>
      addChild({ householdId, name: '青木 蓮', groups: ['A'] }),
    ),
  );
  const sibling = await addChild({ householdId: inA.householdId, name: '青木 葵', groups: ['B'] });
  const fields = { answerPer: 'child', audienceGroupIds: [A] };
  const post = await school.publish({ ...fields, type: 'vote', anonymous });
  const survey = await school.publish({ ...fields, type: 'survey' });
  const add = (adult, name, more) => adult.ok.post('C/children', { name, groupIds: [A], ...more });
  const askedIn = async ({ id }, adult = inA) =>
    (await adult.ok.get(`C/posts/${id}`)).respondents.map(({ name }) => name).sort();
  async function turnout() {
    const { responders, audienceSize } = await school.read(post, 'tally');
    return `${responders}/${audienceSize}`;
  }
  const vote = (adult, { id }) =>
    adult.put(`C/posts/${post.id}/responses/${id}`, { optionIds: [post.options[0].id] });
  return { ...school, child, sibling, post, survey, add, askedIn, turnout, vote };
}

for (const anonymous of [false, true]) {
  const kind = anonymous ? 'an anonymous' : 'a named';

  test(`nobody gains a ballot in ${kind} vote by adding or moving a child, though a survey asks them`, async () => {
    const { admin, inA, A, child, sibling, post, survey, add, askedIn, turnout, vote } =
      await openChildVote(anonymous);
    const added = await add(inA, '青木 空');
    await inA.ok.patch(`C/children/${sibling.id}`, { groupIds: [A] });
    const administrators = await add(admin, '山田 海');
    for (const [adult, each] of [
      [inA, added],
      [inA, sibling],
      [admin, administrators],
    ])
      assertRefused(await vote(adult, each), 404, 'not_found');
    assert.deepEqual(await askedIn(post), ['青木 蓮']);
    assert.deepEqual(await askedIn(survey), ['青木 空', '青木 葵', '青木 蓮']);
    assert.equal((await vote(inA, child)).status, 200);
    assert.equal((await inA.ok.get(`C/posts/${post.id}`)).unanswered, false);
    assert.equal(await turnout(), '1/3');

    await admin.ok.delete(`C/children/${added.id}`);
    const vouchedFor = await add(admin, '青木 空', { householdId: inA.householdId });
    assert.equal((await vote(inA, vouchedFor)).status, 200);
    assert.equal(await turnout(), '2/4');
  });

  test(`a child keeps one ballot in ${kind} vote however they leave and come back`, async () => {
    const { admin, inA, A, child, post, add, askedIn, turnout, vote } = await openChildVote(anonymous);
    for (const groupIds of [[], [A]]) await inA.ok.patch(`C/children/${child.id}`, { groupIds });
    await inA.ok.delete(`C/children/${child.id}`);
    const again = await add(inA, '青木 蓮');
    assert.equal((await vote(inA, again)).status, 200);
    assert.equal(await turnout(), '1/3');

    // The removed entry has handed its ballot over, so its name brings no second one.
    await inA.ok.patch(`C/children/${again.id}`, { name: '青木 陸' });
    const namesake = await add(inA, '青木 蓮');
    assert.deepEqual(await askedIn(post), ['青木 陸']);

    for (const { id } of [namesake, again]) await admin.ok.delete(`C/children/${id}`);
    const text = `クラス,児童名,保護者名,連絡先\nA,青木 陸,${inA.name},${inA.email}`;
    assert.equal((await admin.ok.post('C/roster/import', { text })).childrenAdded, 1);
    const [returned] = (await inA.ok.get(`C/posts/${post.id}`)).respondents;
    assert.equal(returned.answered, true);
    assert.equal((await vote(inA, returned)).status, 200);
    assert.equal(await turnout(), '1/3');
  });
}

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, startTestServer } from '../../testing/index.js';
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

import { unzipSync } from 'fflate';
import { choice, postOf } from '../../features/posts/testing.js';
import { fillIn, question } from '../../features/results/testing.js';
import { newAddress } from '../destinations.js';
import { FOR_ADMINS, FOR_AUDIENCE, FOR_FAMILY, FOR_FAMILY_AND_LEADER, FOR_LEADER } from './scene.js';

/** Who, beside administrators, may read what each mark is on. The family is the member's. */
const READERS = {
  [FOR_AUDIENCE]: ['member', 'otherHousehold', 'leader', 'linkHolder'],
  [FOR_LEADER]: ['leader'],
  [FOR_FAMILY_AND_LEADER]: ['member', 'leader'],
  [FOR_FAMILY]: ['member'],
  [FOR_ADMINS]: [],
};

const ADDRESS = /[-\w]+@example\.jp|\+81\d{10}/g;

/** Fills a scene with families, extra values and another group's answers, each marked with who may read it. */
export async function plantSecrets(scene) {
  const { admin, groups, addListed, addChild } = scene.community;
  const [audience, nextGroup] = Object.keys(groups);
  const [member, neighbour, inNextGroup, chosen, listed, post, columnId] = await Promise.all(
    ['member', 'neighbour', 'inNextGroup', 'chosen', 'listed', 'post', 'extraColumnId'].map(
      (name) => scene[name],
    ),
  );
  await addListed({
    householdId: member.householdId,
    name: FOR_FAMILY_AND_LEADER,
    groups: [audience],
    email: newAddress(),
  });
  const childOf = ({ householdId }, name, group) => addChild({ householdId, name, groups: [group] });
  const [child, neighboursChild, nextGroupsChild] = await Promise.all([
    childOf(member, FOR_FAMILY_AND_LEADER, audience),
    childOf(neighbour, FOR_LEADER, audience),
    childOf(inNextGroup, FOR_ADMINS, nextGroup),
    childOf(listed, FOR_LEADER, audience),
    childOf(member, `${FOR_FAMILY} 2`, nextGroup),
    inNextGroup.ok.put(`C/posts/${post.id}/response`, {
      optionIds: [post.options[0].id],
      comment: FOR_ADMINS,
    }),
  ]);
  for (const { id, householdId } of [member, listed]) {
    await admin.ok.patch(`C/members/${id}`, { extraValues: { [columnId]: FOR_ADMINS } });
    await admin.ok.patch(`C/households/${householdId}`, { number: FOR_ADMINS });
  }
  Object.assign(scene, {
    children: { member: child, neighbour: neighboursChild, inNextGroup: nextGroupsChild },
    hiddenIds: [chosen.id, chosen.householdId, inNextGroup.id, inNextGroup.householdId, nextGroupsChild.id],
  });
}

/** A safety check with a text question, which three households have answered. Gives its id. */
export async function publishAnswered(scene, answerPer) {
  const questions = [choice('安否', '無事', '要支援'), question('状況', 'text')];
  const fields = { type: 'safety', options: undefined, questions, answerPer, ...(await scene.addressing) };
  const post = await scene.community.admin.ok.post('C/posts', postOf(fields));
  const marks = { member: FOR_FAMILY_AND_LEADER, neighbour: FOR_LEADER, inNextGroup: FOR_ADMINS };
  for (const [role, mark] of Object.entries(marks)) {
    const person = await scene[role];
    const ids = { member: person.id, household: person.householdId, child: scene.children[role].id };
    await fillIn(person, post, ids[answerPer], ['要支援', mark], mark);
  }
  return post.id;
}

/** A reply's text, or that of the files packed in it. */
export const textOf = ({ bytes }) =>
  String(bytes).startsWith('PK') ? String(Buffer.concat(Object.values(unzipSync(bytes)))) : String(bytes);

/** What a reply holds that this caller must not see. They may see their own addresses, and `knownAddresses`. */
export function leaksIn(reply, scene, { role, caller }, knownAddresses = []) {
  if (role === 'admin') return [];
  const text = textOf(reply);
  const marks = Object.keys(READERS).filter((mark) => !READERS[mark].includes(role));
  const known = [caller.email, caller.phone, ...knownAddresses];
  return [
    ...[...marks, ...(scene.hiddenIds ?? [])].filter((secret) => text.includes(secret)),
    ...(text.match(ADDRESS) ?? []).filter((address) => !known.includes(address)),
  ];
}

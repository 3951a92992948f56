import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { answer, dateIn, postOf } from '../../features/posts/testing.js';
import { tokenIn } from '../../features/invites/testing.js';
import { personalTokenIn } from '../../features/links/testing.js';
import { createClient } from '../client.js';
import { newAddress, newNumber } from '../destinations.js';
import { formWith } from '../uploads.js';

// Marks for text that only some may read. `secrets.js` says who.
export const FOR_AUDIENCE = 'audience-only';
export const FOR_LEADER = 'leader-only';
export const FOR_FAMILY_AND_LEADER = 'family-and-class';
export const FOR_FAMILY = 'family-only';
export const FOR_ADMINS = 'admins-only';
export const PDF = `%PDF-1.4 ${FOR_AUDIENCE}`;

export const newName = () => randomUUID().slice(0, 13);

/** Turns makers into properties that are each made once, when first awaited. */
function onDemand(makers) {
  const made = {};
  return new Proxy(made, { get: (_, name) => (made[name] ??= makers[name]?.()) });
}

/**
 * One person of each standing, and one of everything that a path can name, in a community whose first group
 * is the audience. The post also goes to its second group and to a chosen person, but not to its third group.
 * `server.mailFrom(send, address)` gives the text that `send` makes the server mail.
 */
export function createScene(server, community) {
  const { admin: chair } = community;
  const [[audience, audienceId]] = Object.entries(community.groups);
  const [, nextGroup, unaddressedGroup] = Object.keys(community.groups);
  const visiting = (person) => ({
    ...person,
    ...createClient(server.url, { token: person?.token, communityId: community.id }),
  });
  const join = (fields) => community.addMember({ email: newAddress(), phone: newNumber(), ...fields });
  const idOf = async (person, path, body) => (await (await person).ok.post(path, body)).id;

  const scene = onDemand({
    server: () => server,
    community: () => community,
    communityId: () => community.id,
    audienceId: () => audienceId,
    elsewhere: async () =>
      (await server.addCommunity()).addMember({ role: 'admin', email: newAddress(), phone: newNumber() }),

    stranger: () => visiting(),
    /** Has been forwarded an administrator's mail, and tries its token in place of a session's. */
    async linkHolder() {
      const { id, email } = await join({ role: 'admin' });
      const publish = () => chair.ok.post('C/posts', postOf({ audienceAll: false, audienceMemberIds: [id] }));
      return visiting({ token: personalTokenIn(await server.mailFrom(publish, email)) });
    },
    otherAdmin: async () => visiting(await scene.elsewhere),
    async applicant() {
      const person = visiting(await server.addUser({ email: newAddress(), phone: newNumber() }));
      const request = { token: await scene.joinToken, displayName: '申請 太郎' };
      return { ...person, requestId: await idOf(person, '/api/join-requests', request) };
    },
    async removed() {
      const person = await join({ role: 'admin', groups: [audience] });
      await chair.ok.delete(`C/members/${person.id}`);
      return person;
    },
    outsider: () => join(),
    otherLeader: () => join({ leads: [unaddressedGroup] }),
    otherHousehold: () => join({ groups: [audience] }),
    leader: () => join({ leads: [audience] }),
    member: () => join({ groups: [audience] }),
    admin: () => join({ role: 'admin', groups: [audience] }),

    neighbour: () => join({ groups: [audience] }),
    membershipId: async () => (await scene.neighbour).id,
    listed: () => community.addListed({ name: FOR_LEADER, groups: [audience], email: newAddress() }),
    inNextGroup: () => join({ name: FOR_ADMINS, groups: nextGroup ? [nextGroup] : [] }),
    chosen: () => community.addListed({ name: FOR_ADMINS }),
    addressing: async () => ({
      title: FOR_AUDIENCE,
      audienceGroupIds: Object.values(community.groups).slice(0, 2),
      audienceMemberIds: [(await scene.chosen).id],
      leadersHelp: true,
    }),
    householdId: async () => (await scene.neighbour).householdId,
    childId: async () =>
      (await community.addChild({ householdId: (await scene.member).householdId, name: FOR_FAMILY })).id,
    otherChildId: async () => (await community.addChild({ householdId: await scene.householdId })).id,
    extraColumnId: () => idOf(chair, 'C/extra-columns', { name: FOR_ADMINS }),
    groupId: () => idOf(chair, 'C/groups', { name: newName() }),
    async post() {
      const attachmentIds = [await idOf(chair, 'C/attachments', formWith(PDF))];
      const post = await chair.ok.post(
        'C/posts',
        postOf({ type: 'survey', ...(await scene.addressing), attachmentIds }),
      );
      await answer(await scene.member, post);
      await (
        await scene.neighbour
      ).ok.put(`C/posts/${post.id}/response`, { optionIds: [post.options[0].id], comment: FOR_LEADER });
      return post;
    },
    postId: async () => (await scene.post).id,
    attachmentId: async () => (await scene.post).attachments[0].id,
    unusedAttachmentId: () => idOf(scene.admin, 'C/attachments', formWith(PDF)),
    roomId: () => audienceId,
    messageId: () =>
      idOf(
        scene.neighbour,
        `C/rooms/${audienceId}/messages`,
        formWith(PDF, { fields: { clientId: randomUUID(), text: FOR_AUDIENCE } }),
      ),
    noticeId: () =>
      idOf(scene.neighbour, 'C/notices', { reason: 'late', targetName: FOR_ADMINS, date: dateIn(0) }),
    folderId: () => idOf(chair, 'C/folders', { name: `${FOR_ADMINS} ${newName()}`, access: 'admin_only' }),
    lockedFolderId: () =>
      idOf(chair, 'C/folders', { name: newName(), access: 'password', password: 'sakura' }),
    fileId: async () =>
      idOf(chair, `C/folders/${await scene.folderId}/files`, formWith(FOR_ADMINS, { name: FOR_ADMINS })),
    async expenseId() {
      const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
        .jpeg()
        .toBuffer();
      const fields = { date: dateIn(0), amount: 800, category: FOR_ADMINS };
      return idOf(
        chair,
        'C/expenses',
        formWith(photo, { field: 'receipt', name: '領収書.jpg', type: 'image/jpeg', fields }),
      );
    },
    /** The removed member is invited back. */
    async invite() {
      const { email } = await scene.removed;
      let id;
      const text = await server.mailFrom(
        async () => (id = await idOf(chair, 'C/invites', { destination: email })),
        email,
      );
      return { id, token: tokenIn(text) };
    },
    inviteId: async () => (await scene.invite).id,
    joinLink: async () => chair.ok.post('C/join-links', { groupId: await scene.groupId }),
    joinLinkId: async () => (await scene.joinLink).id,
    joinToken: async () => tokenIn((await scene.joinLink).url),
    joinRequestId: async () => (await scene.applicant).requestId,
  });
  return scene;
}

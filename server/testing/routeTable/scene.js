import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { answer, postOf } from '../../features/posts/testing.js';
import { tokenIn } from '../../features/invites/testing.js';
import { createClient } from '../client.js';
import { newAddress, newNumber } from '../destinations.js';
import { formWith } from '../uploads.js';

/** Marks text that only the audience and administrators may read. */
export const FOR_AUDIENCE = 'audience-only';
/** Marks text that only administrators may read. */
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
 * is the audience. `server.mailFrom(send, address)` gives the text that `send` makes the server mail.
 */
export function createScene(server, community) {
  const { admin: chair } = community;
  const [[audience, audienceId]] = Object.entries(community.groups);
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
    /** Has been forwarded a member's mail, and is not signed in. */
    linkHolder: () => visiting(),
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
    member: () => join({ groups: [audience] }),
    admin: () => join({ role: 'admin', groups: [audience] }),

    neighbour: () => join({ groups: [audience] }),
    membershipId: async () => (await scene.neighbour).id,
    listed: () => community.addListed({ name: FOR_ADMINS, groups: [audience], email: newAddress() }),
    householdId: async () => (await scene.neighbour).householdId,
    /** Of the member's household, so that the outsider is a member of another. */
    childId: async () =>
      (await community.addChild({ householdId: (await scene.member).householdId, name: FOR_AUDIENCE })).id,
    extraColumnId: () => idOf(chair, 'C/extra-columns', { name: FOR_ADMINS }),
    groupId: () => idOf(chair, 'C/groups', { name: newName() }),
    async post() {
      const attachmentIds = [await idOf(chair, 'C/attachments', formWith(PDF))];
      const post = await chair.ok.post(
        'C/posts',
        postOf({ type: 'survey', title: FOR_AUDIENCE, audienceGroupIds: [audienceId], attachmentIds }),
      );
      await answer(await scene.member, post);
      await (
        await scene.neighbour
      ).ok.put(`C/posts/${post.id}/response`, { optionIds: [post.options[0].id], comment: FOR_ADMINS });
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
      idOf(scene.neighbour, 'C/notices', { reason: 'late', targetName: FOR_ADMINS, date: '2027-04-01' }),
    folderId: () => idOf(chair, 'C/folders', { name: `${FOR_ADMINS} ${newName()}`, access: 'admin_only' }),
    lockedFolderId: () =>
      idOf(chair, 'C/folders', { name: newName(), access: 'password', password: 'sakura' }),
    fileId: async () =>
      idOf(chair, `C/folders/${await scene.folderId}/files`, formWith(FOR_ADMINS, { name: FOR_ADMINS })),
    async expenseId() {
      const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
        .jpeg()
        .toBuffer();
      const fields = { date: '2027-04-01', amount: 800, category: FOR_ADMINS };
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

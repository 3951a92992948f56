import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openSession } from '../../platform/access.js';
import { assertRefused, createClient, startTestServer } from '../../testing/index.js';
import { blankPhoto } from '../../testing/photos.js';
import { filesOnDisk, formWith } from '../../testing/uploads.js';
import { addFolder, loggedBy, usedBytes } from './testing.js';

const server = await startTestServer();
after(server.close);

const LOCKED = { access: 'password', password: 'sakura2027' };
const holding = (...grants) => [undefined, { 'X-Folder-Grant': grants.join(', ') }];
const unlock = (member, folder, password = LOCKED.password) =>
  member.post(`C/folders/${folder.id}/unlock`, { password });
const grantOf = async (...attempt) => (await unlock(...attempt)).body.grant;
const namesSeen = async (member, ...grants) =>
  (await member.ok.get('C/folders', ...holding(...grants))).items.map(({ name }) => name).sort();

async function setUp(options) {
  const community = await server.addCommunity(options);
  return { ...community, member: await community.addMember() };
}

test('members read, and only administrators write', async () => {
  const { admin, member } = await setUp();
  const folder = await addFolder(admin);
  const { body: file } = await folder.upload('会則');
  assert.deepEqual((await member.ok.get(folder.files)).items, [file]);
  assert.equal(String((await member.get(`C/files/${file.id}`)).bytes), '会則');
  for (const reply of await Promise.all([
    member.post('C/folders', { name: 'x' }),
    member.patch(`C/folders/${folder.id}`, { name: 'x' }),
    member.delete(`C/folders/${folder.id}`),
    member.post(folder.files, formWith('x')),
    member.delete(`C/files/${file.id}`),
    member.get('C/storage'),
    member.get('C/storage/files'),
  ]))
    assertRefused(reply, 403, 'admin_only');
});

test("another community's folders and files are not found", async () => {
  const [{ admin }, { admin: outsider }] = await Promise.all([setUp(), setUp()]);
  const folder = await addFolder(admin, LOCKED);
  const { body: file } = await folder.upload('secret');
  for (const reply of await Promise.all([
    outsider.get(folder.files),
    outsider.post(folder.files, formWith('x')),
    outsider.get(`C/files/${file.id}`),
    outsider.delete(`C/files/${file.id}`),
    outsider.patch(`C/folders/${folder.id}`, { access: 'all' }),
    outsider.delete(`C/folders/${folder.id}`),
    unlock(outsider, folder),
  ]))
    assertRefused(reply, 404, 'not_found');
  assertRefused(await outsider.post('C/folders', { name: 'x', parentId: folder.id }), 400, 'unknown_folder');
});

test('an administrators-only folder hides everything below it', async () => {
  const { admin, member } = await setUp();
  const hidden = await addFolder(admin, { name: 'a', access: 'admin_only' });
  const inner = await addFolder(admin, { name: 'b', parentId: hidden.id, ...LOCKED });
  const { body: file } = await inner.upload('secret');
  assert.deepEqual(await namesSeen(admin), ['a', 'b']);
  assert.deepEqual(await namesSeen(member), []);
  for (const path of [hidden.files, inner.files, `C/files/${file.id}`])
    assertRefused(await member.get(path), 404, 'not_found');
  assertRefused(await unlock(member, inner), 404, 'not_found');
});

test('a member needs the password of every folder on the way down, and an administrator none', async () => {
  const { admin, member } = await setUp();
  const outer = await addFolder(admin, { name: 'a', ...LOCKED });
  const inner = await addFolder(admin, { name: 'b', parentId: outer.id, ...LOCKED });
  const leaf = await addFolder(admin, { name: 'c', parentId: inner.id });
  const paths = [leaf.files, `C/files/${(await leaf.upload('secret')).body.id}`];
  assert.deepEqual((await member.ok.get('C/folders')).items, [
    {
      id: outer.id,
      communityId: admin.communityId,
      parentId: null,
      name: 'a',
      access: 'password',
      revision: 1,
      contentRevision: null,
      locked: true,
      fileCount: null,
    },
  ]);
  assertRefused(await unlock(member, outer, 'Sakura2027'), 403, 'wrong_password');

  const grants = [await grantOf(member, outer), await grantOf(member, inner, 'ｓａｋｕｒａ２０２７')];
  assert.deepEqual(await namesSeen(member, grants[0]), ['a', 'b']);
  assert.deepEqual(await namesSeen(member, grants[1]), ['a']);
  assert.deepEqual(await namesSeen(member, ...grants), ['a', 'b', 'c']);
  for (const path of paths) {
    for (const grant of ['', ...grants])
      assertRefused(await member.get(path, ...holding(grant)), 403, 'folder_locked');
    await member.ok.get(path, ...holding(...grants));
    await admin.ok.get(path);
  }
});

test('a grant belongs to one sign-in, and ends when the password is changed', async () => {
  const { id, admin, member, addMember } = await setUp();
  const folder = await addFolder(admin, LOCKED);
  const grant = await grantOf(member, folder);
  const list = (person) => person.get(folder.files, ...holding(grant));
  const elsewhere = createClient(server.url, {
    communityId: id,
    token: await openSession(server.db, member.userId),
  });
  assertRefused(await list(elsewhere), 403, 'folder_locked');
  assertRefused(await list(await addMember()), 403, 'folder_locked');

  await admin.ok.patch(`C/folders/${folder.id}`, { name: '名簿', access: 'password', password: '' });
  assert.equal((await list(member)).status, 200);
  await admin.ok.patch(`C/folders/${folder.id}`, { password: 'あいことば' });
  assertRefused(await list(member), 403, 'folder_locked');
  assertRefused(await unlock(member, folder), 403, 'wrong_password');
  assert.ok(await grantOf(member, folder, 'あいことば'));
  assert.match(
    await server.db.value('SELECT password_hash FROM folders WHERE id = $1', [folder.id]),
    /^scrypt:\w{32}:\w{64}$/,
  );
});

test('five wrong guesses stop that member alone, also when sent at once', async () => {
  const { admin, member, addMember } = await setUp();
  const folder = await addFolder(admin, LOCKED);
  assert.ok(await grantOf(member, folder));
  const guesses = await Promise.all(Array.from({ length: 8 }, (_, n) => unlock(member, folder, `guess${n}`)));
  assert.deepEqual(guesses.map(({ status }) => status).sort(), [403, 403, 403, 403, 403, 429, 429, 429]);
  assertRefused(await unlock(member, folder), 429, 'too_many_folder_guesses');
  assert.ok(await grantOf(await addMember(), folder));
});

test('a folder needs a free name, a password of 4 to 32 characters and at most 10 levels', async () => {
  const { admin } = await setUp();
  for (const password of [undefined, '', 'abc', '    ', 'a'.repeat(33)])
    assertRefused(await admin.post('C/folders', { ...LOCKED, name: 'x', password }), 400, 'bad_input');
  await addFolder(admin, { ...LOCKED, password: '𠮷'.repeat(32) });

  let folder = await addFolder(admin, { name: 'PTA 1' });
  assertRefused(await admin.post('C/folders', { name: 'ｐｔａ１' }), 409, 'folder_name_taken');
  assertRefused(await admin.patch(`C/folders/${folder.id}`, { name: '総会資料' }), 409, 'folder_name_taken');
  assertRefused(await admin.patch(`C/folders/${folder.id}`, { access: 'password' }), 400, 'bad_input');
  for (let level = 2; level <= 10; level++) folder = await addFolder(admin, { parentId: folder.id });
  assertRefused(await admin.post('C/folders', { name: 'x', parentId: folder.id }), 400, 'folder_too_deep');
});

test('a space that the keyboard adds to a password does not count', async () => {
  const { admin, member } = await setUp();
  const folder = await addFolder(admin, { ...LOCKED, password: 'sakura ' });
  assert.ok(await grantOf(member, folder, '　sakura'));
});

test('deleting a folder frees everything below it, and nothing else', async () => {
  const { id, admin } = await setUp();
  const [doomed, other] = [await addFolder(admin), await addFolder(admin, { name: 'other' })];
  await doomed.upload('one');
  await (await addFolder(admin, { parentId: doomed.id })).upload('two');
  const { body: kept } = await other.upload('three');
  await admin.ok.delete(`C/folders/${doomed.id}`);
  assert.deepEqual(await namesSeen(admin), ['other']);
  assert.equal(await usedBytes(admin), 5);
  assert.deepEqual(await filesOnDisk(server.services.config.DATA_DIR, id), [kept.id]);
});

test('pages give each folder and file once', async () => {
  const { admin } = await setUp();
  const [folder] = await Promise.all([...'abcde'].map((name) => addFolder(admin, { name })));
  await Promise.all([...'abcde'].map((letter) => folder.upload(letter)));
  for (const path of ['C/folders', folder.files, 'C/storage/files']) {
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.ok.get(`${path}?limit=2&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    assert.equal(paged.length, 5);
    assert.deepEqual(paged, (await admin.ok.get(path)).items);
    assertRefused(await admin.get(`${path}?cursor=x`), 400, 'bad_cursor');
  }
});

test("administrators see what uses the space and free it, without seeing into another group's chat", async () => {
  const { id, admin, groups, addMember } = await setUp({ groups: ['1年1組'] });
  const parent = await addMember({ name: '髙橋 花子', groups: ['1年1組'] });
  const sized = (size, name, fields) => formWith(Buffer.alloc(size), { name, fields });
  const share = (roomId, size, name) =>
    parent.ok.post(`C/rooms/${roomId}/messages`, sized(size, name, { clientId: randomUUID() }));
  await share(groups['1年1組'], 5000, '内緒.pdf');
  await share(id, 4000, '地図.pdf');
  await admin.ok.post((await addFolder(admin)).files, sized(3000, '会則.pdf'));
  const attachment = await admin.ok.post('C/attachments', sized(2000, '案内.pdf'));
  const post = await admin.ok.post('C/posts', {
    type: 'announcement',
    title: '運動会',
    body: '案内です',
    audienceAll: true,
    attachmentIds: [attachment.id],
  });
  const photo = await blankPhoto().toBuffer();
  const fields = { date: '2027-04-01', amount: 800, category: '雑費' };
  const expense = await admin.ok.post(
    'C/expenses',
    formWith(photo, { field: 'receipt', name: 'r.jpg', fields }),
  );

  assert.deepEqual((await admin.ok.get('C/storage')).bytesByKind, {
    file: 3000,
    post: 2000,
    chat: 9000,
    receipt: photo.length,
  });
  assert.equal(await usedBytes(parent), 14_000 + photo.length);
  const { items } = await admin.ok.get('C/storage/files');
  assert.deepEqual(
    items.map(({ name, place, uploaderName }) => [name, place, uploaderName]),
    [
      [null, '1年1組', null],
      ['地図.pdf', null, '髙橋 花子'],
      ['会則.pdf', '総会資料', admin.name],
      ['案内.pdf', '運動会', admin.name],
      ['r.jpg', '雑費', admin.name],
    ],
  );
  assert.equal((await admin.ok.get('C/storage/files?kind=chat')).items.length, 2);

  for (const file of items) {
    if (file.kind !== 'file') assertRefused(await admin.get(`C/files/${file.id}`), 404, 'not_found');
    await admin.ok.delete(`C/files/${file.id}`);
  }
  assert.equal(await usedBytes(admin), 0);
  assert.deepEqual((await admin.ok.get(`C/posts/${post.id}`)).attachments, []);
  assert.equal((await admin.ok.get(`C/expenses/${expense.id}`)).receipt, null);
  assert.equal((await parent.ok.get(`C/rooms/${id}/messages`)).items.length, 1);
  assert.doesNotMatch(JSON.stringify(await loggedBy(admin)), /内緒/);
});

test('the log records who changed or deleted what', async () => {
  const { admin } = await setUp();
  const folder = await addFolder(admin);
  const path = `C/folders/${folder.id}`;
  await admin.ok.patch(path, LOCKED);
  await admin.ok.patch(path, { name: '名簿' });
  await admin.ok.delete(`C/files/${(await folder.upload('x')).body.id}`);
  await admin.ok.delete(path);
  assert.deepEqual(await loggedBy(admin), [
    ['folder_created', { name: '総会資料' }],
    ['folder_password_set', { name: '総会資料' }],
    ['folder_renamed', { name: '名簿', earlier: '総会資料' }],
    ['file_deleted', { name: '資料.pdf' }],
    ['folder_deleted', { name: '名簿', files: 0 }],
  ]);
});

test('a save from an older revision is refused, and a repeat of one changes nothing', async () => {
  const { admin, member } = await setUp();
  const { id, revision } = await addFolder(admin);
  const url = `C/folders/${id}`;
  const locked = await admin.ok.patch(url, { ...LOCKED, revision });
  const grant = await grantOf(member, { id });
  assert.deepEqual(await admin.ok.patch(url, { ...LOCKED, revision }), locked);
  await member.ok.get(`${url}/files`, ...holding(grant));

  for (const change of [{ name: '議事録' }, { access: 'all' }, { password: 'momiji2027' }])
    assertRefused(await admin.patch(url, { ...change, revision }), 409, 'stale');
  const renamed = await admin.ok.patch(url, { name: '議事録', revision: locked.revision });
  assert.deepEqual([renamed.access, renamed.revision], ['password', 3]);
});

test('a deletion holds only for what the folder held when it was confirmed', async () => {
  const { admin } = await setUp();
  const top = await addFolder(admin);
  const inner = await addFolder(admin, { parentId: top.id });
  async function deletionAsShown() {
    const shown = (await admin.ok.get('C/folders')).items.find(({ id }) => id === top.id);
    return `C/folders/${top.id}?revision=${shown.revision}&contentRevision=${shown.contentRevision}`;
  }
  const { body: earlier } = await inner.upload('古い会則');
  for (const meanwhile of [
    () => admin.ok.delete(`C/files/${earlier.id}`).then(() => inner.upload('新しい会則')),
    () => addFolder(admin, { parentId: inner.id }),
    () => admin.ok.patch(`C/folders/${top.id}`, { name: '残す資料' }),
  ]) {
    const deletion = await deletionAsShown();
    await meanwhile();
    assertRefused(await admin.delete(deletion), 409, 'stale');
  }
  assert.equal((await admin.ok.get(inner.files)).items.length, 1);
  await admin.ok.delete(await deletionAsShown());
  assert.deepEqual(await namesSeen(admin), []);
});

test('a folder or a file that is sent again is stored once', async () => {
  const { admin } = await setUp();
  const fields = { clientId: randomUUID() };
  const [folder, again] = await Promise.all([1, 2].map(() => addFolder(admin, { ...LOCKED, ...fields })));
  assert.deepEqual([again.id, again.revision], [folder.id, 1]);
  const [first, second] = await Promise.all([1, 2].map(() => folder.upload('minutes', { fields })));
  assert.deepEqual([first.status, second.body], [201, first.body]);
  assert.equal(await usedBytes(admin), 'minutes'.length);
  assert.deepEqual(await loggedBy(admin), [['folder_created', { name: '総会資料' }]]);
});

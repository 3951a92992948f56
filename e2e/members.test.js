import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupIdsOf, groupsOf, listedNames } from '../server/features/members/testing.js';
import { button, checkbox, checkScreen, eventually, field, radio, startApp, text } from './support/index.js';
import { savedBy } from './support/downloads.js';
import { dialog } from './support/posts.js';

const app = await startApp();

async function addSchool() {
  const school = await app.addCommunity({ groups: ['1年1組', '1年2組', '3年2組', '役員'] });
  await school.admin.ok.patch(`C/groups/${school.groups.役員}`, { selfJoin: false });
  return {
    ...school,
    hanako: await school.addMember({ name: '髙橋 花子', groups: ['1年1組', '役員'] }),
    maria: await school.addMember({ name: 'Maria Fernanda dos Santos Lima', groups: ['1年1組'] }),
  };
}

test('a group is created once its kind is chosen, and a taken name loses nothing', async () => {
  const { admin } = await app.addCommunity();
  const page = await app.open(admin, 'C/groups');
  await text(page, 'グループはまだありません').waitFor();
  await checkScreen(page, 'groups-empty');
  await admin.ok.post('C/groups', { name: '会計' });

  await button(page, 'グループを作成').click();
  await field(page, 'グループ名').fill('会 計');
  await button(page, '保存').click();
  await text(page, 'どちらかを選んでください').waitFor();
  await checkScreen(page, 'group-new');
  await radio(page, '管理者が割り当てる').click();
  await button(page, '保存').click();
  await text(page, 'という名前のグループはすでにあります').waitFor();
  assert.equal(await field(page, 'グループ名').inputValue(), '会 計');
  await field(page, 'グループ名').fill('会計監査');
  await button(page, '保存').click();
  await button(page, /会計監査.*管理者が割り当てる.*0人/).waitFor();
});

test('an Enter that confirms an IME conversion does not save the form, and the next one does', async () => {
  const { admin } = await app.addCommunity();
  const page = await app.open(admin, 'C/groups');
  await button(page, 'グループを作成').click();
  await radio(page, '管理者が割り当てる').click();
  const name = field(page, 'グループ名');
  await name.fill('会計');
  await name.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  // Safari ends the composition first, and marks the key only by its code.
  await name.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await name.fill('会計監査');
  await name.press('Enter');
  await button(page, /会計監査.*0人/).waitFor();
  assert.deepEqual(
    (await admin.ok.get('C/groups')).items.map((group) => group.name),
    ['会計監査'],
  );
});

test('the second click of a double click neither answers a question nor repeats a finished request', async () => {
  const { admin, hanako } = await addSchool();
  const page = await app.open(admin, `C/members/${hanako.id}`);
  async function clickAsSecond(control) {
    await control.hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  }
  await page.getByRole('switch', { name: '管理者' }).click();
  await clickAsSecond(text(page, 'を管理者にしますか'));
  assert.equal(await page.evaluate(() => String(getSelection())), '');
  await clickAsSecond(button(page, '管理者にする'));
  await button(page, 'キャンセル').click();
  assert.deepEqual(await listedNames(admin, { role: 'admin' }), ['山田 会長']);

  const formats = [];
  page.on('request', (request) => formats.push(...(request.url().match(/(?<=members\.)\w+/) ?? [])));
  await page.goto(`${app.url}/c/${admin.communityId}/members`);
  await button(page, '名簿の管理').click();
  await button(page, /名簿を出力・印刷する/).click();
  await savedBy(button(page, 'CSVで出力'));
  await clickAsSecond(button(page, 'CSVで出力').and(page.locator('[aria-busy=false]')));
  await savedBy(button(page, 'Excelで出力'));
  assert.deepEqual(formats, ['csv', 'xlsx']);
});

test('groups are renamed, reordered, archived and restored', async () => {
  const { admin, groups } = await addSchool();
  const page = await app.open(admin, 'C/groups');
  await button(page, /1年1組.*2人/).waitFor();
  await checkScreen(page, 'groups');
  await button(page, /役員/).click();
  await field(page, 'グループ名').fill('本部役員');
  await checkScreen(page, 'group-edit');
  await button(page, '保存').click();

  await button(page, '並べ替え').click();
  await button(page, '本部役員').click();
  await button(page, '1年1組 この上へ').click();
  await button(page, '1年2組').click();
  await checkScreen(page, 'group-order');
  await button(page, '3年2組 この下へ').click();
  await admin.ok.put('C/groups/order', { groupIds: [groups['3年2組']] });
  await text(page, '変更後の順番：3年2組、1年1組、1年2組、本部役員').waitFor();
  await button(page, '保存').click();

  await button(page, /1年1組.*2人/).click();
  await button(page, /アーカイブする/).click();
  await button(page, 'アーカイブする').click();
  await radio(page, 'アーカイブ済み 1').click();
  await button(page, /1年1組/).click();
  await text(page, '当時のメンバー2人').waitFor();
  await checkScreen(page, 'group-archived');
  await button(page, '使用中に戻す').click();
  await text(page, '使用中に戻しました').waitFor();
  assert.deepEqual(
    (await groupsOf(admin)).map(({ name }) => name),
    ['本部役員', '3年2組', '1年2組', '1年1組'],
  );
});

test('renaming a group does not reopen it after another administrator has made it private', async () => {
  const { admin, groups } = await addSchool();
  const page = await app.open(admin, 'C/groups');
  await button(page, /3年2組/).click();
  await field(page, 'グループ名').fill('選考委員');
  await admin.ok.patch(`C/groups/${groups['3年2組']}`, { selfJoin: false });
  await text(page, /変更後の.*管理者が割り当てる/).waitFor();
  await button(page, '保存').click();
  await button(page, /選考委員.*管理者が割り当てる/).waitFor();
});

test('a newcomer cannot pass the profile before the groups have shown', async () => {
  const { maria, groups } = await addSchool();
  await app.db.run('UPDATE memberships SET profile_complete = false WHERE id = $1', [maria.id]);
  const page = await app.open(maria, '/?list=1', { serviceWorkers: 'block' });
  await page.route('**/groups?*', (route) => route.abort());
  await button(page, /^さくら小学校PTA/).click();
  await field(page, '表示名').waitFor();
  await text(page, '読み込めませんでした').waitFor();
  assert.ok(await button(page, '保存してはじめる').isDisabled());
  await page.unrouteAll();
  await page.reload();
  await checkbox(page, '3年2組').click();
  await button(page, '保存してはじめる').click();
  await page.getByRole('tab', { name: 'ホーム' }).waitFor();
  assert.deepEqual(await groupIdsOf(maria), [groups['1年1組'], groups['3年2組']]);
});

test('a member changes name and groups, keeps the assigned one, and leaves', async () => {
  const { admin, hanako, groups } = await addSchool();
  const page = await app.open(hanako, 'C/profile');
  await field(page, '表示名').fill('髙橋 花子（太郎の母）');
  await checkbox(page, '3年2組').click();
  assert.equal(await checkbox(page, '役員').count(), 0);
  await checkScreen(page, 'profile');
  await button(page, '戻る').click();
  await button(page, '入力を続ける').click();
  // An administrator's change made meanwhile is not undone by the save.
  await admin.ok.patch(`C/members/${hanako.id}`, { groupIds: [groups['1年2組'], groups.役員] });
  await page.getByRole('checkbox', { name: '1年2組', checked: true }).waitFor();
  await button(page, '保存').click();
  await text(page, '保存しました').waitFor();
  assert.deepEqual(await groupIdsOf(hanako), [groups['1年2組'], groups['3年2組'], groups.役員]);
  assert.deepEqual(await listedNames(admin, { search: '母' }), ['髙橋 花子（太郎の母）']);

  await button(page, 'このコミュニティを退会する').click();
  await button(page, '退会する').click();
  await text(page, '「さくら小学校PTA」を退会しました').waitFor();
  await page.waitForURL((url) => url.pathname === '/');
});

test('a name changed on another device is not undone by saving groups', async () => {
  const { hanako } = await addSchool();
  const page = await app.open(hanako, 'C/profile');
  await checkbox(page, '3年2組').click();
  await hanako.ok.put('C/profile', { displayName: '鈴木 花子' });
  await eventually(async () => (await field(page, '表示名').inputValue()) === '鈴木 花子');
  await button(page, '保存').click();
  await text(page, '保存しました').waitFor();
  assert.equal((await hanako.ok.get('C/profile')).displayName, '鈴木 花子');
});

test('a question leaves with the screen that asked it, unanswered', async () => {
  const { admin, hanako } = await addSchool();
  const page = await app.open(admin, 'C/members');
  await button(page, /^髙橋 花子/).click();
  await button(page, 'このメンバーを退会させる').click();
  await button(page, '退会させる').waitFor();
  await page.goBack();
  await button(page, '退会させる').waitFor({ state: 'detached' });
  assert.equal((await hanako.get('C/profile')).status, 200);
});

test('members are found, filtered and moved in bulk, and the log tells of it', async () => {
  const { admin, hanako, maria, groups } = await addSchool();
  const page = await app.open(admin, 'C/members');
  await text(page, '3人').waitFor();
  await checkScreen(page, 'members');
  await field(page, '名前・連絡先で検索').fill('高橋');
  await text(page, '1人').waitFor();
  await field(page, '名前・連絡先で検索').fill('鈴木');
  await text(page, '該当するメンバーはいません').waitFor();
  await field(page, '名前・連絡先で検索').fill('');

  await button(page, '絞り込み').click();
  await checkScreen(page, 'members-filter');
  await radio(page, '1年1組').click();
  await text(page, '2人').waitFor();
  await button(page, '選択').click();
  await button(page, '該当する全員を選ぶ').click();
  await text(page, '2人を選択中').waitFor();
  await checkScreen(page, 'members-selected');
  await button(page, 'グループを変更').click();
  await checkbox(dialog(page), '1年2組').click();
  await radio(page, '外すグループ').click();
  await checkbox(dialog(page), '1年1組').click();
  await checkScreen(page, 'members-regroup');
  await button(page, '保存').click();
  await text(page, '2人のグループを変更しました').waitFor();
  assert.deepEqual(await groupIdsOf(hanako), [groups['1年2組'], groups.役員]);
  assert.deepEqual(await groupIdsOf(maria), [groups['1年2組']]);

  const log = await app.open(admin, 'C/log');
  await text(log, '髙橋 花子さんのグループを変更しました').waitFor();
  await text(log, '解除：1年1組').waitFor();
  await checkScreen(log, 'action-log');
  await radio(log, '参加・退会').click();
  await text(log, '該当する記録はありません').waitFor();
});

test('removing everyone spares the administrator, and closes the screens of the rest', async () => {
  const { admin, hanako } = await addSchool();
  const hers = await app.open(hanako, 'C/profile');
  await field(hers, '表示名').fill('書きかけ');

  const page = await app.open(admin, 'C/members');
  await button(page, '選択').click();
  await button(page, '該当する全員を選ぶ').click();
  await button(page, '退会させる').click();
  await text(page, 'あなたを除く2人を退会させますか').waitFor();
  await text(dialog(page), 'Maria Fernanda dos Santos Lima、髙橋 花子').waitFor();
  await checkScreen(page, 'members-remove');
  await button(dialog(page), '退会させる').click();

  await hers.waitForURL((url) => url.pathname === '/');
  await text(hers, 'さくら小学校PTA').waitFor({ state: 'detached' });
  assert.deepEqual(await listedNames(admin), ['山田 会長']);
});

test('the only administrator steps down once there is another, in English', async () => {
  const { admin, groups, addMember } = await addSchool();
  const ichiro = await addMember({ name: '佐藤 一郎', phone: '+819012345678' });
  const page = await app.open(admin, 'C/members', { locale: 'en-US' });
  async function stepDown() {
    await button(page, /山田 会長/).click();
    await page.getByRole('switch', { name: 'Administrator' }).click();
    await button(page, 'Step down').click();
  }
  await stepDown();
  await text(page, 'A community needs an administrator').waitFor();
  await page.goBack();

  await button(page, /佐藤 一郎/).click();
  await button(page, /090-1234-5678/).waitFor();
  await checkScreen(page, 'member-english');
  await button(page, /^No group/).click();
  await checkbox(page, '役員').click();
  await checkScreen(page, 'member-groups');
  await button(page, 'Save groups').click();
  await button(page, '役員 Change groups').waitFor();
  await page.getByRole('switch', { name: 'Administrator' }).click();
  await button(page, 'Make administrator').click();
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.goBack();
  await checkScreen(page, 'members-english');

  await stepDown();
  await page.getByRole('tab', { name: 'More', selected: true }).waitFor();
  assert.deepEqual(await listedNames(ichiro, { role: 'admin' }), ['佐藤 一郎']);
  assert.deepEqual(await groupIdsOf(ichiro), [groups.役員]);
});

test('with 10,000 members only the rows in view are drawn, and the last can be found', async () => {
  const { id, admin } = await app.addCommunity();
  await app.db.run(
    `WITH people AS (
       INSERT INTO users (email) SELECT 'p' || lpad(n::text, 4, '0') || '@example.jp' FROM generate_series(1, 9999) n
       RETURNING id, left(email, 5) AS name)
     INSERT INTO memberships (community_id, user_id, display_name, name_key) SELECT $1, id, name, name FROM people`,
    [id],
  );
  const page = await app.open(admin, 'C/members');
  await text(page, '10,000人').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 2000);
    return button(page, /^p0[3-9]/).count();
  }, 60_000);
  assert.ok((await button(page, /^p\d/).count()) < 60);

  // Rows are reused for other people as the list scrolls.
  await button(page, '選択').click();
  const [name] = (
    await checkbox(page, /^p0[3-9]/)
      .first()
      .innerText()
  ).match(/p\d{4}/);
  await checkbox(page, new RegExp(name)).click();
  await button(page, '退会させる').click();
  await button(dialog(page), '退会させる').click();
  const removed = `SELECT string_agg(display_name, ' ') FROM memberships WHERE community_id = $1 AND status = 'removed'`;
  assert.equal(await eventually(() => app.db.value(removed, [id])), name);

  await field(page, '名前・連絡先で検索').fill('ｐ９９９９');
  await button(page, /^p9999/).waitFor();
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todayIn } from '../domain/time.js';
import { goOffline } from './support/chat.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, eventually, field, startApp, text } from './support/index.js';

const app = await startApp();

// A notice must be dated near the present.
const YEAR = new Date().getFullYear();

const card = (page, words) => page.getByRole('article').filter({ hasText: words });
const total = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 7: a late notice reaches the inbox, and a range that includes its date counts it', async () => {
  const { admin, addMember } = await app.addCommunity();
  const inbox = await app.open(admin, 'C/contact', { timezoneId: 'America/Los_Angeles' });
  await text(inbox, '該当する連絡はありません').waitFor();
  const nextMonth = new Date(todayIn('Asia/Tokyo'));
  nextMonth.setUTCMonth(nextMonth.getUTCMonth() + 1, 15);

  const page = await app.open(await addMember({ name: '髙橋 花子' }), 'C/contact');
  await text(page, '送った連絡はまだありません').waitFor();
  await checkScreen(page, 'notices-empty');
  await button(page, '連絡する').click();
  await page.getByRole('radio', { name: '遅刻' }).click();
  await button(page, '送信する').click();
  await text(page, '入力してください。').waitFor();
  await field(page, '対象者の名前').fill('Taro');
  await field(page, '日付').fill(nextMonth.toISOString().slice(0, 10));
  await field(page, '時刻（任意）').fill('10:30');
  await field(page, '連絡事項（任意）').fill('通院のため遅れます。');
  await checkScreen(page, 'notices-form');
  await button(page, '送信する').click();
  await card(page, /遅刻.*未確認.*Taro/).waitFor();

  const arrived = card(inbox, /遅刻.*Taro.*15日.*10:30.*通院のため.*髙橋 花子/);
  await arrived.getByRole('checkbox', { name: '確認済み' }).click();
  await card(page, /確認済み.*Taro/).waitFor();
  await checkScreen(inbox, 'notices-inbox');

  await button(inbox, '集計').click();
  await total(inbox, '遅刻 0').waitFor();
  await button(inbox, '次の月').click();
  await text(
    inbox,
    new RegExp(`^${nextMonth.getUTCFullYear()}年${nextMonth.getUTCMonth() + 1}月$`),
  ).waitFor();
  await button(inbox, /月10日/).click();
  await button(inbox, /月15日/).click();
  await total(inbox, '遅刻 1').waitFor();
  await card(inbox, /Taro.*遅刻 1/).waitFor();
  await checkScreen(inbox, 'notices-totals');
  await button(inbox, /月16日/).click();
  await total(inbox, '遅刻 0').waitFor();
});

test('a name from an earlier notice is entered with one tap', async () => {
  const { addMember } = await app.addCommunity();
  const [mother, neighbour] = [await addMember(), await addMember()];
  const absence = { reason: 'absent', date: `${YEAR}-04-08` };
  await mother.ok.post('C/notices', { ...absence, targetName: '髙橋 さくら' });
  await neighbour.ok.post('C/notices', { ...absence, targetName: '佐藤 蓮' });
  const page = await app.open(mother, 'C/contact/new');
  await page.getByRole('radiogroup', { name: '以前に入力した名前' }).getByRole('radio').click();
  assert.equal(await field(page, '対象者の名前').inputValue(), '髙橋 さくら');
});

test('sending again after a lost reply makes one notice', async () => {
  const { admin, addMember } = await app.addCommunity();
  const page = await app.open(await addMember(), 'C/contact/new', {
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  await page.route('**/notices', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, 'Note (optional)').fill('About the fees');
  await button(page, 'Send').click();
  await text(page, 'The server cannot be reached').waitFor();
  await button(page, 'Send').click();
  await text(page, 'Sent to the administrators.').waitFor();
  assert.deepEqual(
    (await admin.ok.get('C/notices')).items.map(({ note }) => note),
    ['About the fees'],
  );
});

test('a notice corrected after a lost reply says that the first one arrived', async () => {
  const { admin, addMember } = await app.addCommunity();
  const page = await app.open(await addMember(), 'C/contact/new', {
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  const notes = async () => (await admin.ok.get('C/notices')).items.map(({ note }) => note);
  await page.route('**/notices', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('radio', { name: 'Other' }).click();
  for (const [note, outcome] of [
    ['Fees', 'The server cannot be reached'],
    ['Trip fees', 'had already arrived'],
  ]) {
    await field(page, 'Note (optional)').fill(note);
    await button(page, 'Send').click();
    await text(page, outcome).waitFor();
    assert.deepEqual(await notes(), ['Fees']);
  }
  await button(page, 'Send').click();
  await text(page, 'Sent to the administrators.').waitFor();
  assert.deepEqual(await notes(), ['Trip fees', 'Fees']);
});

test('a notice cannot be sent offline, and is not dropped without a question', async () => {
  const { admin } = await app.addCommunity();
  const page = await app.open(admin, 'C/contact/new');
  await field(page, '対象者の名前').fill('太郎');
  await goOffline(page);
  assert.equal(await button(page, '送信する').isDisabled(), true);
  await button(page, '戻る').click();
  await button(page, '入力を続ける').click();
  assert.equal(await field(page, '対象者の名前').inputValue(), '太郎');
});

test("the fiscal year runs from the community's start month", async () => {
  const { admin } = await app.addCommunity();
  for (const date of [`${YEAR - 1}-03-31`, `${YEAR - 1}-04-01`, `${YEAR}-03-31`, `${YEAR}-04-01`])
    await admin.ok.post('C/notices', { reason: 'absent', targetName: 'Maria', date });
  const page = await app.open(admin, 'C/contact', { locale: 'en-GB' });
  await card(page, 'Maria').first().waitFor();
  await checkScreen(page, 'notices-inbox-english');
  await page.clock.setFixedTime(`${YEAR}-03-31T12:00:00+09:00`);
  await button(page, 'Totals').click();
  await page.getByRole('radio', { name: 'This fiscal year' }).click();
  await total(page, 'Absent 2').waitFor();
  await checkScreen(page, 'notices-totals-english');
});

test('a parent picks their child and withdraws a notice, and the administrator exports the rest', async () => {
  const { admin, addMember } = await app.addCommunity();
  const parent = await addMember({ name: '髙橋 花子' });
  await app.db.run(
    `INSERT INTO children (community_id, household_id, name, name_key)
     SELECT community_id, household_id, child, child FROM memberships, unnest($2::text[]) child WHERE id = $1`,
    [parent.id, ['髙橋 さくら', '髙橋 蓮']],
  );
  const page = await app.open(parent, 'C/contact');
  for (const name of ['髙橋 蓮', '髙橋 さくら']) {
    await button(page, '連絡する').click();
    await page.getByRole('radio', { name }).waitFor();
    assert.equal(await field(page, '対象者の名前').count(), 0);
    await button(page, '送信する').click();
    await text(page, '1つ選んでください').waitFor();
    await page.getByRole('radio', { name }).click();
    await field(page, /^時刻/).fill('09:30');
    await button(page, 'クリア').click();
    assert.equal(await field(page, /^時刻/).inputValue(), '');
    await checkScreen(page, 'notices-child');
    await button(page, '送信する').click();
    await card(page, name).waitFor();
  }
  const inbox = await app.open(admin, 'C/contact/totals');
  await total(inbox, '欠席 2').waitFor();
  await button(card(page, '髙橋 蓮'), '取り下げる').click();
  await button(page.getByRole('dialog'), '取り下げる').click();
  await card(page, /取り下げ済み.*髙橋 蓮/).waitFor();
  await checkScreen(page, 'notices-withdrawn');

  await total(inbox, '欠席 1').waitFor();
  await checkScreen(inbox, 'notices-totals-children');
  const { bytes } = await savedBy(button(inbox, '集計をCSVで出力'));
  assert.match(String(bytes), /"髙橋 さくら","","髙橋 花子",1,0,0,0\r\n"合計"/);

  const profile = await app.open(admin, 'C/profile');
  await profile.getByRole('switch', { name: /^メンバーからの連絡をメールで/ }).click();
  await eventually(async () => !(await admin.ok.get('C/notices/settings')).mail);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { watchDeliveries } from '../server/features/delivery/testing.js';
import { button, checkScreen, eventually, field, radio, startApp, text } from './support/index.js';
import { sendDraft } from './support/posts.js';
import { signInWithCode } from './support/signIn.js';

const app = await startApp();
const { messagesTo, timesTold } = watchDeliveries(app);

const CLASSES = ['1年1組', '2年1組', '3年1組'];
const TITLE = '台風のため本日は休校です';
const BODY = '暴風警報が出ています。\n登校させず、ご自宅でお過ごしください。';

async function addSchool() {
  const { admin, groups, addMember } = await app.addCommunity({ groups: [...CLASSES, '6年1組'] });
  await admin.ok.post('C/invites', {
    displayName: '新井 翔',
    destination: '080-1234-5678',
    role: 'member',
    groupIds: [groups['2年1組']],
  });
  return {
    admin,
    mother: await addMember({ name: '髙橋 花子', groups: ['1年1組', '3年1組'] }),
    maria: await addMember({ name: 'Maria Santos', groups: ['2年1組'], language: 'en' }),
    grandfather: await addMember({ name: '佐藤 一郎', groups: ['1年1組'], phone: '+819012345678' }),
    fullMailbox: await addMember({ name: '', groups: ['3年1組'], email: 'megumi@example.jp' }),
    onSchoolTrip: await addMember({ name: '田中 修', groups: ['6年1組'] }),
  };
}

async function tellThreeClasses(page) {
  await button(page, '最初の投稿を作成').click();
  await field(page, 'タイトル').fill(TITLE);
  await field(page, '本文').fill(BODY);
  await page.getByRole('radio', { name: 'グループを選ぶ' }).click();
  for (const name of CLASSES) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('switch', { name: '緊急として配信' }).click();
  await text(page, '4人に届きます').waitFor();
  await sendDraft(page);
}

test('an administrator tells three classes of a typhoon, and learns whom to telephone', async () => {
  const { admin, mother, maria, grandfather, fullMailbox, onSchoolTrip } = await addSchool();
  app.gateways.intercept = ({ to }) => (to === fullMailbox.email ? 552 : undefined);
  const messageCounts = async () =>
    (await timesTold(mother, maria, grandfather, onSchoolTrip, admin)).map(([messages]) => messages);

  const page = await app.open(admin, 'C');
  await tellThreeClasses(page);
  await button(page, '未読の人を確認する').click();
  await text(page, '送信済み 3人').waitFor();
  await text(page, '4人中0人が既読').waitFor();

  assert.deepEqual(await messageCounts(), [1, 1, 1, 0, 0]);
  const [[mail], [englishMail], [sms]] = await Promise.all([mother, maria, grandfather].map(messagesTo));
  assert.equal(mail.subject, `【緊急】${TITLE} - さくら小学校PTA`);
  assert.ok(mail.text.includes(BODY));
  assert.ok(englishMail.subject.startsWith('[Urgent]'));
  assert.equal(
    sms.text.replace(/(?<=\/r\/)[\w-]+/, 'TOKEN'),
    `${mail.subject}\n${app.url}/r/TOKEN?openExternalBrowser=1`,
  );

  const link = page.url().replace('/follow-up', '');
  await text(await app.open(mother, link), '暴風警報が出ています').waitFor();
  const mariasPage = await app.open(null, link, { locale: 'en-US' });
  await signInWithCode(app, mariasPage, maria.email);
  await text(mariasPage, TITLE).waitFor();
  const forwarded = await app.open(onSchoolTrip, link);
  await button(forwarded, /ホーム/).waitFor();
  assert.equal(await forwarded.getByText(TITLE).count(), 0);

  await text(page, '4人中2人が既読').waitFor();
  await eventually(async () => (await button(page, /さんに(電話|メール)する/).count()) === 2);
  await checkScreen(page, 'follow-up');
  await button(page, '佐藤 一郎さんに電話する（090-1234-5678）').waitFor();
  await text(page, 'メールが受け付けられませんでした').scrollIntoViewIfNeeded();
  await checkScreen(page, 'follow-up-unread');

  await radio(page, '招待中').click();
  await button(page, '新井 翔さんに電話する（080-1234-5678）').waitFor();
  await checkScreen(page, 'follow-up-invited');

  await button(page, '未読者を印刷').click();
  const printedRows = page.frameLocator('#print-frame').locator('tbody tr');
  await printedRows.first().waitFor({ state: 'attached' });
  assert.deepEqual(
    await printedRows.evaluateAll((rows) =>
      rows.map((row) => [...row.cells].map((cell) => cell.textContent)),
    ),
    [
      ['佐藤 一郎', '1年1組', '090-1234-5678', '送信済み', '□'],
      ['新井 翔', '2年1組', '080-1234-5678', '招待中', '□'],
      ['（名前未設定）', '3年1組', 'megumi@example.jp', '送信失敗', '□'],
    ],
  );

  const printedFacts = await page.frameLocator('#print-frame').locator('p').textContent();
  assert.match(printedFacts, /時点の未読：2人\s+（ほかに招待中の方 1人）/);

  app.gateways.intercept = null;
  app.gateways.messages.length = 0;
  await button(page, '未読の人全員に再通知').click();
  await text(page, '2人に再通知します').waitFor();
  await text(page, '送信済み 4人').waitFor();
  assert.deepEqual(await messageCounts(), [0, 0, 1, 0, 0]);
  assert.equal((await messagesTo(fullMailbox)).length, 1);
});

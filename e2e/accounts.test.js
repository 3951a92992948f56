import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { extractText, getDocumentProxy } from 'unpdf';
import { blankPhoto } from '../server/testing/photos.js';
import { formWith } from '../server/testing/uploads.js';
import { chooseFile } from './support/chooseFile.js';
import { savedBy } from './support/downloads.js';
import { button, checkScreen, field, startApp, text } from './support/index.js';

const app = await startApp();
const FISCAL_2025 = 'C/accounts?from=2025-04-01&to=2026-03-31';
const receipt = {
  name: 'receipt.jpg',
  mimeType: 'image/jpeg',
  // Taken sideways: 2,000 px wide once it is upright.
  buffer: await blankPhoto(500, 2000).withMetadata({ orientation: 6 }).toBuffer(),
};

/** Presses the button, and gives Chromium's PDF of the page that the app asked it to print. */
async function printedBy(control) {
  const page = control.page();
  await page.addInitScript(() => {
    window.print = () =>
      Object.assign(window.top, { printed: window.frameElement.srcdoc, pdfName: window.top.document.title });
  });
  await control.click();
  const printed = await page.waitForFunction(() => window.printed);
  const paper = await page.context().newPage();
  await paper.setContent(await printed.jsonValue());
  return getDocumentProxy(new Uint8Array(await paper.pdf({ preferCSSPageSize: true })));
}

const wordsIn = async (pdf) => (await extractText(pdf, { mergePages: true })).text;

test('acceptance 11: ¥1,200 and ¥800 with receipts give an A4 PDF whose total is ¥2,000', async () => {
  const { admin } = await app.addCommunity({ name: 'Test Club' });
  const page = await app.open(admin, 'C/accounts', { locale: 'en-US' });
  await text(page, 'No expenses in this period').waitFor();
  await checkScreen(page, 'accounts-empty');
  for (const [amount, category] of [
    ['1,200', 'Supplies'],
    ['800', 'Events'],
  ]) {
    await button(page, 'Add expense').click();
    await field(page, 'Amount in yen').fill(amount);
    await page.getByRole('radio', { name: category }).click();
    await chooseFile(button(page, 'Choose a photo'), receipt);
    await button(page, 'Remove the receipt').waitFor();
    await checkScreen(page, 'accounts-new');
    await button(page, /receipt\.jpg/).click();
    await page.getByRole('dialog').getByRole('img', { name: 'receipt.jpg' }).waitFor();
    await page.keyboard.press('Escape');
    await button(page, 'Save').click();
    await button(page, new RegExp(`^${category} ¥${amount} .*Receipt`)).waitFor();
  }
  await checkScreen(page, 'accounts-english');

  const pdf = await printedBy(button(page, 'Generate statement'));
  assert.match(await page.evaluate(() => window.pdfName), /^Fiscal \d{4} Financial Statement Test Club$/);
  await page.evaluate(() => frames[0].dispatchEvent(new Event('afterprint')));
  assert.match(await page.title(), /^Accounts/);
  const words = await wordsIn(pdf);
  assert.match(words, /Test Club[^]*Supplies +¥1,200\s+Events +¥800\s+Total spending +¥2,000/);
  assert.match(
    words,
    /Yes +¥1,200\s+Subtotal +¥1,200[^]*Yes +¥800\s+Subtotal +¥800\s+Total spending +¥2,000/,
  );
  const millimetres = (await pdf.getPage(1)).view.map((points) => Math.round((points / 72) * 25.4));
  assert.deepEqual(millimetres, [0, 0, 210, 297]);
  for (const { id } of (await admin.ok.get('C/expenses')).items)
    assert.equal((await sharp((await admin.get(`C/expenses/${id}/receipt`)).bytes).metadata()).width, 1600);
});

test('a long statement has every entry up to the moment, and what was typed stays text', async () => {
  const { admin } = await app.addCommunity();
  const memos = Array.from({ length: 60 }, (_, index) => `<b>No.${index}</b>`);
  const add = (memo, index) =>
    admin.ok.post('C/expenses', {
      date: '2025-04-01',
      amount: 100,
      category: index % 2 ? '行事費' : '雑費',
      memo,
    });
  await Promise.all(memos.slice(1).map(add));
  const page = await app.open(admin, FISCAL_2025, { timezoneId: 'America/Los_Angeles' });
  await text(page, '¥5,900').waitFor();
  await add(memos[0], 1);
  const words = await wordsIn(await printedBy(button(page, '会計報告書を作成')));
  assert.match(words, /¥6,000[^]*¥6,000/);
  for (const memo of memos) assert.match(words, new RegExp(`2025/04/01 +${memo}`));
});

test('an entry is corrected, moved to another fiscal year and deleted', async () => {
  const { admin } = await app.addCommunity();
  const fields = { date: '2026-03-31', amount: 1200, category: '消耗品費', memo: 'コピー用紙' };
  await admin.ok.post(
    'C/expenses',
    formWith(receipt.buffer, { field: 'receipt', name: '領収書.jpg', fields }),
  );
  await admin.ok.post('C/expenses', {
    date: '2025-04-01',
    amount: 18_000,
    category: '行事費',
    memo: '入学式の花',
  });
  const page = await app.open(admin, FISCAL_2025);
  await text(page, '¥19,200').waitFor();
  await checkScreen(page, 'accounts');

  await button(page, /コピー用紙/).click();
  await page.getByRole('img', { name: '写真：領収書.jpg' }).waitFor();
  await field(page, '金額（円）').fill('0');
  await button(page, '保存').click();
  await text(page, '1円以上の整数で入力してください。').waitFor();
  await checkScreen(page, 'accounts-correct');
  await field(page, '金額（円）').fill('１，５００円');
  await field(page, '日付').fill('2026-04-01');
  await button(page, '保存').click();
  await button(page, /^2026年度/).waitFor();
  await button(page, /¥1,500 コピー用紙.*領収書/).click();
  await button(page, '領収書を外す').click();
  await button(page, '保存').click();
  await button(page, /¥1,500 コピー用紙[^領]*$/).waitFor();

  await button(page, '前の年度').click();
  await button(page, /^2025年度/).click();
  await field(page, '終了日').fill('2026-04-01');
  await checkScreen(page, 'accounts-period');
  await button(page, 'この期間を表示').click();
  await text(page, '¥19,500').waitFor();
  await button(page, /コピー用紙/).click();
  await button(page, 'この支出を削除').click();
  await button(page, '削除').click();
  await button(page, /^指定した期間/).waitFor();
  await button(page, /コピー用紙/).waitFor({ state: 'detached' });
});

test('a save whose reply is lost keeps the form, and saving again makes one entry', async () => {
  const { admin } = await app.addCommunity();
  const page = await app.open(admin, 'C/accounts/new', { serviceWorkers: 'block' });
  await page.route('**/expenses', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, '金額（円）').fill('500');
  await field(page, '費目').fill('お茶代');
  await button(page, '保存').click();
  await text(page, 'サーバーに接続できません').waitFor();
  await field(page, '金額（円）').fill('550');
  await button(page, '保存').click();
  await button(page, /^お茶代 ¥550/).waitFor();
  assert.equal((await admin.ok.get('C/expenses')).items.length, 1);
});

test("a stale save shows the other administrator's correction, keeps what was typed, and then works", async () => {
  const { admin } = await app.addCommunity();
  const { id } = await admin.ok.post('C/expenses', { date: '2025-04-01', amount: 800, category: '雑費' });
  const page = await app.open(admin, FISCAL_2025);
  await button(page, /^雑費 ¥800/).click();
  await field(page, /^メモ/).fill('切手');
  await admin.ok.patch(`C/expenses/${id}`, { amount: 8000 });
  await button(page, '保存').click();
  await text(page, '変更後の金額（円）：¥8,000').waitFor();
  assert.equal(await field(page, '金額（円）').inputValue(), '8000');
  await checkScreen(page, 'accounts-stale');
  await button(page, '保存').click();
  await button(page, /^雑費 ¥8,000 切手/).waitFor();
  assert.match(String((await savedBy(button(page, '支出一覧をCSVで出力'))).bytes), /"雑費",8000,"切手"/);
});

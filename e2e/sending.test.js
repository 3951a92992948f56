import { test } from 'node:test';
import { trustCommunity } from '../server/host/trust.js';
import { hurryQueue } from '../server/testing/queue.js';
import { button, checkScreen, field, startApp, text } from './support/index.js';

const app = await startApp();

test('sign-in says when a code was refused or is held up, and when it has gone', async () => {
  app.gateways.intercept = () => 422;
  const page = await app.open(null, '/');
  await field(page, /^メールアドレス/).fill('090-1234-5678');
  await button(page, '確認コードを送る').click();
  await text(page, /コードを送れませんでした。この電話番号/).waitFor();
  await checkScreen(page, 'sending-code-refused');

  app.gateways.intercept = () => 503;
  await button(page, 'コードを再送').click();
  await text(page, /サーバーの送信が止まっている/).waitFor();
  app.gateways.intercept = null;
  await hurryQueue(app.db);
  await text(page, 'コードを送信しました。').waitFor();
});

test('administrators are told of the allowance before they invite, and of mail that is held up', async () => {
  const { id, admin } = await app.addCommunity();
  app.services.config.PUBLIC_URL = 'https://renraku.example.jp';
  const page = await app.open(admin, 'C/invites');
  await text(page, /招待メールは1日20通まで（残り20通）/).waitFor();
  await button(page, '1人を招待').click();
  await field(page, /^メールアドレス/).fill('080-1234-5678');
  await button(page, '招待を送る').click();
  await text(page, /メール0通とSMS1通が未送信/).waitFor();
  await text(page, '送信待ち').waitFor();
  await checkScreen(page, 'sending-allowance');

  await trustCommunity(app.services, id);
  await app.gateways.next('+818012345678');
  await text(page, /招待メールは1日20通まで/).waitFor({ state: 'detached' });

  app.gateways.reply = (step) => (step === 'recipient' ? '554 Sending quota exceeded' : undefined);
  const post = await admin.ok.post('C/posts', {
    type: 'announcement',
    title: '休校',
    body: '台風です',
    audienceAll: true,
  });
  const reader = await app.open(admin, `C/posts/${post.id}`);
  await text(reader, /メールの送信が止まっています。送信サービスの上限/).waitFor();
  await checkScreen(reader, 'sending-held-up');
  const home = await app.open(admin, 'C');
  await text(home, /メールの送信が止まっています/).waitFor();
  await checkScreen(home, 'sending-home');

  await page.reload();
  await text(page, /メールの送信が止まっています/).waitFor();
  await button(page, 'まとめて再送').click();
  await button(page.getByRole('dialog'), '再送').click();
  await text(page, /すぐに送れない招待は/).waitFor();
});

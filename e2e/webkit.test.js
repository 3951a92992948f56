import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelled } from '../server/features/posts/testing.js';
import { addSchool } from '../server/features/results/testing.js';
import { nextCode } from '../server/testing/codes.js';
import { eventually, startTestServer } from '../server/testing/index.js';
import { ensureWebKit, launchWebKit } from './support/webkit.js';

const control = (role, name) =>
  `//*[(@role="${role}" or name()="${role}") and (@aria-label="${name}" or .//text()="${name}")]`;
const words = (start) => `//*[starts-with(text(), "${start}")]`;

const skip = !ensureWebKit() && 'needs WebKitWebDriver and Xvfb';

test(
  'in WebKit a parent signs in and answers, and is still signed in once storage is erased',
  { skip },
  async (t) => {
    const [server, page] = await Promise.all([startTestServer(), launchWebKit()]);
    t.after(() => Promise.all([page.close(), server.close()]));
    const { inA, publish, figures } = await addSchool(server);
    const post = await publish({ type: 'survey', options: labelled('参加', '不参加') });

    await page.goto(server.url);
    await page.click(control('radio', '日本語'));
    await page.type('//input[starts-with(@aria-label, "メールアドレス")]', inA.email);
    await page.click(control('button', '確認コードを送る'));
    await page.type('//input[@aria-label="確認コード"]', await nextCode(server.gateways, inA.email));
    await page.click(control('radio', '不参加'));
    await page.click(control('button', '回答する'));
    await page.waitFor(words('回答済みです。'));
    assert.equal(await figures(post), '1/3: 0 1');

    await eventually(() => page.evaluate(() => document.cookie));
    await page.goto(`${server.url}/api/health`);
    await page.evaluate(() => [localStorage, sessionStorage].forEach((area) => area.clear()));
    await page.goto(server.url);
    await page.waitFor(words(post.title));
  },
);

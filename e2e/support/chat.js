import { button, eventually, field, text, untilCaughtUp } from './index.js';
import { isFetching } from './traffic.js';

export const messageField = (page) => field(page, 'メッセージ');

export const bubble = (page, words) => page.getByRole('article').filter({ hasText: words });

export async function write(page, words) {
  await messageField(page).fill(words);
  await button(page, '送信').click();
  await bubble(page, words).waitFor();
}

/** Cuts the connection once the page has all that it would fetch, so that it always holds the same. */
export async function goOffline(page) {
  await untilCaughtUp(page);
  await page.context().setOffline(true);
  await text(page, 'オフライン').waitFor();
}

/** All that a storage area holds, as one string. */
export const stored = (page, area = 'localStorage') =>
  page.evaluate((name) => JSON.stringify(window[name]), area);

/** Also waits for the storage to stop changing, as a screen's queries are saved one after another. */
export const untilStored = (page, words, area) =>
  eventually(async () => {
    const before = await stored(page, area);
    if (!before.includes(words) || isFetching(page)) return false;
    await page.waitForTimeout(300);
    return before === (await stored(page, area));
  });

export const untilErased = (page, words, area) =>
  eventually(async () => !(await stored(page, area)).includes(words));

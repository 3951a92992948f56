import { button } from './index.js';

export const card = (page, title) => page.getByRole('article', { name: title, exact: true });
export const dialog = (page, name) => page.getByRole('dialog', { name });

/** Previews what is in the composer, presses `action`, and waits for the post's own screen. */
export async function sendDraft(page, action = '配信する') {
  await button(page, '内容を確認').click();
  await button(dialog(page, '配信内容の確認'), action).click();
  await button(page, '管理').waitFor();
  await page.waitForURL('**/posts/*');
}

/** Chooses from the Manage sheet of the open post. */
export async function manage(page, action) {
  await button(page, '管理').click();
  await button(dialog(page, '投稿の管理'), new RegExp(action)).click();
}

export async function manageAndConfirm(page, action) {
  await manage(page, action);
  await button(dialog(page, /か？$/), action).click();
}

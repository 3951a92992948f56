import { readDestination } from '../../server/platform/destination.js';
import { nextCode } from '../../server/testing/codes.js';
import { button, field, text } from './index.js';

export const destinationField = (page) => field(page, /^(メールアドレス|E-mail address)/);
export const codeField = (page) => field(page, /^(確認コード|Code)$/);

/** Takes the sign-in screen to its second step, and gives the code that was sent. */
export async function askForCode(app, page, destination) {
  await destinationField(page).fill(destination);
  await button(page, /^(確認コードを送る|Send me a code)$/).click();
  await codeField(page).waitFor();
  return nextCode(app.gateways, readDestination(destination, app.services).destination);
}

/** Signs in from the sign-in screen, in either language. */
export async function signInWithCode(app, page, destination) {
  const code = await askForCode(app, page, destination);
  await codeField(page).fill(code);
  await codeField(page).waitFor({ state: 'detached' });
}

/** Signs in at the address that a mail's link went to, which the screen shows masked and does not ask for. */
export async function signInByLink(app, page, address) {
  await text(page, `${address[0]}***@${address.split('@')[1]}`).waitFor();
  await button(page, /^(確認コードを送る|Send me a code)$/).click();
  await codeField(page).fill(await nextCode(app.gateways, address));
  await codeField(page).waitFor({ state: 'detached' });
}

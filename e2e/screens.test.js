import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import english from '../locales/en/index.js';
import { sendInvite, tokenIn } from '../server/features/invites/testing.js';
import { addSchool, answer, dateIn, inHours } from '../server/features/posts/testing.js';
import { checkScreen, eventually, startApp, text, untilEqual } from './support/index.js';

const app = await startApp();

const { id: communityId, admin, inA, publish } = await addSchool(app);
const [guest, applicant] = [await app.addUser(), await app.addUser()];
const survey = await publish({ type: 'survey', title: 'Sports day' });
const joinLink = await admin.ok.post('C/join-links', {});
await answer(inA, survey);
await publish({ title: 'Bazaar', scheduledFor: inHours(24) });
await inA.ok.post('C/notices', { reason: 'late', targetName: 'Taro', date: dateIn(0) });
await applicant.ok.post('/api/join-requests', { token: tokenIn(joinLink.url), displayName: 'Maria' });

const PARAMS = {
  postId: survey.id,
  roomId: communityId,
  membershipId: inA.id,
  householdId: inA.householdId,
  linkId: joinLink.id,
  folderId: (await admin.ok.post('C/folders', { name: 'Rules', access: 'all' })).id,
  expenseId: (await admin.ok.post('C/expenses', { date: '2020-04-08', amount: 800, category: 'Tea' })).id,
};
const TOKENS = {
  Invitation: `${(await sendInvite(app, admin, { destination: guest.email })).token}?app=1`,
  Join: tokenIn(joinLink.url),
};

/** For each screen, words that it shows once it has loaded. */
const LANDMARKS = {
  Home: 'Sports day',
  Chat: 'No messages yet',
  Contact: 'Taro',
  Files: 'Rules',
  More: 'Switch community',
  Account: '@example.jp',
  Accounts: 'No expenses in this period',
  ActionLog: 'Published “Sports day”',
  ChatRoom: 'Chat shows only your display name',
  Communities: 'Register community',
  CommunitySettings: 'Japan time',
  Compose: 'Reaches 3 people',
  EditPost: 'Already sent to',
  Expense: 'Amount in yen',
  ExportPeriod: 'Sports day',
  ExtraColumns: 'Only administrators see',
  Folder: 'No files yet',
  FollowUp: '馬場',
  GroupOrder: 'Reorder',
  Groups: '1 person',
  Household: 'Add a child',
  Invitation: 'has invited you',
  Invites: guest.email,
  Join: 'Your name',
  JoinLink: 'Copy link',
  JoinLinks: 'The whole community',
  JoinRequests: 'Maria',
  Member: inA.email,
  Members: '青木',
  NewExpense: 'Amount in yen',
  NewNotice: 'Early leave',
  NewYear: 'Groups to archive',
  NoticeTotals: 'By reason',
  Post: 'Comment (optional)',
  Profile: 'E-mail and SMS',
  Register: 'Community name',
  Results: '青木',
  RosterImport: 'Choose a roster file',
  ScheduledPosts: 'Bazaar',
  Storage: '100 MB free',
};

// Node cannot import the app's JSX, so its list of screens is read as text.
const registry = readFileSync(new URL('../app/navigation/screens.js', import.meta.url), 'utf8');
const screens = [
  { name: 'Home', path: '' },
  ...['Chat', 'Contact', 'Files', 'More'].map((name) => ({ name, path: name.toLowerCase() })),
  ...[...registry.matchAll(/name: '(\w+)',\s+path: '(.*?)'([^}]*)/g)].map(([, name, path, flags]) => ({
    name,
    path,
    adminOnly: flags.includes('needs'),
    personal: flags.includes('personal'),
  })),
];

function addressOf({ name, path, personal }) {
  const filled = path.replace(/:(\w+)/, (_, param) => PARAMS[param] ?? TOKENS[name]);
  return personal ? `/${filled || '?list=1'}` : `/c/${communityId}/${filled}`;
}

/** Runs in the page. Gives the texts that cross its edge, other than in a row that scrolls sideways. */
function textsOffThePage() {
  const isScrolled = (element) =>
    element !== null &&
    (getComputedStyle(element).overflow === 'auto hidden' || isScrolled(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.getBoundingClientRect().right > innerWidth && !isScrolled(element))
    .map((element) => element.textContent);
}

test('every registered screen has a landmark', () => {
  assert.deepEqual(screens.map(({ name }) => name).sort(), Object.keys(LANDMARKS).sort());
});

for (const [role, person, mayOpen] of [
  ['admin', admin, ({ name }) => !TOKENS[name]],
  ['member', inA, ({ adminOnly, personal }) => !adminOnly && !personal],
  ['guest', guest, ({ name }) => TOKENS[name]],
]) {
  test(`every ${role} screen is worded, accessible and within 320 px, in English and dark`, async () => {
    const page = await app.open(person, '/account', {
      width: 320,
      locale: 'en-US',
      colorScheme: 'dark',
      serviceWorkers: 'block',
    });
    const skeletons = page.getByRole('progressbar', { name: english.common.loading });
    for (const screen of screens.filter(mayOpen)) {
      await page.goto(app.url + addressOf(screen));
      await text(page, LANDMARKS[screen.name]).waitFor();
      await eventually(async () => (await skeletons.count()) === 0);
      await checkScreen(page, `${screen.name}-${role}`);
      await untilEqual(() => page.evaluate(textsOffThePage), [], `width of ${screen.name}`);
    }
  });
}

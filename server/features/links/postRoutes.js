import { postPath } from '../../../domain/delivery.js';
import { withdrawalQuery } from '../../../domain/responseInput.js';
import { errorReply } from '../../platform/errorReply.js';
import { found, Refusal } from '../../platform/refusal.js';
import { validate } from '../../platform/validate.js';
import { openThroughLink } from '../answers/throughLink.js';
import { countIfWrong } from '../auth/wrongLinks.js';
import { readSettings, saveSettings } from '../delivery/settings.js';
import { hintAt } from '../invites/accept.js';
import { sendEventFile } from '../posts/calendar.js';
import { identifyBrowser } from './browserKey.js';
import { asPage, formOf, frameFor, sendPage } from './pageRoute.js';
import { mailSettingPage } from './pages/mailSetting.js';
import { postPage } from './pages/post.js';
import { outdatedFieldsIn, readPostedAnswers, responseOf, typedTextsIn } from './postedAnswers.js';
import { findLink } from './tokens.js';

/** Makes a handler of `work(visit)`: the request, with the link, its post and the means to draw a page. */
const throughLink = (work) => async (context) => {
  const { db, req, params } = context;
  const link = await countIfWrong(context, findLink(db, params.token));
  if (!link) throw new Refusal(404, 'link_dead');
  const form = formOf(req);
  const browser = identifyBrowser(context, form);
  const open = () => openThroughLink(context, { ...link, browserHash: browser.hash });
  const opened = await open();
  const frame = {
    ...frameFor(req, `/r/${params.token}`, link.language),
    communityName: link.communityName,
    name: opened.member.name,
    hint: hintAt(link.destination),
    timeZone: opened.member.timeZone,
    // What follows # reaches no server, and so no log.
    appUrl: `${postPath(link)}#link=${params.token}`,
    browserKey: browser.formKey,
  };
  await work({ ...context, ...opened, t: frame.t, form, browser, frame, open });
};

/**
 * Draws the post as it stands once `change` has been made or refused. A redirect would lose what was typed,
 * and in a browser without cookies the answer too. Sending the form again does no harm.
 */
async function drawAfter(visit, change, { done, ...unsent }) {
  const { t, log, frame } = visit;
  let outcome = { status: 200, done };
  try {
    await change();
    visit.browser.remember();
  } catch (error) {
    const { status, body } = errorReply(error, t, log);
    outcome = { status, refusal: body.error, ...unsent };
  }
  sendPage(visit, postPage(frame, (await visit.open()).post, outcome), outcome.status);
}

function answer(visit) {
  const { form, post, t } = visit;
  const entries = readPostedAnswers(form, post);
  const responses = entries.filter(({ isSent }) => isSent).map((entry) => responseOf(post, entry));
  const outdated = outdatedFieldsIn(form, post);
  async function save() {
    if (post.type === 'vote') throw new Refusal(403, 'vote_needs_sign_in');
    if (outdated.length > 0 || entries.length === 0) throw new Refusal(400, 'unknown_question');
    if (responses.length === 0) throw new Refusal(400, 'choose_who');
    await visit.answer(responses, t);
  }
  return drawAfter(visit, save, { done: 'sent', entries, outdatedTexts: typedTextsIn(outdated) });
}

/** A form that is partly filled in comes back as it was, still unsent. */
async function read(visit) {
  const { form, post, frame } = visit;
  await visit.markRead();
  const entries = readPostedAnswers(form, post).map((entry) => ({ ...entry, isSent: false }));
  const outdatedTexts = typedTextsIn(outdatedFieldsIn(form, post));
  if (outdatedTexts.length === 0 && !entries.some(({ isFilled }) => isFilled))
    return visit.res.redirect(303, `${frame.urlOf()}#read`);
  sendPage(visit, postPage(frame, (await visit.open()).post, { done: 'read', entries, outdatedTexts }));
}

const backToPost = ({ res, frame }) => res.redirect(303, frame.urlOf());

function withdraw(visit) {
  const { form, post, t } = visit;
  const { id } = found(post.respondents.find((respondent) => respondent.id === form.get('respondentId')));
  const { revision } = validate(withdrawalQuery, Object.fromEntries(form), t);
  return drawAfter(visit, () => visit.withdraw(id, revision), { done: 'withdrawn' });
}

/** Mail programs post here with no visit to the page, and RFC 8058 allows them no redirect. */
async function unsubscribe(visit) {
  const settings = await saveSettings(visit.db, visit.member, { messages: false });
  sendPage(visit, mailSettingPage(visit.frame, settings));
}

export const postPages = [
  {
    method: 'get',
    path: '',
    summary: 'Show a post to the holder of its personal link; changes nothing',
    work: (visit) => sendPage(visit, postPage(visit.frame, visit.post)),
  },
  { method: 'post', path: '', summary: 'Give or change answers', work: answer },
  { method: 'post', path: '/withdraw', summary: 'Withdraw an answer that this browser gave', work: withdraw },
  {
    method: 'get',
    path: '/withdraw',
    summary: 'Lead back to the post, when the page after a withdrawal is opened again',
    work: backToPost,
  },
  {
    method: 'post',
    path: '/read',
    summary: 'Mark the post as read',
    work: read,
  },
  {
    method: 'get',
    path: '/read',
    summary: 'Lead back to the post, when the page after marking it as read is opened again',
    work: backToPost,
  },
  {
    method: 'get',
    path: '/attachments/:attachmentId',
    summary: "Download one of the post's attachments",
    work: ({ storage, res, post, params }) =>
      storage.send(
        res,
        post.communityId,
        found(post.attachments.find(({ id }) => id === params.attachmentId)).id,
      ),
  },
  {
    method: 'get',
    path: '/event.ics',
    summary: "Download the post's event, for a calendar",
    work: ({ res, post, member }) => sendEventFile(res, post, member.timeZone),
  },
  {
    method: 'get',
    path: '/unsubscribe',
    summary: 'Offer to turn ordinary mail off or on; changes nothing',
    work: async (visit) =>
      sendPage(visit, mailSettingPage(visit.frame, await readSettings(visit.db, visit.member))),
  },
  { method: 'post', path: '/unsubscribe', summary: 'Turn ordinary mail off', work: unsubscribe },
  {
    method: 'post',
    path: '/subscribe',
    summary: 'Turn ordinary mail on again',
    async work({ db, member, res, frame }) {
      await saveSettings(db, member, { messages: true });
      res.redirect(303, frame.urlOf('/unsubscribe'));
    },
  },
].map(({ path, work, ...route }) =>
  asPage({ ...route, path: `/r/:token${path}`, handle: throughLink(work) }),
);

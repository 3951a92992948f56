import { datesIn, wordEvent } from '../../../../domain/dates.js';
import { showsReaders } from '../../../../domain/delivery.js';
import { html } from '../../../../domain/html.js';
import { splitLinks } from '../../../../domain/links.js';
import { showsDeadline, stripTone, TYPE_LOOKS } from '../../../../domain/postLook.js';
import { sizeInWords } from '../../../../domain/storage.js';
import { answersSection, faultLinks, partsOf } from './answers.js';
import { inLanguageOf } from './fields.js';
import {
  callout,
  caption,
  card,
  linkButton,
  page,
  postingForm,
  submitButton,
  textLink,
  textsToCopy,
} from './layout.js';

const badge = (look, label) => html`<span class="badge ${look}">${label}</span>`;

function head({ t }, dates, post) {
  const { urgent, type, anonymous, status, editedAt } = post;
  const byline = [
    post.authorName || t('common.formerMember'),
    dates.dateTime(post.publishedAt),
    editedAt && t('posts.editedAt', { when: dates.dateTime(editedAt) }),
  ];
  return html`<div class="stack tight">
    <p class="row">
      ${urgent && badge('filled danger', t('posts.urgent'))}
      ${badge(TYPE_LOOKS[type].tone, t(`postTypes.${type}`))}
      ${anonymous && badge('neutral', t('posts.anonymous'))}
      ${post.unanswered && !anonymous && badge('filled attention', t('posts.unanswered'))}
      ${status === 'closed' && badge('neutral', t('posts.closed'))}
    </p>
    <h1 ${inLanguageOf(post)}>${post.title}</h1>
    ${caption(byline.filter(Boolean).join(' · '))}
  </div>`;
}

const facts = ({ t, urlOf }, dates, { event, deadline, status, countsShown, unanswered, anonymous }) => [
  event &&
    html`<div>
      <p class="toned accent">${wordEvent(t, dates, event)}</p>
      ${textLink(urlOf('/event.ics'), t('posts.addToCalendar'))}
    </div>`,
  showsDeadline({ deadline, status }) &&
    html`<p class="toned ${status === 'open' && (unanswered || anonymous) ? 'attention' : 'neutral'}">
      ${t('posts.deadline', { when: dates.dateTime(deadline) })}
    </p>`,
  countsShown && callout('accent', t('linkPage.countsInApp')),
];

function body(post) {
  const text = splitLinks(post.body).map((part) =>
    part.isLink ? html`<a href="${part.href}" rel="noreferrer">${part.text}</a>` : part.text,
  );
  return post.body && html`<p class="written" ${inLanguageOf(post)}>${text}</p>`;
}

// Photos are links too, so that the page stays light on a slow connection.
const attachmentRow = ({ urlOf }, { id, name, sizeBytes }) =>
  html`<a class="file" href="${urlOf(`/attachments/${id}`)}"
    ><span>${name}</span><span class="caption">${sizeInWords(sizeBytes)}</span></a
  >`;

/** Answering marks a post as read too, so an anonymous vote shows nothing of it. A form has its own button. */
function readMark({ t, urlOf }, post, parts) {
  if (!showsReaders(post) || post.respondents.some(({ response }) => response)) return null;
  if (!post.unread) return html`<p id="read" class="toned success" role="status">✓ ${t('linkPage.read')}</p>`;
  if (parts.some(({ isOpen }) => isOpen)) return null;
  const look = post.type === 'announcement' ? 'accent' : 'accent tinted small';
  return postingForm(urlOf('/read'), html`<div>${submitButton(t('posts.markRead'), look)}</div>`);
}

function notice({ t }, post, parts, { done, refusal }) {
  if (refusal) {
    const links = faultLinks(t, post, parts);
    return callout(
      'danger',
      links.length > 0
        ? html`${t('answer.unsent')}
            <ul>
              ${links}
            </ul>`
        : refusal.message,
      'alert',
    );
  }
  if (!done) return null;
  if (done === 'read') return callout('attention', t('linkPage.readOnly'), 'alert');
  const missing = post.respondents.filter(({ own, answered }) => own && !answered).map(({ name }) => name);
  const leavesOut = done === 'sent' && post.type !== 'recruitment' && missing.length > 0;
  return [
    callout('success', t(`linkPage.${done}`, { context: post.type }), 'status'),
    leavesOut && callout('attention', t('answer.leavesOut', { names: missing.join(t('common.separator')) })),
  ];
}

/** `outcome` is what became of a posted form: `{done}` or `{refusal}`, with any unsent `entries` and `outdatedTexts`. */
export function postPage(frame, post, outcome = {}) {
  const { t, language, timeZone, urlOf, name, hint, appUrl } = frame;
  const dates = datesIn(language, timeZone);
  const parts = partsOf(t, post, outcome.entries);
  return page(frame, {
    title: post.title,
    path: '',
    main: [
      caption(t('linkPage.whose', { context: name ? 'named' : undefined, name, hint })),
      notice(frame, post, parts, outcome),
      textsToCopy(t, outcome.outdatedTexts),
      card(stripTone(post), [
        head(frame, dates, post),
        facts(frame, dates, post),
        body(post),
        post.attachments.map((file) => attachmentRow(frame, file)),
        readMark(frame, post, parts),
        answersSection(frame, post, parts),
      ]),
    ],
    footer: [
      linkButton(appUrl, t('linkPage.openInApp'), 'accent tinted'),
      html`<div>
        ${caption(t('linkPage.keepToYourself'))}${textLink(urlOf('/unsubscribe'), t('linkPage.mail.open'))}
      </div>`,
    ],
  });
}

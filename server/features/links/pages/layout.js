import { html } from '../../../../domain/html.js';
import { STYLES } from './styles.js';

// Each is named in itself, for the reader who cannot read the other.
const OTHER_LANGUAGE = { ja: ['en', 'English'], en: ['ja', '日本語'] };

export const hidden = (name, value) =>
  value !== undefined && html`<input type="hidden" name="${name}" value="${value}" />`;

export const callout = (tone, content, role) =>
  html`<div class="callout ${tone}" ${role && html`role="${role}"`}>${content}</div>`;

export const caption = (text) => html`<p class="caption">${text}</p>`;

export const linkButton = (url, label, look = 'accent') =>
  html`<a class="button ${look}" href="${url}">${label}</a>`;

export const textLink = (url, label) => html`<a class="link" href="${url}">${label}</a>`;

export const submitButton = (label, look = 'accent') =>
  html`<button type="submit" class="button ${look}">${label}</button>`;

export const postingForm = (url, content) =>
  html`<form class="stack" method="post" action="${url}" novalidate>${content}</form>`;

export const card = (tone, content) => html`<div class="card stack ${tone}">${content}</div>`;

/** The way to sign in, with the address to which the code will go. */
export const signInButton = ({ t, appUrl, hint }, label) => [
  linkButton(appUrl, label),
  caption(t('linkPage.codeGoesTo', { hint })),
];

/** `path` is the page's own under the frame's base, for showing it in the other language. */
export function page({ t, language, urlOf, communityName }, { title, path, main, footer }) {
  const [other, otherName] = OTHER_LANGUAGE[language];
  const sender = communityName ?? t('app.name');
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="no-referrer" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title} - ${sender}</title>
        <link rel="icon" href="data:," />
        ${STYLES}
      </head>
      <body>
        <header class="row">
          <p class="brand">${sender}</p>
          ${path !== undefined && html`<a class="link" lang="${other}" translate="no" href="${urlOf(path, other)}">${otherName}</a>`}
        </header>
        <main>${main}</main>
        ${footer && html`<footer>${footer}</footer>`}
      </body>
    </html>`;
}

/** A page of one card. */
export const cardPage = (frame, { tone = 'accent', title, path, content }) =>
  page(frame, { title, path, main: card(tone, [html`<h1>${title}</h1>`, content]) });

/** Gives back what was typed where there is no field to put it in. */
export const textsToCopy = (t, texts = []) =>
  texts.length > 0 && [
    html`<p class="toned attention">${t('linkPage.unsentToCopy')}</p>`,
    texts.map((text) => html`<p class="field written">${text}</p>`),
  ];

/** Says nothing of whose link it was, and gives back the `typed` texts that were posted to it. */
export function refusalPage(frame, status, message, typed) {
  const { t } = frame;
  return cardPage(frame, {
    tone: 'attention',
    title: t([404, 409].includes(status) ? 'invitation.unusable' : 'common.loadFailed'),
    content: [
      html`<p>${message}</p>`,
      textsToCopy(t, typed),
      linkButton('/', t('linkPage.openApp'), 'accent tinted'),
    ],
  });
}

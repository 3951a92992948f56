import { readFile } from 'node:fs/promises';
import { html } from '../../../domain/html.js';
import { translator } from '../../platform/translate.js';
import { asPage, sendPage } from '../links/pageRoute.js';
import { card, linkButton, page } from '../links/pages/layout.js';

const SOURCE = new URL('../../../docs/guide/ja.md', import.meta.url);

/** Draws a card for each of the guide's sections. */
async function showGuide(context) {
  const [{ marked }, source] = await Promise.all([import('marked'), readFile(SOURCE, 'utf8')]);
  // The text is ours, so it goes in as the template itself and is not escaped.
  const [opening, ...sections] = source.split(/^(?=## )/m).map((part) => html([marked.parse(part)]));
  const t = translator('ja');
  // A web app on a home screen has no Back button.
  const wayBack = linkButton('/', t('linkPage.openApp'), 'accent tinted');
  const main = [opening, sections.map((section) => card('accent', section))];
  sendPage(context, page({ t, language: 'ja' }, { title: t('guide.open'), main, footer: wayBack }));
}

export const guidePage = asPage({
  method: 'get',
  path: '/guide',
  summary: "Show the Japanese guide to an administrator's year",
  handle: showGuide,
});

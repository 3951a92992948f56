import { a4Page, html } from '../../utils/html';
import { qrDrawing } from '../joining/qrDrawing';

const STEPS = ['join', 'read', 'answer'];
const REQUESTS = ['keepLink', 'noMail', 'newAddress', 'onPaper'];

const STYLES = html`<style>
  body {
    font-size: 12pt;
    word-break: auto-phrase;
  }
  h1 {
    margin-bottom: 2mm;
    font-size: 24pt;
    line-height: 1.3;
  }
  h2 {
    margin: 5mm 0 1mm;
    font-size: 14pt;
    line-height: 1.4;
  }
  p,
  ul {
    margin: 0;
  }
  ul {
    padding-left: 6mm;
    font-size: 11pt;
  }
  section {
    display: flex;
    align-items: center;
    gap: 4mm;
    margin-top: 6mm;
    padding: 4mm 5mm;
    border: 0.4mm solid;
    border-radius: 5mm;
  }
  section h2 {
    margin-top: 0;
  }
  svg {
    flex: none;
    width: 40mm;
  }
  footer {
    margin-top: 9mm;
    border-bottom: 0.3mm solid;
    font-weight: bold;
  }
</style>`;

/** How to join, read and answer, on one page. Its code leads only to sign-in, so it admits nobody and never expires. */
export function memberHandout({ t, language, communityName, serverUrl }) {
  const title = t('handout.title');
  const { viewBox, path } = qrDrawing(`${serverUrl}/?openExternalBrowser=1`);
  const body = html`
    <p><strong>${communityName}</strong></p>
    <h1>${title}</h1>
    <p>${t('handout.intro')}</p>
    ${STEPS.map(
      (step, index) =>
        html`<h2>${index + 1}. ${t(`handout.${step}.title`)}</h2>
          <p>${t(`handout.${step}.body`)}</p>`,
    )}
    <section>
      <div>
        <h2>${t('handout.signIn.title')}</h2>
        <p>${t('handout.signIn.body')}</p>
        <p><strong>${serverUrl}</strong></p>
      </div>
      <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    </section>
    <h2>${t('handout.requests')}</h2>
    <ul>
      ${REQUESTS.map((request) => html`<li>${t(`handout.${request}`)}</li>`)}
    </ul>
    <footer>${t('handout.contact')}</footer>
  `;
  return a4Page({ language, title, body, styles: STYLES });
}

import { a4Page, html } from '../../utils/html';
import { i18n } from '../../utils/i18n';
import { qrDrawing } from './qrDrawing';

const STEPS = ['scan', 'signIn', 'ask', 'wait'];

const styles = html`<style>
  body {
    text-align: center;
    background: white;
    word-break: auto-phrase;
  }
  p {
    margin: 0 0 2mm;
  }
  h1 {
    margin-bottom: 2mm;
    font-size: 24pt;
    line-height: 1.3;
    text-wrap: balance;
  }
  h2 {
    margin: 0;
    font-size: 18pt;
    line-height: 1.3;
  }
  svg {
    display: block;
    width: 100mm;
    margin: 2mm auto;
  }
  ol {
    margin: 0 0 6mm;
    padding: 5mm 6mm 5mm 14mm;
    border: 0.4mm solid;
    border-radius: 5mm;
    font-size: 13pt;
    line-height: 1.9;
    text-align: left;
  }
</style>`;

/** The A4 sheet that is handed out or pinned up. */
export function joinSheet({ communityName, groupName, url, time }) {
  const { t, language } = i18n;
  const title = t('joinSheet.title');
  const { viewBox, path } = qrDrawing(url);
  const body = html`
    <p style="font-size: 15pt">${title}</p>
    <h1>${communityName}</h1>
    <h2>${groupName}</h2>
    <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    <ol>
      ${STEPS.map((step) => html`<li>${t(`joinSheet.${step}`)}</li>`)}
    </ol>
    <p><strong>${t('joinSheet.expiry', { time })}</strong></p>
    <p style="font-size: 10pt">${t('joinSheet.address')}<br />${url.split('?')[0]}</p>
  `;
  return a4Page({ language, title: [title, groupName].filter(Boolean).join(' '), body, styles });
}

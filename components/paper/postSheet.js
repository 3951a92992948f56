import { isChoice } from '../../domain/questions';
import { a4Page, html } from '../../utils/html';
import { factLines } from './parts';

const STYLES = html`<style>
  body {
    font-size: 12pt;
  }
  header {
    margin-bottom: 4mm;
    text-align: right;
  }
  h2 {
    margin: 0 0 2mm;
    font-size: 14pt;
  }
  .text {
    margin: 4mm 0;
    white-space: pre-wrap;
  }
  .slip,
  .question {
    break-inside: avoid;
  }
  .cut {
    margin: 8mm 0 4mm;
    border-bottom: 0.3mm dashed black;
    font-size: 9pt;
    text-align: center;
  }
  .question {
    margin-top: 3mm;
  }
  .option {
    display: inline-block;
    margin: 1mm 8mm 0 0;
  }
  .blanks {
    display: flex;
    gap: 6mm;
  }
  .blank {
    flex: 1;
    padding-top: 4mm;
    border-bottom: 0.2mm solid black;
    font-size: 10pt;
  }
  .box {
    height: 14mm;
    border: 0.2mm solid gray;
  }
  .number-answer {
    width: 35mm;
    height: 9mm;
  }
</style>`;

function questionOn(t, question) {
  const { label, kind, required, options } = question;
  const choices = options.map((option) => html`<span class="option">□ ${option.label}</span>`);
  return html`<div class="question">
    <strong>${label && !required ? t('common.optional', { label }) : label}</strong>
    <small>${t(`paper.slip.hints.${kind}`)}</small>
    ${isChoice(question) ? html`<div>${choices}</div>` : html`<div class="box ${kind}-answer"></div>`}
  </div>`;
}

function replySlip(t, post, deadline) {
  const blanks = [t('paper.slip.group'), t('paper.slip.name', { context: post.answerPer })];
  return html`<section class="slip">
    <div class="cut">${t('paper.slip.cut')}</div>
    <h2>${t('paper.slip.title', { title: post.title })}</h2>
    ${factLines(t, [['deadline', deadline]])}
    <div>${t(`paper.slip.onePer.${post.answerPer}`)}</div>
    <div class="blanks">${blanks.map((label) => html`<div class="blank">${label}</div>`)}</div>
    ${post.questions.length === 0 ? html`<div class="question">□ ${t('answer.apply')}</div>` : ''}
    ${post.questions.map((question) => questionOn(t, question))}
    ${questionOn(t, { label: t('fields.comment'), kind: 'text', options: [] })}
  </section>`;
}

/** A post to hand out. One that is closed or anonymous takes no answer on paper, and has no reply slip. */
export function postSheet({ t, language, post, communityName, audience, event, sent, deadline }) {
  const takesSlip = post.type !== 'announcement' && post.status === 'open' && !post.anonymous;
  const body = html`
    <header>${sent}<br />${communityName} ${post.authorName}</header>
    ${factLines(t, [['audience', audience]])}
    <h1>${post.urgent ? t('notification.tag', { tag: t('notification.urgent') }) : ''}${post.title}</h1>
    <div class="text" lang="${post.language ?? language}">${post.body}</div>
    ${factLines(t, [
      ['event', event],
      ['deadline', deadline],
      ['capacity', post.capacity],
      ['attachments', post.attachments.map(({ name }) => name).join(t('common.separator'))],
    ])}
    ${takesSlip ? replySlip(t, post, deadline) : ''}
  `;
  return a4Page({ language, title: post.title, body, styles: STYLES });
}

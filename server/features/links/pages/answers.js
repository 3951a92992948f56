import { faultsIn, valuesOf, wordValue } from '../../../../domain/answerValues.js';
import {
  answerSectionOf,
  SEND_LABELS,
  whyNobodyIsAsked,
  wordWhoSees,
} from '../../../../domain/answerWording.js';
import { html } from '../../../../domain/html.js';
import { placesLeft } from '../../../../domain/responses.js';
import { isFull } from '../../../../domain/tally.js';
import { fieldName } from '../postedAnswers.js';
import { authored, optionRow, placesBadge, questionField, textField } from './fields.js';
import { callout, caption, hidden, postingForm, signInButton, submitButton } from './layout.js';

const hasNoPlace = (post) => isFull(post, { responders: post.responders, chosen: post.taken });

const isEditable = (post, { answered, response }) =>
  post.status === 'open' && post.type !== 'vote' && (answered ? Boolean(response) : !hasNoPlace(post));

/** Each respondent with what their fields show: what was typed, where that was refused, or else what is saved. */
export const partsOf = (t, post, entries = []) =>
  post.respondents.map((respondent) => {
    const typed = entries.find((entry) => entry.respondent.id === respondent.id);
    const values = typed?.values ?? valuesOf(post.questions, respondent.response);
    const isOpen = isEditable(post, respondent);
    const faults = Object.entries(isOpen && typed?.isSent ? faultsIn(post.questions, values) : {}).map(
      ([key, fault]) => [key, t(`errors.${fault.code}`, fault.values)],
    );
    return { respondent, typed, values, isOpen, faults: Object.fromEntries(faults) };
  });

const isNamed = (post, { own }) =>
  !own || post.answerPer === 'child' || post.respondents.filter((each) => each.own).length > 1;

const nameOf = (t, { own, name }) => t(own ? 'answer.person' : 'answer.onBehalf', { name });

/** A link to each field at fault, as on a long form they are out of sight. */
export const faultLinks = (t, post, parts) =>
  parts.flatMap(({ respondent, faults }) =>
    Object.entries(faults).map(([key, problem]) => {
      const label = post.questions.find(({ id }) => id === key)?.label ?? t('fields.comment');
      const question = [isNamed(post, respondent) && respondent.name, label].filter(Boolean).join(' / ');
      const words = question ? t('errors.bad_answer', { question, problem }) : problem;
      return html`<li><a href="#${fieldName(respondent, key)}">${words}</a></li>`;
    }),
  );

const given = (text) => html`<p class="toned success">✓ ${text}</p>`;

const asWritten = (text) => html`<p class="written">${text}</p>`;

const valueLines = (t, post, values) => [
  post.questions.map(
    (question) =>
      html`<div>
        ${question.label && caption(authored(post, question.label))}
        ${asWritten(wordValue(question, values[question.id], t('common.separator')) || t('answer.leftBlank'))}
      </div>`,
  ),
  values.comment && asWritten(values.comment),
];

/** For a respondent who has no fields: what is saved if this browser gave it, and anything typed in vain. */
function settledPart({ t }, post, { respondent, typed }) {
  const { answered, response } = respondent;
  const isUnsent = typed?.isFilled;
  if (!answered && !isUnsent) return null;
  const state = t(post.type === 'recruitment' ? 'answer.recruitment.given' : 'answer.answered');
  return html`<section class="stack tight">
    ${isNamed(post, respondent) && html`<h2>${t('answer.person', respondent)}</h2>`}
    ${answered && given(state)} ${response && valueLines(t, post, valuesOf(post.questions, response))}
    ${isUnsent && [html`<p class="toned attention">${t('linkPage.unsent')}</p>`, valueLines(t, post, typed.values)]}
  </section>`;
}

function openPart({ t }, post, { respondent, typed, values, faults }) {
  const { own, response } = respondent;
  const field = (key) => ({ name: fieldName(respondent, key), value: values[key], fault: faults[key] });
  const isTicked = post.questions.length === 0 && !response && isNamed(post, respondent);
  const applies = {
    type: 'checkbox',
    name: fieldName(respondent, 'applies'),
    value: 'yes',
    checked: typed?.applies,
  };
  const fields = html`<div class="stack ${response && !typed ? 'success' : 'accent'}">
    ${hidden(fieldName(respondent, 'revision'), response?.revision ?? 0)}
    ${response && given(t(`${answerSectionOf(post)}.given`))}
    ${isTicked && optionRow({ ...applies, label: html`<span>${t('answer.apply')}</span>` })}
    ${post.questions.map((question) =>
      questionField(t, post, question, { ...field(question.id), held: response?.optionIds ?? [] }),
    )}
    ${textField({ ...field('comment'), isLong: true, label: t('common.optional', { label: t('fields.comment') }) })}
  </div>`;
  // The household's adults without an account are offered, not asked for.
  if (!own && !response)
    return html`<details ${typed?.isFilled && 'open'}>
      <summary>${t('answer.alsoFor', respondent)}</summary>
      ${fields}
    </details>`;
  if (!isNamed(post, respondent)) return fields;
  return html`<fieldset class="respondent">
    <legend><h2>${nameOf(t, respondent)}</h2></legend>
    ${fields}
  </fieldset>`;
}

function withdrawal({ t, urlOf, browserKey }, post, { respondent }) {
  const section = answerSectionOf(post);
  const label = t(`${section}.withdraw`);
  const form = postingForm(urlOf('/withdraw'), [
    hidden('browser', browserKey),
    hidden('respondentId', respondent.id),
    hidden('revision', respondent.response.revision),
    caption(t(`${section}.consequence`)),
    submitButton(t('answer.withdraw'), 'danger'),
  ]);
  return html`<details>
    <summary>
      ${isNamed(post, respondent) ? t('answer.theirs', { whose: t('answer.person', respondent), answer: label }) : label}
    </summary>
    ${form}
  </details>`;
}

/** It posts the whole form, so that what is typed comes back, and follows the button that Enter presses. */
const readForNow = ({ t, urlOf }) =>
  html`<button type="submit" class="button accent tinted" formaction="${urlOf('/read')}">
    ${t('linkPage.readForNow')}
  </button>`;

function answerForm(frame, post, parts) {
  const { t, urlOf, browserKey } = frame;
  const saved = parts.filter(({ respondent }) => respondent.response);
  // The reader's own fields may have no heading, and would seem to belong to a housemate's above them.
  const ownFirst = parts.toSorted((one, other) => other.respondent.own - one.respondent.own);
  const isEditing =
    saved.length > 0 && parts.every(({ respondent }) => respondent.response || !respondent.own);
  return [
    postingForm(urlOf(), [
      hidden('browser', browserKey),
      ownFirst.map((part) => openPart(frame, post, part)),
      caption(wordWhoSees(t, post)),
      submitButton(t(isEditing ? 'answer.change' : SEND_LABELS[post.type])),
      post.unread && saved.length === 0 && readForNow(frame),
    ]),
    saved.map((part) => withdrawal(frame, post, part)),
  ];
}

const questionList = (post) =>
  post.questions.map(
    ({ label, options }) =>
      html`<div>
        ${label && html`<p class="strong">${authored(post, label)}</p>`}
        <ul>
          ${options.map((option) => html`<li>${authored(post, option.label)}</li>`)}
        </ul>
      </div>`,
  );

function places(t, { type, capacity, responders, questions, answerPer }) {
  if (type !== 'recruitment' || (capacity === null && questions.length > 0)) return null;
  const taken = t(capacity ? 'results.appliedOf' : 'results.applied', {
    context: answerPer,
    people: responders,
    capacity,
  });
  return html`<p class="row strong">
    ${taken}${placesBadge(t, placesLeft(capacity, responders), answerPer)}
  </p>`;
}

/** Why some or all of the form is missing, and the way round that, if there is one. */
function explanation(frame, post, parts) {
  const { t } = frame;
  if (post.status === 'closed') return callout('neutral', t('answer.closed'));
  if (parts.length === 0) return callout('neutral', t(whyNobodyIsAsked(post)));
  const isCast = !post.anonymous && parts.every(({ respondent }) => respondent.answered);
  if (post.type === 'vote')
    return [
      questionList(post),
      caption(wordWhoSees(t, post)),
      signInButton(frame, t(isCast ? 'linkPage.signInToChange' : 'linkPage.signInToVote')),
    ];
  const shut = parts.filter(({ isOpen }) => !isOpen).map(({ respondent }) => respondent);
  return [
    shut.some(({ own, answered }) => own && !answered) && callout('attention', t('errors.full')),
    shut.some(({ own, answered }) => own && answered) && [
      html`<p>${t('linkPage.answeredElsewhere')}</p>`,
      signInButton(frame, t('linkPage.signInToChange')),
    ],
  ];
}

/** All that the page holds about answering, for `partsOf` the post. */
export function answersSection(frame, post, parts) {
  if (post.type === 'announcement') return null;
  const open = parts.filter(({ isOpen }) => isOpen);
  // Whether someone has voted anonymously is not for the holder of their link to learn.
  const settled = post.anonymous ? [] : parts.filter(({ isOpen }) => !isOpen);
  return html`<div class="stack part">
    ${places(frame.t, post)} ${settled.map((part) => settledPart(frame, post, part))}
    ${explanation(frame, post, parts)} ${open.length > 0 && answerForm(frame, post, open)}
  </div>`;
}

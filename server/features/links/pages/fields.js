import { html } from '../../../../domain/html.js';
import { isChoice } from '../../../../domain/questions.js';
import { placesLeft } from '../../../../domain/responses.js';

/** Marks what the author wrote, so that browsers translate it and screen readers pronounce it. */
export const inLanguageOf = ({ language }) => language && html`lang="${language}"`;

export const authored = (post, text) => html`<span ${inLanguageOf(post)}>${text}</span>`;

const faultLine = (name, fault) => fault && html`<p class="toned danger" id="${name}.fault">${fault}</p>`;
const describedBy = (name, fault) => fault && html`aria-describedby="${name}.fault"`;

/** With `isLong` a textarea, whose first line break a browser drops. */
export function textField({
  name,
  label,
  value,
  fault,
  isLong,
  inputMode = 'text',
  placeholder,
  autocomplete = 'off',
}) {
  const attributes = html`class="field" id="${name}" name="${name}" ${describedBy(name, fault)}
  ${fault && html`aria-invalid="true"`}`;
  // prettier-ignore
  const input = isLong
    ? html`<textarea ${attributes} rows="3">\n${value}</textarea>`
    : html`<input type="text" ${attributes} value="${value}" inputmode="${inputMode}" placeholder="${placeholder}" autocomplete="${autocomplete}" />`;
  return html`<div class="stack tight">
    <label class="strong" for="${name}">${label}</label>${input}${faultLine(name, fault)}
  </div>`;
}

export function placesBadge(t, left, answerPer) {
  if (left === null) return null;
  return left === 0
    ? html`<span class="badge filled attention">${t('results.full')}</span>`
    : html`<span class="badge success"
        >${t('results.placesLeft', { context: answerPer, count: left })}</span
      >`;
}

export const optionRow = ({ type, name, value, label, checked, disabled, badge }) =>
  html`<label class="option"
    ><input
      type="${type}"
      name="${name}"
      value="${value}"
      ${checked && 'checked'}
      ${disabled && 'disabled'}
    />${label}${badge}</label
  >`;

function choices(t, post, { kind, required, options }, { name, label, value, held, fault }) {
  const type = kind === 'single' ? 'radio' : 'checkbox';
  const rows = options.map(({ id, label: text, capacity }) => {
    const left = placesLeft(capacity, post.taken?.[id] ?? 0);
    const disabled = left === 0 && !held.includes(id);
    const checked = value.includes(id) && !disabled;
    return optionRow({
      type,
      name,
      value: id,
      label: authored(post, text),
      checked,
      disabled,
      badge: placesBadge(t, left, post.answerPer),
    });
  });
  // Without a script, nothing else takes back a radio button.
  if (type === 'radio' && !required)
    rows.push(optionRow({ type, name, value: '', label: html`<span>${t('answer.leftBlank')}</span>` }));
  const hint = t(type === 'radio' ? 'answer.chooseOne' : 'answer.chooseSome');
  return html`<fieldset id="${name}" class="${fault && 'faulty'}" ${describedBy(name, fault)}>
    <legend>${label ?? hint}</legend>
    <div class="stack tight">
      ${label && type === 'checkbox' && html`<p class="caption">${hint}</p>`}${rows}${faultLine(name, fault)}
    </div>
  </fieldset>`;
}

/** One question's field, from `{name, value, held, fault}`. `held` are the options of the saved answer. */
export function questionField(t, post, question, field) {
  const { kind, required } = question;
  const optional = !required && t('common.optional', { label: '' });
  const label = question.label ? [authored(post, question.label), optional] : undefined;
  if (isChoice(question)) return choices(t, post, question, { ...field, label });
  const look =
    kind === 'text' ? { isLong: true } : { inputMode: 'numeric', placeholder: t('answer.numberExample') };
  return textField({ ...field, ...look, label: label ?? authored(post, post.title) });
}

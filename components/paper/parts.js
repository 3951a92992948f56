import { html } from '../../utils/html';

/** `columns` are `[heading, percent of the width]`, and `rows` lists of cells. */
export const table = (columns, rows) =>
  html`<table>
    <thead>
      <tr>
        ${columns.map(([heading, width]) => html`<th style="width: ${width}%">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;

/** A line for each `[name, value]` that has a value. */
export const factLines = (t, facts) =>
  facts
    .filter(([, value]) => value)
    .map(([name, value]) => html`<div>${t('paper.fact', { name: t(`paper.facts.${name}`), value })}</div>`);

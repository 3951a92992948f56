import { a4Page, html } from '../../utils/html';
import { i18n } from '../../utils/i18n';
import { addressOf, nameOf } from './recipientWording';

const COLUMN_WIDTHS = { name: 20, groups: 17, contact: 30, state: 12, notes: 21 };

const groupsOf = (person) => person.groupNames.join(i18n.t('common.separator'));

/** A sheet to telephone from. Each group's people stand together, so that callers can share it out. */
export function unreadSheet({ post, communityName, people, time }) {
  const { t, language } = i18n;
  const title = t('followUp.sheet.title');
  const sorted = [...people].sort((a, b) =>
    groupsOf(a).localeCompare(groupsOf(b), language, { numeric: true }),
  );
  const headings = Object.entries(COLUMN_WIDTHS).map(
    ([column, width]) => html`<th style="width: ${width}%">${t(`followUp.sheet.columns.${column}`)}</th>`,
  );
  const rows = sorted.map((person) => {
    const cells = [
      nameOf(person, t),
      groupsOf(person),
      addressOf(person),
      t(`followUp.states.${person.state}`),
      '□',
    ];
    return html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  });
  const body = html`
    <h1>${title}</h1>
    <p>
      <strong>${post.title}</strong><br />${communityName}<br />
      ${t('followUp.sheet.asOf', { time, people: t('common.people', { count: people.length }) })}
    </p>
    <table style="font-size: 10pt">
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  `;
  return a4Page({ language, title, body });
}

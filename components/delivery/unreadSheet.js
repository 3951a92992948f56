import { wordRespondent } from '../../domain/tally';
import { a4Page, html } from '../../utils/html';
import { i18n } from '../../utils/i18n';
import { addressOf } from './recipientWording';

const COLUMN_WIDTHS = { name: 20, groups: 17, contact: 30, state: 12, notes: 21 };

const groupsOf = (person) => person.groupNames.join(i18n.t('common.separator'));

/** A sheet to telephone from. Each group's people stand together, so that callers can share it out. */
export function unreadSheet({ post, communityName, groups, people, time }) {
  const { t, language } = i18n;
  const title = t('followUp.sheet.title');
  const placeOf = ({ groupNames }) => {
    const place = groups.findIndex(({ name }) => groupNames.includes(name));
    return place < 0 ? groups.length : place;
  };
  const sorted = [...people].sort((one, other) => placeOf(one) - placeOf(other));
  // Someone with only a bare invitation is no respondent, and is not among the unread on screen.
  const invited = people.filter((person) => !person.respondentId).length;
  const unread = t('common.people', { count: people.length - invited });
  const headings = Object.entries(COLUMN_WIDTHS).map(
    ([column, width]) => html`<th style="width: ${width}%">${t(`followUp.sheet.columns.${column}`)}</th>`,
  );
  const rows = sorted.map((person) => {
    const cells = [
      wordRespondent(t, person),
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
      ${t('followUp.sheet.asOf', { time, people: unread })}
      ${invited > 0 ? t('followUp.sheet.alsoInvited', { count: invited }) : ''}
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

import { wordRespondent } from '../../domain/tally';
import { a4Page, html } from '../../utils/html';
import { addressOf } from '../delivery/recipientWording';
import { wordRespondents } from '../results/wording';
import { table } from './parts';

const COLUMN_WIDTHS = { name: 20, groups: 17, contact: 30, state: 12, notes: 21 };

/**
 * A sheet to telephone from. People stand together in the order of `groups`, so that callers can share it out.
 * `invitees` have only an invitation, and are not among the unread on screen.
 */
export function unreadSheet({ t, language, post, communityName, now, groups, unread, invitees }) {
  const title = t('followUp.sheet.title');
  const placeOf = ({ groupNames }) => {
    const place = groups.findIndex(({ name }) => groupNames.includes(name));
    return place < 0 ? groups.length : place;
  };
  const columns = Object.entries(COLUMN_WIDTHS).map(([name, width]) => [
    t(`followUp.sheet.columns.${name}`),
    width,
  ]);
  const rows = [...unread, ...invitees]
    .sort((one, other) => placeOf(one) - placeOf(other))
    .map((person) => [
      wordRespondent(t, person),
      person.groupNames.join(t('common.separator')),
      addressOf(person),
      t(`followUp.states.${person.state}`),
      '□',
    ]);
  const body = html`
    <h1>${title}</h1>
    <p>
      <strong>${post.title}</strong><br />${communityName}<br />
      ${t('followUp.sheet.asOf', { time: now, people: wordRespondents(t, post, unread.length) })}
      ${invitees.length > 0 ? t('followUp.sheet.alsoInvited', { count: invitees.length }) : ''}
    </p>
    ${table(columns, rows)}
  `;
  const styles = html`<style>
    table {
      font-size: 10pt;
    }
  </style>`;
  return a4Page({ language, title, body, styles });
}

import { NO_GROUP } from '../../domain/groups';
import { wordRespondent } from '../../domain/tally';
import { a4Page, html } from '../../utils/html';
import { localRefusal } from '../../utils/localRefusal';
import { wordGroup, wordRespondents } from '../results/wording';
import { factLines, table } from './parts';

const COLUMN_WIDTHS = { place: 8, name: 37, date: 15, signature: 17, notes: 23 };

const STYLES = html`<style>
  section + section {
    break-before: page;
  }
  th,
  td {
    border: 0.2mm solid gray;
  }
  td {
    height: 7mm;
  }
</style>`;

/**
 * A page for each group, or for `groupId` alone, with a line for each respondent on paper.
 * Neighbours read it, so it holds no contacts, and does not say who has read or answered.
 */
export function circulationSheet({ t, language, post, communityName, sent, deadline, groups, groupId }) {
  const title = t('paper.circulation.title');
  const printed = groups.filter(({ id }) => !groupId || (id ?? NO_GROUP) === groupId);
  if (printed.length === 0) throw localRefusal('nobody_on_paper');
  const columns = Object.entries(COLUMN_WIDTHS).map(([name, width]) => [
    t(`paper.circulation.${name}`),
    width,
  ]);
  const rowOf = (person, place) => [place + 1, wordRespondent(t, person), '', '', ''];
  const body = printed.map(
    (group) =>
      html`<section>
        <h1>${title} ${wordGroup(t, post, group)}</h1>
        <div><strong>${post.title}</strong></div>
        ${factLines(t, [
          ['from', communityName],
          ['sent', sent],
          ['deadline', deadline],
          ['onPaper', wordRespondents(t, post, group.people.length)],
        ])}
        <p>${t('paper.circulation.passOn')}</p>
        ${table(columns, group.people.map(rowOf))}
      </section>`,
  );
  return a4Page({ language, title, body, styles: STYLES });
}

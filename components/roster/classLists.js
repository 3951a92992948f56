import { a4Page, html } from '../../utils/html';

const STYLES = html`<style>
  section + section {
    break-before: page;
  }
  body {
    font-size: 10pt;
    line-height: 1.25;
  }
  h1 {
    margin-bottom: 1mm;
    font-size: 16pt;
  }
  p {
    margin: 1mm 0;
  }
  th,
  td {
    padding: 0.6mm 2mm;
  }
  th {
    white-space: nowrap;
  }
</style>`;

function listSection({ name, people }, { communityName, t }) {
  const columns = [
    [t('directoryFile.columns.number'), ({ number }) => number],
    [t('directoryFile.columns.name'), (person) => person.name || t('invites.nameless')],
    [t('directoryFile.columns.reading'), ({ reading }) => reading],
    [t('directoryFile.guardians'), ({ adults }) => adults.join(t('common.separator'))],
    [t('directoryFile.columns.reach'), ({ isOnPaper }) => (isOnPaper ? t('directoryFile.onPaper') : '')],
  ].filter(([, cellOf]) => people.some(cellOf));
  return html`<section>
    <h1>${name ?? t('directoryFile.noGroup')}</h1>
    <p>
      ${communityName} · ${t('directoryFile.count', { number: people.length })}
      ${people.some(({ isOnPaper }) => isOnPaper) ? `· ${t('directoryFile.paperHint')}` : ''}
    </p>
    <table>
      <thead>
        <tr>
          ${columns.map(([heading]) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${people.map(
          (person) =>
            html`<tr>
              ${columns.map(([, cellOf]) => html`<td>${cellOf(person)}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </section>`;
}

/** A page for each of the `lists`, on which a class of 40 fits. A column that nobody fills is left off. */
export const classListsPage = (lists, { communityName, t, language }) =>
  a4Page({
    language,
    title: `${communityName} ${t('directoryFile.name')}`,
    styles: STYLES,
    body: lists.map((list) => listSection(list, { communityName, t })),
  });

import { inYen } from '../../domain/accounts';
import { todayIn } from '../../domain/time';
import { a4Page, html } from '../../utils/html';
import { i18n } from '../../utils/i18n';
import { wordDay, wordDays, wordFiscalYear } from './periodWording';

const styles = html`<style>
  header {
    text-align: center;
  }
  header p {
    margin: 0;
  }
  h2 {
    margin: 8mm 0 1mm;
    font-size: 13pt;
  }
  h2,
  .category {
    break-after: avoid;
  }
  table {
    table-layout: fixed;
    font-size: 10pt;
  }
  thead th {
    border-bottom: 0.4mm solid black;
  }
  td {
    vertical-align: top;
  }
  .date {
    width: 26mm;
  }
  .receipt {
    width: 16mm;
    text-align: center;
  }
  .yen {
    width: 36mm;
    text-align: right;
    white-space: nowrap;
  }
  .memo {
    white-space: pre-wrap;
  }
  .category th {
    padding-top: 5mm;
  }
  .sum {
    break-before: avoid;
    font-weight: bold;
  }
  .sum th[colspan] {
    text-align: right;
  }
  .total > * {
    border-top: 0.4mm solid black;
    border-bottom: 1mm double black;
    font-size: 12pt;
  }
</style>`;

const word = (key, values) => i18n.t(`accounts.${key}`, values);
const yenCell = (yen) => html`<td class="yen">${inYen(yen)}</td>`;

const summary = ({ categories, total }) =>
  html`<table>
    <thead>
      <tr>
        <th>${i18n.t('fields.category')}</th>
        <th class="yen">${word('amount')}</th>
      </tr>
    </thead>
    ${categories.map(
      ({ category, subtotal }) =>
        html`<tr>
          <td>${category}</td>
          ${yenCell(subtotal)}
        </tr>`,
    )}
    <tr class="sum total">
      <th>${word('total')}</th>
      ${yenCell(total)}
    </tr>
  </table>`;

const entryRow = ({ date, memo, receipt, amount }) =>
  html`<tr>
    <td>${wordDay(date)}</td>
    <td class="memo">${memo}</td>
    <td class="receipt">${receipt ? word('statement.hasReceipt') : '–'}</td>
    ${yenCell(amount)}
  </tr>`;

const categoryRows = ({ category, expenses, subtotal }) => html`
  <tr class="category">
    <th colspan="4">${category}</th>
  </tr>
  ${expenses.map(entryRow)}
  <tr class="sum">
    <th colspan="3">${word('statement.subtotal')}</th>
    ${yenCell(subtotal)}
  </tr>
`;

const entries = ({ categories, total }) =>
  html`<table>
    <thead>
      <tr>
        <th class="date">${i18n.t('fields.date')}</th>
        <th>${i18n.t('fields.memo')}</th>
        <th class="receipt">${word('receipt')}</th>
        <th class="yen">${word('amount')}</th>
      </tr>
    </thead>
    ${categories.map(categoryRows)}
    <tr class="sum total">
      <th colspan="3">${word('total')}</th>
      ${yenCell(total)}
    </tr>
  </table>`;

/** The page that phones and browsers both print. */
export function statementPage(statement, { name, timeZone, fiscalStartMonth }) {
  const heading = [wordFiscalYear(statement, fiscalStartMonth), word('statement.title')]
    .filter(Boolean)
    .join(' ');
  const body = html`
    <header>
      <h1>${heading}</h1>
      <p><strong>${name}</strong></p>
      <p>${wordDays(statement)}</p>
    </header>
    <h2>${word('statement.summary')}</h2>
    ${summary(statement)}
    <h2>${word('statement.entries')}</h2>
    ${entries(statement)}
    <p>${word('statement.madeOn', { date: wordDay(todayIn(timeZone)) })}</p>
  `;
  return a4Page({ language: i18n.language, title: `${heading} ${name}`, body, styles });
}

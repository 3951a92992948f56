import { LIMITS } from '../../../../domain/limits.js';
import { ROSTER_LIMITS } from '../../../../domain/roster.js';
import { Refusal } from '../../../platform/refusal.js';
import { guessColumns, looksLikeContact, splitAtHeadings } from './columns.js';
import { decodeText, readDelimited } from './delimited.js';
import { readPeople } from './people.js';
import { isPlainList, rowsOfList } from './plainList.js';
import { tooManyRows } from './table.js';
import { openWorkbook } from './workbook.js';

const ZIP = '504b0304';
// Both the old .xls format and a workbook with a password start like this.
const COMPOUND_FILE = 'd0cf11e0';

async function openSheets({ bytes, text = '' }) {
  const signature = bytes?.toString('hex', 0, 4);
  if (signature === ZIP) return openWorkbook(bytes);
  if (signature === COMPOUND_FILE) throw new Refusal(400, 'roster_old_or_locked');
  return [{ name: '', read: () => readDelimited(bytes ? decodeText(bytes) : text) }];
}

/** The sheet asked for, or else the first that holds a contact. */
async function chooseSheet(sheets, wanted) {
  let first;
  for (const [sheet, { read }] of sheets.entries()) {
    if (wanted !== undefined && wanted !== sheet) continue;
    const rows = await read();
    if (rows.some(({ cells }) => cells.some(looksLikeContact))) return { sheet, rows };
    if (rows.length > 0) first ??= { sheet, rows };
  }
  return first ?? { rows: [] };
}

/**
 * Reads `{bytes}` or `{text}`, with the `sheet` and `columns` chosen if any, into `{sheets, sheet, columns, rows}`.
 * `context` is `{config, messenger, t, isKnownGroup}`.
 */
export async function readRoster(source, context) {
  const sheets = await openSheets(source);
  const { sheet, rows } = await chooseSheet(sheets, source.sheet);
  const table = splitAtHeadings(rows);
  if (table.headings.length === 0 && isPlainList(rows)) table.people = rowsOfList(rows);
  if (table.people.length === 0) throw new Refusal(400, 'roster_empty');
  if (table.people.length > LIMITS.rosterRows) throw tooManyRows();

  const columns = guessColumns(table, context.isKnownGroup).map((column, index) =>
    source.columns ? { ...column, role: source.columns[index] ?? 'ignore' } : column,
  );
  if (columns.filter(({ role }) => role !== 'ignore').length > ROSTER_LIMITS.usedColumns)
    throw new Refusal(400, 'roster_too_many_columns', { max: ROSTER_LIMITS.usedColumns });
  return {
    sheets: sheets.map(({ name }) => name),
    sheet,
    columns,
    rows: await readPeople(table.people, columns, context),
  };
}

import { LIMITS } from '../../domain/limits.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { isSameText } from '../../domain/text.js';
import { Refusal } from '../platform/refusal.js';
import { guessColumns } from './columns.js';
import { holdsContact } from './contacts.js';
import { decodeText, readDelimited } from './delimited.js';
import { readLayout } from './layout.js';
import { columnsWithGaps, readPeople } from './people.js';
import { isPlainList, LIST_ROLES, rowsOfList } from './plainList.js';
import { tooManyRows } from './table.js';
import { peopleUnderTitles, titleColumn } from './titles.js';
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

/** The sheets asked for, or else the first that holds a contact, or else the first that holds anything. */
async function chooseSheets(sheets, asked) {
  if (asked) return { chosenSheets: asked, chosen: sheets.filter((_, index) => asked.includes(index)) };
  let firstFilled;
  for (const [index, { name, read }] of sheets.entries()) {
    const rows = await read();
    const choice = { chosenSheets: [index], chosen: [{ name, read: () => rows }] };
    if (sheets.length === 1 || rows.some(({ cells }) => cells.some(holdsContact))) return choice;
    if (rows.length > 0) firstFilled ??= choice;
  }
  return firstFilled ?? { chosen: [] };
}

/** Reads sheets that have the same headings as one table of `{headings, people}`. */
async function readTable(sheets, speller) {
  let table;
  for (const { name, read } of sheets) {
    const layout = readLayout(await read());
    const people = peopleUnderTitles(layout, name, speller);
    if (people.length === 0) continue;
    table ??= { name, headings: layout.headings, people: [] };
    if (!isSameText(layout.headings.join(), table.headings.join()))
      throw new Refusal(400, 'roster_sheets_differ', { name, first: table.name });
    if (table.people.length + people.length > LIMITS.rosterRows) throw tooManyRows();
    table.people.push(...people.map((row) => ({ ...row, sheets: sheets.length > 1 ? [name] : [] })));
  }
  if (!table) throw new Refusal(400, 'roster_empty');
  return table;
}

function inColumns(table, { speller, t }) {
  if (!isPlainList(table)) return { people: table.people, columns: guessColumns(table, speller) };
  const people = rowsOfList(table.people, speller);
  const columns = LIST_ROLES.map((role, index) => {
    const sample = people.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return { heading: sample && t(`roster.role.${role}`), sample, role: sample ? role : 'ignore' };
  });
  return { people, columns };
}

/**
 * Reads `{bytes}` or `{text}`, with the choices of `rosterInput`, into `{sheets, chosenSheets, columns, canFillDown,
 * rows}`. `context` is `{config, messenger, t, speller}`.
 */
export async function readRoster(source, context) {
  const sheets = await openSheets(source);
  const { chosenSheets, chosen } = await chooseSheets(sheets, source.sheets);
  const { people, columns: guessed } = inColumns(await readTable(chosen, context.speller), context);
  const columns = [...guessed, ...titleColumn(people, guessed, context.t)].map((column, index) =>
    source.columns ? { ...column, role: source.columns[index] ?? 'ignore' } : column,
  );
  if (columns.filter(({ role }) => role !== 'ignore').length > ROSTER_LIMITS.usedColumns)
    throw new Refusal(400, 'roster_too_many_columns', { max: ROSTER_LIMITS.usedColumns });
  const gapped = columnsWithGaps(people, columns);
  return {
    sheets: sheets.map(({ name }) => name),
    chosenSheets,
    columns,
    canFillDown: gapped.length > 0,
    rows: await readPeople(people, columns, source.fillDown ? gapped : [], context),
  };
}

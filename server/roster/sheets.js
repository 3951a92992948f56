import { LIMITS } from '../../domain/limits.js';
import { isSameText } from '../../domain/text.js';
import { Refusal } from '../platform/refusal.js';
import { holdsContact } from './contacts.js';
import { decodeText, readDelimited } from './delimited.js';
import { readDirectoryFile } from './directoryFile.js';
import { readLayout } from './layout.js';
import { tooManyRows } from './table.js';
import { peopleUnderTitles } from './titles.js';
import { isVCards, readVCards } from './vcards.js';
import { openWorkbook } from './workbook.js';

const ZIP = '504b0304';
// Both the old .xls format and a workbook with a password start like this.
const COMPOUND_FILE = 'd0cf11e0';
// Sheets that look like the roster, but hold other years, leavers, an example or a copy.
const SET_ASIDE =
  /旧|[昨前去]年|退会|転出|卒業|卒園|例|見本|控え|コピー|\b(old|last|previous|former|example|sample|copy|backup)\b|\(\d\)$/i;
const YEAR = /(令和|平成|\b[rh])\s*\d+|20\d\d/i;

async function openSheets({ bytes, text = '' }, t) {
  const signature = bytes?.toString('hex', 0, 4);
  if (signature === ZIP) return openWorkbook(bytes);
  if (signature === COMPOUND_FILE) throw new Refusal(400, 'roster_old_or_locked');
  const source = bytes ? decodeText(bytes) : text;
  return [{ name: '', read: () => (isVCards(source) ? readVCards(source, t) : readDelimited(source)) }];
}

async function readSheet({ name, read }, speller) {
  const rows = await read();
  const own = readDirectoryFile(rows);
  if (own) return { name, ...own };
  const layout = readLayout(rows);
  return { name, headings: layout.headings, people: peopleUnderTitles(layout, name, speller) };
}

const haveSameHeadings = (one, other) => isSameText(one.headings.join(), other.headings.join());
const yearOf = ({ name }) => name.normalize('NFKC').match(YEAR)?.[0];

/** The first sheet that holds a contact, or else anything, and those like it: a workbook may have one for each class. */
async function likelySheets(sheets, read) {
  const current = [...sheets.keys()].filter((index) => !SET_ASIDE.test(sheets[index].name));
  const indexes = current.length > 0 ? current : [0];
  let first;
  for (const index of indexes.filter((each) => sheets[each])) {
    const sheet = await read(index);
    if (sheet.people.length > 0) first ??= sheet;
    if (sheet.people.some(({ cells }) => cells.some(holdsContact))) {
      first = sheet;
      break;
    }
  }
  const chosen = [];
  let size = 0;
  for (const index of first ? indexes : []) {
    // A ledger beside the roster may be past a roster's limits.
    const sheet = await read(index).catch((error) =>
      error instanceof Refusal ? undefined : Promise.reject(error),
    );
    const isAlike =
      sheet?.people.length > 0 &&
      haveSameHeadings(first, sheet) &&
      yearOf(sheet) === yearOf(first) &&
      (first.headings.length > 0 || sheet.people[0].titleGroup);
    if (sheet !== first && !isAlike) continue;
    chosen.push(index);
    if ((size += sheet.people.length) > LIMITS.rosterRows) throw tooManyRows();
  }
  return chosen;
}

/** Opens a file or text, and reads the sheets asked for, or else the likely ones, as one table of `{headings, people}`. */
export async function readTable(source, { speller, t }) {
  const sheets = await openSheets(source, t);
  const readings = [];
  const read = (index) => (readings[index] ??= readSheet(sheets[index], speller));
  const chosenSheets = source.sheets
    ? [...sheets.keys()].filter((index) => source.sheets.includes(index))
    : await likelySheets(sheets, read);

  let table;
  for (const index of chosenSheets) {
    const sheet = await read(index);
    if (sheet.people.length === 0) continue;
    table ??= { ...sheet, people: [] };
    if (!haveSameHeadings(table, sheet))
      throw new Refusal(400, 'roster_sheets_differ', { name: sheet.name, first: table.name });
    if (table.people.length + sheet.people.length > LIMITS.rosterRows) throw tooManyRows();
    table.people.push(
      ...sheet.people.map((row) => ({ ...row, sheets: chosenSheets.length > 1 ? [sheet.name] : [] })),
    );
  }
  if (!table) throw new Refusal(400, 'roster_empty');
  return { sheets: sheets.map(({ name }) => name), chosenSheets, table };
}

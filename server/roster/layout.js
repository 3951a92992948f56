import { holdsContact } from './contacts.js';
import { isBand, roleOfHeading } from './headings.js';
import { ROWS_ABOVE_PEOPLE } from './table.js';

const MOST_TABLES = 12;
const FOOTNOTE = /^(※|(合計|小計|総計|計|以上|total)(?!\p{L}))/iu;

const textOf = (cells) => cells.join('\t').trim();
const hasContact = ({ cells }) => cells.some(holdsContact);

/** A person called かな or a class called Aクラス is no heading, so a name or contact heading must be among them. */
function countHeadings(row) {
  const roles = hasContact(row) ? [] : row.cells.map(roleOfHeading).filter(Boolean);
  return roles.some((role) => ['name', 'namePart', 'contact'].includes(role)) ? roles.length : 0;
}

/** The index of the row at the top with the most known headings, or -1. */
function findHeadings(rows) {
  let best = { index: -1, known: 0 };
  const above = [];
  for (const [index, row] of rows.slice(0, ROWS_ABOVE_PEOPLE).entries()) {
    if ((hasContact(row) && best.known > 1) || textOf(row.cells) === best.text) break;
    if (hasContact(row)) above.push(row);
    const known = countHeadings(row);
    if (known <= Math.min(above.length, 1) || known < best.known) continue;
    // A title may give the office's number, but several in a contact column are people.
    const isInColumn = (cell, column) =>
      holdsContact(cell) && roleOfHeading(row.cells[column] ?? '') === 'contact';
    if (above.filter(({ cells }) => cells.some(isInColumn)).length < 2)
      best = { index, known, text: textOf(row.cells) };
  }
  return best.index;
}

/** Where each table starts. A sheet made for printing may repeat one across the page. */
function tableStarts(headings) {
  const first = headings.find(Boolean);
  const starts = headings.flatMap((heading, index) => (heading === first ? index : []));
  if (starts.length < 2 || starts.length > MOST_TABLES) return [0];
  const shapes = starts.map((start, table) => textOf(headings.slice(start, starts[table + 1])));
  return shapes.every((shape) => shape === shapes[0] && shape !== first) ? starts : [0];
}

/** The index of the lower row, where the headings at `found` are one of two. */
function findLowerTier(rows, found) {
  return [found, found + 1].find((index) => {
    const [upper, lower] = [rows[index - 1], rows[index]];
    if (!upper || upper.line + 1 !== lower?.line || countHeadings(lower) === 0) return false;
    const standsOver = (cell, column) => isBand(cell) && lower.cells[column] && lower.cells[column] !== cell;
    const isTitle = textOf(upper.cells) === upper.cells[lower.cells.findIndex(Boolean)];
    // The row below may be a person, unless it fills a gap in the headings.
    const fillsGap = lower.cells.some((cell, column) => !upper.cells[column] && roleOfHeading(cell));
    return !isTitle && upper.cells.some(standsOver) && (index === found || fillsGap);
  });
}

/** 保護者 over 氏名 and 電話 gives 保護者 氏名 and 保護者 電話. */
function joinTiers({ cells: upper }, { cells: lower }) {
  let band = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [over = '', under = ''] = [upper[index], lower[index]];
    if (over || !under) band = under && over !== under && isBand(over) ? over : '';
    return `${band} ${under || over}`.trim();
  });
}

/**
 * Gives a sheet's `headings`, which may be none, and its `rows`, each in one `table`. Footnotes are left out, as are
 * the headings, which long rosters repeat on each page. Titles stay, marked `isTitle` where their place shows it.
 */
export function readLayout(rows) {
  const found = findHeadings(rows);
  const lower = findLowerTier(rows, found);
  const tiers = lower ? rows.slice(lower - 1, lower + 1) : rows.slice(found, found + 1);
  const headings = lower ? joinTiers(...tiers) : (tiers[0]?.cells ?? []);
  const [top, tierTexts] = [rows.slice(0, found + 1), tiers].map(
    (some) => new Set(some.map(({ cells }) => textOf(cells))),
  );
  const isHeadings = (row) => Boolean(row) && tierTexts.has(textOf(row.cells));
  const starts = tableStarts(headings);
  const cut = (cells, table) => cells.slice(starts[table], starts[table + 1]);

  function partsOf(row, index) {
    if (isHeadings(row) || (FOOTNOTE.test(textOf(row.cells)) && !hasContact(row))) return [];
    const place = { isTitle: top.has(textOf(row.cells)), isOverHeadings: isHeadings(rows[index + 1]) };
    return starts
      .map((_, table) => ({
        ...row,
        ...place,
        table,
        cells: cut(row.cells, table),
        struck: cut(row.struck, table),
      }))
      .filter(({ cells }) => cells.some(Boolean));
  }
  return { headings: cut(headings, 0), rows: rows.flatMap(partsOf) };
}

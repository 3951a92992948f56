import { columnWidths } from '../../../domain/exports.js';
import { shortened, widthOf } from '../../../domain/text.js';
import { batchesOf } from './batches.js';

export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
export const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

// In Latin letters. Longer text wraps, so that one long name does not shrink the whole printout.
const WIDTHS = { least: 12, padding: 4, heading: 16, text: 30, prose: 48 };
// With more columns than this, free text gets no more room than any other.
const FEW_COLUMNS = 7;
const ROWS_MEASURED = 100;
const [LINE_POINTS, MOST_LINES] = [18, 22];
// Excel calls a file damaged if its page header is over 255 UTF-16 units.
const LONGEST_PRINTED = { title: 70, scope: 50 };
// What the margins leave of an A4 page, and the width of a Latin letter, in points.
const PAGES = { portrait: [523, 734], landscape: [770, 487] };
const LETTER_POINTS = 6;
const LEAST_LEGIBLE_SCALE = 0.55;

// Places in the style sheet's `cellXfs`.
const STYLES = { body: { text: 1, number: 2 }, header: { text: 3 }, total: { text: 4, number: 5 } };
// "Text", which keeps `1-2` as written even after the cell is edited.
const TEXT_FORMAT = 49;

const cellStyle = ({ format = 0, font = 0, fill = 0, side }) => `<xf numFmtId="${format}" fontId="${font}"
  fillId="${fill}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">
  <alignment horizontal="${side}" indent="${side === 'right' ? 1 : 0}" vertical="center" wrapText="1"/></xf>`;

export const STYLE_SHEET = `<styleSheet ${MAIN}>
  <fonts count="2">
    <font><sz val="11"/><name val="Yu Gothic"/></font><font><b/><sz val="11"/><name val="Yu Gothic"/></font>
  </fonts>
  <fills count="3">
    <fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FFDBEAFE"/></patternFill></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="6">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    ${cellStyle({ format: TEXT_FORMAT, side: 'left' })}
    ${cellStyle({ side: 'right' })}
    ${cellStyle({ format: TEXT_FORMAT, font: 1, fill: 2, side: 'center' })}
    ${cellStyle({ format: TEXT_FORMAT, font: 1, fill: 2, side: 'left' })}
    ${cellStyle({ font: 1, fill: 2, side: 'right' })}
  </cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** What XML cannot hold is written `_xHHHH_`, and so is the underscore of text that looks like that. */
export const escapeText = (text) =>
  text.replace(/([&<>"\r])|_(?=x[\da-f]{4})|[^\t\n -\ufffd]/gi, (char, isMarkup) =>
    isMarkup
      ? `&#${char.charCodeAt(0)};`
      : `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

export const columnName = (index) =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** A long heading, such as a question, wraps instead of widening its column. */
function widthsOf([header, ...rows], proseColumn) {
  const leastWidths = header.map((heading) => Math.min(WIDTHS.heading, widthOf(heading) + WIDTHS.padding));
  return columnWidths([header.map(() => null), ...rows.slice(0, ROWS_MEASURED)]).map((width, column) => {
    // The first long comment may come after the rows that are measured.
    if (column === proseColumn) return header.length > FEW_COLUMNS ? WIDTHS.text : WIDTHS.prose;
    return Math.min(WIDTHS.text, Math.max(WIDTHS.least, leastWidths[column], width + WIDTHS.padding));
  });
}

// LibreOffice does not grow a row to fit its text, so each row states its height.
function linesIn(text, columnWidth) {
  if (text.length * 2 < columnWidth && !text.includes('\n')) return 1;
  let lines = 0;
  for (const line of text.split('\n')) lines += Math.ceil(widthOf(line) / (columnWidth - 2)) || 1;
  return Math.min(MOST_LINES, lines);
}

/** Words rows one after another, and keeps their `count` and their `height` in points. */
function rowWriter(widths) {
  const names = widths.map((_, column) => columnName(column));
  const written = { count: 0, height: 0, markupOf };
  function markupOf(row, style) {
    const number = ++written.count;
    let lines = 1;
    let cells = '';
    row.forEach((cell, column) => {
      const start = `<c r="${names[column]}${number}"`;
      if (typeof cell === 'number') cells += `${start} s="${style.number}"><v>${cell}</v></c>`;
      else if (cell !== null) {
        lines = Math.max(lines, linesIn(cell, widths[column]));
        cells += `${start} s="${style.text}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
      } else if (style === STYLES.total) cells += `${start} s="${style.text}"/>`;
    });
    written.height += lines * LINE_POINTS;
    return `<row r="${number}" ht="${lines * LINE_POINTS}">${cells}</row>`;
  }
  return written;
}

const columnMarkup = (width, index) =>
  `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;

/** One A4 page, whichever way up leaves the text larger, if it stays legible; otherwise one page wide. */
function pageSetup(widths, height) {
  const width = LETTER_POINTS * widths.reduce((sum, letters) => sum + letters);
  const scaleOf = ([across, down]) => Math.min(1, across / width, down / height);
  const best = scaleOf(PAGES.portrait) >= scaleOf(PAGES.landscape) ? 'portrait' : 'landscape';
  const isOnePage = scaleOf(PAGES[best]) >= LEAST_LEGIBLE_SCALE;
  return `<pageSetup paperSize="9" orientation="${isOnePage ? best : 'landscape'}" fitToHeight="${Number(isOnePage)}"/>`;
}

// In a page's header or footer `&` starts a code: Left, Centre, Right, Bold, Page and Number of pages.
const uncoded = (text, longest) => shortened(text, longest).replaceAll('&', '&&');

/** Ruled pages, each saying what it is of and when it was made. */
function printing({ title, name, scope, madeAt }, setup) {
  const about = [name, ...scope].join(' ');
  const head = `&L&B${uncoded(title, LONGEST_PRINTED.title)}&R${uncoded(about, LONGEST_PRINTED.scope)}`;
  return `<printOptions gridLines="1"/>
  <pageMargins left="0.5" right="0.5" top="0.8" bottom="0.7" header="0.4" footer="0.3"/>${setup}
  <headerFooter>
    <oddHeader>${escapeText(head)}</oddHeader><oddFooter>${escapeText(`&C&P / &N&R${madeAt}`)}</oddFooter>
  </headerFooter>`;
}

const opening = (widths) => `${PROLOGUE}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
  <sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
  </sheetView></sheetViews><cols>${widths.map(columnMarkup).join('')}</cols><sheetData>`;

/** The markup of a table's sheet, piece by piece. */
export async function* worksheet(table) {
  const total = table.newTotal?.();
  let widths, rows;
  for await (const batch of batchesOf(table, total?.add)) {
    if (!rows) {
      widths = widthsOf(batch, table.proseColumn);
      rows = rowWriter(widths);
      yield opening(widths) + rows.markupOf(batch.shift(), STYLES.header);
    }
    yield batch.map((row) => rows.markupOf(row, STYLES.body)).join('');
  }
  const filter = `<autoFilter ref="A1:${columnName(widths.length - 1)}${rows.count}"/>`;
  // The empty row keeps the total in its place when the list is sorted.
  if (total) yield rows.markupOf([], STYLES.body) + rows.markupOf(total.row(), STYLES.total);
  yield `</sheetData>${filter}${printing(table, pageSetup(widths, rows.height))}</worksheet>`;
}

import { columnWidths } from '../../../domain/exports.js';
import { widthOf } from '../../../domain/text.js';
import { batchesOf } from './batches.js';

export const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
export const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

// In Latin letters. Longer text wraps, so that one long name does not shrink the whole printout.
const WIDTHS = { least: 12, padding: 4, number: 20, text: 30, prose: 48 };
const ROWS_MEASURED = 100;
const [LINE_POINTS, MOST_LINES] = [18, 22];
// Excel calls a file damaged if its page header is over 255 UTF-16 units.
const LONGEST_PRINTED_TITLE = 70;

const [TEXT_STYLE, NUMBER_STYLE, HEADER_STYLE] = [1, 2, 3];
// "Text", which keeps `1-2` as written even after the cell is edited.
const TEXT_FORMAT = 49;

const cellStyle = ({ format = 0, font = 0, fill = 0, side }) => `<xf numFmtId="${format}" fontId="${font}"
  fillId="${fill}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">
  <alignment horizontal="${side}" vertical="center" wrapText="1"/></xf>`;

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
  <cellXfs count="4">
    <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
    ${cellStyle({ format: TEXT_FORMAT, side: 'left' })}
    ${cellStyle({ side: 'right' })}
    ${cellStyle({ format: TEXT_FORMAT, font: 1, fill: 2, side: 'center' })}
  </cellXfs>
</styleSheet>`;

/** What XML cannot hold is written `_xHHHH_`, and so is the underscore of text that looks like that. */
const escapeText = (text) =>
  text
    .replace(
      /_(?=x[\da-f]{4})|[^\t\n\r -\ufffd]/gi,
      (char) => `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>\r]/g, (char) => `&#${char.charCodeAt(0)};`);

export const columnName = (index) =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function widthsOf({ header, items, rowOf, proseColumn }) {
  const sample = [header, ...items.slice(0, ROWS_MEASURED).map(rowOf)];
  return columnWidths(sample).map((width, column) => {
    // The first long comment may come after the rows that are measured.
    if (column === proseColumn) return WIDTHS.prose;
    const most = typeof sample[1]?.[column] === 'number' ? WIDTHS.number : WIDTHS.text;
    return Math.min(most, Math.max(WIDTHS.least, width + WIDTHS.padding));
  });
}

// LibreOffice does not grow a row to fit its text, so each row states its height.
function linesIn(text, columnWidth) {
  let lines = 0;
  for (const line of text.split('\n'))
    lines += line.length * 2 < columnWidth ? 1 : Math.ceil(widthOf(line) / (columnWidth - 2));
  return Math.min(MOST_LINES, lines);
}

function rowMarkup(row, number, widths) {
  let lines = 1;
  const textStyle = number === 1 ? HEADER_STYLE : TEXT_STYLE;
  const cells = row.map((cell, column) => {
    if (cell === null) return '';
    const start = `<c r="${columnName(column)}${number}"`;
    if (typeof cell === 'number') return `${start} s="${NUMBER_STYLE}"><v>${cell}</v></c>`;
    lines = Math.max(lines, linesIn(cell, widths[column]));
    return `${start} s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
  });
  return `<row r="${number}" ht="${lines * LINE_POINTS}">${cells.join('')}</row>`;
}

const columnMarkup = (width, index) =>
  `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;

// In a page's header or footer `&` starts a code: Left, Centre, Right, Bold, Page and Number of pages.
const uncoded = (text) => text.replaceAll('&', '&&');

/** One ruled A4 page wide, with every page saying what it is of and when it was made. */
function printing({ title, name, scope, madeAt }) {
  const shortTitle = [...title].slice(0, LONGEST_PRINTED_TITLE).join('');
  const head = `&L&B${uncoded(shortTitle)}&R${uncoded([name, ...scope].join(' '))}`;
  return `<printOptions gridLines="1"/>
  <pageMargins left="0.5" right="0.5" top="0.8" bottom="0.7" header="0.4" footer="0.3"/>
  <pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>
  <headerFooter>
    <oddHeader>${escapeText(head)}</oddHeader><oddFooter>${escapeText(`&C&P / &N&R${madeAt}`)}</oddFooter>
  </headerFooter>`;
}

/** The markup of a table's sheet, piece by piece. */
export function* worksheet(table) {
  const widths = widthsOf(table);
  yield `${PROLOGUE}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
  <sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
  </sheetView></sheetViews><cols>${widths.map(columnMarkup).join('')}</cols><sheetData>`;
  let number = 0;
  for (const rows of batchesOf(table)) yield rows.map((row) => rowMarkup(row, ++number, widths)).join('');
  yield `</sheetData><autoFilter ref="A1:${columnName(widths.length - 1)}${number}"/>${printing(table)}</worksheet>`;
}

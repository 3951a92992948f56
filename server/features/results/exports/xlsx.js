import { columnWidths } from '../../../../domain/exports.js';
import { widthOf } from '../../../../domain/text.js';
import { batchesOf } from './batches.js';
import { zipped } from './zip.js';

// The sheet is streamed, as building a whole workbook in memory stalls the server on a long roll.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats';
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const [TEXT_STYLE, TEXT_HEADER_STYLE, NUMBER_HEADER_STYLE] = [1, 2, 3];
const [NARROWEST, WIDEST, ROWS_MEASURED] = [10, 60, 100];
const [LINE_POINTS, MOST_LINES] = [18, 22];

const relationships = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

// Number format 49 is "Text", which keeps `1-2` as written even after the cell is edited.
const cellStyle = (numberFormat, font, side) => `<xf numFmtId="${numberFormat}" fontId="${font}" fillId="0"
  borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1">
  <alignment horizontal="${side}" vertical="center" wrapText="1"/></xf>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${TYPES}-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPES}-officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${TYPES}-officedocument.spreadsheetml.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPES}-officedocument.spreadsheetml.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relationships({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}">
    <bookViews><workbookView/></bookViews><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <fonts count="2">
      <font><sz val="11"/><name val="Yu Gothic"/></font><font><b/><sz val="11"/><name val="Yu Gothic"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="4">
      ${cellStyle(0, 0, 'right')}${cellStyle(49, 0, 'left')}${cellStyle(49, 1, 'left')}${cellStyle(49, 1, 'right')}
    </cellXfs>
  </styleSheet>`,
};

/** What XML cannot hold is written `_xHHHH_`, and so is the underscore of text that looks like that. */
const escapeText = (text) =>
  text
    .replace(
      /_(?=x[\da-f]{4})|[^\t\n\r -\ufffd]/gi,
      (char) => `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>\r]/g, (char) => `&#${char.charCodeAt(0)};`);

const columnName = (index) =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

// LibreOffice does not grow a row to fit its text, so each row states its height.
function linesIn(text, columnWidth) {
  let lines = 0;
  for (const line of text.split('\n'))
    lines += line.length * 2 < columnWidth ? 1 : Math.ceil(widthOf(line) / (columnWidth - 1));
  return Math.min(MOST_LINES, lines);
}

function rowMarkup(row, number, { widths, headerStyles }) {
  let lines = 1;
  const cells = row.map((cell, column) => {
    if (cell === null) return '';
    const start = `<c r="${columnName(column)}${number}"`;
    if (typeof cell === 'number') return `${start}><v>${cell}</v></c>`;
    lines = Math.max(lines, linesIn(cell, widths[column]));
    const style = number === 1 ? headerStyles[column] : TEXT_STYLE;
    return `${start} s="${style}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
  });
  return `<row r="${number}" ht="${lines * LINE_POINTS}">${cells.join('')}</row>`;
}

const columnMarkup = (width, index) =>
  `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;

function* sheet(table) {
  const sample = [table.header, ...table.items.slice(0, ROWS_MEASURED).map(table.rowOf)];
  const widths = columnWidths(sample).map((width) => Math.min(WIDEST, Math.max(NARROWEST, width + 3)));
  const headerStyles = table.header.map((_, column) =>
    typeof sample[1]?.[column] === 'number' ? NUMBER_HEADER_STYLE : TEXT_HEADER_STYLE,
  );
  yield `${PROLOGUE}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
  <sheetViews><sheetView workbookViewId="0">
    <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
  </sheetView></sheetViews><cols>${widths.map(columnMarkup).join('')}</cols><sheetData>`;
  let number = 0;
  for (const rows of batchesOf(table))
    yield rows.map((row) => rowMarkup(row, ++number, { widths, headerStyles })).join('');
  // It prints one A4 page wide.
  yield '</sheetData><pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>';
}

export const write = (table) =>
  zipped([
    ...Object.entries(FIXED_PARTS).map(([name, markup]) => [name, [PROLOGUE + markup]]),
    ['xl/worksheets/sheet1.xml', sheet(table)],
  ]);

import { sheetNames } from './sheetNames.js';
import { columnName, escapeText, MAIN, PROLOGUE, SCHEMAS, STYLE_SHEET, worksheet } from './worksheet.js';
import { zipped } from './zip.js';

// Sheets are streamed, as building a whole workbook in memory stalls the server on a long list.

const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats';
// As in Excel's own files. It lets the same cells give the same bytes.
const PART_DATE = new Date(1980, 0, 1);

const sheetPath = (place) => `worksheets/sheet${place + 1}.xml`;
const each = (items, markup) => items.map(markup).join('');

const relationships = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each(
    targets,
    ([type, target], place) =>
      `<Relationship Id="rId${place + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  )}</Relationships>`;

const partType = (path, type) =>
  `<Override PartName="/xl/${path}" ContentType="${TYPES}-officedocument.spreadsheetml.${type}+xml"/>`;

const contentTypes = (sheets) => `<Types xmlns="${SCHEMAS}/package/2006/content-types">
  <Default Extension="rels" ContentType="${TYPES}-package.relationships+xml"/>
  <Default Extension="xml" ContentType="application/xml"/>
  ${partType('workbook.xml', 'sheet.main')}${partType('styles.xml', 'styles')}
  ${each(sheets, (_, place) => partType(sheetPath(place), 'worksheet'))}
</Types>`;

/** These give a sheet's filter its range, and repeat its header on every printed page. */
function definedNames({ header, items }, name, place) {
  const sheet = `'${name.replaceAll("'", "''")}'`;
  const lastCell = `$${columnName(header.length - 1)}$${items.length + 1}`;
  return `
    <definedName name="_xlnm._FilterDatabase" localSheetId="${place}" hidden="1">${sheet}!$A$1:${lastCell}</definedName>
    <definedName name="_xlnm.Print_Titles" localSheetId="${place}">${sheet}!$1:$1</definedName>`;
}

function workbook(sheets) {
  const names = sheetNames(sheets.map(({ name, sheetName = name }) => sheetName)).map(escapeText);
  return `<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews>
  <sheets>${each(names, (name, place) => `<sheet name="${name}" sheetId="${place + 1}" r:id="rId${place + 1}"/>`)}</sheets>
  <definedNames>${each(sheets, (sheet, place) => definedNames(sheet, names[place], place))}</definedNames>
</workbook>`;
}

export function write(table) {
  const sheets = table.sheets?.map((sheet) => ({ ...table, ...sheet })) ?? [table];
  const parts = {
    '[Content_Types].xml': contentTypes(sheets),
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationships([
      ...sheets.map((_, place) => ['worksheet', sheetPath(place)]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': STYLE_SHEET,
    'xl/workbook.xml': workbook(sheets),
  };
  return zipped(
    [
      ...Object.entries(parts).map(([name, markup]) => [name, [PROLOGUE + markup]]),
      ...sheets.map((sheet, place) => [`xl/${sheetPath(place)}`, worksheet(sheet)]),
    ],
    { mtime: PART_DATE },
  );
}

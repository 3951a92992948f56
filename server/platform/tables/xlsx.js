import { columnName, MAIN, PROLOGUE, SCHEMAS, STYLE_SHEET, worksheet } from './worksheet.js';
import { zipped } from './zip.js';

// The sheet is streamed, as building a whole workbook in memory stalls the server on a long roll.

const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats';

const relationships = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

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
  'xl/styles.xml': STYLE_SHEET,
};

// The defined names give the filter its range, and repeat the header on every printed page.
const workbook = ({ name, header, items }) => `<workbook ${MAIN} xmlns:r="${RELATIONS}">
  <bookViews><workbookView/></bookViews><sheets><sheet name="${name}" sheetId="1" r:id="rId1"/></sheets>
  <definedNames>
    <definedName name="_xlnm._FilterDatabase" localSheetId="0" hidden="1">'${name}'!$A$1:$${columnName(header.length - 1)}$${items.length + 1}</definedName>
    <definedName name="_xlnm.Print_Titles" localSheetId="0">'${name}'!$1:$1</definedName>
  </definedNames>
</workbook>`;

export function write(table) {
  const parts = { ...FIXED_PARTS, 'xl/workbook.xml': workbook(table) };
  return zipped([
    ...Object.entries(parts).map(([name, markup]) => [name, [PROLOGUE + markup]]),
    ['xl/worksheets/sheet1.xml', worksheet(table)],
  ]);
}

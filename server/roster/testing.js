import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { strToU8, zipSync } from 'fflate';

export const fixturePath = (name) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));

export const fixture = (name) => readFileSync(fixturePath(name));

/** Each row of a preview as `name|destination|groups`, or as its problem. */
export const peopleIn = ({ rows }) =>
  rows.map(({ name, destination, groups, problem }) => problem ?? [name, destination, ...groups].join('|'));

/** A sheet's XML, from rows of text. */
export const sheetData = (...rows) =>
  `<sheetData>${rows.map((cells) => `<row>${cells.map((cell) => `<c t="inlineStr"><is><t>${cell}</t></is></c>`).join('')}</row>`).join('')}</sheetData>`;

/** An .xlsx file of `sheets`, each `{name, state, xml}`, with the XML of its shared `strings` and `styles`. */
export function workbookOf(sheets, strings = '', styles = '') {
  const each = (write) => sheets.map(write).join('');
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${each(({ name = 'Sheet', state = 'visible' }, index) => `<sheet name="${name}" state="${state}" r:id="s${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, index) => `<Relationship Id="s${index}" Target="worksheets/${index}.xml"/>`)}
      <Relationship Type="relationships/styles" Target="styles.xml"/>
      <Relationship Type="relationships/sharedStrings" Target="/xl/sharedStrings.xml"/></Relationships>`,
    'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
    'xl/styles.xml': `<styleSheet>${styles}</styleSheet>`,
    ...Object.fromEntries(
      sheets.map(({ xml }, index) => [`xl/worksheets/${index}.xml`, `<worksheet>${xml}</worksheet>`]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), {
    level: 1,
  });
}

/** A school's roster of so many households, each with one child in one of 18 classes. */
export const schoolRoster = (households, contactOf) =>
  [
    '世帯番号,学年,組,出席番号,児童氏名,ふりがな,保護者氏名,メールアドレス',
    ...Array.from({ length: households }, (_, row) => {
      const place = [1 + (row % 6), 1 + (Math.floor(row / 6) % 3), 1 + Math.floor(row / 18)];
      return [row + 1, ...place, `児童 ${row + 1}`, 'じどう', `保護者 ${row + 1}`, contactOf(row)].join();
    }),
  ].join('\n');

import { GROUP_ROLES } from './columns.js';
import { holdsContact } from './contacts.js';
import { isGrade, isNumberedGroup } from './groupSpelling.js';
import { roleOfHeading } from './headings.js';

const AROUND_A_GROUP =
  /^.*年度|(?<=.)[(（].*|担任.*|(保護者|児童|会員|(?<=[組\s])(クラス|学級))?\s*(名簿|連絡網|一覧).*|[【】[\]<>＜＞〈〉《》「」()（）■□●◆◇★:：]/g;
const MARKED_AS_TITLE = /^[■□◆◇]|^[【[<＜〈《].*[】\]>＞〉》]$/;
const NAMED_GROUP = /^\S{1,8}(組|班|学級|クラス|チーム|コース|ブロック|委員会)$/;

/** The group in a title such as `令和9年度 1年2組 保護者名簿` or `【3班】`. A title that says more names none. */
function groupIn(title, speller) {
  const name = title.replace(AROUND_A_GROUP, '').trim();
  return speller.isKnown(name) || isNumberedGroup(name) || NAMED_GROUP.test(name) ? name : '';
}

/** Keeps a sheet's people, each with the `titleGroup` of the nearest title above them, or else of the sheet's name. */
export function peopleUnderTitles({ headings, rows }, sheetName, speller) {
  const roles = headings.map(roleOfHeading);

  /** The group that a title names, '' for a title that names none, and undefined for a person. */
  function readTitle({ cells, isTitle, isOverHeadings }) {
    const filled = cells.filter(Boolean);
    const isAlone = filled.length === 1;
    if (!isTitle && (!(isAlone || isOverHeadings) || filled.some(holdsContact))) return undefined;
    const group = groupIn(filled[0], speller);
    if (isTitle) return group;
    const role = roles[cells.indexOf(filled[0])];
    // A class in its own column belongs to someone who has no contact.
    if (GROUP_ROLES.includes(role) && !(isAlone && isOverHeadings)) return undefined;
    if (group || MARKED_AS_TITLE.test(filled[0])) return group;
    const mayBePerson = role || headings.length === 0 || !/\p{L}/u.test(filled[0]);
    return isAlone && !mayBePerson ? '' : undefined;
  }

  const sheetGroup = groupIn(sheetName, speller);
  // By table. A title also serves the tables to its right that have none.
  let titles = [];
  let isAfterPeople = false;
  return rows.flatMap((row) => {
    const group = readTitle(row);
    const person = {
      ...row,
      titleGroup: titles.findLast(({ table }) => table <= row.table)?.group || sheetGroup,
    };
    // A section whose title is not understood must not take the group of the one before.
    const endsSection = group === '' || (row.isOverHeadings && row.cells.filter(Boolean).length === 1);
    if (group || (endsSection && isAfterPeople))
      titles = [...titles.filter(({ table }) => table < row.table), { table: row.table, group }];
    isAfterPeople = group === undefined;
    return group === undefined ? person : [];
  });
}

/** Offers the titles' groups as one more column, which is used unless the roster's own columns say the same. */
export function titleColumn(people, columns, t) {
  const titles = [...new Set(people.map(({ titleGroup }) => titleGroup))].filter(Boolean);
  if (titles.length === 0) return [];
  const has = (wanted) => columns.some(({ role }) => role === wanted);
  // A column of committees says nothing of the class that the title names.
  const namesClasses = columns.some(({ role, sample }) => role === 'groups' && /[\d０-９]/.test(sample));
  const addsClass = titles.some(isNumberedGroup) && !namesClasses;
  const isNeeded = !has('grade') && !has('class') && (titles.length > 1 || addsClass || !has('groups'));
  const completesClass = has('class') && !has('grade') && titles.every(isGrade);
  const role = completesClass ? 'grade' : isNeeded ? 'groups' : 'ignore';
  return [{ heading: t('roster.titleColumn'), sample: titles[0], role, isTitles: true }];
}

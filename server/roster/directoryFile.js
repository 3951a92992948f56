import { isSameText } from '../../domain/text.js';
import { translator } from '../platform/translate.js';

// The directory's own file. Its rows carry a code, and are read exactly as written, so that it imports back unchanged.

/** In order, with the role of each. The community's extra columns follow. */
export const DIRECTORY_COLUMNS = {
  household: 'household',
  name: 'name',
  reading: 'reading',
  email: 'contact',
  phone: 'contact',
  groups: 'groups',
  child: 'child',
  childReading: 'childReading',
  childGroups: 'groups',
  number: 'number',
  reach: 'ignore',
  code: 'code',
};

const HEADINGS = ['ja', 'en'].flatMap((language) =>
  Object.entries(DIRECTORY_COLUMNS).map(([column, role]) => ({
    heading: translator(language)(`directoryFile.columns.${column}`),
    role,
  })),
);

const roleOf = (cell) => HEADINGS.find(({ heading }) => isSameText(heading, cell))?.role;

/** The end of an id, which is enough to tell it from the others of one community. */
export const shortId = (id) => id.slice(-12);

export const codeOf = (householdId, memberId) =>
  `H${shortId(householdId)}${memberId ? `-${shortId(memberId)}` : ''}`;

export function readCode(code) {
  const [, household, member] = code.match(/^H([\da-f]{12})(?:-([\da-f]{12}))?$/) ?? [];
  return { household, member };
}

/** Gives `{headings, roles, people}` if the rows are the directory's own file. */
export function readDirectoryFile([first, ...rows]) {
  const codeColumn = first?.cells.findIndex((cell) => roleOf(cell) === 'code') ?? -1;
  if (codeColumn < 0) return undefined;
  const seen = new Set();
  function exactRow(row) {
    const { household, member } = readCode(row.cells[codeColumn] ?? '');
    // A row that was copied to add someone still has the code of the row that it was copied from.
    const isExact = Boolean(household) && !seen.has(member);
    if (member) seen.add(member);
    const cells = row.cells.map((cell, index) => (index === codeColumn && !isExact ? '' : cell));
    return { ...row, cells, table: 0, titleGroup: '', isExact };
  }
  return {
    headings: first.cells,
    roles: first.cells.map((cell, index) => (index <= codeColumn && roleOf(cell)) || 'ignore'),
    people: rows.map(exactRow),
  };
}

import { LIMITS } from '../../domain/limits.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { CONTACT_IN_TEXT, holdsContact, looksLikeEmail } from './contacts.js';
import { isNumberedGroup } from './groupSpelling.js';
import { mostly, tooManyRows } from './table.js';

/** What the cells of `rowsOfList` hold. */
export const LIST_ROLES = ['name', 'contact', 'groups'];

const BULLET = /^([\d０-９]{1,4}[.．)）]\s|[・●■*-]\s?)/;
const CONTACT_LABEL = /[(（<＜]\s*[)）>＞]|(mailto|tel|e?-?mail|電話|携帯|メール)[:：]/gi;
const AROUND_A_NAME = /^[\s"'<>＜＞:：,/／]+|[\s"'<>＜＞:：,/／]+$/g;

/** An address beside a number is one person. */
const areOnePerson = (contacts) => contacts.length === 2 && contacts.filter(looksLikeEmail).length === 1;

const areSeveral = (pieces) =>
  pieces.length > 1 &&
  pieces.every(({ length }) => length <= ROSTER_LIMITS.cellLength) &&
  pieces.every((piece) => holdsContact(piece) || piece.match(CONTACT_IN_TEXT)) &&
  !(areOnePerson(pieces) && pieces[1].match(CONTACT_IN_TEXT)?.[0] === pieces[1]);

const piecesOf = (text, separator) =>
  text
    .split(separator, ROSTER_LIMITS.lastLine)
    .map((piece) => piece.trim())
    .filter(Boolean);

const entriesIn = (text) => [piecesOf(text, /[,;、，；]/), piecesOf(text, /\s+/)].find(areSeveral) ?? [text];

/** One entry for each person on a line. */
export function entriesOnLine(cells) {
  const filled = cells.map((cell) => cell.trim()).filter(Boolean);
  return (areSeveral(filled) ? filled : [filled.join(' ')]).flatMap(entriesIn);
}

/** Parts `髙橋 花子 <hanako@example.jp>` or `1年2組 佐藤 090-1234-5678` into a name, contacts and groups. */
function partEntry(entry, speller) {
  const line = entry.replace(/\p{Cf}/gu, '').replace(BULLET, '');
  const contacts = line.match(CONTACT_IN_TEXT) ?? [];
  const words = line
    .replace(CONTACT_IN_TEXT, ' ')
    .replace(CONTACT_LABEL, '')
    .split(/[\s、，]+/);
  const isGroup = (word) => speller.isKnown(word) || isNumberedGroup(word);
  const name = words
    .filter((word) => !isGroup(word))
    .join(' ')
    .replace(AROUND_A_NAME, '');
  // A mistyped contact is reported whole, rather than half invited or taken for a name.
  const isMistyped = looksLikeEmail(name) || (contacts.length === 0 && /[.\d０-９]/.test(name));
  return isMistyped ? ['', entry] : [name, contacts.join('\n'), words.filter(isGroup).join('\n')];
}

/** A list has no columns: most lines hold one entry, or several. Bare contacts under a heading are a column. */
export function isPlainList({ headings, people }) {
  const lines = people.map(({ cells }) => cells.filter(Boolean));
  const headingCount = headings.filter(Boolean).length;
  const isBare = ([cell]) => cell.match(CONTACT_IN_TEXT)?.[0] === cell;
  if (headingCount > 1 || (headingCount === 1 && mostly(lines, isBare))) return false;
  return mostly(lines, (cells) => cells.length === 1 || areSeveral(cells));
}

/** Gives each entry of a list its own row. */
export function rowsOfList(rows, speller) {
  const parted = [];
  for (const row of rows) {
    const entries = entriesOnLine(row.cells);
    const struck = [row.struck.some(Boolean)];
    parted.push(...entries.map((entry) => ({ ...row, struck, cells: partEntry(entry, speller) })));
    if (parted.length > LIMITS.rosterRows) throw tooManyRows();
  }
  return parted;
}

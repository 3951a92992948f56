import { LIMITS } from '../../../../domain/limits.js';
import { looksLikeContact, looksLikeEmail } from './columns.js';
import { tooManyRows } from './table.js';

const ADDRESS = /[^\s<>＜＞()（）:：]+[@＠][^\s<>＜＞()（）]+/;
const NUMBER = /[+＋(（]?[\d０-９][-\d０-９\s()（）－ー−‐]{8,}[\d０-９]/;
const AROUND_A_NAME = /^[\s"'<>＜＞:：]+|[\s"'<>＜＞:：]+$/g;

/** Parts `髙橋 花子 <hanako@example.jp>` or `佐藤 090-1234-5678` into a name and a contact. */
function partEntry(entry) {
  const [contact] = entry.match(ADDRESS) ?? entry.match(NUMBER) ?? [entry];
  const name = entry
    .replace(contact, '')
    .replace(/[(（][)）]|mailto:/, '')
    .replace(AROUND_A_NAME, '');
  // With a second contact left in the name, the entry is reported whole rather than half invited.
  return looksLikeEmail(name) ? ['', entry] : [name, contact];
}

function entriesIn(cell) {
  const pieces = cell
    .split(/[,;、，；]/)
    .map((piece) => piece.trim())
    .filter(Boolean);
  if (pieces.length > 1 && pieces.every(looksLikeContact)) return pieces;
  const words = cell.split(/\s+/);
  return words.every(looksLikeContact) ? words : [cell];
}

/** A list has no columns: each line holds one entry, or several contacts. An address beside a number is one person. */
export const isPlainList = (rows) =>
  rows.every(({ cells }) => {
    const filled = cells.filter(Boolean);
    const isOnePerson = filled.length === 2 && filled.filter(looksLikeEmail).length === 1;
    return filled.length === 1 || (filled.every(looksLikeContact) && !isOnePerson);
  });

/** Gives each entry of a list its own row, of a name and a contact. */
export function rowsOfList(rows) {
  const entries = [];
  for (const { line, cells } of rows) {
    entries.push(
      ...cells
        .filter(Boolean)
        .flatMap(entriesIn)
        .map((entry) => ({ line, cells: partEntry(entry) })),
    );
    if (entries.length > LIMITS.rosterRows) throw tooManyRows();
  }
  return entries;
}

import libqp from 'libqp';
import VCard from 'vcf';
import { unreadable } from './archive.js';
import { holdsContact } from './contacts.js';
import { wholeName } from './names.js';
import { mapGently } from './pacing.js';
import { createTable } from './table.js';

const COLUMNS = ['name', 'reading', 'contact', 'groups'];
// Version 2.1, which Android writes, ends a line with = to say that its value goes on.
const CONTINUED_VALUE = /^[^:\r\n]{0,200}QUOTED-PRINTABLE(?:.*=\r\n)+/gim;

export const isVCards = (text) => /^\s*BEGIN:VCARD/i.test(text);

function textOf(property) {
  const value = property.valueOf() ?? '';
  const isQuoted = /quoted-printable/i.test(`${property.encoding} ${property.type}`);
  return isQuoted ? new TextDecoder(property.charset).decode(libqp.decode(value)) : value;
}

const unescaped = (text = '') => text.replace(/\\n/gi, ' ').replace(/\\(.)/g, '$1').trim();

const nameOf = (family, given) =>
  wholeName([
    { value: unescaped(given), isFamilyName: false },
    { value: unescaped(family), isFamilyName: true },
  ]);

function cellsOf(source) {
  const card = new VCard().parse(source.replace(CONTINUED_VALUE, (lines) => lines.replaceAll('=\r\n', '')));
  const all = (field) => [card.get(field) ?? []].flat();
  const first = (field) => all(field).map(textOf)[0] ?? '';
  if (/group/i.test(first('kind') + first('xAddressbookserverKind'))) return [];
  const contacts = [...all('email'), ...all('tel').filter(({ type }) => !/fax/.test(type))];
  return [
    nameOf(...first('n').split(/(?<!\\);/)) || unescaped(first('fn')),
    nameOf(first('xPhoneticLastName'), first('xPhoneticFirstName')),
    contacts.map(textOf).filter(holdsContact).join('\n'),
    all('categories')
      .flatMap((each) => textOf(each).split(/(?<!\\),/))
      .map(unescaped)
      .join(' ::: '),
  ];
}

/** Reads an address book's cards as a table, in which the first card is line 1. */
export async function readVCards(text, t) {
  const table = createTable();
  COLUMNS.forEach((role, column) => table.put(0, column, t(`roster.role.${role}`)));
  const cards = text
    .trim()
    .replace(/\r\n?|\n/g, '\r\n')
    .split(/^(?=BEGIN:VCARD)/im);
  await mapGently(cards, (card, index) => {
    let cells;
    try {
      cells = cellsOf(card);
    } catch {
      throw unreadable();
    }
    cells.forEach((cell, column) => table.put(index + 1, column, cell));
  });
  return table.rows();
}

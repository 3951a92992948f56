import { plainDigits } from '../../domain/text.js';
import { readDestination } from '../platform/destination.js';

const ADDRESS =
  /(?<![^\s<>＜＞()（）:：、，；;])[^\s<>＜＞()（）:：、，；;]+[@＠][^\s<>＜＞()（）、，；;]*[^\s<>＜＞()（）、，；;,。]/;
const DIGIT = '[\\d０-９]';
const DASH = '[\\p{Pd}ーｰ−]';
const GAP = `(?:${DASH}|[\\s()（）.]){0,2}`;
const NUMBER =
  `(?<!${DIGIT}${DASH}?)(?:[+＋]${DIGIT}{1,3} ?(?:\\(0\\))?${GAP}|[(（]?[0０]|(?=[7-9]0))` +
  `${DIGIT}{1,4}${GAP}${DIGIT}{2,4}${GAP}${DIGIT}{4}(?!${DASH}?${DIGIT})`;
// Any other remark, such as 祖母 or 旧, may mean that the contact is not to be used.
const LABEL =
  /\((父|母|本人|携帯|自宅|pc|father|mother|mobile|home)\)|(父|母|本人|携帯|自宅|電話|メール):?|\b(tel|mailto|e?-?mail|mobile|home):/gi;
// A leading ' or ="…" is how exports keep a number's first zero.
const BETWEEN_CONTACTS = /[\n,;、・/<>"]|:::|^['=]/;
const FORMATTED_AS_AMOUNT = /^\d{1,3}(,?\d{3}){3}(\.0+)?$/;

/** Finds each address and number in running text. */
export const CONTACT_IN_TEXT = new RegExp(`${ADDRESS.source}|${NUMBER}`, 'gu');

export const looksLikeEmail = (text) => /[@＠]/.test(text);
const looksLikePhone = (text) => /^\+?\d{9,15}$|^\d+e\+\d+$/.test(plainDigits(text).replace(/[-().]/g, ''));
const looksLikeContact = (text) => looksLikeEmail(text) || looksLikePhone(text);

/** The contacts in a cell such as `母：090-1234-5678 / 03-1234-5678`, or else the whole cell. */
function contactsIn(cell) {
  // A spreadsheet may show 09012345678 as 9,012,345,678 or 9012345678.00.
  if (FORMATTED_AS_AMOUNT.test(cell)) return [cell.replace(/,|\.0+$/g, '')];
  const pieces = cell
    .normalize('NFKC')
    .replace(LABEL, ',')
    .split(BETWEEN_CONTACTS)
    .flatMap((piece) => {
      const words = piece.match(/\S+/g) ?? [];
      return words.every(looksLikeContact) ? words : [piece];
    });
  // Taking the good half of `taro,yamada@example.jp` would invite a stranger.
  return pieces.length > 0 && pieces.every(looksLikeContact) ? pieces : [cell];
}

export const holdsContact = (cell) => cell !== '' && looksLikeContact(contactsIn(cell)[0]);

/** Reads cells into the `contacts` that can be reached, e-mail first since it costs the host nothing, and `faults`. */
export function readContacts(cells, services) {
  const readings = cells.flatMap(contactsIn).map((typed) => ({ typed, ...readDestination(typed, services) }));
  const hidesContact = ({ typed, problem }) =>
    problem === 'not_an_address' &&
    typed.match(CONTACT_IN_TEXT)?.some((part) => !readDestination(part, services).problem);
  return {
    contacts: ['email', 'sms'].flatMap((wanted) =>
      readings.filter(({ channel }) => channel === wanted).map(({ destination }) => destination),
    ),
    faults: readings
      .filter(({ problem }) => problem)
      .map((reading) => ({
        typed: reading.typed,
        cause: services.t(
          hidesContact(reading) ? 'rosterProblems.contactAmongWords' : `errors.${reading.problem}`,
        ),
        isLandline: reading.problem === 'landline',
        isMistake: !['landline', 'phones_not_offered', 'country_not_served'].includes(reading.problem),
      })),
  };
}

import { inCommonKanji } from '../../domain/nameSearch.js';
import { comparisonKey, inHiragana } from '../../domain/text.js';

const JAPANESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
// What becomes of a user-defined kanji: a private code in Unicode, and a stand-in on the way there.
const LOST_CHARACTER = /[?？〓\p{Co}]/u;
const NOT_A_NAME =
  /名簿|一覧|連絡網|。|(ください|下さい|です|ます)[!！]?$|^([*＊]|注意|注[)）:：\d]|備考|作成|更新)|現在$|[\d０-９]\s*(名|人|世帯|件)[)）]?$|^(教?職員|先生|役員|\S*会員|(児童|生徒|世帯|会員|人)数.*|notes?\b.*)$/i;

/** A spreadsheet's file has `'` before text that looks like a formula, which is no difference. */
export const textKey = (text) => comparisonKey(text).replace(/^'+/, '');

export const nameKey = (name) => inCommonKanji(textKey(name));

export const kanaKey = (reading) => inHiragana(textKey(reading));

export const hasLostCharacter = (name) => LOST_CHARACTER.test(name);

/** A title, total or note that stands in the column of names. */
export const isNotAName = (text) => NOT_A_NAME.test(text);

/**
 * Joins `{value, isFamilyName, heading?}` parts. Whatever the order of the columns, a Japanese family name comes first,
 * and any other comes last under English headings.
 */
export function wholeName(parts) {
  const filled = parts.filter(({ value }) => value);
  if (filled.some(({ value }) => JAPANESE.test(value)))
    filled.sort((one, other) => other.isFamilyName - one.isFamilyName);
  else if (filled.every(({ heading = '' }) => /name/i.test(heading)))
    filled.sort((one, other) => one.isFamilyName - other.isFamilyName);
  return filled
    .map(({ value }) => value)
    .join(' ')
    .replace(/\s*[\n\t]\s*/g, ' ');
}

export const hasFamilyName = (name) => /\S\s+\S/.test(name) || /^\p{sc=Han}{2}.{2}/u.test(name);

function familyName(name) {
  const words = name.trim().split(/\s+/);
  if (!JAPANESE.test(name)) return comparisonKey(words.at(-1));
  return nameKey(words.length > 1 ? words[0] : name.slice(0, 2));
}

export const shareFamilyName = (one, other) => one !== '' && familyName(one) === familyName(other);

/** 髙橋 or 花子 beside 髙橋 花子. It counts only where something else already ties the two. */
export function isPartOfName(one, other) {
  const [short, long] = [one, other].sort((a, b) => nameKey(a).length - nameKey(b).length);
  if (nameKey(short) === nameKey(long)) return true;
  const words = long.split(/\s+/).map(nameKey);
  return words.length > 1
    ? words.includes(nameKey(short))
    : nameKey(short).length > 1 && nameKey(long).slice(2) === nameKey(short);
}

function givenName(name) {
  const words = name.trim().split(/\s+/).map(nameKey);
  if (!JAPANESE.test(name)) return words[0];
  return words.length > 1 ? words.at(-1) : words[0].slice(2) || words[0];
}

/** Whether two `{name, reading}` may be one name, respelled, shortened or changed by marriage. */
export const areAlike = (one, other) =>
  isPartOfName(one.name, other.name) ||
  givenName(one.name) === givenName(other.name) ||
  (one.reading !== '' && kanaKey(one.reading) === kanaKey(other.reading));
